import { useTranslation } from 'react-i18next';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';
import { useServices } from '../../context/ServicesContext';
import { useSnackbarController } from '../../context/SnackbarContext';
import { useRepositories } from '../../context/StoreContext';
import { useFileDialogTask } from './useFileDialogTask';

/** Returns `[saveBackup, isSaving]`. */
export function useSaveBackup() {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { backupRepository, settingsRepository } = useRepositories();
  const { showSnackbar } = useSnackbarController();
  const showMessage = useMessageSheet();

  function recordBackup(lastBackupAt) {
    const { status } = settingsRepository.updateSettings({ lastBackupAt });
    showSnackbar({
      message: t(
        status === 'saved' ? 'backup.saved' : 'backup.savedWithoutDate',
      ),
    });
  }

  return useFileDialogTask(async () => {
    // Lets the spinner render before serialization blocks the thread.
    await new Promise(resolve => setTimeout(resolve, 0));
    const { fileName, text, exportedAt } = backupRepository.createBackupFile();
    const { status } = await fileSystem.saveTextFile({ fileName, text });
    if (status === 'saved') {
      recordBackup(exportedAt);
    } else if (status === 'error') {
      showMessage({
        tone: 'error',
        title: t('backup.failed.title'),
        body: t('backup.failed.body'),
        feedback: 'failure',
      });
    }
  });
}
