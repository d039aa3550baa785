import { useEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { TRANSITION_MS } from '../../constants/layout';
import { useSheetStack, useTopSheet } from '../../context/SheetContext';
import { useTimeout } from '../../hooks/useTimeout';
import ThemeRoot from '../ThemeRoot';
import BottomSheet from './BottomSheet';
import { useAutoClose } from './useAutoClose';

/** The app's only Modal: iOS cannot present one while another is closing. */
const SheetHost = () => {
  const { closeSheet } = useSheetStack();
  const topSheet = useTopSheet();
  const stopAutoClose = useAutoClose(topSheet);
  // Outlives `topSheet` by the closing animation.
  const [renderedSheet, setRenderedSheet] = useState(null);
  const isOpen = Boolean(topSheet?.content);
  if (isOpen && topSheet !== renderedSheet) {
    setRenderedSheet(topSheet);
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
