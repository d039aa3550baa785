import { buildStoredValues, buildTag } from '../support/records';
import {
  buildBackup,
  getTags,
  getTapTimes,
  logTap,
  openStorage,
  reopenStorage,
} from './support/storageDriver';
import {
  JANUARY_1,
  JANUARY_2,
  JANUARY_3,
  MEDICINE,
  PLANTS,
} from './support/tagSpecs';

const { tags: TAGS, ...VALUES_WITHOUT_TAGS } = buildStoredValues(
  MEDICINE,
  PLANTS,
);
const TRUNCATED_TEXT = JSON.stringify(TAGS).slice(0, -20);

/** Made before the first tap, so only the stored history holds the entries. */
const MEDICINE_BACKUP = buildBackup({ ...MEDICINE, timestamps: [] });

function openWithValues(storedValues) {
  return openStorage({ ...VALUES_WITHOUT_TAGS, ...storedValues });
}

describe.each([
  ['is missing', {}],
  ['is empty text', { tags: '' }],
  ['is truncated', { tags: TRUNCATED_TEXT }],
  ['is null', { tags: 'null' }],
  ['is an object', { tags: '{}' }],
  ['holds an invalid tag', { tags: [buildTag({ uid: 4 })] }],
  ['holds a repeated uid', { tags: [buildTag(), buildTag({ id: 'tag-2' })] }],
])('when tags %s beside histories', (_case, storedValues) => {
  let storage;

  beforeEach(() => {
    storage = openWithValues({ ...storedValues, dirtyTagIds: ['tag-2'] });
  });

  test('the status is unreadable', () => {
    expect(storage.storeState.getValue().status).toBe('unreadable');
  });

  test('start-up writes and removes nothing', () => {
    expect(storage.store.writtenKeys).toEqual([]);
  });

  test('a tap is reported as not saved', () => {
    expect(logTap(storage)).toEqual({ status: 'saveFailed' });
  });

  test('a restore merges with the stored history', () => {
    storage.backupRepository.restoreBackup(MEDICINE_BACKUP);

    expect(reopenStorage(storage).storeState.getValue()).toMatchObject({
      status: 'ready',
      tags: [{ id: 'tag-1', lastTapAt: JANUARY_3 }],
    });
  });

  test('a restore keeps the history of a tag that the backup lacks', () => {
    storage.backupRepository.restoreBackup(MEDICINE_BACKUP);

    expect(getTapTimes(reopenStorage(storage), 'tag-2')).toEqual([JANUARY_2]);
  });
});

describe('a restore over unreadable tags', () => {
  test('keeps the raw value', () => {
    const { backupRepository, store } = openWithValues({
      tags: TRUNCATED_TEXT,
    });

    backupRepository.restoreBackup(MEDICINE_BACKUP);

    expect(store.getItem('corrupt:tags:0')).toBe(TRUNCATED_TEXT);
  });

  test('has an effect even if it adds nothing', () => {
    const { backupRepository } = openWithValues({ tags: TRUNCATED_TEXT });

    expect(backupRepository.previewRestore(MEDICINE_BACKUP)).toMatchObject({
      changes: [],
      hasEffect: true,
    });
  });

  test('keeps and reconciles a tag that still parses', () => {
    const storage = openWithValues({
      tags: [buildTag({ lastTapAt: null }), 4],
    });

    storage.backupRepository.restoreBackup(buildBackup(PLANTS));

    expect(getTags(storage)).toEqual(TAGS);
  });

  test('is partial if it fails after writing a history', () => {
    const { backupRepository, store } = openWithValues({ tags: '' });
    store.failWrites({ skipCount: 2 });

    const result = backupRepository.restoreBackup(
      buildBackup({ ...PLANTS, timestamps: [JANUARY_2, JANUARY_1] }),
    );

    expect(result).toEqual({ status: 'partial' });
  });
});

describe('a history that recovery left without a tag', () => {
  let storage;

  function restoreMedicine() {
    return storage.backupRepository.restoreBackup(MEDICINE_BACKUP);
  }

  beforeEach(() => {
    storage = openWithValues({ tags: '' });
    storage.backupRepository.restoreBackup(buildBackup(PLANTS));
  });

  test('is merged by a later restore of its tag', () => {
    restoreMedicine();

    expect(getTags(storage)[1]).toMatchObject({
      id: 'tag-1',
      lastTapAt: JANUARY_3,
    });
  });

  test.each([
    { skipCount: 1, failCount: 1 },
    { skipCount: 2, failCount: 1 },
    { skipCount: 1, failCount: Infinity },
    { skipCount: 2, failCount: Infinity },
  ])('survives a restore of its tag that fails with %p', failure => {
    storage.store.failWrites(failure);

    restoreMedicine();

    expect(getTapTimes(reopenStorage(storage))).toEqual([JANUARY_3, JANUARY_1]);
  });

  test('survives a deleteAllData that fails', () => {
    storage.store.failWrites({ skipCount: 1, failCount: 1 });

    storage.tagRepository.deleteAllData();

    expect(getTapTimes(reopenStorage(storage))).toEqual([JANUARY_3, JANUARY_1]);
  });
});
