import { MINUTE_MS } from '../constants/time';

const CANONICAL_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const OFFSET_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(Z|[+-][01]\d(?::?[0-5]\d)?)$/i;

/**
 * Returns the stored form of an instant: ISO 8601 in UTC with milliseconds.
 * Timestamps have a fixed width, so string order equals time order.
 */
export function toTimestamp(timeMs) {
  return new Date(timeMs).toISOString();
}

function isCanonical(text) {
  // Days 1-28 exist in every month, which avoids a Date for most entries.
  return (
    CANONICAL_PATTERN.test(text) &&
    (text.slice(8, 10) <= '28' || new Date(text).toJSON() === text)
  );
}

function parseOffsetMs(offset) {
  const digits = offset.slice(1).replace(':', '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return (offset.startsWith('-') ? -minutes : minutes) * MINUTE_MS;
}

/**
 * Converts an ISO 8601 date-time to the stored form. Returns null for any other
 * `value`, including a time without a UTC offset, whose instant is ambiguous.
 */
export function normalizeTimestamp(value) {
  if (typeof value !== 'string') {
    return null;
  }
  if (isCanonical(value)) {
    return value;
  }
  const match = OFFSET_PATTERN.exec(value);
  if (!match) {
    return null;
  }
  const [, date, time, seconds = '00', fraction = '', offset] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const wallClock = `${date}T${time}:${seconds}.${milliseconds}Z`;
  if (!isCanonical(wallClock)) {
    return null;
  }
  const timestamp = toTimestamp(Date.parse(wallClock) - parseOffsetMs(offset));
  return isCanonical(timestamp) ? timestamp : null;
}
