import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GRID_MAX_FONT_SCALE } from '../../constants/layout';
import { useLocale } from '../../context/LocaleContext';
import { getStartMs } from '../../domain/localCalendar';
import AppText from '../AppText';
import { getDayShade } from './dayShades';

/** Receives the props of a react-native-calendars `dayComponent`. */
const CalendarDay = ({ date, state, marking = {}, onPress }) => {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useLocale();
  const { tapCount = 0, isSelected = false } = marking;
  const isDisabled = state === 'disabled';
  const shade = getDayShade(tapCount);
  const label = t('calendar.dayLabel', {
    date: formatDate(getStartMs(date.dateString)),
    count: tapCount,
  });

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      className={`min-h-11 w-full items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <View className="w-full max-w-11">
        <View
          className={`aspect-square w-full rounded-full border-2 p-px ${isSelected ? 'border-foreground' : 'border-transparent'}`}
        >
          <View
            className={`flex-1 items-center justify-center rounded-full ${shade.background}`}
          >
            <AppText
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              className={`text-center text-body font-medium ${shade.text}`}
            >
              {formatNumber(date.day)}
            </AppText>
          </View>
        </View>
      </View>
    </Pressable>
  );
};

export default CalendarDay;
