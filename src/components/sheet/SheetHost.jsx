import { useEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { TRANSITION_MS } from '../../constants/layout';
import { useSheetStack, useVisibleSheet } from '../../context/SheetContext';
import { useTimeout } from '../../hooks/useTimeout';
import ThemeRoot from '../ThemeRoot';
import BottomSheet from './BottomSheet';
import { useAutoClose } from './useAutoClose';

/** The app's only Modal: iOS cannot present one while another is closing. */
const SheetHost = () => {
  const { closeSheet } = useSheetStack();
  const visibleSheet = useVisibleSheet();
  const stopAutoClose = useAutoClose(visibleSheet);
  // Outlives `visibleSheet` by the closing animation.
  const [renderedSheet, setRenderedSheet] = useState(null);
  const isOpen = Boolean(visibleSheet?.content);
  if (isOpen && visibleSheet !== renderedSheet) {
    setRenderedSheet(visibleSheet);
  }

  function handleClose() {
    closeSheet(renderedSheet);
  }

  useTimeout(
    () => setRenderedSheet(null),
    renderedSheet && !isOpen ? TRANSITION_MS : null,
  );

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  if (!renderedSheet) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleClose}
    >
      <ThemeRoot>
        <BottomSheet
          contentKey={renderedSheet.id}
          actions={renderedSheet.actions}
          isOpen={isOpen}
          isDismissible={!renderedSheet.isPersistent}
          onDismiss={handleClose}
          onTouch={stopAutoClose}
        >
          {renderedSheet.content}
        </BottomSheet>
      </ThemeRoot>
    </Modal>
  );
};

export default SheetHost;
