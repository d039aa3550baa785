import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LONG_NAME_LENGTH } from '../constants/layout';
import { useGoBack } from '../hooks/useGoBack';
import AppText from './AppText';
import Chevron from './Chevron';
import RoundButton from './RoundButton';

const BackButton = () => {
  const { t } = useTranslation();
  return (
    <RoundButton label={t('common.back')} onPress={useGoBack()}>
      <Chevron direction="back" color="foreground" size={16} />
    </RoundButton>
  );
};

/** Replaces the native header, whose iOS chevron ignores a direction restart. */
const ScreenHeader = ({
  title,
  startAction = <BackButton />,
  endAction = <View className="w-11" />,
}) => (
  <View className="flex-row items-center gap-1.5 px-4 pb-2">
    <View className="grow items-start">{startAction}</View>
    <AppText
      role="heading"
      numberOfLines={4}
      className={`shrink text-center font-bold text-foreground ${title.length > LONG_NAME_LENGTH ? 'text-label' : 'text-header'}`}
    >
      {title}
    </AppText>
    <View className="grow items-end">{endAction}</View>
  </View>
);

export default ScreenHeader;
