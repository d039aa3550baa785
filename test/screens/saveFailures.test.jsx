import { screen } from '@testing-library/react-native';
import {
  chooseBackup,
  deleteHistoryRow,
  enterName,
  finishTransition,
  launchWithTags,
  openAddForm,
  openDetail,
  openEditForm,
  openSetting,
  presentTag,
  pressControl,
  scanTag,
} from '../support/appDriver';
import {
  OTHER_UID,
  buildBackupText,
  buildStoredValues,
  getTimestampHoursAgo,
} from '../support/records';

const backupText = buildBackupText(
  buildStoredValues({ id: 'tag-2', uid: OTHER_UID }),
);

// Each function navigates up to a mutation and returns the step that runs it.
const MUTATIONS = {
  async registerTag() {
    await openAddForm(OTHER_UID);
    enterName('Water plants');
    return () => pressControl('Save');
  },
  async editTag() {
    await openEditForm();
    enterName('Vitamins');
    return () => pressControl('Save');
  },
  async replaceTag() {
    await openEditForm();
    await pressControl('Replace tag');
    return () => presentTag(OTHER_UID);
  },
  async writeLink() {
    await openEditForm();
    await pressControl('Write link');
    return presentTag;
  },
  async logTap() {
    return scanTag;
  },
  async logEarlier() {
    await openDetail();
    await pressControl('Log earlier');
    return () => pressControl('Log this time');
  },
  async deleteEntry() {
    await openDetail();
    return () => deleteHistoryRow(0);
  },
  async undoDeletion() {
    await openDetail();
    await deleteHistoryRow(0);
    return () => pressControl('Undo');
  },
  async undoTap() {
    await scanTag();
    return () => pressControl('Undo');
  },
  async deleteTag() {
    await openEditForm();
    await pressControl('Delete tag');
    return () => pressControl('Delete');
  },
  async deleteAllData() {
    await openSetting('Delete all data');
    return () => pressControl('Delete everything');
  },
  async restoreBackup() {
    await pressControl('Settings', 'tab');
    await chooseBackup(backupText);
    return () => pressControl('Restore');
  },
  async changeSetting() {
    await openSetting('Appearance');
    return () => pressControl('Dark', 'radio');
  },
};

describe.each(Object.entries(MUTATIONS))(
  '%s on a full store',
  (_name, prepareMutation) => {
    let store;
    let initialSnapshot;

    beforeEach(async () => {
      ({ keyValueStore: store } = await launchWithTags({
        timestamps: [getTimestampHoursAgo(1)],
      }));
      const runMutation = await prepareMutation();
      initialSnapshot = store.getSnapshot();
      store.failWrites();
      await runMutation();
    });

    test('shows "Could not save"', () => {
      expect(screen.getByText('Could not save')).toBeOnTheScreen();
    });

    test('"Try again" stores the change', async () => {
      store.allowWrites();

      await pressControl('Try again');
      await finishTransition();

      expect(screen.queryByText('Could not save')).toBeNull();
      expect(store.getSnapshot()).not.toEqual(initialSnapshot);
    });
  },
);
