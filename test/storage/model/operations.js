import { parseBackup } from '../../../src/storage/backupFormat';
import { openRepositories } from '../../../src/storage/openRepositories';
import { logTap } from '../support/storageDriver';
import * as reference from './referenceModel';

// Each operation takes the mutable `context` of a run and one generated step.

/** Expects `status` and adopts `model`, unless an injected failure was reported. */
function checkResult(
  context,
  result,
  { status = 'saved', model = context.model },
) {
  if (!(context.hasWriteFailure && result.status === 'saveFailed')) {
    expect(result.status).toBe(status);
    context.model = model;
  }
}

/** Wraps an operation on one of the model's `listName`; skips it without any. */
function requireItem(listName, operation) {
  return (context, step) => {
    const items = context.model[listName];
    if (items.length > 0) {
      operation(context, items[step.index % items.length], step);
    }
  };
}

function checkUidResult(context, result, uid, model) {
  const isDuplicate = reference.findTagByUid(context.model, uid);
  checkResult(
    context,
    result,
    isDuplicate ? { status: 'duplicate' } : { model },
  );
}

function registerTag(context, { uid, fields }) {
  const result = context.storage.tagRepository.registerTag({ uid, ...fields });
  const createdAt = new Date(context.nowMs).toISOString();
  const tag = {
    ...fields,
    id: result.tag.id,
    uid,
    createdAt,
    linkWritten: false,
  };
  checkUidResult(context, result, uid, reference.addTag(context.model, tag));
}

function editTag(context, { id }, { fields }) {
  const changes = { ...fields, linkWritten: true };
  checkResult(context, context.storage.tagRepository.updateTag(id, changes), {
    model: reference.updateTag(context.model, id, changes),
  });
}

function replaceUid(context, tag, { uid }) {
  if (uid !== tag.uid) {
    const result = context.storage.tagRepository.replaceUid(tag.id, uid);
    const changes = { uid, linkWritten: false };
    const model = reference.updateTag(context.model, tag.id, changes);
    checkUidResult(context, result, uid, model);
  }
}

function logEntry(context, { id: tagId, uid }, { source, ageMs }) {
  const { model, nowMs, storage } = context;
  const result = logTap(storage, { uid, source, atMs: nowMs - ageMs });
  const at = new Date(nowMs - ageMs).toISOString();
  const tapEntry = { id: result.tapEntry?.id, tagId, at, source };
  const expected = reference.isDebounced(model, tapEntry, nowMs)
    ? { status: 'debounced' }
    : { status: 'logged', model: reference.addEntry(model, tapEntry) };
  checkResult(context, result, expected);
}

function deleteEntry(context, tapEntry) {
  context.deletedEntry = tapEntry;
  checkResult(context, context.storage.tapRepository.deleteEntry(tapEntry), {
    model: reference.deleteEntry(context.model, tapEntry),
  });
}

function undoDeletion(context) {
  const { deletedEntry, model, storage } = context;
  if (deletedEntry) {
    const { tagId } = deletedEntry;
    const result = storage.tapRepository.reinsertEntries(tagId, [deletedEntry]);
    const expected = model.tags.some(tag => tag.id === tagId)
      ? { model: reference.addEntry(model, deletedEntry) }
      : { status: 'unknownTag' };
    checkResult(context, result, expected);
  }
}

function deleteTag(context, { id }) {
  checkResult(context, context.storage.tagRepository.deleteTag(id), {
    model: reference.deleteTag(context.model, id),
  });
}

function deleteAllData(context) {
  checkResult(context, context.storage.tagRepository.deleteAllData(), {
    model: reference.deleteAllData(context.model),
  });
}

function updateSettings(context, { settings }) {
  const result = context.storage.settingsRepository.updateSettings(settings);
  checkResult(context, result, {
    model: reference.updateSettings(context.model, settings),
  });
}

function saveBackup(context) {
  const { backupRepository } = context.storage;
  const file = backupRepository.createBackupFile();
  const { backup } = parseBackup(file.text);
  context.backups.push({ backup, backupModel: context.model });
  updateSettings(context, { settings: { lastBackupAt: file.exportedAt } });
}

/** Any operations can follow between a preview and its restore. */
function previewBackups({ backups, storage }) {
  for (const { backup } of backups) {
    storage.backupRepository.previewRestore(backup);
  }
}

/** A partial restore is run again, as its message tells the user to do. */
function restoreBackup(context, { index }) {
  const { backups, storage } = context;
  const { backup, backupModel } = backups[index % backups.length] ?? {};
  if (!backup) {
    return;
  }
  // Undo expires before a file can be chosen.
  context.deletedEntry = null;
  let result = storage.backupRepository.restoreBackup(backup);
  if (context.hasWriteFailure && result.status === 'partial') {
    storage.store.allowWrites();
    result = storage.backupRepository.restoreBackup(backup);
  }
  checkResult(context, result, {
    model: reference.restoreBackup(context.model, backupModel),
  });
}

/** Keeps the store, so the injected failure also applies to start-up. */
function restartApp({ storage }) {
  Object.assign(storage, openRepositories(storage.services));
}

function moveClock(context, { clockOffsetMs }) {
  context.nowMs += clockOffsetMs;
}

/** `weight` is the relative frequency in generated sequences. */
export const OPERATIONS = {
  registerTag: { weight: 4, run: registerTag },
  editTag: { weight: 1, run: requireItem('tags', editTag) },
  replaceUid: { weight: 2, run: requireItem('tags', replaceUid) },
  logEntry: { weight: 8, run: requireItem('tags', logEntry) },
  deleteEntry: { weight: 2, run: requireItem('tapEntries', deleteEntry) },
  undoDeletion: { weight: 2, run: undoDeletion },
  deleteTag: { weight: 2, run: requireItem('tags', deleteTag) },
  deleteAllData: { weight: 1, run: deleteAllData },
  updateSettings: { weight: 1, run: updateSettings },
  saveBackup: { weight: 2, run: saveBackup },
  previewBackups: { weight: 2, run: previewBackups },
  restoreBackup: { weight: 4, run: restoreBackup },
  restartApp: { weight: 2, run: restartApp },
  moveClock: { weight: 3, run: moveClock },
};
