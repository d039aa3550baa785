import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useMessageSheet } from './useMessageSheet';
import { useSaveWithRetry } from './useSaveWithRetry';

/** Returns `confirmDeletion`, which asks and then runs `deleteData`. */
export function useConfirmDeletion() {
  const { t } = useTranslation();
  const showMessage = useMessageSheet();
  const saveWithRetry = useSaveWithRetry();

  return function confirmDeletion({
    title,
    body,
    confirmLabel,
    deleteData,
    onDeleted,
  }) {
    showMessage({
      icon: faTrash,
      tone: 'error',
      title,
      body,
      action: {
        label: confirmLabel,
        variant: 'destructive',
        onPress: () => saveWithRetry(deleteData, onDeleted),
      },
      closeLabel: t('common.cancel'),
    });
  };
}
