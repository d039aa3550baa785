import {
  addDays,
  addMonths,
  countEntriesByDay,
  getDayEntries,
  getDayKey,
  getMonthKey,
  getStartMs,
} from '../../src/domain/localCalendar';
import { buildHistory } from './support/buildHistory';

const HISTORY = buildHistory(
  '2027-02-01T00:00:00.000Z',
  '2027-01-31T23:59:59.999Z',
  '2027-01-31T00:00:00.000Z',
  '2027-01-01T00:00:00.000Z',
  '2026-12-31T23:59:59.999Z',
);

test('getDayKey pads the month and the day', () => {
  expect(getDayKey(Date.parse('2027-01-08T12:00:00Z'))).toBe('2027-01-08');
});

test('getMonthKey removes the day', () => {
  expect(getMonthKey('2027-01-08')).toBe('2027-01');
});

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
])('addDays(%s, %i) returns %s', (dayKey, dayCount, expected) => {
  expect(addDays(dayKey, dayCount)).toBe(expected);
});

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
])('addMonths(%s, %i) returns %s', (monthKey, monthCount, expected) => {
  expect(addMonths(monthKey, monthCount)).toBe(expected);
});

test.each([
  ['2027-01-08', '2027-01-08T00:00:00Z'],
  ['2027-02', '2027-02-01T00:00:00Z'],
])('getStartMs(%s) is %s', (key, expected) => {
  expect(getStartMs(key)).toBe(Date.parse(expected));
});

test('getDayEntries includes the start of the day and excludes its end', () => {
  expect(getDayEntries(HISTORY, '2027-01-31')).toMatchObject([
    { at: '2027-01-31T23:59:59.999Z' },
    { at: '2027-01-31T00:00:00.000Z' },
  ]);
});

test.each(['2026-06-01', '2027-01-15', '2027-06-01'])(
  'getDayEntries returns nothing for %s, which has no entries',
  dayKey => {
    expect(getDayEntries(HISTORY, dayKey)).toEqual([]);
  },
);

test('countEntriesByDay counts only the days of the month', () => {
  expect(countEntriesByDay(HISTORY, '2027-01')).toEqual({
    '2027-01-01': 1,
    '2027-01-31': 2,
  });
});
