import {
  buildAndroidTag,
  createNfcFixture,
  PLATFORMS,
  stubNextResponse,
} from './nfcFixture';

const SCHEME_RECORD = ['U', 'tapsince://app/tap?u=04A1B2C3D4E5F6'];
const HTTPS_RECORD = ['U', 'https://tags.example/tap?u=04A1B2C3D4E5F6'];
const APPLICATION_RECORD = ['android.com:pkg', 'app.tapsince'];
const BLANK_TAG = buildAndroidTag(['NfcA', 'NdefFormatable']);

/** Returns `[type, value]` for each record last passed to `nativeMethod`. */
function decodeWrittenRecords(nativeMethod) {
  const { Ndef } = require('react-native-nfc-manager');
  const [bytes] = nativeMethod.mock.lastCall;
  return Ndef.decodeMessage(bytes).map(({ tnf, type, payload }) => [
    type,
    tnf === Ndef.TNF_WELL_KNOWN
      ? Ndef.uri.decodePayload(payload)
      : Ndef.util.bytesToString(payload),
  ]);
}

test.each([
  ['android', undefined, [SCHEME_RECORD, APPLICATION_RECORD]],
  ['android', 'tags.example', [SCHEME_RECORD, APPLICATION_RECORD]],
  ['ios', undefined, [SCHEME_RECORD]],
  ['ios', 'tags.example', [HTTPS_RECORD]],
])('%s with linkHost %s writes %j', async (platform, linkHost, expected) => {
  const { native, startWrite, presentTag } = createNfcFixture(platform, {
    linkHost,
  });
  await startWrite();

  await presentTag();

  expect(decodeWrittenRecords(native.writeNdefMessage)).toEqual(expected);
});

test.each([
  [70, [SCHEME_RECORD, APPLICATION_RECORD]],
  [69, [SCHEME_RECORD]],
  [40, [SCHEME_RECORD]],
])(
  'android fills a capacity of %i bytes with %j',
  async (maxSize, expected) => {
    const { native, startWrite, presentTag } = createNfcFixture('android');
    stubNextResponse(native.queryNdefStatus, null, {
      isWritable: true,
      maxSize,
    });
    await startWrite();

    await presentTag();

    expect(decodeWrittenRecords(native.writeNdefMessage)).toEqual(expected);
  },
);

test.each(PLATFORMS)('%s does not lock a written tag', async platform => {
  const { native, startWrite, presentTag } = createNfcFixture(platform);
  await startWrite();

  await presentTag();

  expect(native.makeReadOnly).not.toHaveBeenCalled();
});

describe('a blank tag on android', () => {
  test('is formatted with both records', async () => {
    const { native, startWrite, presentTag } = createNfcFixture('android');
    await startWrite();

    await presentTag(BLANK_TAG);

    expect(decodeWrittenRecords(native.formatNdef)).toEqual([
      SCHEME_RECORD,
      APPLICATION_RECORD,
    ]);
  });

  test('is formatted with the link alone when both records fail', async () => {
    const { native, startWrite, presentTag } = createNfcFixture('android');
    stubNextResponse(native.formatNdef, 'java.io.IOException');
    await startWrite();

    await presentTag(BLANK_TAG);

    expect(decodeWrittenRecords(native.formatNdef)).toEqual([SCHEME_RECORD]);
  });

  test('is not locked by formatting', async () => {
    const { native, startWrite, presentTag } = createNfcFixture('android');
    await startWrite();

    await presentTag(BLANK_TAG);

    expect(native.formatNdef.mock.lastCall[1]).toEqual({ readOnly: false });
  });

  test('is reported as written', async () => {
    const { startWrite, presentTag, getResults } = createNfcFixture('android');
    await startWrite();

    await presentTag(BLANK_TAG);

    expect(getResults()).toEqual([{ status: 'written' }]);
  });

  test('is reported as writeFailed when both attempts fail', async () => {
    const fixture = createNfcFixture('android');
    stubNextResponse(fixture.native.formatNdef, 'java.io.IOException');
    stubNextResponse(fixture.native.formatNdef, 'java.io.IOException');
    await fixture.startWrite();

    await fixture.presentTag(BLANK_TAG);

    expect(fixture.getResults()).toEqual([{ status: 'writeFailed' }]);
  });
});
