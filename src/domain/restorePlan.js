import { getLastTapAt, mergeEntries } from './history';

/**
 * Pairs each backup tag with the tag that receives its entries: the stored tag
 * with its id, else the one with its uid and name, else the backup tag itself.
 */
function matchTags(storedTags, backup) {
  const tagsById = new Map(storedTags.map(tag => [tag.id, tag]));
  const tagsByUid = new Map(storedTags.map(tag => [tag.uid, tag]));
  const entriesByTargetTag = new Map();
  const conflicts = [];

  for (const backupTag of backup.tags) {
    const idMatch = tagsById.get(backupTag.id);
    const uidMatch = tagsByUid.get(backupTag.uid);
    if (!idMatch && uidMatch && uidMatch.name !== backupTag.name) {
      conflicts.push({ backupTag, storedTag: uidMatch });
      continue;
    }
    const targetTag = idMatch ?? uidMatch ?? backupTag;
    const tapEntries = backup.entriesByTagId.get(backupTag.id);
    const matchedEntries = entriesByTargetTag.get(targetTag) ?? [];
    entriesByTargetTag.set(targetTag, matchedEntries.concat(tapEntries));
  }
  return { entriesByTargetTag, conflicts };
}

/** Covers every tag: an earlier restore can have moved entries to another. */
function collectEntryIds(tags, readHistory) {
  const entryIds = new Set();
  for (const tag of tags) {
    readHistory(tag.id).forEach(tapEntry => entryIds.add(tapEntry.id));
  }
  return entryIds;
}

/**
 * Computes what restoring `backup` adds. `changes` lists each tag that is new
 * or gains entries, with its merged history. `conflicts` lists each backup tag
 * that is skipped because its uid is stored under another name.
 */
export function planRestore(storedTags, backup, readHistory) {
  const { entriesByTargetTag, conflicts } = matchTags(storedTags, backup);
  const storedEntryIds = collectEntryIds(storedTags, readHistory);
  const changes = [];

  for (const [targetTag, tapEntries] of entriesByTargetTag) {
    const isNewTag = !storedTags.includes(targetTag);
    const newEntries = tapEntries
      .filter(tapEntry => !storedEntryIds.has(tapEntry.id))
      .map(tapEntry => ({ ...tapEntry, tagId: targetTag.id }));
    if (isNewTag || newEntries.length > 0) {
      // A new tag has a stored history if recovery kept it.
      const storedHistory = readHistory(targetTag.id);
      const history = mergeEntries(storedHistory, newEntries);
      changes.push({
        tag: { ...targetTag, lastTapAt: getLastTapAt(history) },
        previousLastTapAt: isNewTag ? null : targetTag.lastTapAt,
        isNewTag,
        history,
        addedEntryCount: history.length - storedHistory.length,
      });
    }
  }
  return { changes, conflicts };
}

export function countAdditions({ changes }) {
  return {
    tagCount: changes.filter(change => change.isNewTag).length,
    entryCount: changes.reduce(
      (sum, change) => sum + change.addedEntryCount,
      0,
    ),
  };
}
