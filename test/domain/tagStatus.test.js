import {
  getElapsedMs,
  getProgressPercent,
  getRemainingMs,
  getTagStatus,
  isOverdue,
} from '../../src/domain/tagStatus';
import { NOW_MS, buildTag, getTimestampHoursAgo } from '../support/records';

function buildTappedTag(thresholdHours, ageHours) {
  return buildTag({
    thresholdHours,
    lastTapAt: getTimestampHoursAgo(ageHours),
  });
}

const TAGS_BY_STATUS = {
  neverTapped: buildTag({ thresholdHours: null, lastTapAt: null }),
  neverTappedOverdue: buildTag({ thresholdHours: 12, lastTapAt: null }),
  noThreshold: buildTappedTag(null, 1000),
  due: buildTappedTag(12, 3),
  overdue: buildTappedTag(12, 13),
  future: buildTappedTag(12, -1),
};

test.each(Object.entries(TAGS_BY_STATUS))(
  'getTagStatus returns %s',
  (expected, tag) => {
    expect(getTagStatus(tag, NOW_MS)).toBe(expected);
  },
);

describe.each([12, 24, 72, 168])('with thresholdHours %i', thresholdHours => {
  const tag = buildTappedTag(thresholdHours, thresholdHours);

  test('a tag is overdue when the elapsed time equals the threshold', () => {
    expect(isOverdue(tag, NOW_MS)).toBe(true);
  });

  test('a tag is not overdue 1 ms before the threshold', () => {
    expect(isOverdue(tag, NOW_MS - 1)).toBe(false);
  });
});

test.each([
  ['neverTapped', false],
  ['neverTappedOverdue', true],
  ['noThreshold', false],
  ['future', false],
])('isOverdue for status %s is %s', (status, expected) => {
  expect(isOverdue(TAGS_BY_STATUS[status], NOW_MS)).toBe(expected);
});

test.each([
  ['neverTapped', null],
  ['due', 10_800_000],
  ['future', 0],
])('getElapsedMs for status %s is %s', (status, expected) => {
  expect(getElapsedMs(TAGS_BY_STATUS[status], NOW_MS)).toBe(expected);
});

test.each([
  ['noThreshold', null],
  ['due', 32_400_000],
  ['overdue', 0],
])('getRemainingMs for status %s is %s', (status, expected) => {
  expect(getRemainingMs(TAGS_BY_STATUS[status], NOW_MS)).toBe(expected);
});

test.each([
  ['noThreshold', null],
  ['future', 0],
  ['due', 25],
  ['overdue', 100],
  ['neverTappedOverdue', 100],
])('getProgressPercent for status %s is %s', (status, expected) => {
  expect(getProgressPercent(TAGS_BY_STATUS[status], NOW_MS)).toBe(expected);
});

test('getProgressPercent stays below 100 until the tag is overdue', () => {
  expect(getProgressPercent(buildTappedTag(12, 12), NOW_MS - 1)).toBe(99);
});
