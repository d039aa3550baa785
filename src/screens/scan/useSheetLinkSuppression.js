import { useLinkSuppression } from '../../context/LinkSuppressionContext';
import { useSheetStack } from '../../context/SheetContext';

/**
 * Returns `suppressDuringSheet(uid)`, which suppresses tap links for `uid`
 * until the sheet that is now on top closes.
 */
export function useSheetLinkSuppression() {
  const linkSuppression = useLinkSuppression();
  const { subscribe, getTopSheet } = useSheetStack();

  return function suppressDuringSheet(uid) {
    const sheet = getTopSheet();
    const releaseSuppression = linkSuppression.suppressUid(uid);
    // A result that opens a form has no sheet of its own, only the grace period.
    if (!sheet || sheet.isPersistent) {
      releaseSuppression();
      return;
    }
    const unsubscribe = subscribe(() => {
      if (getTopSheet() !== sheet) {
        unsubscribe();
        releaseSuppression();
      }
    });
  };
}
