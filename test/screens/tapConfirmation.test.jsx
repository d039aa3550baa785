import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
  advanceTime,
  finishTransition,
  getTagRow,
  launchWithTags,
  openUrl,
  pressControl,
  readStoredHistory,
  setAppState,
} from '../support/appDriver';
import { OTHER_UID, getTimestampHoursAgo } from '../support/records';

let services;

beforeEach(async () => {
  services = await launchWithTags(
    { timestamps: [getTimestampHoursAgo(13)] },
    { id: 'tag-2', uid: OTHER_UID, name: 'Water plants' },
  );
});

describe('"Logged"', () => {
  beforeEach(() => openUrl());

  test('shows how long ago the previous tap was', () => {
    expect(screen.getByText('Previous tap 13 h 0 min ago')).toBeOnTheScreen();
  });

  test('plays the success haptic', () => {
    expect(services.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  test('offers Undo for 2 s', async () => {
    await advanceTime(1999);

    await pressControl('Undo');

    expect(readStoredHistory()).toMatchObject([
      { at: '2027-01-07T23:00:00.000Z' },
    ]);
  });

  test('closes after 2 s', async () => {
    await advanceTime(2000);
    await finishTransition();

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('stays once touched', async () => {
    fireEvent(screen.getByTestId('sheet'), 'startShouldSetResponderCapture');

    await advanceTime(MINUTE_MS);
    await finishTransition();

    expect(screen.getByText('Logged: Take medicine')).toBeOnTheScreen();
  });

  test('stays while the app is inactive', async () => {
    await setAppState('inactive');

    await advanceTime(3000);
    await finishTransition();

    expect(screen.getByText('Logged: Take medicine')).toBeOnTheScreen();
  });

  test('is gone after the user leaves the app and returns', async () => {
    await setAppState('background');
    await advanceTime(MINUTE_MS);

    await setAppState('active');
    await finishTransition();

    expect(screen.queryByTestId('sheet')).toBeNull();
  });
});

describe('"Already logged"', () => {
  beforeEach(async () => {
    await openUrl();
    await advanceTime(5000);
    await openUrl();
  });

  test('plays the warning haptic', () => {
    expect(services.haptics.playFeedback).toHaveBeenLastCalledWith('warning');
  });

  test('closes after 2 s', async () => {
    await advanceTime(2000);
    await finishTransition();

    expect(screen.queryByTestId('sheet')).toBeNull();
  });
});

describe('"Could not save"', () => {
  beforeEach(async () => {
    services.keyValueStore.failNextWrite();
    await openUrl();
  });

  test('plays the failure haptic', () => {
    expect(services.haptics.playFeedback.mock.calls).toEqual([['failure']]);
  });

  test('leaves home unchanged', () => {
    expect(getTagRow()).toHaveTextContent(/13 h 0 min/);
  });

  test('a later retry keeps the original time', async () => {
    await advanceTime(5 * MINUTE_MS);

    await pressControl('Try again');

    expect(readStoredHistory()[0].at).toBe('2027-01-08T12:00:00.000Z');
  });

  test('returns after the confirmation of another tag', async () => {
    await openUrl('tapsince://app/tap?u=04112233445566');

    await advanceTime(2000);

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });

  test('repeating the tap within 10 s resolves it', async () => {
    await advanceTime(3000);

    await openUrl();
    await advanceTime(2000);
    await finishTransition();

    expect(readStoredHistory()).toHaveLength(2);
    expect(screen.queryByTestId('sheet')).toBeNull();
  });
});
