import { DIRECTION_RESTART_KEY } from './storageKeys';
import { toSaveResult, tryWrite } from './tryWrite';

export function createSettingsRepository(database, { keyValueStore }) {
  function isWritable() {
    return database.state.getValue().status !== 'newerVersion';
  }

  function getRestartDirection() {
    return keyValueStore.getItem(DIRECTION_RESTART_KEY);
  }

  return {
    updateSettings(changes) {
      const settings = { ...database.state.getValue().settings, ...changes };
      return toSaveResult(tryWrite(() => database.writeSettings(settings)));
    },

    /**
     * Records a restart into `direction` ('ltr' or 'rtl'). Returns false if one
     * is already recorded or cannot be: restarting then could loop forever.
     */
    claimDirectionRestart: direction =>
      isWritable() &&
      getRestartDirection() !== direction &&
      tryWrite(() => keyValueStore.setItem(DIRECTION_RESTART_KEY, direction)),

    clearDirectionRestart() {
      if (isWritable() && getRestartDirection() !== null) {
        tryWrite(() => keyValueStore.removeItem(DIRECTION_RESTART_KEY));
      }
    },
  };
}
