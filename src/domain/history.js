import { compareStrings } from './compareStrings';

/** Newest first. The id makes the order independent of the insertion order. */
function compareEntries(first, second) {
  if (first.at > second.at) {
    return -1;
  }
  return first.at < second.at ? 1 : compareStrings(first.id, second.id);
}

export function getLastTapAt(history) {
  return history[0]?.at ?? null;
}

export function findInsertionIndex(history, tapEntry) {
  const index = history.findIndex(other => compareEntries(tapEntry, other) < 0);
  return index === -1 ? history.length : index;
}

export function insertEntry(history, tapEntry) {
  const index = findInsertionIndex(history, tapEntry);
  return history.slice(0, index).concat(tapEntry, history.slice(index));
}

function isSorted(tapEntries) {
  for (let index = 1; index < tapEntries.length; index += 1) {
    if (compareEntries(tapEntries[index - 1], tapEntries[index]) > 0) {
      return false;
    }
  }
  return true;
}

/** Returns `tapEntries` itself, in linear time, if it is already sorted. */
export function sortHistory(tapEntries) {
  return isSorted(tapEntries)
    ? tapEntries
    : [...tapEntries].sort(compareEntries);
}

/** Returns `history` plus those of `tapEntries` whose id it lacks, sorted. */
export function mergeEntries(history, tapEntries) {
  const storedIds = new Set(history.map(tapEntry => tapEntry.id));
  const newEntries = tapEntries.filter(({ id }) => !storedIds.has(id));
  const mergedEntries = [];
  let index = 0;
  for (const newEntry of sortHistory(newEntries)) {
    while (
      index < history.length &&
      compareEntries(history[index], newEntry) < 0
    ) {
      mergedEntries.push(history[index]);
      index += 1;
    }
    mergedEntries.push(newEntry);
  }
  return mergedEntries.concat(history.slice(index));
}
