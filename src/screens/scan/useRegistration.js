import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';
import { useNavigationRef } from '../../context/NavigationRefContext';
import { useRepositories } from '../../context/StoreContext';
import { isRandomUid } from '../../domain/uid';
import { useNfcSession } from './useNfcSession';

/** The flows that start from a uid which no tag uses yet. None logs a tap. */
export function useRegistration() {
  const { t } = useTranslation();
  const { tagRepository } = useRepositories();
  const navigationRef = useNavigationRef();
  const showMessage = useMessageSheet();
  const runSession = useNfcSession();

  function openAddForm(uid) {
    // A push keeps the unsaved input of a form that is already open.
    navigationRef.dispatch(StackActions.push('AddTag', { uid }));
  }

  function refuseRandomUid(action) {
    return showMessage({
      icon: faShuffle,
      title: t('scan.randomUid.title'),
      body: t('scan.randomUid.body'),
      action,
      feedback: 'failure',
    });
  }

  function refuseDuplicate(tag, action) {
    return showMessage({
      icon: faTag,
      title: t('scan.duplicate.title', { name: tag.name }),
      body: t('scan.duplicate.body'),
      action,
      feedback: 'failure',
    });
  }

  function offerRegistration(uid) {
    if (isRandomUid(uid)) {
      return refuseRandomUid();
    }
    return showMessage({
      icon: faPlus,
      tone: 'accent',
      title: t('scan.unknown.title'),
      body: t('scan.unknown.body'),
      action: {
        label: t('scan.unknown.action'),
        onPress: () => openAddForm(uid),
      },
      closeLabel: t('common.notNow'),
    });
  }

  /** Scans a tag and passes its uid to `onUid` unless it is in use or random. */
  function scanUnusedUid({ title, onUid }) {
    const retryAction = {
      label: t('scan.scanAnother'),
      onPress: () => scanUnusedUid({ title, onUid }),
    };
    runSession({
      title,
      getSuppressedUids: result => [result.uid],
      onResult: ({ uid }) => {
        const existingTag = tagRepository.findTagByUid(uid);
        if (existingTag) {
          return refuseDuplicate(existingTag, retryAction);
        }
        return isRandomUid(uid) ? refuseRandomUid(retryAction) : onUid(uid);
      },
    });
  }

  return {
    offerRegistration,
    refuseDuplicate,
    scanUnusedUid,
    scanToRegister: () => scanUnusedUid({ onUid: openAddForm }),
  };
}
