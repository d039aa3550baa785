import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { useTranslation } from 'react-i18next';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';
import {
  buildSaveFailureMessage,
  useSaveWithRetry,
} from '../../components/sheet/useSaveWithRetry';
import { useLocale } from '../../context/LocaleContext';
import { useSnackbarController } from '../../context/SnackbarContext';
import { useRepositories } from '../../context/StoreContext';
import { formatDuration } from '../../localization/formatDuration';
import CheckedAvatar from './components/CheckedAvatar';

const CONFIRMATION_DURATION_MS = 2000;

/** The sheets that report a tap's result from `tapRepository.logTap`. */
export function useTapMessages() {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useLocale();
  const { tapRepository } = useRepositories();
  const { showSnackbar } = useSnackbarController();
  const showMessage = useMessageSheet();
  const saveWithRetry = useSaveWithRetry();

  function undoTap(tapEntry) {
    saveWithRetry(
      () => tapRepository.deleteEntry(tapEntry),
      () => showSnackbar({ message: t('tap.removed') }),
    );
  }

  function describeLoggedTap(tap, previousEntry) {
    if (tap.isBackdated) {
      return t('tap.backdated', { dateTime: formatDateTime(tap.atMs) });
    }
    if (!previousEntry) {
      return t('tap.first');
    }
    const intervalMs = tap.atMs - Date.parse(previousEntry.at);
    return t('tap.previous', { duration: formatDuration(t, intervalMs) });
  }

  function showLogged(tap, { tag, tapEntry, previousEntry }) {
    return showMessage({
      illustration: (
        <CheckedAvatar tagIcon={tag.icon} checkIcon={faCheck} tone="accent" />
      ),
      title: t('tap.logged', { name: tag.name }),
      body: describeLoggedTap(tap, previousEntry),
      action: {
        label: t('common.undo'),
        variant: 'text',
        onPress: () => undoTap(tapEntry),
      },
      closeLabel: null,
      feedback: 'success',
      autoCloseMs: CONFIRMATION_DURATION_MS,
      data: { loggedEntry: tapEntry },
    });
  }

  function showAlreadyLogged({ tag, tapEntry }) {
    return showMessage({
      illustration: (
        <CheckedAvatar
          tagIcon={tag.icon}
          checkIcon={faCheckDouble}
          tone="neutral"
        />
      ),
      title: t('tap.alreadyLogged'),
      body: t('tap.alreadyLoggedBody', {
        name: tag.name,
        time: formatTime(tapEntry.at),
      }),
      closeLabel: t('common.done'),
      feedback: 'warning',
      autoCloseMs: CONFIRMATION_DURATION_MS,
    });
  }

  function showNotSaved(tap, { tag }, retry) {
    const time = formatTime(tap.atMs);
    return showMessage({
      ...buildSaveFailureMessage(t, retry),
      body: tag
        ? t('tap.notSaved', { name: tag.name, time })
        : t('tap.storeUnavailable', { time }),
      closeLabel: t('common.discard'),
      isPersistent: true,
      data: { unsavedTap: tap },
    });
  }

  return { showLogged, showAlreadyLogged, showNotSaved };
}
