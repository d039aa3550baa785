import { screen, within } from '@testing-library/react-native';
import {
  deleteHistoryRow,
  getHistoryRows,
  launchWithTags,
  openDetail,
  pressControl,
} from '../support/appDriver';

async function openCalendar(timestamps) {
  await launchWithTags({ timestamps });
  await openDetail();
  await pressControl('Calendar');
}

test('one entry is too few for gaps', async () => {
  await openCalendar(['2027-01-08T08:00:00.000Z']);

  expect(
    screen.getByText('Gaps appear after the second tap.'),
  ).toBeOnTheScreen();
});

test('a day with an entry dated in the future can be chosen', async () => {
  await openCalendar(['2027-02-03T08:00:00.000Z']);

  await pressControl('Next month');
  await pressControl('Feb 3, 2027, 1 tap');

  expect(getHistoryRows()).toHaveLength(1);
});

describe('with four entries', () => {
  beforeEach(() =>
    openCalendar([
      '2027-01-08T08:00:00.000Z',
      '2027-01-07T20:00:00.000Z',
      '2027-01-07T08:00:00.000Z',
      '2027-01-05T20:00:00.000Z',
    ]),
  );

  test.each([
    ['Total taps', '4'],
    ['Usual gap', '12 h'],
    ['Longest gap', '1 d 12 h'],
  ])('%s is %s', (label, expectedValue) => {
    const figure = screen
      .getAllByTestId('figure')
      .find(view => within(view).queryByText(label));

    expect(within(figure).getByText(expectedValue)).toBeOnTheScreen();
  });

  test.each([
    ['Jan 6, 2027, 0 taps', '#111827'],
    ['Jan 5, 2027, 1 tap', '#2F6F3F'],
    ['Jan 7, 2027, 2 taps', '#FFFFFF'],
  ])('"%s" has the text colour of its shade', (name, color) => {
    expect(
      within(screen.getByRole('button', { name })).getByText(/\d/),
    ).toHaveStyle({ color });
  });

  test('choosing a day lists its entries', async () => {
    await pressControl('Jan 7, 2027, 2 taps');

    expect(getHistoryRows()).toHaveLength(2);
  });

  test("deleting the day's last entry leaves an empty day", async () => {
    await deleteHistoryRow(0);

    expect(screen.getByText('No taps on this day')).toBeOnTheScreen();
  });

  test('"Log earlier" starts on the chosen day', async () => {
    await pressControl('Jan 6, 2027, 0 taps');

    await pressControl('Log earlier');
    await pressControl('Log this time');

    expect(screen.getByText('Jan 6 · 1 tap')).toBeOnTheScreen();
  });
});
