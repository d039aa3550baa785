import { useTranslation } from 'react-i18next';
import { useMessageSheet } from './useMessageSheet';

/** Returns the `showMessage` options of the "Could not save" sheet. */
export function buildSaveFailureMessage(t, retry) {
  return {
    tone: 'error',
    title: t('saveFailure.title'),
    body: t('saveFailure.body'),
    action: { label: t('common.tryAgain'), onPress: retry },
    feedback: 'failure',
  };
}

/**
 * Returns `saveWithRetry(save, onResult)`. `save` is a repository call; it is
 * offered again while it fails, and any other result goes to `onResult`.
 */
export function useSaveWithRetry() {
  const { t } = useTranslation();
  const showMessage = useMessageSheet();

  return function saveWithRetry(save, onResult) {
    const result = save();
    if (result.status === 'saveFailed') {
      return showMessage(
        buildSaveFailureMessage(t, () => saveWithRetry(save, onResult)),
      );
    }
    return onResult?.(result);
  };
}
