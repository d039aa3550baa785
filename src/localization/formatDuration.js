import { DAY_MS, HOUR_MS, MINUTE_MS, WEEK_MS } from '../constants/time';

const ELAPSED_FORMATS = [
  { limitMs: HOUR_MS, key: 'minutes', units: ['minutes'] },
  { limitMs: DAY_MS, key: 'hoursMinutes', units: ['hours', 'minutes'] },
  { limitMs: WEEK_MS, key: 'daysHours', units: ['days', 'hours'] },
  { limitMs: Infinity, key: 'days', units: ['days'] },
];

function findFormat(durationMs) {
  return ELAPSED_FORMATS.find(({ limitMs }) => durationMs < limitMs);
}

function splitDuration(durationMs) {
  return {
    days: Math.floor(durationMs / DAY_MS),
    hours: Math.floor((durationMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
  };
}

/** Example: "3 h 12 min". */
export function formatDuration(t, durationMs) {
  return t(`duration.${findFormat(durationMs).key}`, splitDuration(durationMs));
}

/** Rounds down to the largest unit. Example: "3 h". */
export function formatLargestUnit(t, durationMs) {
  const [largestUnit] = findFormat(durationMs).units;
  return t(`duration.${largestUnit}`, splitDuration(durationMs));
}

/** `formatDuration` without a trailing zero unit. Example: "12 h". */
export function formatInterval(t, durationMs) {
  const [, smallerUnit] = findFormat(durationMs).units;
  return splitDuration(durationMs)[smallerUnit] === 0
    ? formatLargestUnit(t, durationMs)
    : formatDuration(t, durationMs);
}

function spellOutUnits(t, durationMs) {
  const counts = splitDuration(durationMs);
  return findFormat(durationMs).units.map(unit =>
    t(`spokenDuration.${unit}`, { count: counts[unit] }),
  );
}

/** `formatDuration` for screen readers. Example: "3 hours 12 minutes". */
export function formatSpokenDuration(t, durationMs) {
  const [larger, smaller] = spellOutUnits(t, durationMs);
  return smaller ? t('spokenDuration.pair', { larger, smaller }) : larger;
}

/** `formatLargestUnit` for screen readers. Example: "3 hours". */
export function formatSpokenLargestUnit(t, durationMs) {
  return spellOutUnits(t, durationMs)[0];
}
