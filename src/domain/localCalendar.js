import { toTimestamp } from './timestamp';

// A day key is 'YYYY-MM-DD' and a month key is 'YYYY-MM', in the device's time
// zone and in ASCII digits whatever the language.

function padNumber(value, digitCount) {
  return String(value).padStart(digitCount, '0');
}

function parseKey(key) {
  const [year, month, day = 1] = key.split('-').map(Number);
  return { year, monthIndex: month - 1, day };
}

export function getDayKey(timeMs) {
  const date = new Date(timeMs);
  return [
    padNumber(date.getFullYear(), 4),
    padNumber(date.getMonth() + 1, 2),
    padNumber(date.getDate(), 2),
  ].join('-');
}

export function getMonthKey(dayKey) {
  return dayKey.slice(0, 7);
}

export function addDays(dayKey, dayCount) {
  const { year, monthIndex, day } = parseKey(dayKey);
  return getDayKey(new Date(year, monthIndex, day + dayCount).getTime());
}

export function addMonths(monthKey, monthCount) {
  const { year, monthIndex } = parseKey(monthKey);
  const firstDay = new Date(year, monthIndex + monthCount, 1);
  return getMonthKey(getDayKey(firstDay.getTime()));
}

export function getWallClockTime(timeMs) {
  const date = new Date(timeMs);
  return { hour: date.getHours(), minute: date.getMinutes() };
}

/** Uses the UTC offset in force on that day, which DST can make differ from now. */
export function getLocalTimeMs(dayKey, { hour, minute }) {
  const { year, monthIndex, day } = parseKey(dayKey);
  return new Date(year, monthIndex, day, hour, minute).getTime();
}

export function getStartMs(dayOrMonthKey) {
  return getLocalTimeMs(dayOrMonthKey, { hour: 0, minute: 0 });
}

function getEntriesBetween(history, startKey, endKey) {
  const startAt = toTimestamp(getStartMs(startKey));
  const endAt = toTimestamp(getStartMs(endKey));
  return history.filter(({ at }) => at >= startAt && at < endAt);
}

export function getDayEntries(history, dayKey) {
  return getEntriesBetween(history, dayKey, addDays(dayKey, 1));
}

/** Returns `{ [dayKey]: entryCount }` for the month's days that have entries. */
export function countEntriesByDay(history, monthKey) {
  const entryCounts = {};
  const nextMonthKey = addMonths(monthKey, 1);
  for (const { at } of getEntriesBetween(history, monthKey, nextMonthKey)) {
    const dayKey = getDayKey(Date.parse(at));
    entryCounts[dayKey] = (entryCounts[dayKey] ?? 0) + 1;
  }
  return entryCounts;
}
