import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  deleteHistoryRow,
  getHistoryRows,
  launchApp,
  launchWithTags,
  openDetail,
  openUrl,
  pressAndroidBackInSheet,
  pressControl,
  pressTwice,
  readStoredHistory,
} from '../support/appDriver';
import { buildStoredValues, getTimestampHoursAgo } from '../support/records';

const storedValues = buildStoredValues({
  timestamps: [1, 2, 3].map(getTimestampHoursAgo),
});

test('an empty history shows "No taps yet"', async () => {
  await launchWithTags({});

  await openDetail();

  expect(screen.getByText('No taps yet')).toBeOnTheScreen();
});

test.each([
  [false, 'Friday, Jan 8, 2027, 9:00 AM, Scanned in app'],
  [true, 'Friday, Jan 8, 2027, 09:00, Scanned in app'],
])(
  'with is24HourClock %s a row reads "%s"',
  async (is24HourClock, expectedLabel) => {
    await launchApp({ storedValues, is24HourClock });

    await openDetail();

    expect(getHistoryRows()[2]).toHaveAccessibleName(expectedLabel);
  },
);

test('the link is not offered once it is written', async () => {
  await launchWithTags({ linkWritten: true });

  await openDetail();

  expect(screen.queryByText('Enable tap without opening app')).toBeNull();
});

test('loaded pages stay loaded after a change', async () => {
  await launchWithTags({
    timestamps: Array.from({ length: 25 }, (_, index) =>
      getTimestampHoursAgo(index + 1),
    ),
  });
  await openDetail();
  await pressControl('Load more');

  await pressControl('Log now');

  expect(getHistoryRows()).toHaveLength(26);
});

describe('with three entries', () => {
  beforeEach(async () => {
    await launchApp({ storedValues });
    await openDetail();
  });

  test('"Log now" is debounced', async () => {
    await pressControl('Log now');
    await advanceTime(3000);

    await pressControl('Log now');

    expect(screen.getByText('Already logged')).toBeOnTheScreen();
  });

  test('"Log now" can be undone', async () => {
    await pressControl('Log now');

    await pressControl('Undo');

    expect(readStoredHistory()).toEqual(storedValues['taps:tag-1']);
  });

  test('a deletion is stored at once', async () => {
    await deleteHistoryRow(1);

    expect(readStoredHistory().map(({ id }) => id)).toEqual([
      'tag-1-entry-0',
      'tag-1-entry-2',
    ]);
  });

  test('Undo disappears after 5 s', async () => {
    await deleteHistoryRow(0);

    await advanceTime(5000);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('quick deletions share one snackbar', async () => {
    await deleteHistoryRow(0);
    await deleteHistoryRow(1);

    expect(screen.getByText('2 entries deleted')).toBeOnTheScreen();
  });

  test('Undo restores every entry of the snackbar', async () => {
    await deleteHistoryRow(0);
    await deleteHistoryRow(1);

    await pressControl('Undo');

    expect(readStoredHistory()).toEqual(storedValues['taps:tag-1']);
  });

  test('Undo keeps a tap logged meanwhile', async () => {
    await deleteHistoryRow(0);
    await openUrl();
    await pressAndroidBackInSheet();

    await pressControl('Undo');

    expect(readStoredHistory().map(({ source }) => source)).toEqual([
      'link',
      'nfc',
      'nfc',
      'nfc',
    ]);
  });

  test('Undo is withdrawn when the tag is deleted', async () => {
    await deleteHistoryRow(0);
    await pressControl('Edit');

    await pressControl('Delete tag');
    await pressControl('Delete');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a double press on Calendar opens one screen', async () => {
    await pressTwice('Calendar');

    await pressControl('Back');

    expect(screen.getByText('Log now')).toBeOnTheScreen();
  });

  test('a double press on Back closes one screen', async () => {
    await pressControl('Calendar');

    await pressTwice('Back');

    expect(screen.getByText('Log now')).toBeOnTheScreen();
  });
});
