const UID_PATTERN = /^(?:[0-9A-Fa-f]{8}|(?:[0-9A-Fa-f]{2}){7,10})$/;

/** Returns `value` in upper case, or null unless it is 4 or 7-10 bytes in hex. */
export function normalizeUid(value) {
  const isValid = typeof value === 'string' && UID_PATTERN.test(value);
  return isValid ? value.toUpperCase() : null;
}

/** ISO 14443-3 reserves 4-byte UIDs that start with 0x08 for random values. */
export function isRandomUid(uid) {
  return uid.length === 8 && uid.startsWith('08');
}
