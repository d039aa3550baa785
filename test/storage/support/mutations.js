import { buildStoredValues, buildTapEntry } from '../../support/records';
import { buildBackup, logTap } from './storageDriver';
import {
  CAT,
  JANUARY_1,
  JANUARY_2,
  JANUARY_4,
  MEDICINE,
  PLANTS,
  UNREGISTERED_UID,
} from './tagSpecs';

export const INITIAL_VALUES = {
  ...buildStoredValues(MEDICINE, PLANTS),
  settings: { language: 'system', schemaVersion: 1, lastBackupAt: JANUARY_1 },
};

const TAG_WRITES = { writtenKeys: ['tags'], commitIndex: 0 };

const ENTRY_WRITES = {
  writtenKeys: ['dirtyTagIds', 'taps:tag-1', 'tags', 'dirtyTagIds'],
  commitIndex: 1,
};

/**
 * Every atomic mutation, applied to INITIAL_VALUES. `writtenKeys` lists its
 * writes in order, and `commitIndex` is the index of its commit write.
 */
export const MUTATIONS = [
  {
    name: 'register',
    ...TAG_WRITES,
    runMutation: ({ tagRepository }) =>
      tagRepository.registerTag({ ...CAT, icon: 'cat', thresholdHours: 12 }),
  },
  {
    name: 'edit',
    ...TAG_WRITES,
    runMutation: ({ tagRepository }) =>
      tagRepository.updateTag('tag-1', { name: 'Vitamins' }),
  },
  {
    name: 'replace',
    ...TAG_WRITES,
    runMutation: ({ tagRepository }) =>
      tagRepository.replaceUid('tag-1', UNREGISTERED_UID),
  },
  {
    name: 'log',
    ...ENTRY_WRITES,
    successStatus: 'logged',
    runMutation: logTap,
  },
  {
    name: 'backdated entry',
    ...ENTRY_WRITES,
    successStatus: 'logged',
    runMutation: storage =>
      logTap(storage, { source: 'manual', atMs: Date.parse(JANUARY_2) }),
  },
  {
    name: 'delete entry',
    ...ENTRY_WRITES,
    runMutation: ({ tapRepository }) =>
      tapRepository.deleteEntry({ id: 'tag-1-entry-0', tagId: 'tag-1' }),
  },
  {
    name: 'undo',
    ...ENTRY_WRITES,
    runMutation: ({ tapRepository }) =>
      tapRepository.reinsertEntries('tag-1', [
        buildTapEntry({ at: JANUARY_4 }),
      ]),
  },
  {
    name: 'delete tag',
    writtenKeys: ['dirtyTagIds', 'tags', 'taps:tag-1', 'dirtyTagIds'],
    commitIndex: 1,
    runMutation: ({ tagRepository }) => tagRepository.deleteTag('tag-1'),
  },
  {
    name: 'delete all',
    writtenKeys: [
      'dirtyTagIds',
      'tags',
      'settings',
      'taps:tag-1',
      'taps:tag-2',
      'dirtyTagIds',
    ],
    commitIndex: 1,
    runMutation: ({ tagRepository }) => tagRepository.deleteAllData(),
  },
  {
    name: 'restore of a new tag',
    writtenKeys: ['dirtyTagIds', 'taps:tag-3', 'tags', 'tags', 'dirtyTagIds'],
    commitIndex: 2,
    runMutation: ({ backupRepository }) =>
      backupRepository.restoreBackup(buildBackup(CAT)),
  },
  {
    name: 'settings',
    writtenKeys: ['settings'],
    commitIndex: 0,
    runMutation: ({ settingsRepository }) =>
      settingsRepository.updateSettings({ language: 'ar' }),
  },
];
