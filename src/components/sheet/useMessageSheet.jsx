import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSheetStack } from '../../context/SheetContext';
import IconTile from '../IconTile';
import Message from '../Message';

/**
 * Returns `showMessage`, which shows a Message in a sheet. Its buttons are the
 * optional `action` and, unless `closeLabel` is null, one that only closes.
 * `feedback` names a haptic pattern; other options go to `showSheet`.
 *
 * `showMessage` returns `{ message, isError }`, which an NFC result handler
 * passes on to the iOS system sheet.
 */
export function useMessageSheet() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showSheet, closeSheet } = useSheetStack();

  return function showMessage({
    icon = faTriangleExclamation,
    tone = 'warning',
    illustration = <IconTile icon={icon} tone={tone} size="large" />,
    title,
    body,
    details,
    action,
    closeLabel = t('common.close'),
    feedback,
    ...sheetOptions
  }) {
    function handleActionPress() {
      // A second press finds the sheet closed and does nothing.
      if (closeSheet(sheet)) {
        action.onPress();
      }
    }

    const actions = [
      action && { ...action, onPress: handleActionPress },
      closeLabel && {
        label: closeLabel,
        variant: 'neutral',
        onPress: () => closeSheet(sheet),
      },
    ].filter(Boolean);
    const sheet = showSheet({
      ...sheetOptions,
      content: (
        <Message illustration={illustration} title={title} body={body}>
          {details}
        </Message>
      ),
      actions,
    });
    if (feedback) {
      haptics.playFeedback(feedback);
    }
    return { message: title, isError: feedback === 'failure' };
  };
}
