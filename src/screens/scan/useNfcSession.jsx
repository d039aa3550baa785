import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { useTranslation } from 'react-i18next';
import Message from '../../components/Message';
import ScanIllustration from '../../components/ScanIllustration';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';
import { useServices } from '../../context/ServicesContext';
import { useSheetStack } from '../../context/SheetContext';
import { useSheetLinkSuppression } from './useSheetLinkSuppression';

/**
 * Returns `runSession`, which shows the waiting sheet for one NFC session and
 * handles the results that reading and writing share. Options:
 * - `startSession({ promptMessage, onResult })`: defaults to a read session.
 * - `title`, `body`: the prompt.
 * - `onResult(result)`: receives every other result.
 * - `getSuppressedUids(result)`: for a session that must log nothing, the uids
 *   whose tap links are discarded while its sheets are open.
 */
export function useNfcSession() {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const { getTopSheet, showSheet, closeSheet } = useSheetStack();
  const showMessage = useMessageSheet();
  const suppressDuringSheet = useSheetLinkSuppression();

  function showDisabledMessage() {
    return showMessage({
      title: t('nfc.disabled'),
      body: t('nfc.disabledBody'),
      action: { label: t('nfc.turnOn'), onPress: () => nfc.openSettings() },
    });
  }

  function showReadFailure(status, retry) {
    return showMessage({
      icon: status === 'error' ? faRotateRight : undefined,
      title: t(`scan.${status}.title`),
      body: t(`scan.${status}.body`),
      action: { label: t('scan.scanAgain'), onPress: retry },
      feedback: 'failure',
    });
  }

  return function runSession(options) {
    if (getTopSheet()?.data?.isNfcSession) {
      return;
    }
    const {
      startSession = nfc.startReadSession,
      title = t('scan.prompt'),
      body = t('scan.promptBody'),
      getSuppressedUids = () => [],
      onResult,
    } = options;

    function suppressLinks(result) {
      getSuppressedUids(result).filter(Boolean).forEach(suppressDuringSheet);
    }

    function showResult(result) {
      switch (result.status) {
        case 'disabled':
          return showDisabledMessage();
        case 'unreadable':
        case 'error':
          return showReadFailure(result.status, () => runSession(options));
        default:
          return onResult(result);
      }
    }

    function handleResult(result) {
      closeSheet(sheet);
      if (result.status === 'cancelled') {
        return undefined;
      }
      const systemMessage = showResult(result);
      suppressLinks(result);
      return systemMessage;
    }

    const cancelSession = startSession({
      promptMessage: title,
      onResult: handleResult,
    });
    const cancelAction = {
      label: t('common.cancel'),
      variant: 'neutral',
      onPress: () => closeSheet(sheet),
    };
    const sheet = showSheet({
      content: nfc.hasSystemPrompt ? null : (
        <Message
          illustration={<ScanIllustration isPulsing />}
          title={title}
          body={body}
        />
      ),
      actions: [cancelAction],
      onClose: cancelSession,
      data: { isNfcSession: true },
    });
    suppressLinks({ status: 'waiting' });
  };
}
