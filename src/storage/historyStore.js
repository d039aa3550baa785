import { sortHistory } from '../domain/history';
import { findCorruptCopyKeys, preserveCorruptValue } from './corruptValues';
import { parseRecordList, writeJson } from './json';
import { parseTapEntry } from './records';
import {
  HISTORY_KEY_PREFIX,
  findKeys,
  getHistoryKey,
  removeKeys,
} from './storageKeys';
import { tryWrite } from './tryWrite';

/**
 * Reads and writes the `taps:<tagId>` keys, parsing each at most once.
 * `hasLastTap(tagId)` tells a lost history from one that never existed.
 */
export function createHistoryStore(store, hasLastTap) {
  const cache = new Map();

  function parseStoredHistory(tagId) {
    const text = store.getItem(getHistoryKey(tagId));
    if (text === null) {
      return { history: [], isCorrupt: hasLastTap(tagId) };
    }
    const { records, isValid } = parseRecordList(text, value =>
      value?.tagId === tagId ? parseTapEntry(value) : null,
    );
    return { history: sortHistory(records), isCorrupt: !isValid };
  }

  function loadHistory(tagId) {
    if (!cache.has(tagId)) {
      const result = parseStoredHistory(tagId);
      if (result.isCorrupt) {
        tryWrite(() => preserveCorruptValue(store, getHistoryKey(tagId)));
      }
      cache.set(tagId, result);
    }
    return cache.get(tagId);
  }

  return {
    readHistory: tagId => loadHistory(tagId).history,

    isCorrupt: tagId => loadHistory(tagId).isCorrupt,

    hasCorruptCopy: tagId =>
      findCorruptCopyKeys(store, getHistoryKey(tagId)).length > 0,

    getStoredTagIds: () =>
      findKeys(store, HISTORY_KEY_PREFIX).map(key =>
        key.slice(HISTORY_KEY_PREFIX.length),
      ),

    writeHistory(tagId, history) {
      const key = getHistoryKey(tagId);
      // The copy on read can fail silently; overwriting requires it.
      if (loadHistory(tagId).isCorrupt) {
        preserveCorruptValue(store, key);
      }
      writeJson(store, key, history);
      cache.set(tagId, { history, isCorrupt: false });
    },

    removeHistory(tagId) {
      const key = getHistoryKey(tagId);
      cache.delete(tagId);
      for (const storedKey of [key, ...findCorruptCopyKeys(store, key)]) {
        store.removeItem(storedKey);
      }
    },

    removeAllHistories() {
      cache.clear();
      removeKeys(store, HISTORY_KEY_PREFIX);
    },
  };
}
