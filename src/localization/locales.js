import moment from 'moment';
import 'moment/locale/ar';
import 'moment/locale/es';
import 'moment/locale/hi';
import 'moment/locale/ja';
import 'moment/locale/zh-cn';

// moment's Spanish locale has no meridiem and falls back to "AM" and "PM".
moment.updateLocale('es', {
  meridiem: hour => (hour < 12 ? 'a.\u00A0m.' : 'p.\u00A0m.'),
});

// moment misspells Thursday, and uses older month spellings after a day number.
moment.updateLocale('hi', {
  months: moment.localeData('hi').months(),
  weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
});

// The Japanese 12-hour clock runs from 0 to 11, for which moment has no token.
moment.updateLocale('ja', {
  postformat: text =>
    text.replace('午前12:', '午前0:').replace('午後12:', '午後0:'),
});

// Importing or updating a locale also makes it moment's global locale.
moment.locale('en');

/** The moment locale and format patterns of each language. */
export const LOCALES = {
  en: {
    momentLocale: 'en',
    date: 'MMM D, YYYY',
    monthDay: 'MMM D',
    monthYear: 'MMMM YYYY',
    time12: 'h:mm A',
    dateTimeSeparator: ', ',
  },
  ja: {
    momentLocale: 'ja',
    date: 'YYYY年M月D日',
    monthDay: 'M月D日',
    monthYear: 'YYYY年M月',
    time12: 'Ah:mm',
    dateTimeSeparator: ' ',
  },
  'zh-Hans': {
    momentLocale: 'zh-cn',
    date: 'YYYY年M月D日',
    monthDay: 'M月D日',
    monthYear: 'YYYY年M月',
    time12: 'Ah:mm',
    dateTimeSeparator: ' ',
  },
  es: {
    momentLocale: 'es',
    date: 'D MMM YYYY',
    monthDay: 'D MMM',
    monthYear: 'MMMM [de] YYYY',
    time12: 'h:mm A',
    dateTimeSeparator: ', ',
  },
  hi: {
    momentLocale: 'hi',
    date: 'D MMMM YYYY',
    monthDay: 'D MMMM',
    monthYear: 'MMMM YYYY',
    time12: 'A h:mm',
    dateTimeSeparator: ', ',
  },
  ar: {
    momentLocale: 'ar',
    date: 'D MMMM YYYY',
    monthDay: 'D MMMM',
    monthYear: 'MMMM YYYY',
    time12: 'h:mm A',
    dateTimeSeparator: ', ',
  },
};

export function getLocaleData(language) {
  return moment.localeData(LOCALES[language].momentLocale);
}

/** Uses moment's digits, so counts and durations always match dates. */
export function formatDigits(value, language) {
  return getLocaleData(language).postformat(String(value));
}
