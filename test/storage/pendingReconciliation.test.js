import { openRepositories } from '../../src/storage/openRepositories';
import { OTHER_UID } from '../support/records';
import { INITIAL_VALUES } from './support/mutations';
import {
  buildBackup,
  getSortedKeys,
  getTags,
  getTapTimes,
  logTap,
  openStorage,
  reopenStorage,
} from './support/storageDriver';
import { CAT, JANUARY_4, MEDICINE } from './support/tagSpecs';

let storage;

/** Lets `runMutation` mark and commit, and fails all of its reconciliation. */
function commitWithoutReconciling(runMutation) {
  storage.store.failWrites({ skipCount: 2 });
  runMutation();
  storage.store.allowWrites();
}

beforeEach(() => {
  storage = openStorage({
    ...INITIAL_VALUES,
    'corrupt:tags:0': '[{',
    'corrupt:taps:tag-1:0': '[{',
  });
});

describe('after a tap whose reconciliation failed', () => {
  beforeEach(() => {
    commitWithoutReconciling(() => logTap(storage));
  });

  test('a second unreconciled tap keeps both tags dirty', () => {
    commitWithoutReconciling(() => logTap(storage, { uid: OTHER_UID }));

    expect(getTags(reopenStorage(storage))).toMatchObject([
      { lastTapAt: '2027-01-08T12:00:00.000Z' },
      { lastTapAt: '2027-01-08T12:00:00.000Z' },
    ]);
  });

  test('a start that cannot write still shows the tap', () => {
    storage.store.failWrites();

    const [tag] = getTags(openRepositories(storage.services));

    expect(tag.lastTapAt).toBe('2027-01-08T12:00:00.000Z');
  });
});

describe.each([
  ['deleteTag', () => storage.tagRepository.deleteTag('tag-1')],
  ['deleteAllData', () => storage.tagRepository.deleteAllData()],
])(
  'restoring a tag after %s failed to remove its keys',
  (_name, deleteData) => {
    beforeEach(() => {
      commitWithoutReconciling(deleteData);
      storage.backupRepository.restoreBackup(
        buildBackup({ ...MEDICINE, timestamps: [] }),
      );
    });

    test('returns no deleted entry', () => {
      expect(getTapTimes(reopenStorage(storage))).toEqual([]);
    });

    test('reports no corruption from before the deletion', () => {
      expect(storage.tapRepository.hasCorruptHistory('tag-1')).toBe(false);
    });
  },
);

describe('after deleteAllData failed to remove its keys', () => {
  beforeEach(() => {
    commitWithoutReconciling(storage.tagRepository.deleteAllData);
  });

  test('registering a tag does not cancel the removal', () => {
    storage.tagRepository.registerTag({
      ...CAT,
      icon: 'cat',
      thresholdHours: 12,
    });

    expect(getSortedKeys(reopenStorage(storage))).toEqual(['settings', 'tags']);
  });

  test('a later lastBackupAt survives a restart', () => {
    storage.settingsRepository.updateSettings({ lastBackupAt: JANUARY_4 });

    const { settings } = reopenStorage(storage).storeState.getValue();

    expect(settings.lastBackupAt).toBe(JANUARY_4);
  });
});

test('a failed deleteAllData does not apply when the last tag is deleted', () => {
  storage = openStorage({ ...INITIAL_VALUES, tags: [INITIAL_VALUES.tags[0]] });
  storage.store.failWrites({ skipCount: 1 });
  storage.tagRepository.deleteAllData();
  storage.store.allowWrites();

  storage.tagRepository.deleteTag('tag-1');

  expect(storage.store.readValue('settings')).toEqual(INITIAL_VALUES.settings);
});
