import { useTranslation } from 'react-i18next';
import { useSnackbarController } from '../../context/SnackbarContext';
import { useRepositories } from '../../context/StoreContext';
import { useSaveWithRetry } from '../sheet/useSaveWithRetry';

/** Returns `deleteEntry`. Deletions from one tag share one Undo snackbar. */
export function useEntryDeletion() {
  const { t } = useTranslation();
  const { tapRepository } = useRepositories();
  const { getSnackbar, showSnackbar } = useSnackbarController();
  const saveWithRetry = useSaveWithRetry();

  function showUndo(tapEntry) {
    const { id, tagId } = tapEntry;
    const earlierEntries = (getSnackbar()?.data?.deletedEntries ?? []).filter(
      other => other.tagId === tagId && other.id !== id,
    );
    const deletedEntries = [...earlierEntries, tapEntry];
    showSnackbar({
      message: t('history.deleted', { count: deletedEntries.length }),
      action: {
        label: t('common.undo'),
        onPress: () =>
          saveWithRetry(() =>
            tapRepository.reinsertEntries(tagId, deletedEntries),
          ),
      },
      data: { deletedEntries },
    });
  }

  return function deleteEntry(tapEntry, onDeleted) {
    saveWithRetry(
      () => tapRepository.deleteEntry(tapEntry),
      () => {
        showUndo(tapEntry);
        onDeleted();
      },
    );
  };
}
