import { useServices } from '../../context/ServicesContext';
import { useLogTap } from './useLogTap';
import { useNfcSession } from './useNfcSession';

export function useScanToLog() {
  const { clock } = useServices();
  const runSession = useNfcSession();
  const logTap = useLogTap();

  return function scanToLog() {
    runSession({
      onResult: ({ uid }) =>
        logTap({ uid, source: 'nfc', atMs: clock.getNowMs() }),
    });
  };
}
