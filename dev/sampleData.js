import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/constants/time';
import { getLastTapAt } from '../src/domain/history';
import { toTimestamp } from '../src/domain/timestamp';
import { writeJson } from '../src/storage/json';
import {
  SETTINGS_KEY,
  TAGS_KEY,
  getHistoryKey,
} from '../src/storage/storageKeys';

const SOURCE_CYCLE = ['link', 'nfc', 'link', 'manual', 'link', 'link', 'link'];
const JITTER_CYCLE_MINUTES = [0, 29, 24, 36, 19, 43, 11, 52, 7, 33, 15];
const ENTRIES_PER_SKIPPED_INTERVAL = 13;

// prettier-ignore
export const SAMPLE_TAGS = [
  { uid: '04A1B2C3D4E5F6', name: 'Take medicine', icon: 'pill', thresholdHours: 12, elapsedMinutes: 13 * 60, entryCount: 1460 },
  { uid: '04112233445566', name: 'Water plants', icon: 'plant', thresholdHours: 72, elapsedMinutes: 52 * 60, entryCount: 45 },
  { uid: '04223344556677', name: 'Feed the cat', icon: 'cat', thresholdHours: 12, elapsedMinutes: 192, entryCount: 120 },
  { uid: '04334455667788', name: 'Wash towels', icon: 'laundry', thresholdHours: 168, elapsedMinutes: 220 * 60, entryCount: 12 },
  { uid: '04445566778899', name: 'Descale kettle', icon: 'coffee', thresholdHours: null, elapsedMinutes: 122 * 60, entryCount: 3 },
  { uid: '045566778899AA', name: 'Read ten pages', icon: 'book', thresholdHours: 24, elapsedMinutes: 41, entryCount: 30 },
];

function buildHistory(tagId, sample, nowMs) {
  const intervalMs = sample.thresholdHours
    ? sample.thresholdHours * HOUR_MS
    : 30 * DAY_MS;
  return Array.from({ length: sample.entryCount }, (_, index) => {
    const intervalCount =
      index + Math.floor(index / ENTRIES_PER_SKIPPED_INTERVAL);
    const jitterMinutes =
      JITTER_CYCLE_MINUTES[index % JITTER_CYCLE_MINUTES.length];
    const ageMs =
      intervalCount * intervalMs +
      (sample.elapsedMinutes + jitterMinutes) * MINUTE_MS;
    return {
      id: `${tagId}-entry-${index}`,
      tagId,
      at: toTimestamp(nowMs - ageMs),
      source: SOURCE_CYCLE[index % SOURCE_CYCLE.length],
    };
  });
}

/** Replaces everything in `store` except the settings. */
export function writeSampleData(store, nowMs) {
  store
    .getAllKeys()
    .filter(key => key !== SETTINGS_KEY)
    .forEach(key => store.removeItem(key));

  const tags = SAMPLE_TAGS.map(sample => {
    const { uid, name, icon, thresholdHours } = sample;
    const id = `sample-${icon}`;
    const history = buildHistory(id, sample, nowMs);
    writeJson(store, getHistoryKey(id), history);
    return {
      id,
      uid,
      name,
      icon,
      thresholdHours,
      createdAt: history.at(-1).at,
      lastTapAt: getLastTapAt(history),
      linkWritten: true,
    };
  });
  writeJson(store, TAGS_KEY, tags);
}
