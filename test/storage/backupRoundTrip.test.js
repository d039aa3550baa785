/**
 * @jest-environment ./test/domain/support/timeZoneEnvironment.js
 * @time-zone Pacific/Auckland
 */
import fc from 'fast-check';
import moment from 'moment';
import 'moment/locale/ar';
import { assertProperty, uidArbitrary } from '../domain/support/properties';
import { buildTag, buildTapEntry } from '../support/records';
import { sourceArbitrary, tagFieldArbitraries } from './support/arbitraries';
import {
  getVisibleState,
  logTap,
  openStorage,
  openWithTags,
  reopenStorage,
  restoreText,
} from './support/storageDriver';
import { JANUARY_1 } from './support/tagSpecs';

const tapArbitrary = fc.record({
  source: sourceArbitrary,
  atMs: fc.integer({ min: 0, max: Date.parse('2100-01-01T00:00:00Z') }),
});

const tagsArbitrary = fc.uniqueArray(
  fc.record({
    ...tagFieldArbitraries,
    uid: uidArbitrary,
    taps: fc.array(tapArbitrary),
  }),
  { selector: tag => tag.uid, maxLength: 5 },
);

function registerWithTaps(storage, { taps, ...fields }) {
  storage.tagRepository.registerTag(fields);
  taps.forEach(tap => logTap(storage, { ...tap, uid: fields.uid }));
}

function runRoundTrip(storage) {
  const { text } = storage.backupRepository.createBackupFile();
  storage.tagRepository.deleteAllData();
  restoreText(storage, Buffer.from(text, 'utf8').toString('utf8'));
  return getVisibleState(reopenStorage(storage));
}

test('createBackupFile returns the documented JSON without white space', () => {
  const { backupRepository } = openWithTags({ timestamps: [JANUARY_1] });

  expect(backupRepository.createBackupFile().text).toBe(
    JSON.stringify({
      appId: 'tapsince',
      schemaVersion: 1,
      exportedAt: '2027-01-08T12:00:00.000Z',
      tags: [buildTag({ lastTapAt: JANUARY_1 })],
      tapEntries: [buildTapEntry({ id: 'tag-1-entry-0', at: JANUARY_1 })],
    }),
  );
});

test.each(['a\uFFFDb', 'a\uD83Db', '"{\\}"'])(
  'the name %j survives a round trip',
  name => {
    expect(runRoundTrip(openWithTags({ name })).tags).toMatchObject([{ name }]);
  },
);

describe.each(['en', 'ar'])('in language %s', language => {
  beforeEach(() => {
    moment.locale(language);
  });

  test('the file name has the local date in ASCII digits', () => {
    const { fileName } = openStorage().backupRepository.createBackupFile();

    expect(fileName).toBe('tapsince-backup-2027-01-09.json');
  });

  test('backup, deleteAllData and restore return identical records', () => {
    assertProperty(tagsArbitrary, tags => {
      const storage = openStorage();
      storage.settingsRepository.updateSettings({ language });
      tags.forEach(tag => registerWithTaps(storage, tag));
      const expectedState = getVisibleState(storage);

      expect(runRoundTrip(storage)).toEqual(expectedState);
    });
  });
});
