import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import { faFileCircleXmark } from '@fortawesome/free-solid-svg-icons/faFileCircleXmark';
import { useTranslation } from 'react-i18next';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';
import { buildSaveFailureMessage } from '../../components/sheet/useSaveWithRetry';
import { useServices } from '../../context/ServicesContext';
import { useRepositories } from '../../context/StoreContext';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
} from '../../storage/backupFormat';
import RestoreSummary from './components/RestoreSummary';
import { useFileDialogTask } from './useFileDialogTask';

/** Returns `[restoreBackup, isOpening]`: choose a file, preview it, merge it. */
export function useRestoreBackup() {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { backupRepository } = useRepositories();
  const showMessage = useMessageSheet();

  function showRefusal({ status, recordNumber }) {
    showMessage({
      icon: faFileCircleXmark,
      tone: 'error',
      title: t(`restore.refusal.${status}.title`),
      body: t(`restore.refusal.${status}.body`, {
        recordNumber,
        maxMegabytes: MAX_BACKUP_MEGABYTES,
      }),
      feedback: 'failure',
    });
  }

  function mergeBackup(backup) {
    const { status, plan } = backupRepository.restoreBackup(backup);
    const failureMessage = buildSaveFailureMessage(t, () =>
      mergeBackup(backup),
    );
    if (status === 'saveFailed') {
      showMessage(failureMessage);
    } else if (status === 'partial') {
      showMessage({
        ...failureMessage,
        title: t('restore.partial.title'),
        body: t('restore.partial.body'),
      });
    } else {
      showMessage({
        icon: faCheck,
        tone: 'accent',
        title: t('restore.done'),
        details: <RestoreSummary plan={plan} />,
        closeLabel: t('common.done'),
        feedback: 'success',
      });
    }
  }

  function showPreview(backup) {
    const plan = backupRepository.previewRestore(backup);
    const details = <RestoreSummary plan={plan} isPreview />;
    if (plan.hasEffect) {
      showMessage({
        icon: faFileArrowUp,
        tone: 'accent',
        title: t('restore.title'),
        body: t('restore.body'),
        details,
        action: {
          label: t('restore.confirm'),
          onPress: () => mergeBackup(backup),
        },
        closeLabel: t('common.cancel'),
      });
    } else {
      showMessage({
        icon: faCheck,
        tone: 'neutral',
        title: t('restore.nothingNew.title'),
        body: t('restore.nothingNew.body'),
        details,
      });
    }
  }

  return useFileDialogTask(async () => {
    const file = await fileSystem.openTextFile({
      maxByteCount: MAX_BACKUP_BYTE_COUNT,
    });
    const result = file.status === 'opened' ? parseBackup(file.text) : file;
    if (result.status === 'valid') {
      showPreview(result.backup);
    } else if (result.status !== 'cancelled') {
      showRefusal(result);
    }
  });
}
