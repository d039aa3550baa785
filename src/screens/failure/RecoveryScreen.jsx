import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { useRestoreBackup } from '../backup/useRestoreBackup';
import { useDeleteAllData } from '../settings/useDeleteAllData';
import FailurePage from './components/FailurePage';

const RecoveryScreen = () => {
  const { t } = useTranslation();
  const [restoreBackup, isRestoring] = useRestoreBackup();
  const confirmDeleteAll = useDeleteAllData();
  return (
    <FailurePage
      icon={faTriangleExclamation}
      tone="error"
      title={t('failure.unreadable.title')}
      body={t('failure.unreadable.body')}
      actions={[
        {
          label: t('restore.action'),
          isDisabled: isRestoring,
          onPress: restoreBackup,
        },
        {
          label: t('failure.unreadable.startOver'),
          variant: 'neutral',
          onPress: confirmDeleteAll,
        },
      ]}
    />
  );
};

export default RecoveryScreen;
