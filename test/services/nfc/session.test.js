import {
  buildTypeATag,
  createNfcFixture,
  deferNextResponse,
  PLATFORMS,
  stubNextResponse,
  waitForSessionClose,
} from './nfcFixture';

describe.each(PLATFORMS)('a session on %s', platform => {
  let fixture;

  beforeEach(() => {
    fixture = createNfcFixture(platform);
  });

  test('reports its result before the native session closes', async () => {
    const { native, onResult } = fixture;
    await fixture.startRead();

    await fixture.presentTag();

    expect(onResult.mock.invocationCallOrder[0]).toBeLessThan(
      native.cancelTechnologyRequest.mock.invocationCallOrder[0],
    );
  });

  test.each([
    [59_999, []],
    [60_000, [{ status: 'cancelled' }]],
  ])(
    'after %i ms without a tag has reported %j',
    async (elapsedMs, expected) => {
      fixture.nfc.startReadSession({ onResult: fixture.onResult });

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(fixture.getResults()).toEqual(expected);
    },
  );

  test.each([
    ['a read', () => fixture.presentTag()],
    ['an error', () => fixture.device.failRequest('unexpected')],
    ['a timeout', () => jest.advanceTimersByTimeAsync(60_000)],
  ])('closes the native session after %s', async (_description, endSession) => {
    await fixture.startRead();

    await endSession();
    await waitForSessionClose();

    expect(fixture.device.isSessionOpen()).toBe(false);
  });

  test('reports error on a phone without NFC', async () => {
    stubNextResponse(fixture.native.isSupported, null, false);

    await fixture.startRead();

    expect(fixture.getResults()).toEqual([{ status: 'error' }]);
  });

  // A native call takes 1 ms, so the delays cover each step of opening a session.
  describe.each([0, 1, 2, 3, 4, 5, 6])('cancelled after %i ms', delayMs => {
    beforeEach(async () => {
      const { nfc, onResult } = fixture;
      const cancelSession = nfc.startReadSession({ onResult });
      await jest.advanceTimersByTimeAsync(delayMs);
      cancelSession();
    });

    test('closes the native session', async () => {
      await waitForSessionClose();

      expect(fixture.device.isSessionOpen()).toBe(false);
    });

    test('reports nothing', async () => {
      await jest.runAllTimersAsync();

      expect(fixture.getResults()).toEqual([]);
    });
  });

  test('makes no request when cancelled in the tick that starts it', async () => {
    const { nfc, native, onResult } = fixture;
    const cancelSession = nfc.startReadSession({ onResult });

    cancelSession();
    await waitForSessionClose();

    expect(native.requestTechnology).not.toHaveBeenCalled();
  });

  test('discards a uid that arrives after the cancel', async () => {
    const completeGetTag = deferNextResponse(fixture.native.getTag);
    const cancelSession = await fixture.startRead();
    await fixture.presentTag();

    cancelSession();
    await completeGetTag(null, buildTypeATag(platform));

    expect(fixture.getResults()).toEqual([]);
  });

  test('reads a tag when started while the previous session closes', async () => {
    const cancelPreviousSession = await fixture.startRead();
    cancelPreviousSession();
    await fixture.startRead();
    await waitForSessionClose();

    await fixture.presentTag();

    expect(fixture.getResults()).toEqual([
      { status: 'read', uid: '04A1B2C3D4E5F6' },
    ]);
  });

  test('stays open after a repeated cancel of the previous session', async () => {
    const cancelPreviousSession = await fixture.startRead();
    cancelPreviousSession();
    await waitForSessionClose();
    await fixture.startRead();

    cancelPreviousSession();
    await waitForSessionClose();

    expect(fixture.device.isSessionOpen()).toBe(true);
  });

  test('does not depend on AppState', async () => {
    const { AppState } = require('react-native');

    await fixture.startRead();

    expect(AppState.addEventListener).not.toHaveBeenCalled();
  });
});

test.each([
  ['android', 'UserCancel', 'cancelled', 'cancelled'],
  ['android', 'an untyped error', 'error', 'java.io.IOException'],
  ['ios', 'UserCancel', 'cancelled', 'NFCError:200'],
  ['ios', 'Timeout', 'cancelled', 'NFCError:201'],
  ['ios', 'RadioDisabled', 'disabled', 'NFCError:6'],
  ['ios', 'TagConnectionLost', 'unreadable', 'NFCError:100'],
  ['ios', 'RetryExceeded', 'unreadable', 'NFCError:101'],
  ['ios', 'TagResponseError', 'unreadable', 'NFCError:102'],
  ['ios', 'TagNotConnected', 'unreadable', 'NFCError:104'],
  ['ios', 'SystemBusy', 'error', 'NFCError:203'],
  ['ios', 'an untyped error', 'error', 'NSCocoaErrorDomain:4099'],
])(
  'a session on %s reports %s as %s',
  async (platform, _description, expectedStatus, nativeError) => {
    const { device, startRead, getResults } = createNfcFixture(platform);
    await startRead();

    device.failRequest(nativeError);
    await waitForSessionClose();

    expect(getResults()).toEqual([{ status: expectedStatus }]);
  },
);

describe('a session on android only', () => {
  test('reports disabled when NFC is off', async () => {
    const { device, startRead, getResults } = createNfcFixture('android');
    device.setAdapterState('off');

    await startRead();

    expect(getResults()).toEqual([{ status: 'disabled' }]);
  });

  test('reports nothing synchronously when NFC is off', () => {
    const { nfc, device, onResult } = createNfcFixture('android');
    device.setAdapterState('off');

    nfc.startReadSession({ onResult });

    expect(onResult).not.toHaveBeenCalled();
  });

  test('reports disabled when NFC is turned off while it waits', async () => {
    const { device, startRead, getResults } = createNfcFixture('android');
    await startRead();

    device.setAdapterState('off');

    expect(getResults()).toEqual([{ status: 'disabled' }]);
  });
});
