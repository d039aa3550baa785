import { useTranslation } from 'react-i18next';
import { useConfirmDeletion } from '../../components/sheet/useConfirmDeletion';
import { useSnackbarController } from '../../context/SnackbarContext';
import { useRepositories } from '../../context/StoreContext';

export function useDeleteAllData() {
  const { t } = useTranslation();
  const { tagRepository } = useRepositories();
  const { showSnackbar } = useSnackbarController();
  const confirmDeletion = useConfirmDeletion();

  return function confirmDeleteAll() {
    confirmDeletion({
      title: t('settings.deleteAll.title'),
      body: t('settings.deleteAll.body'),
      confirmLabel: t('settings.deleteAll.confirm'),
      deleteData: tagRepository.deleteAllData,
      onDeleted: () => showSnackbar({ message: t('settings.deleteAll.done') }),
    });
  };
}
