import { Platform } from 'react-native';
import NfcManager, { NfcAdapter } from 'react-native-nfc-manager';
import { SECOND_MS } from '../../constants/time';

// B, F and V are polled so that such a tag is reported as unreadable. The NDEF
// check stays on, because Android offers no Ndef technology without it.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A +
  NfcAdapter.FLAG_READER_NFC_B +
  NfcAdapter.FLAG_READER_NFC_F +
  NfcAdapter.FLAG_READER_NFC_V;

// When reader mode ends, Android dispatches a tag that is still in range.
const READER_MODE_RELEASE_DELAY_MS = SECOND_MS;

function waitForDuration(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

// Reader mode is registered here rather than by requestTechnology, which leaves
// it on after an early cancel. Android opens no tap link while it is on.
const androidSession = {
  async requestTag(technologies) {
    await NfcManager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags: READER_MODE_FLAGS,
    });
    return NfcManager.requestTechnology(technologies);
  },

  async closeSession() {
    await NfcManager.cancelTechnologyRequest();
    await waitForDuration(READER_MODE_RELEASE_DELAY_MS);
    await NfcManager.unregisterTagEvent();
    // The first cancel misses a request that has not reached the native module.
    await NfcManager.cancelTechnologyRequest();
  },
};

const iosSession = {
  requestTag(technologies, promptMessage) {
    return NfcManager.requestTechnology(technologies, {
      alertMessage: promptMessage,
    });
  },

  async closeSession(feedback) {
    try {
      if (feedback?.isError) {
        await NfcManager.invalidateSessionWithErrorIOS(feedback.message);
      } else if (feedback?.message) {
        await NfcManager.setAlertMessageIOS(feedback.message);
      }
    } finally {
      await NfcManager.cancelTechnologyRequest();
    }
  },
};

/**
 * `requestTag(technologies, promptMessage)` resolves to the connected
 * technology, or to null on Android when none of `technologies` connects.
 * `closeSession(feedback)` settles once a new request is possible.
 */
export const nativeSession =
  Platform.OS === 'android' ? androidSession : iosSession;
