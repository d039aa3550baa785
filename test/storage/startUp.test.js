import { buildStoredValues, buildTag } from '../support/records';
import {
  buildBackup,
  getTags,
  logTap,
  openStorage,
  openWithTags,
} from './support/storageDriver';
import { JANUARY_3, MEDICINE, PLANTS } from './support/tagSpecs';

const STORED_VALUES = buildStoredValues(MEDICINE);

test('the first start writes default settings and no tags', () => {
  expect(openStorage().store.getSnapshot()).toEqual({
    settings: '{"language":"system","schemaVersion":1}',
    tags: '[]',
  });
});

test('a normal start reads no history', () => {
  const { store } = openWithTags(MEDICINE, PLANTS);

  expect(store.readKeys).toEqual(['settings', 'tags', 'dirtyTagIds']);
});

test('a normal start writes nothing', () => {
  expect(openWithTags(MEDICINE, PLANTS).store.writtenKeys).toEqual([]);
});

describe('with a newer schemaVersion', () => {
  let storage;

  beforeEach(() => {
    storage = openStorage({
      settings: { schemaVersion: 2, language: { code: 'fr' } },
      tags: { byId: {} },
      dirtyTagIds: ['tag-1'],
    });
  });

  test('the status is newerVersion, whatever the other values hold', () => {
    expect(storage.storeState.getValue().status).toBe('newerVersion');
  });

  test.each([
    ['logTap', () => logTap(storage)],
    ['deleteAllData', () => storage.tagRepository.deleteAllData()],
    [
      'restoreBackup',
      () => storage.backupRepository.restoreBackup(buildBackup(MEDICINE)),
    ],
    [
      'updateSettings',
      () => storage.settingsRepository.updateSettings({ language: 'ja' }),
    ],
    [
      'claimDirectionRestart',
      () => storage.settingsRepository.claimDirectionRestart('rtl'),
    ],
  ])('%s writes nothing', (_name, runMutation) => {
    runMutation();

    expect(storage.store.writtenKeys).toEqual([]);
  });
});

describe.each([
  '',
  '{"language":"ja","sche',
  'null',
  '[]',
  '{"language":"fr","schemaVersion":1}',
  '{"language":"ja","schemaVersion":"1"}',
  '{"language":"ja","schemaVersion":1,"appearance":"sepia"}',
  '{"language":"ja","schemaVersion":1,"lastBackupAt":"today"}',
])('with settings %j', settings => {
  test('the app starts with the default settings', () => {
    const { storeState } = openStorage({ ...STORED_VALUES, settings });

    expect(storeState.getValue()).toEqual({
      status: 'ready',
      settings: { language: 'system', schemaVersion: 1 },
      tags: STORED_VALUES.tags,
    });
  });

  test('the raw value is kept', () => {
    const { store } = openStorage({ ...STORED_VALUES, settings });

    expect(store.getItem('corrupt:settings:0')).toBe(settings);
  });
});

describe.each(['', '["tag-', '{}', '[1]'])(
  'with dirtyTagIds %j',
  dirtyTagIds => {
    const storedValues = { ...STORED_VALUES, tags: [buildTag()], dirtyTagIds };

    test('every lastTapAt is recomputed', () => {
      expect(getTags(openStorage(storedValues))[0].lastTapAt).toBe(JANUARY_3);
    });

    test('the raw value is kept', () => {
      const { store } = openStorage(storedValues);

      expect(store.getItem('corrupt:dirtyTagIds:0')).toBe(dirtyTagIds);
    });
  },
);
