import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchWithTags,
  openDetail,
  pressControl,
  readStoredHistory,
} from '../support/appDriver';

function chooseTime(hour, minute) {
  fireEvent(screen.getByLabelText('Time'), 'change', { hour, minute });
}

function readStoredTimestamps() {
  return readStoredHistory().map(tapEntry => tapEntry.at);
}

const timestamps = ['2027-01-08T08:00:05.000Z', '2027-01-06T08:00:00.000Z'];

beforeEach(async () => {
  await launchWithTags({ timestamps });
  await openDetail();
  await pressControl('Log earlier');
});

test('Yesterday stores a manual entry in sorted order', async () => {
  await pressControl('Yesterday', 'radio');
  chooseTime(20, 30);

  await pressControl('Log this time');

  expect(readStoredHistory()[1]).toMatchObject({
    at: '2027-01-07T20:30:00.000Z',
    source: 'manual',
  });
});

test('another day can be chosen in an earlier month', async () => {
  await pressControl('Another day', 'radio');
  await pressControl('Previous month');
  await pressControl('Dec 24, 2026, 0 taps');

  await pressControl('Log this time');

  expect(
    screen.getByText('Added for Dec 24, 2026, 12:00 PM'),
  ).toBeOnTheScreen();
});

test('a future day is disabled', async () => {
  await pressControl('Another day', 'radio');

  expect(
    screen.getByRole('button', { name: 'Jan 9, 2027, 0 taps' }),
  ).toBeDisabled();
});

test('a future time is refused', async () => {
  chooseTime(12, 1);

  await pressControl('Log this time');

  expect(screen.getByText(/^That time is in the future/)).toBeOnTheScreen();
  expect(readStoredTimestamps()).toEqual(timestamps);
});

test('the debounce applies around the chosen time', async () => {
  chooseTime(8, 0);

  await pressControl('Log this time');

  expect(screen.getByText('Already logged')).toBeOnTheScreen();
});

test('Undo removes the backdated entry', async () => {
  chooseTime(7, 0);
  await pressControl('Log this time');

  await pressControl('Undo');

  expect(readStoredTimestamps()).toEqual(timestamps);
});
