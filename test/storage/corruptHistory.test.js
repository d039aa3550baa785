import { buildStoredValues } from '../support/records';
import {
  buildBackup,
  getSortedKeys,
  getTags,
  getTapTimes,
  logTap,
  openStorage,
  reopenStorage,
} from './support/storageDriver';
import { JANUARY_1, JANUARY_3, MEDICINE } from './support/tagSpecs';

const { 'taps:tag-1': HISTORY, ...VALUES_WITHOUT_HISTORY } =
  buildStoredValues(MEDICINE);
const [NEWER_ENTRY, OLDER_ENTRY] = HISTORY;
const TRUNCATED_TEXT = JSON.stringify(HISTORY).slice(0, -20);

function openWithHistory(history, otherValues) {
  return openStorage({
    ...VALUES_WITHOUT_HISTORY,
    'taps:tag-1': history,
    ...otherValues,
  });
}

function replaceOlderEntry(value) {
  return JSON.stringify([NEWER_ENTRY, value]);
}

describe.each([
  ['is truncated', TRUNCATED_TEXT, [JANUARY_3]],
  ['is empty text', '', []],
  ['is null', 'null', []],
  ['is an object', '{"length":2}', []],
  ['holds null', replaceOlderEntry(null), [JANUARY_3]],
  [
    'holds an invalid time',
    replaceOlderEntry({ ...OLDER_ENTRY, at: 'yesterday' }),
    [JANUARY_3],
  ],
  [
    'holds an entry of another tag',
    replaceOlderEntry({ ...OLDER_ENTRY, tagId: 'tag-2' }),
    [JANUARY_3],
  ],
])('a history that %s', (_case, text, expectedTimes) => {
  test('is reported as corrupt', () => {
    const { tapRepository } = openWithHistory(text);

    expect(tapRepository.hasCorruptHistory('tag-1')).toBe(true);
  });

  test('accepts a tap and keeps the entries that parse', () => {
    const storage = openWithHistory(text);

    logTap(storage);

    expect(getTapTimes(reopenStorage(storage))).toEqual([
      '2027-01-08T12:00:00.000Z',
      ...expectedTimes,
    ]);
  });

  test('is kept as raw text', () => {
    const storage = openWithHistory(text);

    logTap(storage);

    expect(storage.store.getItem('corrupt:taps:tag-1:0')).toBe(text);
  });
});

test.each([
  [JANUARY_3, true],
  [null, false],
])(
  'with lastTapAt %s, a missing history is corrupt: %s',
  (lastTapAt, expected) => {
    const { tags } = buildStoredValues({ lastTapAt });

    const { tapRepository } = openStorage({ tags });

    expect(tapRepository.hasCorruptHistory('tag-1')).toBe(expected);
  },
);

test('an unsorted history is read in sorted order', () => {
  const storage = openWithHistory([OLDER_ENTRY, NEWER_ENTRY]);

  expect(getTapTimes(storage)).toEqual([JANUARY_3, JANUARY_1]);
});

test('corruption is still reported after the history is rewritten', () => {
  const storage = openWithHistory(TRUNCATED_TEXT);
  logTap(storage);

  const { tapRepository } = reopenStorage(storage);

  expect(tapRepository.hasCorruptHistory('tag-1')).toBe(true);
});

test.each([
  ['the same text is not copied again', TRUNCATED_TEXT, null],
  ['other text is copied to a second key', '[{', TRUNCATED_TEXT],
])('beside an earlier copy, %s', (_case, earlierText, expected) => {
  const storage = openWithHistory(TRUNCATED_TEXT, {
    'corrupt:taps:tag-1:0': earlierText,
  });

  logTap(storage);

  expect(storage.store.getItem('corrupt:taps:tag-1:1')).toBe(expected);
});

test.each([0, 1, 2, 3, 4])(
  'the raw text survives a failure of write %i of a tap',
  skipCount => {
    const storage = openWithHistory(TRUNCATED_TEXT);
    storage.store.failWrites({ skipCount, failCount: 1 });

    logTap(storage);

    expect(Object.values(storage.store.getSnapshot())).toContain(
      TRUNCATED_TEXT,
    );
  },
);

test('reconciliation keeps lastTapAt beside a corrupt history', () => {
  const storage = openWithHistory('', { dirtyTagIds: ['tag-1'] });

  expect(getTags(storage)[0].lastTapAt).toBe(JANUARY_3);
});

test('a restore returns the entries that were lost', () => {
  const storage = openWithHistory(TRUNCATED_TEXT);

  storage.backupRepository.restoreBackup(buildBackup(MEDICINE));

  expect(getTapTimes(reopenStorage(storage))).toEqual([JANUARY_3, JANUARY_1]);
});

test('deleting the tag removes the raw text', () => {
  const storage = openWithHistory(TRUNCATED_TEXT);
  logTap(storage);

  storage.tagRepository.deleteTag('tag-1');

  expect(getSortedKeys(storage)).toEqual(['settings', 'tags']);
});

test('a tag restored after deleteAllData is no longer reported as corrupt', () => {
  const storage = openStorage(VALUES_WITHOUT_HISTORY);
  storage.tapRepository.readHistory('tag-1');

  storage.tagRepository.deleteAllData();
  storage.backupRepository.restoreBackup(buildBackup(MEDICINE));

  expect(storage.tapRepository.hasCorruptHistory('tag-1')).toBe(false);
});
