/** Runs `write` and returns false if it throws, as KeyValueStore writes do. */
export function tryWrite(write) {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

export function toSaveResult(isSaved) {
  return { status: isSaved ? 'saved' : 'saveFailed' };
}
