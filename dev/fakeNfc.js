import { createObservable } from '../src/domain/observable';
import { buildTapLink } from '../src/domain/tapLink';
import { normalizeUid } from '../src/domain/uid';

const SESSION_FAILURE_STATUSES = {
  cancel: 'cancelled',
  error: 'error',
  unreadable: 'unreadable',
};
const SESSION_FAILURE_DELAY_MS = 700;

/**
 * An NFC service with controls: `tapUid(hex)`, `failNext(kind)`, `setStatus`
 * and `supported`. `linkedUids` holds the physical tags that carry a link.
 */
export function createFakeNfc({
  linking,
  linkedUids = new Set(),
  hasSystemPrompt = false,
}) {
  const status = createObservable('ready');
  let session = null;
  let failureKind = null;

  function endSession(result) {
    const { onResult } = session;
    session = null;
    fakeNfc.lastSystemMessage = onResult(result);
  }

  /** Ends the open session if it cannot succeed, and tells whether it did. */
  function applySessionFailure() {
    const failureStatus =
      status.getValue() === 'disabled'
        ? 'disabled'
        : SESSION_FAILURE_STATUSES[failureKind];
    if (!session || !failureStatus) {
      return false;
    }
    failureKind = null;
    endSession({ status: failureStatus });
    return true;
  }

  function startSession(options) {
    session = options;
    setTimeout(applySessionFailure, SESSION_FAILURE_DELAY_MS);
    return () => {
      if (session === options) {
        session = null;
      }
    };
  }

  function writeLink(uid) {
    if (uid !== session.uid) {
      return { status: 'wrongTag', uid };
    }
    if (failureKind === 'writeFail') {
      failureKind = null;
      return { status: 'writeFailed' };
    }
    linkedUids.add(uid);
    return { status: 'written' };
  }

  function getTagResult(uid) {
    if (uid === null) {
      return { status: 'unreadable' };
    }
    return session.uid ? writeLink(uid) : { status: 'read', uid };
  }

  const fakeNfc = {
    hasSystemPrompt,
    getStatus: async () => status.getValue(),
    subscribe: listener => status.subscribe(() => listener(status.getValue())),
    openSettings: () => status.setValue('ready'),
    startReadSession: startSession,
    startWriteSession: startSession,

    /** What the app returned for the iOS system sheet. */
    lastSystemMessage: undefined,
    getPromptMessage: () => session?.promptMessage,
    setStatus: status.setValue,

    get supported() {
      return status.getValue() !== 'unsupported';
    },

    set supported(isSupported) {
      status.setValue(isSupported ? 'ready' : 'unsupported');
    },

    /** Presents a tag. Outside a session it opens its link, if it has one. */
    tapUid(hex) {
      const uid = normalizeUid(hex);
      if (applySessionFailure() || status.getValue() !== 'ready') {
        return;
      }
      if (session) {
        endSession(getTagResult(uid));
      } else if (linkedUids.has(uid)) {
        linking.openUrl(buildTapLink(uid));
      }
    },

    /** `kind` is 'cancel', 'error', 'unreadable' or 'writeFail'. */
    failNext(kind) {
      failureKind = kind;
      setTimeout(applySessionFailure, SESSION_FAILURE_DELAY_MS);
    },
  };
  return fakeNfc;
}
