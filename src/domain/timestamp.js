import { MINUTE_MS } from '../constants/time';

const COMMON_YEAR_DAYS = [
  '(?:0[1-9]|1[0-2])-(?:0[1-9]|1[0-9]|2[0-8])',
  '(?:0[13-9]|1[0-2])-(?:29|30)',
  '(?:0[13578]|1[02])-31',
].join('|');

/** Matches every stored timestamp except one on 29 February. */
const STORED_FORM_PATTERN = new RegExp(
  `^[0-9]{4}-(?:${COMMON_YEAR_DAYS})T(?:[01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][.][0-9]{3}Z$`,
);
const OFFSET_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(Z|[+-][01]\d(?::?[0-5]\d)?)$/i;

/**
 * Returns the stored form of an instant: ISO 8601 in UTC with milliseconds.
 * Timestamps have a fixed width, so string order equals time order.
 */
export function toTimestamp(timeMs) {
  return new Date(timeMs).toISOString();
}

/** Runs for every stored entry, so only 29 February costs a Date. */
function isStoredForm(text) {
  return (
    STORED_FORM_PATTERN.test(text) ||
    (text.startsWith('-02-29', 4) && new Date(text).toJSON() === text)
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
  if (isStoredForm(value)) {
    return value;
  }
  const match = OFFSET_PATTERN.exec(value);
  if (!match) {
    return null;
  }
  const [, date, time, seconds = '00', fraction = '', offset] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const wallClock = `${date}T${time}:${seconds}.${milliseconds}Z`;
  if (!isStoredForm(wallClock)) {
    return null;
  }
  const timestamp = toTimestamp(Date.parse(wallClock) - parseOffsetMs(offset));
  return isStoredForm(timestamp) ? timestamp : null;
}
