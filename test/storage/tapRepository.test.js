import { NOW_MS, OTHER_UID } from '../support/records';
import {
  getTapTimes,
  logTap,
  openWithTags,
  reopenStorage,
} from './support/storageDriver';
import {
  JANUARY_1,
  JANUARY_2,
  JANUARY_3,
  JANUARY_4,
  MEDICINE,
  PLANTS,
} from './support/tagSpecs';

describe('logTap', () => {
  test.each(['nfc', 'link', 'manual'])(
    'stores an entry with source %s',
    source => {
      const storage = openWithTags({});

      logTap(storage, { source });

      expect(storage.store.readValue('taps:tag-1')).toEqual([
        { id: 'id-1', tagId: 'tag-1', at: '2027-01-08T12:00:00.000Z', source },
      ]);
    },
  );

  test('stores lastTapAt for that tag only', () => {
    const storage = openWithTags(MEDICINE, PLANTS);

    logTap(storage);

    expect(storage.store.readValue('tags')).toMatchObject([
      { lastTapAt: '2027-01-08T12:00:00.000Z' },
      { lastTapAt: JANUARY_2 },
    ]);
  });

  test('reads only the history of that tag', () => {
    const storage = openWithTags(MEDICINE, PLANTS);
    storage.store.readKeys.length = 0;

    logTap(storage);

    expect(storage.store.readKeys).toEqual(['taps:tag-1']);
  });

  test.each([
    [JANUARY_4, JANUARY_3],
    [JANUARY_2, JANUARY_1],
  ])('at %s returns the previous entry at %s', (at, expected) => {
    const result = logTap(openWithTags(MEDICINE), { atMs: Date.parse(at) });

    expect(result).toMatchObject({
      status: 'logged',
      previousEntry: { at: expected },
    });
  });

  test('stores a backdated entry in sorted order', () => {
    const storage = openWithTags(MEDICINE);

    logTap(storage, { atMs: Date.parse(JANUARY_2) });

    expect(storage.store.readValue('taps:tag-1')).toMatchObject([
      { at: JANUARY_3 },
      { at: JANUARY_2 },
      { at: JANUARY_1 },
    ]);
  });

  test('writes nothing for an unknown uid', () => {
    const storage = openWithTags(PLANTS);

    expect(logTap(storage)).toEqual({ status: 'unknownTag' });
    expect(storage.store.writtenKeys).toEqual([]);
  });

  test('notifies subscribers once, after the entry is stored', () => {
    const storage = openWithTags(MEDICINE);
    const storedEntryCounts = [];
    storage.storeState.subscribe(() =>
      storedEntryCounts.push(storage.store.readValue('taps:tag-1').length),
    );

    logTap(storage);

    expect(storedEntryCounts).toEqual([3]);
  });
});

describe('debounce', () => {
  let storage;

  beforeEach(() => {
    storage = openWithTags(MEDICINE, PLANTS);
  });

  test.each([
    [9999, 'debounced', 3],
    [10_000, 'logged', 4],
  ])('a second tap after %i ms is %s', (intervalMs, status, entryCount) => {
    logTap(storage, { atMs: NOW_MS - intervalMs });

    expect(logTap(storage, { source: 'link' }).status).toBe(status);
    expect(getTapTimes(storage)).toHaveLength(entryCount);
  });

  test('applies across a restart', () => {
    logTap(storage);

    expect(logTap(reopenStorage(storage)).status).toBe('debounced');
  });

  test('does not apply across tags', () => {
    logTap(storage);

    expect(logTap(storage, { uid: OTHER_UID }).status).toBe('logged');
  });

  test.each(['2027-01-01T07:59:55Z', '2027-01-01T08:00:05Z'])(
    'applies around the backdated time %s',
    at => {
      expect(logTap(storage, { atMs: Date.parse(at) })).toMatchObject({
        status: 'debounced',
        tapEntry: { at: JANUARY_1 },
      });
    },
  );

  test('ignores an entry dated in the future', () => {
    logTap(storage, { atMs: NOW_MS + 5000 });

    expect(logTap(storage).status).toBe('logged');
  });

  test('finds a recent entry behind one dated in the future', () => {
    logTap(storage, { atMs: NOW_MS + 60_000 });
    logTap(storage, { atMs: NOW_MS - 5000 });

    expect(logTap(storage).status).toBe('debounced');
  });
});
