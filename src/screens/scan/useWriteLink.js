import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { useTranslation } from 'react-i18next';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';
import { useSaveWithRetry } from '../../components/sheet/useSaveWithRetry';
import { useServices } from '../../context/ServicesContext';
import { useRepositories } from '../../context/StoreContext';
import { useNfcSession } from './useNfcSession';

/** Returns `writeLink(tag)`, which writes the tap link to the physical tag. */
export function useWriteLink() {
  const { t } = useTranslation();
  const { nfc, platform } = useServices();
  const { tagRepository } = useRepositories();
  const showMessage = useMessageSheet();
  const saveWithRetry = useSaveWithRetry();
  const runSession = useNfcSession();

  function showWritten() {
    return showMessage({
      icon: faLink,
      tone: 'accent',
      title: t('link.written.title'),
      body: t(`link.written.${platform}`),
      closeLabel: t('common.done'),
      feedback: 'success',
    });
  }

  function showFailure(tag, status) {
    return showMessage({
      icon: status === 'wrongTag' ? faTag : faLinkSlash,
      title: t(`link.${status}.title`),
      body: t(`link.${status}.body`, { name: tag.name }),
      action: { label: t('common.tryAgain'), onPress: () => writeLink(tag) },
      feedback: 'failure',
    });
  }

  function handleResult(tag, status) {
    if (status === 'wrongTag') {
      return showFailure(tag, status);
    }
    // A failed write can erase a link that the tag held before.
    const linkWritten = status === 'written';
    return saveWithRetry(
      () => tagRepository.updateTag(tag.id, { linkWritten }),
      () => (linkWritten ? showWritten() : showFailure(tag, status)),
    );
  }

  function writeLink(tag) {
    runSession({
      startSession: options =>
        nfc.startWriteSession({ ...options, uid: tag.uid }),
      title: t('link.prompt'),
      body: t('link.promptBody', { name: tag.name }),
      getSuppressedUids: result => [tag.uid, result.uid],
      onResult: ({ status }) => handleResult(tag, status),
    });
  }

  return writeLink;
}
