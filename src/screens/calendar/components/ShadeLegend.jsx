import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getDayShade } from '../../../components/calendar/dayShades';
import Footnote from '../../../components/Footnote';

const LegendItem = ({ tapCount, label }) => (
  <View className="flex-row items-center gap-1.5">
    <View
      className={`h-3 w-3 rounded-full ${getDayShade(tapCount).background}`}
    />
    <Footnote>{label}</Footnote>
  </View>
);

const ShadeLegend = () => {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-5">
      <LegendItem tapCount={1} label={t('calendar.legendOne')} />
      <LegendItem tapCount={2} label={t('calendar.legendMany')} />
    </View>
  );
};

export default ShadeLegend;
