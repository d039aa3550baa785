export const TAGS_KEY = 'tags';
export const SETTINGS_KEY = 'settings';
export const DIRTY_TAG_IDS_KEY = 'dirtyTagIds';
export const DIRECTION_RESTART_KEY = 'directionRestart';
export const HISTORY_KEY_PREFIX = 'taps:';
export const CORRUPT_KEY_PREFIX = 'corrupt:';

export function getHistoryKey(tagId) {
  return `${HISTORY_KEY_PREFIX}${tagId}`;
}

export function findKeys(store, prefix) {
  return store.getAllKeys().filter(key => key.startsWith(prefix));
}

export function removeKeys(store, prefix) {
  findKeys(store, prefix).forEach(key => store.removeItem(key));
}
