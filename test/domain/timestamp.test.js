import { normalizeTimestamp, toTimestamp } from '../../src/domain/timestamp';

test.each([
  ['2027-01-08T08:00:00.123Z', '2027-01-08T08:00:00.123Z'],
  ['2028-02-29T08:00:00.000Z', '2028-02-29T08:00:00.000Z'],
  ['2027-01-31T08:00:00.000Z', '2027-01-31T08:00:00.000Z'],
  ['2027-01-08T08:00:00Z', '2027-01-08T08:00:00.000Z'],
  ['2027-01-08T08:00Z', '2027-01-08T08:00:00.000Z'],
  ['2027-01-08t08:00:00.5z', '2027-01-08T08:00:00.500Z'],
  ['2027-01-08 08:00:00.123999+00:00', '2027-01-08T08:00:00.123Z'],
  ['2027-01-08T13:30:00+05:30', '2027-01-08T08:00:00.000Z'],
  ['2027-01-08T04:30:00-0330', '2027-01-08T08:00:00.000Z'],
  ['2027-01-01T02:00:00+09', '2026-12-31T17:00:00.000Z'],
])('normalizeTimestamp converts %s to %s', (value, expected) => {
  expect(normalizeTimestamp(value)).toBe(expected);
});

test.each([
  ['a time without an offset', '2027-01-08T08:00:00.000'],
  ['a date without a time', '2027-01-08'],
  ['a regional format', '01/08/2027 08:00'],
  ['29 February of a common year', '2027-02-29T08:00:00.000Z'],
  ['31 April', '2027-04-31T08:00:00+02:00'],
  ['month 13', '2027-13-01T08:00:00.000Z'],
  ['day 0', '2027-01-00T08:00:00.000Z'],
  ['hour 24', '2027-01-08T24:00:00.000Z'],
  ['an offset of 25 hours', '2027-01-08T08:00:00+25:00'],
  ['an instant after year 9999', '9999-12-31T23:00:00-05:00'],
  ['Arabic-Indic digits', '٢٠٢٧-01-08T08:00:00.000Z'],
  ['epoch milliseconds', 1799395200000],
  ['null', null],
])('normalizeTimestamp rejects %s', (_case, value) => {
  expect(normalizeTimestamp(value)).toBeNull();
});

test.each([
  ['01', 31],
  ['02', 28],
  ['03', 31],
  ['04', 30],
  ['05', 31],
  ['06', 30],
  ['07', 31],
  ['08', 31],
  ['09', 30],
  ['10', 31],
  ['11', 30],
  ['12', 31],
])('the last valid day of 2027-%s is %i', (month, expected) => {
  const lastDay = [32, 31, 30, 29, 28].find(day =>
    normalizeTimestamp(`2027-${month}-${day}T08:00:00.000Z`),
  );

  expect(lastDay).toBe(expected);
});

test('normalizeTimestamp accepts every day of a leap year', () => {
  const timestamps = Array.from({ length: 366 }, (_, index) =>
    toTimestamp(
      Date.UTC(2028, 0, index + 1, index % 24, index % 60, index % 60),
    ),
  );

  expect(timestamps.map(normalizeTimestamp)).toEqual(timestamps);
});
