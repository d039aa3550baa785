import { preserveCorruptValue } from './corruptValues';
import { parseJson, parseRecordList, writeJson } from './json';
import {
  SCHEMA_VERSION,
  createUniqueTagParser,
  hasNewerSchemaVersion,
  parseSettings,
} from './records';
import {
  DIRTY_TAG_IDS_KEY,
  HISTORY_KEY_PREFIX,
  SETTINGS_KEY,
  TAGS_KEY,
  findKeys,
} from './storageKeys';
import { tryWrite } from './tryWrite';

const DEFAULT_SETTINGS = { language: 'system', schemaVersion: SCHEMA_VERSION };

function loadTags(store) {
  const text = store.getItem(TAGS_KEY);
  if (text !== null) {
    return parseRecordList(text, createUniqueTagParser());
  }
  const isFirstStart = findKeys(store, HISTORY_KEY_PREFIX).length === 0;
  if (isFirstStart) {
    tryWrite(() => writeJson(store, TAGS_KEY, []));
  }
  return { records: [], isValid: isFirstStart };
}

function resetSettings(store) {
  if (store.getItem(SETTINGS_KEY) !== null) {
    preserveCorruptValue(store, SETTINGS_KEY);
  }
  writeJson(store, SETTINGS_KEY, DEFAULT_SETTINGS);
}

/** A corrupt list could have named any tag, so every tag counts as dirty. */
function loadDirtyTagIds(store, tags) {
  const value = parseJson(store.getItem(DIRTY_TAG_IDS_KEY) ?? '[]');
  if (Array.isArray(value) && value.every(id => typeof id === 'string')) {
    return value;
  }
  tryWrite(() => preserveCorruptValue(store, DIRTY_TAG_IDS_KEY));
  return tags.map(tag => tag.id);
}

/**
 * Reads everything that start-up needs, which excludes the histories. `status`
 * is 'ready', 'newerVersion' (nothing may be written) or 'unreadable' (`tags`
 * then holds only the records that survived).
 */
export function loadStore(store) {
  const settingsValue = parseJson(store.getItem(SETTINGS_KEY));
  const storedSettings = parseSettings(settingsValue);
  const settings = storedSettings ?? DEFAULT_SETTINGS;
  if (hasNewerSchemaVersion(settingsValue)) {
    return { status: 'newerVersion', settings, tags: [], dirtyTagIds: [] };
  }
  if (!storedSettings) {
    tryWrite(() => resetSettings(store));
  }

  const { records: tags, isValid } = loadTags(store);
  if (!isValid) {
    return { status: 'unreadable', settings, tags, dirtyTagIds: [] };
  }
  const dirtyTagIds = loadDirtyTagIds(store, tags);
  return { status: 'ready', settings, tags, dirtyTagIds };
}
