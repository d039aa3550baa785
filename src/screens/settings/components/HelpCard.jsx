import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';

/** Shows the translations `help.<topic>.title` and `help.<topic>.<bodyKey>`. */
const HelpCard = ({ topic, bodyKey = 'body', icon, tone }) => {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <AppText
          role="heading"
          className="flex-1 text-label font-bold text-foreground"
        >
          {t(`help.${topic}.title`)}
        </AppText>
      </View>
      <AppText className="text-body text-mutedForeground">
        {t(`help.${topic}.${bodyKey}`)}
      </AppText>
    </Card>
  );
};

export default HelpCard;
