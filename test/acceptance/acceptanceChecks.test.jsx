import { screen, within } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { HOUR_MS } from '../../src/constants/time';
import {
  TAP_LINK,
  advanceTime,
  deleteHistoryRow,
  enterName,
  getHistoryRows,
  getTagRow,
  launchApp,
  launchWithTags,
  openAddForm,
  openDetail,
  openEditForm,
  openSetting,
  presentTag,
  pressControl,
  readStoredHistory,
  readStoredTags,
  restartApp,
  scanTag,
  setAppState,
} from '../support/appDriver';
import {
  NOW_MS,
  buildStoredValues,
  getTimestampHoursAgo,
} from '../support/records';

const RED = { color: '#C62828' };
const NORMAL_COLOR = { color: '#111827' };

async function registerWaterPlants() {
  await launchApp();
  await openAddForm();
  enterName('Water plants');
  await pressControl('Every day', 'radio');
  await pressControl('Save');
}

test('1. First start: home shows the empty state', async () => {
  await launchApp();

  expect(
    screen.getByRole('button', { name: 'Add your first tag' }),
  ).toBeEnabled();
});

test('2. Register a tag: its row reads "Never" in red', async () => {
  await registerWaterPlants();

  expect(screen.getAllByTestId('tag-row')).toHaveLength(1);
  expect(within(getTagRow('Water plants')).getByText('Never')).toHaveStyle(RED);
});

describe('3. Log by scan', () => {
  beforeEach(async () => {
    await registerWaterPlants();
    await scanTag();
  });

  test('confirms the tap', () => {
    expect(screen.getByText('Logged: Water plants')).toBeOnTheScreen();
  });

  test('the row shows "0 min" in the normal colour', () => {
    expect(within(getTagRow('Water plants')).getByText('0 min')).toHaveStyle(
      NORMAL_COLOR,
    );
  });

  test('the history has one entry with source nfc', async () => {
    await openDetail('Water plants');

    expect(screen.getByTestId('history-row')).toHaveTextContent(
      /Scanned in app/,
    );
    expect(readStoredHistory()).toMatchObject([{ source: 'nfc' }]);
  });
});

test('4. Debounce: a second scan within 10 s adds no entry', async () => {
  await registerWaterPlants();
  await scanTag();
  await advanceTime(9999);

  await scanTag();

  expect(screen.getByText('Already logged')).toBeOnTheScreen();
  expect(readStoredHistory()).toHaveLength(1);
});

test('5. Overdue: "13 h 0 min" is red with a 12 h threshold', async () => {
  await launchWithTags({
    thresholdHours: 12,
    timestamps: [getTimestampHoursAgo(0)],
  });
  await setAppState('background');
  jest.setSystemTime(NOW_MS + 13 * HOUR_MS);

  await setAppState('active');

  expect(screen.getByText('13 h 0 min')).toHaveStyle(RED);
});

test('6. Sort order: never tapped first, then the oldest last tap', async () => {
  await launchWithTags(
    {
      id: 'a',
      uid: '0400000A',
      name: 'A',
      timestamps: [getTimestampHoursAgo(48)],
    },
    {
      id: 'b',
      uid: '0400000B',
      name: 'B',
      timestamps: [getTimestampHoursAgo(1)],
    },
    { id: 'c', uid: '0400000C', name: 'C' },
  );

  const names = screen.getAllByText(/^[ABC]$/).map(text => text.props.children);

  expect(names).toEqual(['C', 'A', 'B']);
});

test('7. Paging: 45 entries load as 20, 40 and 45 rows', async () => {
  await launchWithTags({
    timestamps: Array.from({ length: 45 }, (_, index) =>
      getTimestampHoursAgo(index),
    ),
  });

  await openDetail();
  expect(getHistoryRows()).toHaveLength(20);
  await pressControl('Load more');
  expect(getHistoryRows()).toHaveLength(40);
  await pressControl('Load more');
  expect(getHistoryRows()).toHaveLength(45);
  expect(screen.queryByText('Load more')).toBeNull();
});

describe('8. Delete an entry', () => {
  beforeEach(async () => {
    await launchWithTags({
      timestamps: ['2027-01-08T11:00:00.000Z', '2027-01-08T07:00:00.000Z'],
    });
    await openDetail();
    await deleteHistoryRow(0);
  });

  test('one row remains', () => {
    expect(screen.getByTestId('history-row')).toHaveTextContent(/7:00 AM/);
  });

  test('lastTapAt and home show the older time', async () => {
    await pressControl('Back');

    expect(readStoredTags()[0].lastTapAt).toBe('2027-01-08T07:00:00.000Z');
    expect(getTagRow()).toHaveTextContent(/5 h 0 min/);
  });

  test('Undo within 5 s restores it', async () => {
    await advanceTime(4500);

    await pressControl('Undo');

    expect(getHistoryRows()).toHaveLength(2);
    expect(readStoredTags()[0].lastTapAt).toBe('2027-01-08T11:00:00.000Z');
  });
});

describe('9. Right-to-left', () => {
  let layoutDirection;

  beforeEach(async () => {
    ({ layoutDirection } = await launchWithTags({
      timestamps: [getTimestampHoursAgo(1)],
    }));
    await openSetting('Language');
    await pressControl('العربية', 'radio');
    await advanceTime(1000);
    await restartApp();
  });

  test('the app reloads with a mirrored layout', () => {
    expect(layoutDirection.setRtl).toHaveBeenLastCalledWith(true);
    expect(layoutDirection.restartApp).toHaveBeenCalledTimes(1);
  });

  test('the text is Arabic', () => {
    expect(screen.getByRole('heading', { name: 'الوسوم' })).toBeOnTheScreen();
  });

  test('swipe-delete opens from the left', async () => {
    await openDetail();

    expect(screen.UNSAFE_getByType(Swipeable).props).toMatchObject({
      renderLeftActions: expect.any(Function),
      renderRightActions: undefined,
    });
  });
});

test('10. Tap without opening app: the link logs an entry with source link', async () => {
  await launchApp({
    storedValues: buildStoredValues({ linkWritten: true }),
    initialUrl: TAP_LINK,
  });

  expect(screen.getByText('Logged: Take medicine')).toBeOnTheScreen();
  expect(getTagRow()).toHaveTextContent(/0 min/);
  expect(readStoredHistory()).toMatchObject([{ source: 'link' }]);
});

test('11. Duplicate tag: the refusal names the existing tag', async () => {
  await launchWithTags({ name: 'Water plants' });

  await pressControl('Add tag');
  await presentTag();

  expect(
    screen.getByText('This tag is already registered as Water plants'),
  ).toBeOnTheScreen();
});

describe('12. Delete a tag', () => {
  beforeEach(async () => {
    await launchWithTags({ timestamps: [getTimestampHoursAgo(1)] });
    await openEditForm();
    await pressControl('Delete tag');
    await pressControl('Delete');
  });

  test('the row is gone', () => {
    expect(screen.getByText('Add your first tag')).toBeOnTheScreen();
  });

  test('the tag and its history are still gone after a restart', async () => {
    const { keyValueStore } = await restartApp();

    expect(readStoredTags()).toEqual([]);
    expect(keyValueStore.getAllKeys()).toEqual(['settings', 'tags']);
  });
});
