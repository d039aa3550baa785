import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Notice from '../../../components/Notice';
import { useNfcStatus } from '../../../context/NfcStatusContext';
import { useServices } from '../../../context/ServicesContext';

const NfcNotice = () => {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const nfcStatus = useNfcStatus();
  if (nfcStatus === 'ready') {
    return null;
  }
  return (
    <View className="px-4 pb-1 pt-1.5">
      {nfcStatus === 'disabled' ? (
        <Notice
          message={t('nfc.disabled')}
          action={{ label: t('nfc.turnOn'), onPress: () => nfc.openSettings() }}
        />
      ) : (
        <Notice message={t('nfc.unsupported')} />
      )}
    </View>
  );
};

export default NfcNotice;
