import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import Figure from '../../../components/Figure';
import Footnote from '../../../components/Footnote';
import { useLocale } from '../../../context/LocaleContext';
import { getIntervalStatistics } from '../../../domain/statistics';
import { formatInterval } from '../../../localization/formatDuration';

const FigureCard = figureProps => (
  <Card className="max-w-full grow">
    <Figure {...figureProps} />
  </Card>
);

const StatisticsCards = ({ history }) => {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const intervals = useMemo(() => getIntervalStatistics(history), [history]);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <FigureCard
        value={formatNumber(history.length)}
        label={t('calendar.totalTaps')}
      />
      {intervals ? (
        <>
          <FigureCard
            value={formatInterval(t, intervals.medianMs)}
            label={t('calendar.usualGap')}
          />
          <FigureCard
            value={formatInterval(t, intervals.maximumMs)}
            label={t('calendar.longestGap')}
          />
        </>
      ) : (
        <Card className="grow basis-1/2 justify-center p-3.5">
          <Footnote>{t('calendar.tooFewEntries')}</Footnote>
        </Card>
      )}
    </View>
  );
};

export default StatisticsCards;
