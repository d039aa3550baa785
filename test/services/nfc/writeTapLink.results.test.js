import {
  buildAndroidTag,
  buildTypeATag,
  buildTypeVTag,
  createNfcFixture,
  deferNextResponse,
  PLATFORMS,
  stubNextResponse,
  waitForSessionClose,
} from './nfcFixture';

describe.each(PLATFORMS)('a write session on %s', platform => {
  let fixture;

  beforeEach(() => {
    fixture = createNfcFixture(platform);
  });

  test('reports written for the expected tag', async () => {
    await fixture.startWrite();

    await fixture.presentTag();

    expect(fixture.getResults()).toEqual([{ status: 'written' }]);
  });

  test.each([
    [
      { status: 'wrongTag', uid: '1A2B3C4D' },
      buildTypeATag(platform, '1a2b3c4d'),
    ],
    [{ status: 'unreadable' }, buildTypeVTag(platform)],
  ])('refuses another tag with %j', async (expected, nativeTag) => {
    await fixture.startWrite();

    await fixture.presentTag(nativeTag);

    expect(fixture.getResults()).toEqual([expected]);
    expect(fixture.native.writeNdefMessage).not.toHaveBeenCalled();
  });

  describe('once the write has begun', () => {
    let cancelSession;
    let completeWrite;

    beforeEach(async () => {
      completeWrite = deferNextResponse(fixture.native.writeNdefMessage);
      cancelSession = await fixture.startWrite();
      await fixture.presentTag();
    });

    test.each([
      ['written', null],
      ['writeFailed', 'Tag was lost'],
    ])('reports %s despite a cancel', async (expectedStatus, nativeError) => {
      cancelSession();
      await completeWrite(nativeError);

      expect(fixture.getResults()).toEqual([{ status: expectedStatus }]);
    });

    test('keeps the native session open despite a cancel', async () => {
      cancelSession();
      await waitForSessionClose();

      expect(fixture.device.isSessionOpen()).toBe(true);
    });

    test('reports written despite the timeout', async () => {
      await jest.advanceTimersByTimeAsync(60_000);
      await completeWrite();

      expect(fixture.getResults()).toEqual([{ status: 'written' }]);
    });
  });
});

test.each([
  ['android', 'locked', { isWritable: false, maxSize: 137 }],
  ['android', 'too small', { isWritable: true, maxSize: 39 }],
  ['ios', 'locked', { status: 3, capacity: 137 }],
  ['ios', 'too small', { status: 2, capacity: 39 }],
  ['ios', 'not NDEF', { status: 1, capacity: 0 }],
])('%s refuses a tag that is %s', async (platform, _reason, ndefStatus) => {
  const fixture = createNfcFixture(platform);
  stubNextResponse(fixture.native.queryNdefStatus, null, ndefStatus);
  await fixture.startWrite();

  await fixture.presentTag();

  expect(fixture.getResults()).toEqual([{ status: 'writeFailed' }]);
  expect(fixture.native.writeNdefMessage).not.toHaveBeenCalled();
});

test.each([
  ['android', 'writeFailed', 'writeNdefMessage', 'java.io.IOException'],
  ['ios', 'writeFailed', 'writeNdefMessage', 'NFCError:100'],
  ['ios', 'writeFailed', 'writeNdefMessage', 'NFCError:200'],
  ['ios', 'unreadable', 'queryNdefStatus', 'NFCError:100'],
  ['ios', 'cancelled', 'queryNdefStatus', 'NFCError:200'],
])(
  '%s reports %s when %s fails with %s',
  async (platform, expectedStatus, methodName, nativeError) => {
    const fixture = createNfcFixture(platform);
    stubNextResponse(fixture.native[methodName], nativeError);
    await fixture.startWrite();

    await fixture.presentTag();

    expect(fixture.getResults()).toEqual([{ status: expectedStatus }]);
  },
);

test.each([
  ['android', { isWritable: true, maxSize: 137 }],
  ['ios', { status: 2, capacity: 137 }],
])('%s begins no write after a cancel', async (platform, ndefStatus) => {
  const { native, startWrite, presentTag } = createNfcFixture(platform);
  const completeQuery = deferNextResponse(native.queryNdefStatus);
  const cancelSession = await startWrite();
  await presentTag();

  cancelSession();
  await completeQuery(null, ndefStatus);

  expect(native.writeNdefMessage).not.toHaveBeenCalled();
});

describe('a write session on android only', () => {
  test('begins no formatting after a cancel', async () => {
    const { native, startWrite, presentTag } = createNfcFixture('android');
    const blankTag = buildAndroidTag(['NfcA', 'NdefFormatable']);
    const completeGetTag = deferNextResponse(native.getTag);
    const cancelSession = await startWrite();
    await presentTag(blankTag);

    cancelSession();
    await completeGetTag(null, blankTag);

    expect(native.formatNdef).not.toHaveBeenCalled();
  });

  test.each([
    ['04A1B2C3D4E5F6', { status: 'writeFailed' }],
    ['1A2B3C4D', { status: 'wrongTag', uid: '1A2B3C4D' }],
  ])('reports tag %s, connected as NfcA, with %j', async (id, expected) => {
    const { startWrite, presentTag, getResults } = createNfcFixture('android');
    await startWrite();

    await presentTag(buildAndroidTag(['NfcA'], id));

    expect(getResults()).toEqual([expected]);
  });

  test('reports writeFailed when the expected tag does not connect', async () => {
    const { native, startWrite, getResults } = createNfcFixture('android');
    stubNextResponse(native.requestTechnology, null, null);
    stubNextResponse(native.getTag, null, buildTypeATag('android'));

    await startWrite();

    expect(getResults()).toEqual([{ status: 'writeFailed' }]);
  });
});
