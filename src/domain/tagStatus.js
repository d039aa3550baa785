import { HOUR_MS } from '../constants/time';

/** Returns null for a never-tapped tag and 0 for a last tap after `nowMs`. */
export function getElapsedMs(tag, nowMs) {
  return tag.lastTapAt === null
    ? null
    : Math.max(0, nowMs - Date.parse(tag.lastTapAt));
}

/** Returns null without a threshold and 0 once the tag is overdue. */
export function getRemainingMs(tag, nowMs) {
  if (tag.thresholdHours === null) {
    return null;
  }
  const elapsedMs = getElapsedMs(tag, nowMs) ?? Infinity;
  return Math.max(0, tag.thresholdHours * HOUR_MS - elapsedMs);
}

export function isOverdue(tag, nowMs) {
  return getRemainingMs(tag, nowMs) === 0;
}

/** Returns the elapsed part of the threshold as an integer 0-100, or null. */
export function getProgressPercent(tag, nowMs) {
  const remainingMs = getRemainingMs(tag, nowMs);
  if (remainingMs === null) {
    return null;
  }
  const thresholdMs = tag.thresholdHours * HOUR_MS;
  return Math.floor((100 * (thresholdMs - remainingMs)) / thresholdMs);
}

export function getTagStatus(tag, nowMs) {
  const hasThreshold = tag.thresholdHours !== null;
  if (tag.lastTapAt === null) {
    return hasThreshold ? 'neverTappedOverdue' : 'neverTapped';
  }
  if (Date.parse(tag.lastTapAt) > nowMs) {
    return 'future';
  }
  if (!hasThreshold) {
    return 'noThreshold';
  }
  return isOverdue(tag, nowMs) ? 'overdue' : 'due';
}
