import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Footnote from '../../../components/Footnote';
import Headline from '../../../components/Headline';
import Icon from '../../../components/Icon';
import ScanIllustration from '../../../components/ScanIllustration';
import { useLocale } from '../../../context/LocaleContext';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import AddTagButton from './AddTagButton';

const STEP_KEYS = ['tags.empty.stick', 'tags.empty.add', 'tags.empty.hold'];

const Step = ({ number, text }) => (
  <View accessible className="flex-row items-center gap-3">
    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accentTint px-2">
      <AppText className="text-caption font-bold text-accent">
        {useLocale().formatNumber(number)}
      </AppText>
    </View>
    <AppText className="flex-1 text-body text-foreground">{text}</AppText>
  </View>
);

const FirstTagCard = () => {
  const { t } = useTranslation();
  const { isShort } = useBreakpoints();
  return (
    <>
      <Card isHero className={isShort ? 'gap-3 p-4' : 'gap-5 px-6 py-7'}>
        {!isShort && (
          <View className="items-center">
            <ScanIllustration />
          </View>
        )}
        <Headline title={t('tags.empty.title')} body={t('tags.empty.body')} />
        <View className="gap-3 pb-1">
          {STEP_KEYS.map((stepKey, index) => (
            <Step key={stepKey} number={index + 1} text={t(stepKey)} />
          ))}
        </View>
        <AddTagButton label={t('tags.empty.action')} />
      </Card>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={faLock} color="mutedForeground" size={12} />
        <Footnote>{t('tags.empty.privacy')}</Footnote>
      </View>
    </>
  );
};

export default FirstTagCard;
