import { MINUTE_MS } from '../constants/time';
import {
  getElapsedMs,
  getProgressPercent,
  getRemainingMs,
  getTagStatus,
  isOverdue,
} from '../domain/tagStatus';
import {
  formatDuration,
  formatLargestUnit,
  formatSpokenDuration,
  formatSpokenLargestUnit,
} from './formatDuration';

/** `width` is 'short' ("1 d") or 'long' ("Every day"). */
export function formatThreshold(t, thresholdHours, width) {
  return t(`threshold.${width}.${thresholdHours ?? 'none'}`);
}

/**
 * Returns everything about `tag` that depends on `nowMs`, as primitives, so a
 * memoized row renders again only when its display changes.
 */
export function describeTag(t, tag, nowMs) {
  const status = getTagStatus(tag, nowMs);
  const elapsedMs = getElapsedMs(tag, nowMs);
  // Elapsed minutes round down, so these round up and the two add up.
  const remainingMs =
    Math.ceil((getRemainingMs(tag, nowMs) ?? 0) / MINUTE_MS) * MINUTE_MS;
  return {
    isOverdue: isOverdue(tag, nowMs),
    isInFuture: status === 'future',
    progressPercent: getProgressPercent(tag, nowMs),
    elapsedText:
      elapsedMs === null ? t('tagStatus.never') : formatDuration(t, elapsedMs),
    dueText:
      status === 'due'
        ? t('tagStatus.dueIn', { duration: formatLargestUnit(t, remainingMs) })
        : null,
    statusSentence: t(`tagStatus.label.${status}`, {
      name: tag.name,
      elapsed: formatSpokenDuration(t, elapsedMs ?? 0),
      remaining: formatSpokenLargestUnit(t, remainingMs),
    }),
  };
}
