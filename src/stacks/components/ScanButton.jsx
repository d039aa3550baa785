import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LogoMark from '../../components/LogoMark';
import ScalePressable from '../../components/ScalePressable';
import { useIsNfcSupported } from '../../context/NfcStatusContext';
import { useScanToLog } from '../../screens/scan/useScanToLog';
import TabLabel from './TabLabel';

const ScanButton = () => {
  const { t } = useTranslation();
  const isEnabled = useIsNfcSupported();
  return (
    <ScalePressable
      label={t('tabs.scan')}
      isDisabled={!isEnabled}
      onPress={useScanToLog()}
      className="items-center pb-3"
    >
      <View className="rounded-full bg-surface p-1">
        <View
          className={`h-[60px] w-[60px] items-center justify-center rounded-full ${isEnabled ? 'bg-accent' : 'bg-divider'}`}
        >
          <LogoMark size={30} color={isEnabled ? 'onAccent' : 'outline'} />
        </View>
      </View>
      <TabLabel
        className={isEnabled ? 'text-foreground' : 'text-mutedForeground'}
      >
        {t('tabs.scan')}
      </TabLabel>
    </ScalePressable>
  );
};

export default ScanButton;
