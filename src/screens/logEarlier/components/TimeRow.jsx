import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useLocale } from '../../../context/LocaleContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getLocalTimeMs } from '../../../domain/localCalendar';

const TimeRow = ({ dayKey, time, onChange }) => {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { colorScheme } = useTheme();
  const { language, is24HourClock, formatWeekday, formatDate, formatTime } =
    useLocale();
  const timeMs = getLocalTimeMs(dayKey, time);

  function renderButton(openDialog) {
    const timeText = formatTime(timeMs);
    return (
      <Button
        label={timeText}
        accessibilityLabel={t('logEarlier.changeTime', { time: timeText })}
        variant="tinted"
        size="compact"
        onPress={openDialog}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-card border border-divider py-2.5 pe-2.5 ps-4">
      <View accessible>
        <AppText className="text-label font-medium text-foreground">
          {formatWeekday(timeMs)}
        </AppText>
        <AppText className="text-caption text-mutedForeground">
          {formatDate(timeMs)}
        </AppText>
      </View>
      <TimePicker
        time={time}
        onChange={onChange}
        is24HourClock={is24HourClock}
        language={language}
        colorScheme={colorScheme}
        label={t('logEarlier.time')}
        renderButton={renderButton}
      />
    </View>
  );
};

export default TimeRow;
