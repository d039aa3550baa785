const MIN_ENTRY_COUNT_FOR_INTERVALS = 2;

function getMedian(sortedValues) {
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)];
  const upperValue = sortedValues[Math.ceil(middleIndex)];
  return (lowerValue + upperValue) / 2;
}

/** Returns the median and maximum time between entries, or null for too few. */
export function getIntervalStatistics(history) {
  if (history.length < MIN_ENTRY_COUNT_FOR_INTERVALS) {
    return null;
  }
  const timesMs = history.map(tapEntry => Date.parse(tapEntry.at));
  // A typed array sorts numerically, with no comparator call per comparison.
  const intervalsMs = new Float64Array(timesMs.length - 1)
    .map((_, index) => timesMs[index] - timesMs[index + 1])
    .sort();
  return {
    medianMs: getMedian(intervalsMs),
    maximumMs: intervalsMs[intervalsMs.length - 1],
  };
}
