import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  deleteHistoryRow,
  getTagRow,
  launchWithTags,
  openAddForm,
  openDetail,
  openEditForm,
  openSetting,
  pressControl,
  scanTag,
} from '../support/appDriver';
import { OTHER_UID, getTimestampHoursAgo } from '../support/records';

beforeEach(() =>
  launchWithTags({
    thresholdHours: 12,
    timestamps: [getTimestampHoursAgo(13.5)],
  }),
);

test('a tag row is read as one sentence', () => {
  expect(getTagRow()).toHaveAccessibleName(
    'Take medicine was last tapped 13 hours 30 minutes ago and is overdue.',
  );
});

test('a logged tap is announced', async () => {
  await scanTag();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Logged: Take medicine\nPrevious tap 13 h 30 min ago',
  );
});

test('a deletion is announced', async () => {
  await openDetail();

  await deleteHistoryRow(0);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Entry deleted',
  );
});

test.each([
  ['Tags and the scan sheet', () => pressControl('Scan')],
  ['the add form', () => openAddForm(OTHER_UID)],
  ['the edit form', () => openEditForm()],
  [
    'Tag detail and Log earlier',
    () => openDetail().then(() => pressControl('Log earlier')),
  ],
  ['Calendar', () => openDetail().then(() => pressControl('Calendar'))],
  ['Settings', () => pressControl('Settings', 'tab')],
  ['Language', () => openSetting('Language')],
])(
  'every control in %s has a role and a name',
  async (_description, openScreen) => {
    await openScreen();

    const controls = screen.root.findAll(
      ({ type, props }) =>
        type === 'View' &&
        props.accessible &&
        props.onClick &&
        !props['aria-hidden'],
    );

    expect(controls.length).toBeGreaterThan(0);
    for (const control of controls) {
      expect(control).toHaveProp('role');
      expect(control).toHaveAccessibleName();
    }
  },
);
