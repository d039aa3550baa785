import { getLocales, uses24HourClock } from 'react-native-localize';

export const deviceLocale = {
  /** Returns BCP 47 tags in the system's order of preference. */
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  is24HourClock: () => uses24HourClock(),
};
