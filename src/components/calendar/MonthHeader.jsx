import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { GRID_MAX_FONT_SCALE } from '../../constants/layout';
import { useLocale } from '../../context/LocaleContext';
import { addMonths, getStartMs } from '../../domain/localCalendar';
import AppText from '../AppText';
import Chevron from '../Chevron';
import ScalePressable from '../ScalePressable';

const MonthButton = ({ direction, isDisabled, ...pressableProps }) => (
  <ScalePressable
    isDisabled={isDisabled}
    className={`h-11 w-11 items-center justify-center rounded-full active:bg-accentTint ${isDisabled ? 'opacity-30' : ''}`}
    {...pressableProps}
  >
    <Chevron direction={direction} color="accent" />
  </ScalePressable>
);

const MonthHeader = ({ monthKey, maxMonthKey, onMonthChange }) => {
  const { t } = useTranslation();
  const { formatMonth, weekdayHeadings } = useLocale();

  function changeMonth(monthCount) {
    const nextMonthKey = addMonths(monthKey, monthCount);
    onMonthChange(nextMonthKey);
    AccessibilityInfo.announceForAccessibility(
      formatMonth(getStartMs(nextMonthKey)),
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        <MonthButton
          direction="back"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <AppText
          role="heading"
          className="flex-1 text-center text-label font-bold text-foreground"
        >
          {formatMonth(getStartMs(monthKey))}
        </AppText>
        <MonthButton
          direction="forward"
          label={t('calendar.nextMonth')}
          isDisabled={monthKey >= maxMonthKey}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View testID="weekday-header" aria-hidden className="flex-row pb-1">
        {weekdayHeadings.map(heading => (
          <AppText
            key={heading}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            className="flex-1 text-center text-caption text-mutedForeground"
          >
            {heading}
          </AppText>
        ))}
      </View>
    </View>
  );
};

export default MonthHeader;
