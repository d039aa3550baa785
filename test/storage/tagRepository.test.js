import { OTHER_UID, UID, buildStoredValues } from '../support/records';
import {
  getSortedKeys,
  getTags,
  getTapTimes,
  logTap,
  openStorage,
  openWithTags,
  reopenStorage,
} from './support/storageDriver';
import {
  JANUARY_1,
  JANUARY_3,
  MEDICINE,
  PLANTS,
  UNREGISTERED_UID,
} from './support/tagSpecs';

const FIELDS = {
  uid: UNREGISTERED_UID,
  name: 'Feed the cat',
  icon: 'cat',
  thresholdHours: 12,
};

describe('registerTag', () => {
  test('stores a never-tapped tag with a trimmed name', () => {
    const { tagRepository, store } = openStorage();

    tagRepository.registerTag({ ...FIELDS, name: ' Feed the cat ' });

    expect(store.readValue('tags')).toEqual([
      {
        id: 'id-1',
        uid: '04FFEEDDCCBBAA',
        name: 'Feed the cat',
        icon: 'cat',
        thresholdHours: 12,
        createdAt: '2027-01-08T12:00:00.000Z',
        lastTapAt: null,
        linkWritten: false,
      },
    ]);
  });

  test.each([UID, UID.toLowerCase()])('refuses the stored uid %s', uid => {
    const storage = openWithTags(MEDICINE);

    const result = storage.tagRepository.registerTag({ ...FIELDS, uid });

    expect(result).toMatchObject({
      status: 'duplicate',
      tag: { name: 'Take medicine' },
    });
    expect(storage.store.writtenKeys).toEqual([]);
  });

  test('allows a duplicate name', () => {
    const storage = openWithTags(MEDICINE);

    storage.tagRepository.registerTag({ ...FIELDS, name: 'Take medicine' });

    expect(getTags(storage)).toHaveLength(2);
  });

  test('throws for fields that could not be read back', () => {
    const { tagRepository } = openStorage();

    expect(() => tagRepository.registerTag({ ...FIELDS, name: ' ' })).toThrow(
      'Invalid tag fields',
    );
  });
});

describe('updateTag', () => {
  test('changes only the given fields of that tag', () => {
    const { tagRepository, store } = openWithTags(MEDICINE, PLANTS);

    tagRepository.updateTag('tag-1', { name: 'Vitamins', thresholdHours: 24 });

    expect(store.readValue('tags')).toMatchObject([
      { name: 'Vitamins', thresholdHours: 24, lastTapAt: JANUARY_3 },
      { name: 'Water plants', thresholdHours: null },
    ]);
  });

  test('returns unknownTag for a deleted tag', () => {
    const result = openStorage().tagRepository.updateTag('tag-1', FIELDS);

    expect(result).toEqual({ status: 'unknownTag' });
  });
});

describe('replaceUid', () => {
  let storage;

  beforeEach(() => {
    storage = openWithTags({ ...MEDICINE, linkWritten: true }, PLANTS);
  });

  test('stores the new uid, keeps the name and resets linkWritten', () => {
    storage.tagRepository.replaceUid('tag-1', UNREGISTERED_UID);

    expect(storage.store.readValue('tags')[0]).toMatchObject({
      uid: '04FFEEDDCCBBAA',
      name: 'Take medicine',
      linkWritten: false,
    });
  });

  test('keeps the history', () => {
    storage.tagRepository.replaceUid('tag-1', UNREGISTERED_UID);

    expect(getTapTimes(reopenStorage(storage))).toEqual([JANUARY_3, JANUARY_1]);
  });

  test('unregisters the previous uid', () => {
    storage.tagRepository.replaceUid('tag-1', UNREGISTERED_UID);

    expect(logTap(storage, { uid: UID })).toEqual({ status: 'unknownTag' });
  });

  test('refuses the uid of another tag', () => {
    expect(storage.tagRepository.replaceUid('tag-1', OTHER_UID)).toMatchObject({
      status: 'duplicate',
      tag: { name: 'Water plants' },
    });
  });
});

test('deleteTag removes only that tag and its history', () => {
  const storage = openWithTags(MEDICINE, PLANTS);

  storage.tagRepository.deleteTag('tag-1');

  expect(storage.store.readValue('tags')).toMatchObject([{ id: 'tag-2' }]);
  expect(getSortedKeys(storage)).toEqual(['settings', 'tags', 'taps:tag-2']);
});

test.each([
  ['with tags', {}],
  ['without tags', { tags: [] }],
  ['with unreadable tags', { tags: '[{"id":' }],
])('deleteAllData %s keeps only language and appearance', (_case, values) => {
  const { tagRepository, store } = openStorage({
    ...buildStoredValues(MEDICINE, PLANTS),
    settings: {
      language: 'ja',
      schemaVersion: 1,
      appearance: 'dark',
      lastBackupAt: JANUARY_1,
    },
    'taps:tag-9': [],
    'corrupt:tags:0': '[{',
    'corrupt:taps:tag-1:0': '[{',
    ...values,
  });

  tagRepository.deleteAllData();

  expect(store.getSnapshot()).toEqual({
    settings: '{"language":"ja","schemaVersion":1,"appearance":"dark"}',
    tags: '[]',
  });
});
