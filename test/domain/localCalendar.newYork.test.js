/**
 * @jest-environment ./test/domain/support/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { HOUR_MS } from '../../src/constants/time';
import {
  addDays,
  countEntriesByDay,
  getDayEntries,
  getLocalTimeMs,
} from '../../src/domain/localCalendar';
import { toTimestamp } from '../../src/domain/timestamp';
import { buildHistory } from './support/buildHistory';

/** Returns one entry an hour, the newest at `lastTapAt`. */
function buildHourlyHistory(lastTapAt, entryCount) {
  const timestamps = Array.from({ length: entryCount }, (_, index) =>
    toTimestamp(Date.parse(lastTapAt) - index * HOUR_MS),
  );
  return buildHistory(...timestamps);
}

const MARCH_HISTORY = buildHourlyHistory('2026-03-10T03:30:00Z', 71);
const NOVEMBER_HISTORY = buildHourlyHistory('2026-11-03T04:30:00Z', 73);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-03-09T16:00:00Z') });
});

test.each([
  ['08:00 before DST starts', '2026-03-07', 8, '2026-03-07T13:00:00.000Z'],
  ['08:00 after DST starts', '2026-03-08', 8, '2026-03-08T12:00:00.000Z'],
  ['the skipped 02:00 as 03:00', '2026-03-08', 2, '2026-03-08T07:00:00.000Z'],
  [
    'the repeated 01:00 as the first',
    '2025-11-02',
    1,
    '2025-11-02T05:00:00.000Z',
  ],
])(
  'on 2026-03-09, getLocalTimeMs converts %s',
  (_case, dayKey, hour, expected) => {
    const timeMs = getLocalTimeMs(dayKey, { hour, minute: 0 });

    expect(toTimestamp(timeMs)).toBe(expected);
  },
);

test('the 23-hour day appears once', () => {
  expect(countEntriesByDay(MARCH_HISTORY, '2026-03')).toEqual({
    '2026-03-07': 24,
    '2026-03-08': 23,
    '2026-03-09': 24,
  });
});

test('the 25-hour day appears once', () => {
  expect(countEntriesByDay(NOVEMBER_HISTORY, '2026-11')).toEqual({
    '2026-11-01': 25,
    '2026-11-02': 24,
  });
});

test.each([
  [23, '2026-03-08', MARCH_HISTORY],
  [25, '2026-11-01', NOVEMBER_HISTORY],
])('getDayEntries covers the %i hours of %s', (expected, dayKey, history) => {
  expect(getDayEntries(history, dayKey)).toHaveLength(expected);
});

test.each([
  ['2026-03-09', -1, '2026-03-08'],
  ['2026-11-01', 1, '2026-11-02'],
])(
  'addDays(%s, %i) crosses a DST change to %s',
  (dayKey, dayCount, expected) => {
    expect(addDays(dayKey, dayCount)).toBe(expected);
  },
);
