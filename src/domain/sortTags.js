import { compareStrings } from './compareStrings';

function compareTimes(first, second) {
  if (first.lastTapAt === null && second.lastTapAt === null) {
    return compareStrings(first.createdAt, second.createdAt);
  }
  return compareStrings(first.lastTapAt ?? '', second.lastTapAt ?? '');
}

/** Never-tapped tags by `createdAt`, then the oldest last tap; ties by name. */
export function sortTags(tags) {
  return [...tags].sort(
    (first, second) =>
      compareTimes(first, second) || first.name.localeCompare(second.name),
  );
}
