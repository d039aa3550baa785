import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
} from 'react';
import { createObservable } from '../domain/observable';

const SheetContext = createContext(null);

function createSheetStack() {
  const stack = createObservable([]);
  let lastSheetId = 0;
  let isSystemDialogOpen = false;

  function getTopSheet() {
    return stack.getValue()[0];
  }

  /** Returns false if `sheet` is already closed. */
  function closeSheet(sheet) {
    if (!stack.getValue().includes(sheet)) {
      return false;
    }
    stack.setValue(stack.getValue().filter(other => other !== sheet));
    sheet.onClose?.();
    return true;
  }

  /**
   * Replaces the top sheet and returns the new one. Options:
   * - `content`: the element to show, or null while the system shows its own.
   * - `actions`: the props of buttons that stay in view below the content.
   * - `autoCloseMs`: closes the sheet after this time unless it is touched.
   * - `isPersistent`: a later sheet covers this one instead of replacing it.
   * - `onClose`: called once, however the sheet closes.
   * - `data`: any value by which the caller recognizes its sheet.
   */
  function showSheet(options) {
    const topSheet = getTopSheet();
    if (topSheet && !topSheet.isPersistent) {
      closeSheet(topSheet);
    }
    lastSheetId += 1;
    const sheet = { ...options, id: lastSheetId };
    stack.setValue([sheet, ...stack.getValue()]);
    return sheet;
  }

  /** iOS cannot present a Modal over a system dialog, so sheets wait for it. */
  function setSystemDialogOpen(isOpen) {
    isSystemDialogOpen = isOpen;
    stack.setValue(stack.getValue());
  }

  return {
    subscribe: stack.subscribe,
    getTopSheet,
    getVisibleSheet: () => (isSystemDialogOpen ? undefined : getTopSheet()),
    showSheet,
    closeSheet,
    setSystemDialogOpen,
  };
}

export const SheetProvider = ({ children }) => {
  const [sheetStack] = useState(createSheetStack);
  return <SheetContext value={sheetStack}>{children}</SheetContext>;
};

export function useSheetStack() {
  return useContext(SheetContext);
}

export function useVisibleSheet() {
  const { subscribe, getVisibleSheet } = useSheetStack();
  return useSyncExternalStore(subscribe, getVisibleSheet);
}
