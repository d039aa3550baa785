import { buildTapEntry } from '../support/records';
import {
  getTags,
  getTapTimes,
  logTap,
  openStorage,
  openWithTags,
  reopenStorage,
} from './support/storageDriver';
import { JANUARY_1, JANUARY_3, JANUARY_4, MEDICINE } from './support/tagSpecs';

describe('after deleteEntry removes the newest entry', () => {
  const deletedEntry = buildTapEntry({ id: 'tag-1-entry-0', at: JANUARY_3 });
  let storage;

  beforeEach(() => {
    storage = openWithTags(MEDICINE);
    storage.tapRepository.deleteEntry(deletedEntry);
  });

  test('lastTapAt is the newest remaining entry', () => {
    expect(getTags(reopenStorage(storage))[0].lastTapAt).toBe(JANUARY_1);
  });

  test('deleting the last entry sets lastTapAt to null', () => {
    storage.tapRepository.deleteEntry({ id: 'tag-1-entry-1', tagId: 'tag-1' });

    expect(getTags(reopenStorage(storage))[0].lastTapAt).toBeNull();
  });

  test('reinsertEntries restores the stored values', () => {
    storage.tapRepository.reinsertEntries('tag-1', [deletedEntry]);

    expect(storage.store.getSnapshot()).toEqual(
      openWithTags(MEDICINE).store.getSnapshot(),
    );
  });

  test('reinsertEntries adds no entry twice', () => {
    storage.tapRepository.reinsertEntries('tag-1', [deletedEntry]);
    storage.tapRepository.reinsertEntries('tag-1', [deletedEntry]);

    expect(getTapTimes(storage)).toEqual([JANUARY_3, JANUARY_1]);
  });

  test('reinsertEntries keeps a tap logged since', () => {
    logTap(storage, { atMs: Date.parse(JANUARY_4) });

    storage.tapRepository.reinsertEntries('tag-1', [deletedEntry]);

    expect(getTapTimes(storage)).toEqual([JANUARY_4, JANUARY_3, JANUARY_1]);
  });
});

test('reinsertEntries creates no history for a deleted tag', () => {
  const { tapRepository, store } = openStorage();

  const result = tapRepository.reinsertEntries('tag-1', [buildTapEntry()]);

  expect(result).toEqual({ status: 'unknownTag' });
  expect(store.getItem('taps:tag-1')).toBeNull();
});
