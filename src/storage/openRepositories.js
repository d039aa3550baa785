import { createBackupRepository } from './backupRepository';
import { openDatabase } from './database';
import { createSettingsRepository } from './settingsRepository';
import { createTagRepository } from './tagRepository';
import { createTapRepository } from './tapRepository';

/** `services` needs `keyValueStore`, `clock` and `createId`. */
export function openRepositories(services) {
  const database = openDatabase(services.keyValueStore);
  const { getValue, subscribe } = database.state;
  return {
    storeState: { getValue, subscribe },
    tagRepository: createTagRepository(database, services),
    tapRepository: createTapRepository(database, services),
    settingsRepository: createSettingsRepository(database, services),
    backupRepository: createBackupRepository(database, services),
  };
}
