import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useLocale } from '../../context/LocaleContext';
import { countEntriesByDay, getMonthKey } from '../../domain/localCalendar';
import CalendarDay from './CalendarDay';
import MonthHeader from './MonthHeader';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
};

const EmptyHeader = () => null;

function buildMarkedDates(entryCounts, selectedDayKey) {
  const markedDates = {};
  for (const [dayKey, tapCount] of Object.entries(entryCounts)) {
    markedDates[dayKey] = { tapCount };
  }
  markedDates[selectedDayKey] = {
    ...markedDates[selectedDayKey],
    isSelected: true,
  };
  return markedDates;
}

/** One month, shaded by `history`. Days after `maxDayKey` are disabled. */
const MonthCalendar = ({ history, selectedDayKey, maxDayKey, onDayChange }) => {
  const { firstWeekday } = useLocale();
  const [monthKey, setMonthKey] = useState(getMonthKey(selectedDayKey));
  const entryCounts = useMemo(
    () => countEntriesByDay(history, monthKey),
    [history, monthKey],
  );

  // The key remounts Calendar, whose own month change is announced in English.
  return (
    <View>
      <MonthHeader
        monthKey={monthKey}
        maxMonthKey={getMonthKey(maxDayKey)}
        onMonthChange={setMonthKey}
      />
      <Calendar
        key={monthKey}
        testID="calendar"
        current={`${monthKey}-01`}
        maxDate={maxDayKey}
        firstDay={firstWeekday}
        hideExtraDays
        markedDates={buildMarkedDates(entryCounts, selectedDayKey)}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onDayChange(dateString)}
        theme={CALENDAR_THEME}
      />
    </View>
  );
};

export default MonthCalendar;
