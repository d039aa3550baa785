import { useTranslation } from 'react-i18next';
import { useConfirmDeletion } from '../../components/sheet/useConfirmDeletion';
import { useSnackbarController } from '../../context/SnackbarContext';
import { useRepositories } from '../../context/StoreContext';

export function useDeleteTag(tag, onDeleted) {
  const { t } = useTranslation();
  const { tagRepository, tapRepository } = useRepositories();
  const { showSnackbar } = useSnackbarController();
  const confirmDeletion = useConfirmDeletion();

  return function confirmTagDeletion() {
    const entryCount = tapRepository.readHistory(tag.id).length;
    confirmDeletion({
      title: t('tagEdit.delete.title', { name: tag.name }),
      body:
        entryCount === 0
          ? t('tagEdit.delete.bodyNoTaps')
          : t('tagEdit.delete.body', { count: entryCount }),
      confirmLabel: t('common.delete'),
      deleteData: () => tagRepository.deleteTag(tag.id),
      onDeleted: () => {
        onDeleted();
        showSnackbar({ message: t('tagEdit.delete.done') });
      },
    });
  };
}
