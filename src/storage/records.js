import { APPEARANCE_OPTIONS } from '../constants/appearances';
import { LANGUAGE_OPTIONS } from '../constants/languages';
import { THRESHOLD_HOURS_OPTIONS } from '../constants/thresholds';
import { getNameError } from '../domain/tagName';
import { normalizeTimestamp } from '../domain/timestamp';
import { normalizeUid } from '../domain/uid';

// Each parser takes any JSON value and returns the normalized record without
// unknown fields, or null. The store and the backup file share them.

export const SCHEMA_VERSION = 1;

// A tag id is part of storage keys, whose separator is a colon.
const TAG_ID_PATTERN = /^[\w-]{1,64}$/;

export function hasNewerSchemaVersion(value) {
  const schemaVersion = value?.schemaVersion;
  return typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
}

export function parseTag(value) {
  if (!value) {
    return null;
  }
  const { id, name, icon, thresholdHours, linkWritten } = value;
  const uid = normalizeUid(value.uid);
  const createdAt = normalizeTimestamp(value.createdAt);
  const lastTapAt = normalizeTimestamp(value.lastTapAt);
  const isValid =
    typeof id === 'string' &&
    TAG_ID_PATTERN.test(id) &&
    uid !== null &&
    typeof name === 'string' &&
    getNameError(name) === null &&
    typeof icon === 'string' &&
    THRESHOLD_HOURS_OPTIONS.includes(thresholdHours) &&
    createdAt !== null &&
    (lastTapAt !== null || value.lastTapAt === null) &&
    typeof linkWritten === 'boolean';
  if (!isValid) {
    return null;
  }
  return {
    id,
    uid,
    name: name.trim(),
    icon,
    thresholdHours,
    createdAt,
    lastTapAt,
    linkWritten,
  };
}

export function parseTapEntry(value) {
  if (!value) {
    return null;
  }
  const { id, tagId, source } = value;
  const at = normalizeTimestamp(value.at);
  const isValid =
    typeof id === 'string' &&
    id !== '' &&
    typeof tagId === 'string' &&
    at !== null &&
    (source === 'nfc' || source === 'link' || source === 'manual');
  return isValid ? { id, tagId, at, source } : null;
}

export function parseSettings(value) {
  if (!value) {
    return null;
  }
  const { language, schemaVersion, appearance, lastBackupAt } = value;
  const isValid =
    LANGUAGE_OPTIONS.includes(language) &&
    (schemaVersion === SCHEMA_VERSION || hasNewerSchemaVersion(value)) &&
    (appearance === undefined || APPEARANCE_OPTIONS.includes(appearance)) &&
    (lastBackupAt === undefined || normalizeTimestamp(lastBackupAt) !== null);
  return isValid ? { language, schemaVersion, appearance, lastBackupAt } : null;
}

/** Returns a `parseTag` that also rejects an id or uid it has already seen. */
export function createUniqueTagParser() {
  const seenIds = new Set();
  const seenUids = new Set();
  return value => {
    const tag = parseTag(value);
    if (!tag || seenIds.has(tag.id) || seenUids.has(tag.uid)) {
      return null;
    }
    seenIds.add(tag.id);
    seenUids.add(tag.uid);
    return tag;
  };
}
