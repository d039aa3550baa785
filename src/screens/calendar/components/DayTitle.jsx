import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SectionTitle from '../../../components/SectionTitle';
import { useCurrentTimeMs } from '../../../context/CurrentTimeContext';
import { useLocale } from '../../../context/LocaleContext';
import { getStartMs } from '../../../domain/localCalendar';

const DayTitle = ({ dayKey, entryCount }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const date = formatShortDate(getStartMs(dayKey), useCurrentTimeMs());
  return (
    <View className="pb-2 pt-1">
      <SectionTitle>
        {entryCount === 0
          ? date
          : t('calendar.dayTitle', { date, count: entryCount })}
      </SectionTitle>
    </View>
  );
};

export default DayTitle;
