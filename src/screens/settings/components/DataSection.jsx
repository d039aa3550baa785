import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { faFileArrowUp } from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import ActionRow from '../../../components/ActionRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { useCurrentTimeMs } from '../../../context/CurrentTimeContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSettings } from '../../../context/StoreContext';
import { useRestoreBackup } from '../../backup/useRestoreBackup';
import { useSaveBackup } from '../../backup/useSaveBackup';
import { useDeleteAllData } from '../useDeleteAllData';

const DataSection = () => {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const { lastBackupAt } = useSettings();
  const nowMs = useCurrentTimeMs();
  const [saveBackup, isSaving] = useSaveBackup();
  const [restoreBackup, isRestoring] = useRestoreBackup();
  const confirmDeleteAll = useDeleteAllData();

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ActionRow
          icon={faFileArrowDown}
          label={t('backup.action')}
          value={lastBackupAt && formatShortDate(lastBackupAt, nowMs)}
          isBusy={isSaving}
          isDisabled={isRestoring}
          onPress={saveBackup}
        />
        <ActionRow
          icon={faFileArrowUp}
          label={t('restore.action')}
          isBusy={isRestoring}
          isDisabled={isSaving}
          onPress={restoreBackup}
        />
      </RowGroup>
      <RowGroup className="mt-0.5">
        <ActionRow
          icon={faTrash}
          label={t('settings.deleteAll.action')}
          isDestructive
          onPress={confirmDeleteAll}
        />
      </RowGroup>
    </Section>
  );
};

export default DataSection;
