const FLAT_OBJECT_PATTERN = /\{[^{}]*\}/g;

/** Returns undefined if `text` is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Parses a stored array of records. If `text` is damaged, `isValid` is false
 * and `records` holds those that are still complete.
 */
export function parseRecordList(text, parseRecord) {
  const value = parseJson(text);
  const isArray = Array.isArray(value);
  const candidates = isArray
    ? value
    : (text.match(FLAT_OBJECT_PATTERN) ?? []).map(parseJson);
  const records = candidates.map(parseRecord).filter(Boolean);
  return { records, isValid: isArray && records.length === candidates.length };
}

export function writeJson(store, key, value) {
  store.setItem(key, JSON.stringify(value));
}
