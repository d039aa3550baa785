import {
  buildAndroidTag,
  buildTypeATag,
  buildTypeVTag,
  createNfcFixture,
  PLATFORMS,
  stubNextResponse,
} from './nfcFixture';

test.each([
  ['android', ['NfcA', 'Ndef']],
  ['ios', ['mifare', 'Ndef']],
])('a read session on %s requests %j', async (platform, expected) => {
  const { native, startRead } = createNfcFixture(platform);

  await startRead();

  expect(native.requestTechnology.mock.lastCall[0]).toEqual(expected);
});

describe.each(PLATFORMS)('a read session on %s', platform => {
  test.each([
    ['4-byte', '1A2B3C4D', '1A2B3C4D'],
    ['7-byte', '04A1B2C3D4E5F6', '04A1B2C3D4E5F6'],
    ['10-byte', '04A1B2C3D4E5F6071829', '04A1B2C3D4E5F6071829'],
    ['lower-case', '04a1b2c3d4e5f6', '04A1B2C3D4E5F6'],
    ['random', '08112233', '08112233'],
  ])('reports a %s uid', async (_description, id, expectedUid) => {
    const { startRead, presentTag, getResults } = createNfcFixture(platform);
    await startRead();

    await presentTag(buildTypeATag(platform, id));

    expect(getResults()).toEqual([{ status: 'read', uid: expectedUid }]);
  });

  test.each([
    ['a tag that is not Type A', buildTypeVTag(platform)],
    ['an empty uid', buildTypeATag(platform, '')],
    ['a 5-byte uid', buildTypeATag(platform, '0102030405')],
  ])('reports unreadable for %s', async (_description, nativeTag) => {
    const { startRead, presentTag, getResults } = createNfcFixture(platform);
    await startRead();

    await presentTag(nativeTag);

    expect(getResults()).toEqual([{ status: 'unreadable' }]);
  });

  test.each([[{}], [null]])(
    'reports unreadable when getTag resolves to %j',
    async nativeTag => {
      const fixture = createNfcFixture(platform);
      stubNextResponse(fixture.native.getTag, null, nativeTag);
      await fixture.startRead();

      await fixture.presentTag();

      expect(fixture.getResults()).toEqual([{ status: 'unreadable' }]);
    },
  );
});

describe('a read session on android only', () => {
  test('reports unreadable for a tag with no requested technology', async () => {
    const { startRead, presentTag, getResults } = createNfcFixture('android');
    await startRead();

    await presentTag(buildAndroidTag(['NfcB', 'IsoDep'], '1A2B3C4D'));

    expect(getResults()).toEqual([{ status: 'unreadable' }]);
  });

  test('reports the uid of a Type A tag that did not connect', async () => {
    const { native, startRead, getResults } = createNfcFixture('android');
    stubNextResponse(native.requestTechnology, null, null);
    stubNextResponse(native.getTag, null, buildTypeATag('android'));

    await startRead();

    expect(getResults()).toEqual([{ status: 'read', uid: '04A1B2C3D4E5F6' }]);
  });
});

describe('a read session on ios only', () => {
  test('reports the uid of a Type A ISO 7816 tag', async () => {
    const { startRead, presentTag, getResults } = createNfcFixture('ios');
    await startRead();

    await presentTag({ id: '1A2B3C4D', tech: 'IsoDep', historicalBytes: [] });

    expect(getResults()).toEqual([{ status: 'read', uid: '1A2B3C4D' }]);
  });

  test('reports unreadable for a Type B ISO 7816 tag', async () => {
    const { startRead, presentTag, getResults } = createNfcFixture('ios');
    await startRead();

    await presentTag({
      id: '1A2B3C4D',
      tech: 'IsoDep',
      applicationData: [0, 0, 0, 0],
    });

    expect(getResults()).toEqual([{ status: 'unreadable' }]);
  });
});
