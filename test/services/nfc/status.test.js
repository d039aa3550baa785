import {
  createNfcFixture,
  flushNativeCalls,
  PLATFORMS,
  stubNextResponse,
} from './nfcFixture';

async function getStatus(nfc) {
  const statusPromise = nfc.getStatus();
  await flushNativeCalls();
  return statusPromise;
}

test.each([
  ['android', false],
  ['ios', true],
])('hasSystemPrompt on %s is %s', (platform, expected) => {
  expect(createNfcFixture(platform).nfc.hasSystemPrompt).toBe(expected);
});

describe.each(PLATFORMS)('getStatus on %s', platform => {
  test('resolves to ready on a phone with NFC', async () => {
    const { nfc } = createNfcFixture(platform);

    expect(await getStatus(nfc)).toBe('ready');
  });

  test('resolves to unsupported on a phone without NFC', async () => {
    const { nfc, native } = createNfcFixture(platform);
    stubNextResponse(native.isSupported, null, false);

    expect(await getStatus(nfc)).toBe('unsupported');
  });

  test('resolves to unknown when isSupported rejects', async () => {
    const { nfc, native } = createNfcFixture(platform);
    stubNextResponse(native.isSupported, 'fail to get current activity');

    expect(await getStatus(nfc)).toBe('unknown');
  });

  test('does not cache a rejection', async () => {
    const { nfc, native } = createNfcFixture(platform);
    stubNextResponse(native.isSupported, 'fail to get current activity');
    await getStatus(nfc);

    expect(await getStatus(nfc)).toBe('ready');
  });

  test('resolves to ready when only start rejects', async () => {
    const { nfc, native } = createNfcFixture(platform);
    stubNextResponse(native.start, 'fail to get current activity');

    expect(await getStatus(nfc)).toBe('ready');
  });

  test('resolves while a session is open', async () => {
    const { nfc, startRead } = createNfcFixture(platform);
    await startRead();

    expect(await getStatus(nfc)).toBe('ready');
  });
});

describe('getStatus on android only', () => {
  test('resolves to disabled when NFC is off', async () => {
    const { nfc, device } = createNfcFixture('android');
    device.setAdapterState('off');

    expect(await getStatus(nfc)).toBe('disabled');
  });

  test.each(['on', 'off'])(
    'starts the library on each call when NFC is %s',
    async state => {
      const { nfc, native, device } = createNfcFixture('android');
      device.setAdapterState(state);

      await getStatus(nfc);
      await getStatus(nfc);

      expect(native.start).toHaveBeenCalledTimes(2);
    },
  );
});

describe('subscribe', () => {
  test.each([
    ['on', [['ready']]],
    ['off', [['disabled']]],
    ['turning_on', []],
    ['turning_off', []],
  ])('maps the adapter state %s to the calls %j', (state, expectedCalls) => {
    const { nfc, device } = createNfcFixture('android');
    const listener = jest.fn();
    nfc.subscribe(listener);

    device.setAdapterState(state);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('unsubscribe removes only its own listener', () => {
    const { nfc, device } = createNfcFixture('android');
    const removedListener = jest.fn();
    const remainingListener = jest.fn();
    const unsubscribe = nfc.subscribe(removedListener);
    nfc.subscribe(remainingListener);

    unsubscribe();
    device.setAdapterState('off');

    expect(removedListener).not.toHaveBeenCalled();
    expect(remainingListener).toHaveBeenCalledWith('disabled');
  });
});

describe('openSettings', () => {
  test('opens the NFC settings on android', async () => {
    const { nfc, native } = createNfcFixture('android');

    nfc.openSettings();
    await flushNativeCalls();

    expect(native.goToNfcSetting).toHaveBeenCalledTimes(1);
  });

  test('opens the Settings app on ios', () => {
    const { nfc } = createNfcFixture('ios');
    const { Linking } = require('react-native');
    Linking.openSettings.mockResolvedValue();

    nfc.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
