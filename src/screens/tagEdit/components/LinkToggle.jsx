import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ScalePressable from '../../../components/ScalePressable';

/** Has no label, so screen readers read all its text, including the warning. */
const LinkToggle = ({ isOn, onChange }) => {
  const { t } = useTranslation();
  return (
    <ScalePressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Card className="flex-row items-center gap-4 px-4 py-3">
        <View className="flex-1">
          <AppText className="text-label font-medium text-foreground">
            {t('link.enable')}
          </AppText>
          <AppText className="text-caption text-mutedForeground">
            <Trans
              i18nKey="link.enableHint"
              components={{ em: <AppText className="font-bold text-accent" /> }}
            />
          </AppText>
        </View>
        <View
          className={`w-[50px] rounded-full p-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-outline'}`}
        >
          <View className="h-6 w-6 rounded-full bg-surface" />
        </View>
      </Card>
    </ScalePressable>
  );
};

export default LinkToggle;
