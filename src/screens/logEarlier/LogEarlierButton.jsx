import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useSheetStack } from '../../context/SheetContext';
import { useLogTap } from '../scan/useLogTap';
import LogEarlierSheet from './LogEarlierSheet';

/** Opens the sheet on `dayKey`, or on today without one. */
const LogEarlierButton = ({ tag, dayKey }) => {
  const { t } = useTranslation();
  const { showSheet, closeSheet } = useSheetStack();
  const logTap = useLogTap();

  function handlePress() {
    function handleConfirm(atMs) {
      if (closeSheet(sheet)) {
        logTap({ uid: tag.uid, source: 'manual', atMs, isBackdated: true });
      }
    }

    const sheet = showSheet({
      content: (
        <LogEarlierSheet
          tag={tag}
          initialDayKey={dayKey}
          onConfirm={handleConfirm}
          onCancel={() => closeSheet(sheet)}
        />
      ),
    });
  }

  return (
    <Button
      label={t('logEarlier.title')}
      icon={faClockRotateLeft}
      variant="tinted"
      onPress={handlePress}
    />
  );
};

export default LogEarlierButton;
