import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveWithRetry } from '../../components/sheet/useSaveWithRetry';
import { DEFAULT_TAG_ICON } from '../../constants/tagIcons';
import { useLinkSuppression } from '../../context/LinkSuppressionContext';
import { useRepositories } from '../../context/StoreContext';
import { useRegistration } from '../scan/useRegistration';
import { useWriteLink } from '../scan/useWriteLink';
import LinkToggle from './components/LinkToggle';
import TagForm from './components/TagForm';
import { useTagForm } from './useTagForm';

const INITIAL_VALUES = {
  name: '',
  icon: DEFAULT_TAG_ICON,
  thresholdHours: null,
  isLinkRequested: false,
};

const AddTagScreen = ({ route }) => {
  const { uid } = route.params;
  const { t } = useTranslation();
  const { tagRepository } = useRepositories();
  const linkSuppression = useLinkSuppression();
  const saveWithRetry = useSaveWithRetry();
  const { refuseDuplicate } = useRegistration();
  const writeLink = useWriteLink();
  const form = useTagForm(INITIAL_VALUES, registerTag);

  useEffect(() => linkSuppression.suppressUid(uid), [linkSuppression, uid]);

  function registerTag({ isLinkRequested, ...fields }) {
    saveWithRetry(
      () => tagRepository.registerTag({ ...fields, uid }),
      ({ status, tag }) => {
        if (status === 'duplicate') {
          refuseDuplicate(tag);
          return;
        }
        form.closeForm();
        if (isLinkRequested) {
          writeLink(tag);
        }
      },
    );
  }

  return (
    <TagForm title={t('tagEdit.addTitle')} form={form}>
      <LinkToggle
        isOn={form.values.isLinkRequested}
        onChange={isLinkRequested => form.updateValues({ isLinkRequested })}
      />
    </TagForm>
  );
};

export default AddTagScreen;
