import { Platform } from 'react-native';
import { READ_TECHNOLOGIES, readTag } from './readTag';
import { startSession } from './session';
import { getStatus, openSettings, subscribe } from './status';
import { WRITE_TECHNOLOGIES, writeTapLink } from './writeTapLink';

/**
 * Either kind of session can end with the status 'cancelled', 'unreadable',
 * 'disabled' or 'error'; the tag is then unchanged. `startSession` documents
 * `onResult` and the returned cancel function.
 */
export function createNfc({ linkHost }) {
  return {
    hasSystemPrompt: Platform.OS === 'ios',
    getStatus,
    subscribe,
    openSettings,

    /** Succeeds with `{ status: 'read', uid }`. */
    startReadSession({ promptMessage, onResult }) {
      return startSession({
        technologies: READ_TECHNOLOGIES,
        promptMessage,
        processTag: readTag,
        onResult,
      });
    },

    /** Adds the statuses 'written', 'writeFailed' and 'wrongTag' (with `uid`). */
    startWriteSession({ uid, promptMessage, onResult }) {
      return startSession({
        technologies: WRITE_TECHNOLOGIES,
        promptMessage,
        processTag: (technology, tryBeginWrite) =>
          writeTapLink({ uid, linkHost, technology, tryBeginWrite }),
        onResult,
      });
    },
  };
}
