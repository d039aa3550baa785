import { Linking, Platform } from 'react-native';
import NfcManager, { NfcEvents } from 'react-native-nfc-manager';

const STATUS_BY_ADAPTER_STATE = { on: 'ready', off: 'disabled' };

// The library keeps one listener per event, so subscribers share it.
const listeners = new Set();

function handleStateChange({ state }) {
  const status = STATUS_BY_ADAPTER_STATE[state];
  if (status) {
    [...listeners].forEach(listener => listener(status));
  }
}

/** Calls `listener` with 'ready' or 'disabled'. Only Android emits changes. */
export function subscribe(listener) {
  NfcManager.setEventListener(NfcEvents.StateChanged, handleStateChange);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Resolves to 'ready', 'disabled', 'unsupported' or 'unknown'. */
export async function queryStatus() {
  try {
    if (!(await NfcManager.isSupported())) {
      return 'unsupported';
    }
    return (await NfcManager.isEnabled()) ? 'ready' : 'disabled';
  } catch {
    // Android rejects while it has no activity, whatever the hardware.
    return 'unknown';
  }
}

/**
 * Resolves like `queryStatus`, and starts the library again because Android
 * drops its state-change receiver with each activity.
 */
export async function getStatus() {
  const status = await queryStatus();
  if (status === 'ready' || status === 'disabled') {
    NfcManager.start().catch(() => {});
  }
  return status;
}

export function openSettings() {
  const openPromise =
    Platform.OS === 'android'
      ? NfcManager.goToNfcSetting()
      : Linking.openSettings();
  openPromise.catch(() => {});
}
