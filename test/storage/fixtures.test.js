import { readFixture } from './support/readFixture';
import {
  getVisibleState,
  openStorage,
  restoreText,
} from './support/storageDriver';

const EXPECTED_DATA = {
  status: 'ready',
  tags: [
    {
      uid: '04A1B2C3D4E5F6',
      name: 'Take medicine',
      icon: 'pill',
      thresholdHours: 12,
      createdAt: '2026-12-01T09:00:00.000Z',
      lastTapAt: '2027-01-08T07:58:30.500Z',
      linkWritten: true,
    },
    {
      uid: 'A1B2C3D4',
      name: 'Jardín 水やり 🌱',
      icon: 'plant',
      thresholdHours: 168,
      createdAt: '2026-12-02T10:30:00.000Z',
      lastTapAt: '2027-01-03T17:45:10.250Z',
      linkWritten: false,
    },
    {
      uid: '04112233445566778899',
      name: 'إطعام القطة',
      icon: 'cat',
      thresholdHours: null,
      createdAt: '2026-12-31T23:59:59.999Z',
      lastTapAt: null,
      linkWritten: false,
    },
  ],
  histories: [
    [
      { at: '2027-01-08T07:58:30.500Z', source: 'link' },
      { at: '2027-01-07T20:00:00.000Z', source: 'manual' },
      { at: '2027-01-07T08:01:02.003Z', source: 'nfc' },
    ],
    [{ at: '2027-01-03T17:45:10.250Z', source: 'nfc' }],
    [],
  ],
};

test('the version-1 store opens with all of its data', () => {
  const storage = openStorage(JSON.parse(readFixture('version-1/store.json')));

  expect(getVisibleState(storage)).toMatchObject({
    ...EXPECTED_DATA,
    settings: {
      language: 'ar',
      appearance: 'dark',
      lastBackupAt: '2027-01-08T12:00:00.000Z',
    },
  });
});

test('the version-1 backup restores all of its data', () => {
  const storage = openStorage();

  restoreText(storage, readFixture('version-1/backup.json'));

  expect(getVisibleState(storage)).toMatchObject(EXPECTED_DATA);
});
