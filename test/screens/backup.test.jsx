import { screen } from '@testing-library/react-native';
import ar from '../../src/localization/ar.json';
import en from '../../src/localization/en.json';
import {
  advanceTime,
  chooseBackup,
  launchApp,
  openUrl,
  pressControl,
  pressTwice,
} from '../support/appDriver';
import {
  OTHER_UID,
  buildBackupText,
  buildStoredValues,
  buildTapEntry,
} from '../support/records';

const storedValues = buildStoredValues({
  timestamps: ['2027-01-07T08:00:00.000Z'],
});
const backupText = buildBackupText(storedValues);
const newerEntryText = buildBackupText(storedValues, {
  tapEntries: [buildTapEntry()],
});

test.each([
  ['en', en],
  ['ar', ar],
])(
  'backup, delete all and restore return the same records in %s',
  async (languageTag, text) => {
    const { fileSystem, keyValueStore } = await launchApp({
      storedValues,
      languageTags: [languageTag],
    });
    const expectedSnapshot = keyValueStore.getSnapshot();
    await pressControl(text.tabs.settings, 'tab');
    await pressControl(text.backup.action);
    await pressControl(text.settings.deleteAll.action);
    await pressControl(text.settings.deleteAll.confirm);
    const [savedFile] = fileSystem.saveTextFile.mock.lastCall;

    await chooseBackup(savedFile.text, text.restore.action);
    await pressControl(text.restore.confirm);

    expect(keyValueStore.getSnapshot()).toEqual(expectedSnapshot);
  },
);

describe('in Settings', () => {
  let fileSystem;
  let keyValueStore;

  beforeEach(async () => {
    ({ fileSystem, keyValueStore } = await launchApp({ storedValues }));
    await pressControl('Settings', 'tab');
  });

  test('a saved backup shows its date', async () => {
    await pressControl('Save a backup');

    expect(screen.getByText('Jan 8')).toBeOnTheScreen();
  });

  test('a double press opens one save dialog', async () => {
    await pressTwice('Save a backup');

    expect(fileSystem.saveTextFile).toHaveBeenCalledTimes(1);
  });

  test.each(['cancelled', 'error'])(
    'a save with status %s records no date',
    async status => {
      fileSystem.saveTextFile.mockResolvedValue({ status });

      await pressControl('Save a backup');

      expect(keyValueStore.writtenKeys).toEqual([]);
    },
  );

  test('a failed save says so', async () => {
    fileSystem.saveTextFile.mockResolvedValue({ status: 'error' });

    await pressControl('Save a backup');

    expect(screen.getByText('Could not save the backup')).toBeOnTheScreen();
  });

  test('cancelling the open dialog is silent', async () => {
    await pressControl('Restore from a backup');

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test("a link's confirmation waits for an open file dialog", async () => {
    fileSystem.openTextFile.mockReturnValue(
      new Promise(resolve =>
        setTimeout(resolve, 5000, { status: 'cancelled' }),
      ),
    );
    await pressControl('Restore from a backup');
    await openUrl();

    await advanceTime(4000);
    expect(screen.queryByTestId('sheet')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Logged: Take medicine')).toBeOnTheScreen();
  });

  test('a file over 100 MB is refused', async () => {
    fileSystem.openTextFile.mockResolvedValue({ status: 'tooLarge' });

    await pressControl('Restore from a backup');

    expect(fileSystem.openTextFile).toHaveBeenCalledWith({
      maxByteCount: 100_000_000,
    });
    expect(screen.getByText('This file is too large')).toBeOnTheScreen();
  });

  test.each([
    ['This file is empty', ''],
    [
      'This file’s text encoding was changed',
      backupText.replace('Take', 'T\uFFFDke'),
    ],
    ['This file is incomplete or damaged', backupText.slice(0, -5)],
    ['This is not a Tapsince backup', '{"habits":[]}'],
    [
      'This backup is from a newer version',
      buildBackupText(storedValues, { schemaVersion: 2 }),
    ],
    [
      'This backup has an invalid tag',
      buildBackupText(storedValues, { tags: [{}] }),
    ],
    [
      'This backup has an invalid tap',
      buildBackupText(storedValues, { tapEntries: [{}] }),
    ],
  ])('the refusal "%s" changes nothing', async (expectedTitle, fileText) => {
    await chooseBackup(fileText);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(keyValueStore.writtenKeys).toEqual([]);
  });

  test('the preview shows a changing last tap before anything is written', async () => {
    await chooseBackup(newerEntryText);

    expect(
      screen.getByText('From Jan 7, 2027, 8:00 AM to Jan 8, 2027, 8:00 AM'),
    ).toBeOnTheScreen();
    expect(keyValueStore.writtenKeys).toEqual([]);
  });

  test('the preview says why a tag is skipped', async () => {
    await chooseBackup(
      buildBackupText(buildStoredValues({ id: 'tag-2', name: 'Vitamins' })),
    );

    expect(
      screen.getByText(/^Its NFC tag is registered here as Take medicine/),
    ).toBeOnTheScreen();
  });

  test('a backup of the current data has nothing to add', async () => {
    await chooseBackup(backupText);

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  });

  test('a restore that fails part-way says so', async () => {
    const twoTagValues = buildStoredValues({}, { id: 'tag-2', uid: OTHER_UID });
    await chooseBackup(
      buildBackupText(twoTagValues, { tapEntries: [buildTapEntry()] }),
    );
    keyValueStore.failWrites({ skipCount: 2 });

    await pressControl('Restore');

    expect(
      screen.getByText('Only part of the backup was restored'),
    ).toBeOnTheScreen();
  });
});
