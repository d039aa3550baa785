import { HOUR_MS } from '../../src/constants/time';
import { getIntervalStatistics } from '../../src/domain/statistics';
import { getTimestampHoursAgo } from '../support/records';
import { buildHistory } from './support/buildHistory';

function getStatistics(ageHours) {
  return getIntervalStatistics(
    buildHistory(...ageHours.map(getTimestampHoursAgo)),
  );
}

test.each([
  ['no entries', []],
  ['one entry', [5]],
])('a history with %s has no statistics', (_case, ageHours) => {
  expect(getStatistics(ageHours)).toBeNull();
});

test.each([
  ['the only interval', [0, 12], 12],
  ['the middle of an odd number of intervals', [0, 100, 102, 111], 9],
  ['the mean of the two middle intervals', [0, 100, 102, 106, 107], 3],
])('the median is %s', (_case, ageHours, expectedHours) => {
  expect(getStatistics(ageHours).medianMs).toBe(expectedHours * HOUR_MS);
});

test('the maximum is the longest interval between adjacent entries', () => {
  expect(getStatistics([0, 9, 2009, 2010]).maximumMs).toBe(2000 * HOUR_MS);
});
