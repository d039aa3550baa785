import moment from 'moment';
import 'moment/locale/ar';
import 'moment/locale/es';
import 'moment/locale/hi';
import 'moment/locale/ja';
import 'moment/locale/zh-cn';

// Importing a locale file also makes it moment's global locale.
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
    date: 'D MMM YYYY',
    monthDay: 'D MMM',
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
