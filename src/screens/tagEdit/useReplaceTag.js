import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';
import { useSaveWithRetry } from '../../components/sheet/useSaveWithRetry';
import { useRepositories } from '../../context/StoreContext';
import { useRegistration } from '../scan/useRegistration';
import { useWriteLink } from '../scan/useWriteLink';

/** Returns `replaceTag`, which moves `tag` to the uid of a newly scanned tag. */
export function useReplaceTag(tag) {
  const { t } = useTranslation();
  const { tagRepository } = useRepositories();
  const showMessage = useMessageSheet();
  const saveWithRetry = useSaveWithRetry();
  const { scanUnusedUid } = useRegistration();
  const writeLink = useWriteLink();

  function offerLinkWrite(result) {
    return showMessage({
      icon: faCheck,
      tone: 'accent',
      title: t('tagEdit.replace.title'),
      body: t('tagEdit.replace.body'),
      action: { label: t('link.write'), onPress: () => writeLink(result.tag) },
      closeLabel: t('common.notNow'),
      feedback: 'success',
    });
  }

  return function replaceTag() {
    scanUnusedUid({
      title: t('tagEdit.replace.prompt'),
      onUid: uid =>
        saveWithRetry(
          () => tagRepository.replaceUid(tag.id, uid),
          offerLinkWrite,
        ),
    });
  };
}
