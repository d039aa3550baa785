// The expected behaviour, with no store, cache or failure, and no code from
// src/. A model is `{ tags, tapEntries, settings }`; its tags omit `lastTapAt`.

export function createModel() {
  return {
    tags: [],
    tapEntries: [],
    settings: { language: 'system', schemaVersion: 1 },
  };
}

function getHistory(model, tagId) {
  return model.tapEntries
    .filter(tapEntry => tapEntry.tagId === tagId)
    .sort(
      (first, second) =>
        Date.parse(second.at) - Date.parse(first.at) ||
        first.id.localeCompare(second.id, 'en'),
    );
}

/** Returns the expected result of `getVisibleState`. */
export function getExpectedState(model) {
  const histories = model.tags.map(tag => getHistory(model, tag.id));
  const tags = model.tags.map((tag, index) => ({
    ...tag,
    lastTapAt: histories[index][0]?.at ?? null,
  }));
  return { status: 'ready', settings: model.settings, tags, histories };
}

export function findTagByUid(model, uid) {
  return model.tags.find(tag => tag.uid === uid);
}

export function isDebounced(model, { tagId, at }, nowMs) {
  return getHistory(model, tagId)
    .map(tapEntry => Date.parse(tapEntry.at))
    .some(
      entryMs =>
        entryMs <= nowMs && Math.abs(entryMs - Date.parse(at)) < 10_000,
    );
}

export function addTag(model, tag) {
  return { ...model, tags: [...model.tags, tag] };
}

export function updateTag(model, tagId, changes) {
  const tags = model.tags.map(tag =>
    tag.id === tagId ? { ...tag, ...changes } : tag,
  );
  return { ...model, tags };
}

export function deleteTag(model, tagId) {
  return {
    ...model,
    tags: model.tags.filter(tag => tag.id !== tagId),
    tapEntries: model.tapEntries.filter(tapEntry => tapEntry.tagId !== tagId),
  };
}

export function addEntry(model, tapEntry) {
  return model.tapEntries.some(({ id }) => id === tapEntry.id)
    ? model
    : { ...model, tapEntries: [...model.tapEntries, tapEntry] };
}

export function deleteEntry(model, tapEntry) {
  return {
    ...model,
    tapEntries: model.tapEntries.filter(({ id }) => id !== tapEntry.id),
  };
}

export function updateSettings(model, changes) {
  return { ...model, settings: { ...model.settings, ...changes } };
}

export function deleteAllData(model) {
  return {
    ...updateSettings(model, { lastBackupAt: undefined }),
    tags: [],
    tapEntries: [],
  };
}

/** Returns the tag that receives the entries of `backupTag`, or null. */
function findTargetTag(model, backupTag) {
  const idMatch = model.tags.find(tag => tag.id === backupTag.id);
  const candidate = findTagByUid(model, backupTag.uid) ?? backupTag;
  return idMatch ?? (candidate.name === backupTag.name ? candidate : null);
}

export function restoreBackup(model, backupModel) {
  let nextModel = model;
  for (const backupTag of backupModel.tags) {
    const targetTag = findTargetTag(model, backupTag);
    if (!targetTag) {
      continue;
    }
    if (!model.tags.includes(targetTag)) {
      nextModel = addTag(nextModel, targetTag);
    }
    for (const tapEntry of getHistory(backupModel, backupTag.id)) {
      nextModel = addEntry(nextModel, { ...tapEntry, tagId: targetTag.id });
    }
  }
  return nextModel;
}
