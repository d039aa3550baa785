import moment from 'moment';
import { LOCALES, formatDigits, getLocaleData } from './locales';

/** Spanish weekdays and months are lower case except at the start of a line. */
function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Each formatter takes a timestamp or milliseconds and uses local time. */
export function createDateFormatters(language, is24HourClock) {
  const locale = LOCALES[language];
  const timePattern = is24HourClock ? 'HH:mm' : locale.time12;
  const dateTimePattern = locale.date + locale.dateTimeSeparator + timePattern;
  const firstWeekday = getLocaleData(language).firstDayOfWeek();
  const weekdayNames = getLocaleData(language).weekdaysMin();

  function formatPattern(time, pattern) {
    return moment(new Date(time)).locale(locale.momentLocale).format(pattern);
  }

  return {
    firstWeekday,
    weekdayHeadings: [
      ...weekdayNames.slice(firstWeekday),
      ...weekdayNames.slice(0, firstWeekday),
    ],
    formatNumber: value => formatDigits(value, language),
    formatDate: time => formatPattern(time, locale.date),
    formatTime: time => formatPattern(time, timePattern),
    formatDateTime: time => formatPattern(time, dateTimePattern),
    formatWeekday: time => capitalizeText(formatPattern(time, 'dddd')),
    formatMonth: time => capitalizeText(formatPattern(time, locale.monthYear)),

    /** Omits the year if it is that of `nowMs`. */
    formatShortDate(time, nowMs) {
      const isCurrentYear = moment(nowMs).isSame(new Date(time), 'year');
      return formatPattern(time, isCurrentYear ? locale.monthDay : locale.date);
    },
  };
}
