import { DIRECTION_RESTART_KEY } from './storageKeys';
import { toSaveResult } from './tryWrite';

export function createSettingsRepository(database, { keyValueStore }) {
  const { runWrite } = database;

  function getRestartDirection() {
    return keyValueStore.getItem(DIRECTION_RESTART_KEY);
  }

  return {
    updateSettings(changes) {
      const settings = { ...database.state.getValue().settings, ...changes };
      return toSaveResult(runWrite(() => database.writeSettings(settings)));
    },

    /**
     * Records a restart into `direction` ('ltr' or 'rtl'). Returns false if one
     * is already recorded or cannot be: restarting then could loop forever.
     */
    claimDirectionRestart: direction =>
      getRestartDirection() !== direction &&
      runWrite(() => keyValueStore.setItem(DIRECTION_RESTART_KEY, direction)),

    clearDirectionRestart() {
      if (getRestartDirection() !== null) {
        runWrite(() => keyValueStore.removeItem(DIRECTION_RESTART_KEY));
      }
    },
  };
}
