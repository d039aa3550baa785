import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppState } from '../../context/AppStateContext';
import { useServices } from '../../context/ServicesContext';
import { useSheetStack } from '../../context/SheetContext';
import { useTimeout } from '../../hooks/useTimeout';

const STALE_AGE_MS = 10_000;

/** Applies the `autoCloseMs` of `sheet`. Returns the function that stops it. */
export function useAutoClose(sheet) {
  const { clock } = useServices();
  const { closeSheet } = useSheetStack();
  const { isActive } = useAppState();
  const [touchedSheet, setTouchedSheet] = useState(null);

  // The app is inactive while the iOS NFC sheet covers a confirmation.
  const isTimerRunning =
    sheet?.autoCloseMs && isActive && sheet !== touchedSheet;
  useTimeout(
    () => closeSheet(sheet),
    isTimerRunning ? sheet.autoCloseMs : null,
    sheet,
  );

  // Seen on a later return to the app, an old "Logged" would pass for a new tap.
  useEffect(() => {
    if (!sheet?.autoCloseMs) {
      return undefined;
    }
    const shownMs = clock.getNowMs();
    const subscription = AppState.addEventListener('change', () => {
      if (clock.getNowMs() - shownMs >= STALE_AGE_MS) {
        closeSheet(sheet);
      }
    });
    return () => subscription.remove();
  }, [sheet, clock, closeSheet]);

  return () => setTouchedSheet(sheet);
}
