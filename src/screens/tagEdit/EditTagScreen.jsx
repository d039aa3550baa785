import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import ActionRow from '../../components/ActionRow';
import RowGroup from '../../components/RowGroup';
import { useSaveWithRetry } from '../../components/sheet/useSaveWithRetry';
import { withRouteTag } from '../../components/withRouteTag';
import { useIsNfcSupported } from '../../context/NfcStatusContext';
import { useRepositories } from '../../context/StoreContext';
import { useNavigateHome } from '../../hooks/useNavigateHome';
import LinkSection from './components/LinkSection';
import TagForm from './components/TagForm';
import { useDeleteTag } from './useDeleteTag';
import { useReplaceTag } from './useReplaceTag';
import { useTagForm } from './useTagForm';

const EditTagScreen = ({ tag }) => {
  const { name, icon, thresholdHours } = tag;
  const { t } = useTranslation();
  const { tagRepository } = useRepositories();
  const isNfcSupported = useIsNfcSupported();
  const navigateHome = useNavigateHome();
  const saveWithRetry = useSaveWithRetry();
  const form = useTagForm({ name, icon, thresholdHours }, updateTag);
  const replaceTag = useReplaceTag(tag);
  const confirmDeletion = useDeleteTag(tag, () => form.closeForm(navigateHome));

  function updateTag(values) {
    saveWithRetry(
      () => tagRepository.updateTag(tag.id, values),
      () => form.closeForm(),
    );
  }

  return (
    <TagForm title={t('tagEdit.editTitle')} form={form}>
      <LinkSection tag={tag} />
      <RowGroup>
        <ActionRow
          icon={faArrowsRotate}
          label={t('tagEdit.replace.action')}
          hint={t('tagEdit.replace.hint')}
          isDisabled={!isNfcSupported}
          onPress={replaceTag}
        />
        <ActionRow
          icon={faTrash}
          label={t('tagEdit.delete.action')}
          isDestructive
          onPress={confirmDeletion}
        />
      </RowGroup>
    </TagForm>
  );
};

export default withRouteTag(EditTagScreen);
