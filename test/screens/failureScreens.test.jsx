import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
  TAP_LINK,
  advanceTime,
  chooseBackup,
  getHistoryRows,
  getTagRow,
  launchApp,
  openDetail,
  openSetting,
  openUrl,
  pressControl,
  readStoredHistory,
} from '../support/appDriver';
import {
  buildBackupText,
  buildStoredValues,
  getTimestampHoursAgo,
} from '../support/records';

jest.mock('../../src/screens/settings/TagHelpScreen', () => () => {
  throw new Error('Simulated render error');
});

const storedValues = buildStoredValues({
  timestamps: [getTimestampHoursAgo(2)],
});

describe('with an unreadable store', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({
      storedValues: { ...storedValues, tags: '[{"id":' },
    });
  });

  test('the splash screen gives way to the recovery screen', () => {
    expect(services.splashScreen.hide).toHaveBeenCalled();
    expect(screen.getByText('Your data could not be read')).toBeOnTheScreen();
  });

  test('a restore keeps the stored history', async () => {
    await chooseBackup(buildBackupText(buildStoredValues({})));

    await pressControl('Restore');

    expect(getTagRow()).toHaveTextContent(/2 h 0 min/);
  });

  test('"Start over" leads to the empty state', async () => {
    await pressControl('Start over');

    await pressControl('Delete everything');

    expect(screen.getByText('Add your first tag')).toBeOnTheScreen();
  });

  test('a link says that its tap is not logged', async () => {
    await openUrl();

    expect(
      screen.getByText(/^Your tap at 12:00 PM is not logged/),
    ).toBeOnTheScreen();
  });
});

test('data from a newer version is not written to, even by a link', async () => {
  const { keyValueStore } = await launchApp({
    storedValues: {
      ...storedValues,
      settings: { language: 'en', schemaVersion: 2 },
    },
    initialUrl: TAP_LINK,
  });

  expect(screen.getByText('Update Tapsince')).toBeOnTheScreen();
  expect(keyValueStore.writtenKeys).toEqual([]);
});

describe('with a corrupt history', () => {
  beforeEach(async () => {
    await launchApp({ storedValues: { ...storedValues, 'taps:tag-1': '[{' } });
    await openDetail();
  });

  test('Tag detail shows a notice', () => {
    expect(
      screen.getByText(/^Part of this history could not be read/),
    ).toBeOnTheScreen();
  });

  test('logging continues', async () => {
    await pressControl('Log now');

    expect(getHistoryRows()).toHaveLength(1);
  });
});

describe('after a render error', () => {
  beforeEach(async () => {
    await launchApp({ storedValues, initialUrl: TAP_LINK });
    await advanceTime(MINUTE_MS);
    await openSetting('Which tags work');
    console.error.mockClear();
  });

  test('"Try again" returns home', async () => {
    await pressControl('Try again');

    expect(getTagRow()).toBeOnTheScreen();
  });

  test('the remount does not log the launch link again', async () => {
    await pressControl('Try again');
    await advanceTime(MINUTE_MS);

    expect(readStoredHistory()).toHaveLength(2);
  });

  test('a new link is still logged', async () => {
    await openUrl();

    expect(readStoredHistory()).toHaveLength(3);
  });
});
