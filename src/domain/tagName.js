export const MAX_NAME_LENGTH = 40;

/** Counts code points after trimming. */
export function getNameLength(name) {
  return Array.from(name.trim()).length;
}

/** Returns 'blank', 'tooLong', or null for a valid `name`. */
export function getNameError(name) {
  const nameLength = getNameLength(name);
  if (nameLength === 0) {
    return 'blank';
  }
  return nameLength > MAX_NAME_LENGTH ? 'tooLong' : null;
}
