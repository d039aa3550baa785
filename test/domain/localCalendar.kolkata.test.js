/**
 * @jest-environment ./test/domain/support/timeZoneEnvironment.js
 * @time-zone Asia/Kolkata
 */
import {
  countEntriesByDay,
  getDayEntries,
  getWallClockTime,
} from '../../src/domain/localCalendar';
import { buildHistory } from './support/buildHistory';

describe.each([
  ['23:30', '2027-01-31', '2027-01-31T18:00:00.000Z'],
  ['00:00', '2027-01-01', '2026-12-31T18:30:00.000Z'],
])('a tap at %s local time on %s', (_time, dayKey, at) => {
  const history = buildHistory(at);

  test('is counted on its local day', () => {
    expect(countEntriesByDay(history, '2027-01')).toEqual({ [dayKey]: 1 });
  });

  test('is listed on its local day', () => {
    expect(getDayEntries(history, dayKey)).toMatchObject([{ at }]);
  });
});

test('getWallClockTime applies a half-hour offset', () => {
  const timeMs = Date.parse('2027-01-31T18:00:00Z');

  expect(getWallClockTime(timeMs)).toEqual({ hour: 23, minute: 30 });
});
