import { getLastTapAt } from '../domain/history';
import { createObservable } from '../domain/observable';
import { preserveCorruptValue } from './corruptValues';
import { createHistoryStore } from './historyStore';
import { writeJson } from './json';
import { loadStore } from './loadStore';
import {
  CORRUPT_KEY_PREFIX,
  DIRTY_TAG_IDS_KEY,
  SETTINGS_KEY,
  TAGS_KEY,
  removeKeys,
} from './storageKeys';
import { tryWrite } from './tryWrite';

/** In `dirtyTagIds` beside an empty `tags`, marks all data as deleted. */
export const ALL_DATA_ID = '*';

/**
 * Holds `{ status, tags, settings }` in memory and keeps the keys of `store`
 * consistent without transactions. docs/data-formats.md gives the protocol.
 */
export function openDatabase(store) {
  const { dirtyTagIds: initialDirtyTagIds, ...initialState } = loadStore(store);
  const state = createObservable(initialState);
  const histories = createHistoryStore(store, hasLastTap);
  let dirtyTagIds = new Set(initialDirtyTagIds);

  function updateState(changes) {
    state.setValue({ ...state.getValue(), ...changes });
  }

  function getTags() {
    return state.getValue().tags;
  }

  function findTag(tagId) {
    return getTags().find(tag => tag.id === tagId);
  }

  function hasLastTap(tagId) {
    return Boolean(findTag(tagId)?.lastTapAt);
  }

  function isReady() {
    return state.getValue().status === 'ready';
  }

  function writeTags(tags) {
    if (!isReady()) {
      preserveCorruptValue(store, TAGS_KEY);
    }
    writeJson(store, TAGS_KEY, tags);
    updateState({ status: 'ready', tags });
  }

  function writeSettings(settings) {
    writeJson(store, SETTINGS_KEY, settings);
    updateState({ settings });
  }

  function refreshLastTapAt(tag) {
    // Beside a corrupt history, lastTapAt can be the only record of that tap.
    if (!dirtyTagIds.has(tag.id) || histories.isCorrupt(tag.id)) {
      return tag;
    }
    return { ...tag, lastTapAt: getLastTapAt(histories.readHistory(tag.id)) };
  }

  function isAllDataDeleted() {
    return dirtyTagIds.has(ALL_DATA_ID) && getTags().length === 0;
  }

  function isRemovalPending(tagId) {
    return isAllDataDeleted() || (dirtyTagIds.has(tagId) && !findTag(tagId));
  }

  function removeAllData() {
    const settings = { ...state.getValue().settings, lastBackupAt: undefined };
    updateState({ settings });
    writeJson(store, SETTINGS_KEY, settings);
    histories.removeAllHistories();
    removeKeys(store, CORRUPT_KEY_PREFIX);
  }

  /** Updates memory before each write, so a failed write hides no commit. */
  function reconcileDirtyTags() {
    if (getTags().some(tag => dirtyTagIds.has(tag.id))) {
      updateState({ tags: getTags().map(refreshLastTapAt) });
      writeJson(store, TAGS_KEY, getTags());
    }
    if (isAllDataDeleted()) {
      removeAllData();
    } else {
      [...dirtyTagIds]
        .filter(isRemovalPending)
        .forEach(histories.removeHistory);
    }
    store.removeItem(DIRTY_TAG_IDS_KEY);
    dirtyTagIds = new Set();
  }

  /**
   * Runs `write` and returns whether it succeeded. An unfinished deletion is
   * completed first, so that it cannot apply to what `write` stores.
   */
  function runWrite(write) {
    if (state.getValue().status === 'newerVersion') {
      return false;
    }
    return tryWrite(() => {
      if ([...dirtyTagIds].some(isRemovalPending)) {
        reconcileDirtyTags();
      }
      write();
    });
  }

  /**
   * Runs a mutation that spans keys and returns whether `commit` succeeded.
   * Reconciliation that fails is repeated by the next mutation or start-up.
   */
  function runMutation(tagIds, commit) {
    const isCommitted = runWrite(() => {
      // Any ALL_DATA_ID still here is from a deletion that was not committed.
      dirtyTagIds.delete(ALL_DATA_ID);
      const markedIds = new Set([...dirtyTagIds, ...tagIds]);
      writeJson(store, DIRTY_TAG_IDS_KEY, [...markedIds]);
      dirtyTagIds = markedIds;
      commit();
    });
    if (isReady()) {
      tryWrite(reconcileDirtyTags);
    } else {
      // While `tags` is unreadable, a missing tag is not a deleted tag.
      dirtyTagIds = new Set();
    }
    return isCommitted;
  }

  if (dirtyTagIds.size > 0) {
    tryWrite(reconcileDirtyTags);
  }

  return {
    state,
    histories,
    isReady,
    getTags,
    findTag,
    findTagByUid: uid => getTags().find(tag => tag.uid === uid),
    isRemovalPending,
    writeTags,
    writeSettings,
    runWrite,
    runMutation,
  };
}
