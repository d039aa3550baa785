import { getLastTapAt, mergeEntries } from './history';

/** Ignores whether an accent is stored as a separate code point. */
function hasSameName(firstTag, secondTag) {
  return firstTag.name.normalize() === secondTag.name.normalize();
}

/**
 * Pairs each backup tag with the tag that receives its entries: the stored tag
 * with its id, else the one with its uid and name, else the backup tag itself.
 */
function matchTags(storedTags, backup) {
  const tagsById = new Map(storedTags.map(tag => [tag.id, tag]));
  const tagsByUid = new Map(storedTags.map(tag => [tag.uid, tag]));
  const entryListsByTargetTag = new Map();
  const conflicts = [];

  for (const backupTag of backup.tags) {
    const idMatch = tagsById.get(backupTag.id);
    const uidMatch = tagsByUid.get(backupTag.uid);
    if (!idMatch && uidMatch && !hasSameName(uidMatch, backupTag)) {
      conflicts.push({ backupTag, storedTag: uidMatch });
      continue;
    }
    const targetTag = idMatch ?? uidMatch ?? backupTag;
    entryListsByTargetTag.set(targetTag, [
      ...(entryListsByTargetTag.get(targetTag) ?? []),
      backup.entriesByTagId.get(backupTag.id),
    ]);
  }
  return { entryListsByTargetTag, conflicts };
}

/** Covers every tag: an earlier restore can have moved entries to another. */
function collectEntryIds(tags, readHistory) {
  const entryIds = new Set();
  for (const tag of tags) {
    readHistory(tag.id).forEach(tapEntry => entryIds.add(tapEntry.id));
  }
  return entryIds;
}

function assignTagId(tapEntry, tagId) {
  return tapEntry.tagId === tagId ? tapEntry : { ...tapEntry, tagId };
}

/**
 * Computes what restoring `backup` adds. `changes` lists each tag that is new
 * or gains entries, with its merged history. `conflicts` lists each backup tag
 * that is skipped because its uid is stored under another name.
 */
export function planRestore(storedTags, backup, readHistory) {
  const { entryListsByTargetTag, conflicts } = matchTags(storedTags, backup);
  const storedEntryIds = collectEntryIds(storedTags, readHistory);
  const changes = [];

  for (const [targetTag, entryLists] of entryListsByTargetTag) {
    const isNewTag = !storedTags.includes(targetTag);
    // A new tag has a stored history if recovery kept it.
    const storedHistory = readHistory(targetTag.id);
    let history = storedHistory;
    for (const tapEntries of entryLists) {
      const newEntries = tapEntries
        .filter(tapEntry => !storedEntryIds.has(tapEntry.id))
        .map(tapEntry => assignTagId(tapEntry, targetTag.id));
      history = mergeEntries(history, newEntries);
    }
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
