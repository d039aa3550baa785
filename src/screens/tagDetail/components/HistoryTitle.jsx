import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import SectionTitle from '../../../components/SectionTitle';

const HistoryTitle = ({ entryCount, onCalendarPress }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <SectionTitle>
        {entryCount === 0
          ? t('history.title')
          : t('history.titleWithCount', { count: entryCount })}
      </SectionTitle>
      <Button
        label={t('tagDetail.calendar')}
        icon={faCalendarDays}
        variant="text"
        size="inline"
        onPress={onCalendarPress}
      />
    </View>
  );
};

export default HistoryTitle;
