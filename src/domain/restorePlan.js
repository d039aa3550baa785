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
    const tapEntries = backup.entriesByTagId
      .get(backupTag.id)
      .map(tapEntry => ({ ...tapEntry, tagId: targetTag.id }));
    const matchedEntries = entriesByTargetTag.get(targetTag) ?? [];
    entriesByTargetTag.set(targetTag, matchedEntries.concat(tapEntries));
  }
  return { entriesByTargetTag, conflicts };
}

/**
 * Computes what restoring `backup` adds. `changes` lists each tag that is new
 * or gains entries, with its merged history. `conflicts` lists each backup tag
 * that is skipped because its uid is stored under another name.
 */
export function planRestore(storedTags, backup, readHistory) {
  const { entriesByTargetTag, conflicts } = matchTags(storedTags, backup);
  const changes = [];

  for (const [targetTag, tapEntries] of entriesByTargetTag) {
    const isNewTag = !storedTags.includes(targetTag);
    const storedHistory = readHistory(targetTag.id);
    const history = mergeEntries(storedHistory, tapEntries);
    const addedEntryCount = history.length - storedHistory.length;
    if (isNewTag || addedEntryCount > 0) {
      changes.push({
        tag: { ...targetTag, lastTapAt: getLastTapAt(history) },
        previousLastTapAt: isNewTag ? null : targetTag.lastTapAt,
        isNewTag,
        history,
        addedEntryCount,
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
