import { createContext, useContext, useEffect, useState } from 'react';
import { useAppState } from './AppStateContext';
import { useServices } from './ServicesContext';

const NfcStatusContext = createContext(null);

export const NfcStatusProvider = ({ children }) => {
  const { nfc } = useServices();
  const appState = useAppState();
  const [nfcStatus, setNfcStatus] = useState('ready');

  useEffect(() => nfc.subscribe(setNfcStatus), [nfc]);

  useEffect(() => {
    if (!appState.isActive) {
      return;
    }
    nfc.getStatus().then(nextStatus => {
      if (nextStatus !== 'unknown') {
        setNfcStatus(nextStatus);
      }
    });
  }, [nfc, appState]);

  return <NfcStatusContext value={nfcStatus}>{children}</NfcStatusContext>;
};

/** Returns 'ready', 'disabled' or 'unsupported'. */
export function useNfcStatus() {
  return useContext(NfcStatusContext);
}

export function useIsNfcSupported() {
  return useNfcStatus() !== 'unsupported';
}
