import { parseJson } from './json';
import {
  SCHEMA_VERSION,
  createUniqueTagParser,
  hasNewerSchemaVersion,
  parseTapEntry,
} from './records';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

const APP_ID = 'tapsince';

/** What a UTF-8 decoder substitutes for bytes in another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export function serializeBackup({ exportedAt, tags, tapEntries }) {
  const text = JSON.stringify({
    appId: APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    tags,
    tapEntries,
  });
  // Escaped, a name that really contains this character stays restorable.
  return text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseRecords(tagValues, entryValues) {
  const tags = tagValues.map(createUniqueTagParser());
  if (tags.includes(null)) {
    return { status: 'invalidTag', recordNumber: tags.indexOf(null) + 1 };
  }

  const entriesByTagId = new Map(tags.map(tag => [tag.id, []]));
  const entryIdsByTagId = new Map(tags.map(tag => [tag.id, new Set()]));
  let recordNumber = 0;
  for (const value of entryValues) {
    recordNumber += 1;
    const tapEntry = parseTapEntry(value);
    const entryIds = entryIdsByTagId.get(tapEntry?.tagId);
    if (!entryIds || entryIds.has(tapEntry.id)) {
      return { status: 'invalidEntry', recordNumber };
    }
    entryIds.add(tapEntry.id);
    entriesByTagId.get(tapEntry.tagId).push(tapEntry);
  }
  return { status: 'valid', backup: { tags, entriesByTagId } };
}

/**
 * Validates a whole backup file and never throws. Returns status 'valid' with
 * `backup`; 'invalidTag' or 'invalidEntry' with a 1-based `recordNumber`; or
 * 'empty', 'encoding', 'truncated', 'foreign' or 'newerVersion'.
 */
export function parseBackup(fileText) {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    return { status: 'empty' };
  }
  const value = parseJson(text);
  if (value === undefined && text.startsWith('{')) {
    return { status: 'truncated' };
  }
  if (value?.appId !== APP_ID) {
    return { status: 'foreign' };
  }
  if (hasNewerSchemaVersion(value)) {
    return { status: 'newerVersion' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return { status: 'encoding' };
  }
  const isComplete =
    value.schemaVersion === SCHEMA_VERSION &&
    Array.isArray(value.tags) &&
    Array.isArray(value.tapEntries);
  return isComplete
    ? parseRecords(value.tags, value.tapEntries)
    : { status: 'truncated' };
}
