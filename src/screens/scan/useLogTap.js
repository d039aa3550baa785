import { useSheetStack } from '../../context/SheetContext';
import { useRepositories } from '../../context/StoreContext';
import { isWithinDebounceWindow } from '../../domain/debounce';
import { useRegistration } from './useRegistration';
import { useTapMessages } from './useTapMessages';

function isSameTap(first, second) {
  return (
    first.uid === second.uid && isWithinDebounceWindow(first.atMs, second.atMs)
  );
}

/**
 * Returns `logTap({ uid, source, atMs, isBackdated })`, the path of every tap:
 * it persists first and then shows the result.
 */
export function useLogTap() {
  const { tapRepository } = useRepositories();
  const { getTopSheet, closeSheet } = useSheetStack();
  const { showLogged, showAlreadyLogged, showNotSaved } = useTapMessages();
  const { offerRegistration } = useRegistration();

  return function logTap(tap) {
    const topSheet = getTopSheet();
    const { unsavedTap, loggedEntry } = topSheet?.data ?? {};
    // Repeating the tap that "Could not save" shows is a retry of that tap.
    if (unsavedTap && isSameTap(unsavedTap, tap)) {
      closeSheet(topSheet);
      return logTap(unsavedTap);
    }

    const result = tapRepository.logTap(tap);
    switch (result.status) {
      case 'logged':
        return showLogged(tap, result);
      case 'debounced':
        // A second delivery of a tap leaves its "Logged" on screen.
        return result.tapEntry === loggedEntry
          ? undefined
          : showAlreadyLogged(result);
      case 'unknownTag':
        return offerRegistration(tap.uid);
      default:
        return showNotSaved(tap, result, () => logTap(tap));
    }
  };
}
