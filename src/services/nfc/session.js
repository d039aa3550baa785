import { NfcError } from 'react-native-nfc-manager';
import { MINUTE_MS } from '../../constants/time';
import { nativeSession } from './nativeSession';
import { queryStatus, subscribe } from './status';

const SESSION_TIMEOUT_MS = MINUTE_MS;

const STATUS_BY_ERROR_CLASS = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'cancelled'],
  [NfcError.RadioDisabled, 'disabled'],
  [NfcError.TagConnectionLost, 'unreadable'],
  [NfcError.TagNotConnected, 'unreadable'],
  [NfcError.TagResponseError, 'unreadable'],
  [NfcError.RetryExceeded, 'unreadable'],
];

let lastSessionPromise = Promise.resolve();

/**
 * The native module holds one request at a time, and a request that is made
 * while the previous session is closing never settles.
 */
function enqueueSession(runSession) {
  lastSessionPromise = lastSessionPromise.then(runSession).catch(() => {});
}

function classifyError(error) {
  for (const [errorClass, status] of STATUS_BY_ERROR_CLASS) {
    if (error instanceof errorClass) {
      return { status };
    }
  }
  return { status: 'error' };
}

/**
 * Waits for one tag and returns a function that cancels the session.
 *
 * `processTag(technology, tryBeginWrite)` resolves to the result. It may change
 * the tag only after `tryBeginWrite()` returns true; from then on nothing
 * interrupts the session, so the outcome of a write is always reported.
 *
 * `onResult(result)` is called at most once, asynchronously, before the native
 * session closes. It may return `{ message, isError }` for the iOS sheet.
 */
export function startSession({
  technologies,
  promptMessage,
  processTag,
  onResult,
}) {
  let phase = 'waiting'; // 'waiting' | 'writing' | 'finished'
  let resolveFeedback;
  const feedbackPromise = new Promise(resolve => {
    resolveFeedback = resolve;
  });
  const unsubscribe = subscribe(handleStatus);
  const timeoutId = setTimeout(
    () => interruptSession({ status: 'cancelled' }),
    SESSION_TIMEOUT_MS,
  );

  function reportResult(result) {
    try {
      return onResult(result);
    } catch (error) {
      console.error(`onResult threw for status "${result.status}"`, error);
      // The iOS sheet must not signal success for a result that was not handled.
      return { message: promptMessage, isError: true };
    }
  }

  /** A null `result` ends the session without a call to `onResult`. */
  function finishSession(result) {
    if (phase === 'finished') {
      return;
    }
    phase = 'finished';
    clearTimeout(timeoutId);
    unsubscribe();
    resolveFeedback(result ? reportResult(result) : undefined);
  }

  function interruptSession(result) {
    if (phase === 'waiting') {
      finishSession(result);
    }
  }

  function handleStatus(status) {
    if (status === 'disabled') {
      interruptSession({ status: 'disabled' });
    } else if (status === 'unsupported') {
      interruptSession({ status: 'error' });
    }
  }

  function tryBeginWrite() {
    if (phase === 'waiting') {
      phase = 'writing';
    }
    return phase === 'writing';
  }

  async function runNativeSession() {
    handleStatus(await queryStatus());
    if (phase === 'finished') {
      return;
    }
    // Not awaited: an interrupted request settles only when the session closes.
    nativeSession
      .requestTag(technologies, promptMessage)
      .then(technology => processTag(technology, tryBeginWrite))
      .catch(classifyError)
      .then(finishSession);
    await nativeSession.closeSession(await feedbackPromise);
  }

  enqueueSession(runNativeSession);
  return () => interruptSession(null);
}
