import { CORRUPT_KEY_PREFIX, findKeys } from './storageKeys';

function getCopyPrefix(key) {
  return `${CORRUPT_KEY_PREFIX}${key}:`;
}

export function findCorruptCopyKeys(store, key) {
  return findKeys(store, getCopyPrefix(key));
}

/**
 * Copies the raw text under `key` to a new `corrupt:<key>:<index>` key, unless
 * an identical copy exists. A missing value is recorded as empty text.
 */
export function preserveCorruptValue(store, key) {
  const text = store.getItem(key) ?? '';
  const copyKeys = findCorruptCopyKeys(store, key);
  if (!copyKeys.some(copyKey => store.getItem(copyKey) === text)) {
    store.setItem(`${getCopyPrefix(key)}${copyKeys.length}`, text);
  }
}
