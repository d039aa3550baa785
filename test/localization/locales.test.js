import moment from 'moment';
import { LOCALES, formatDigits } from '../../src/localization/locales';
import { ALL_LANGUAGES } from './support/translationFiles';

test("moment's global locale stays English", () => {
  expect(moment.locale()).toBe('en');
});

test.each(ALL_LANGUAGES)('the moment locale of %s is imported', language => {
  expect(moment.locales()).toContain(LOCALES[language].momentLocale);
});

test.each([
  ['en', '1234567890'],
  ['ja', '1234567890'],
  ['zh-Hans', '1234567890'],
  ['es', '1234567890'],
  ['hi', '१२३४५६७८९०'],
  ['ar', '١٢٣٤٥٦٧٨٩٠'],
])('formatDigits in %s returns "%s"', (language, expected) => {
  expect(formatDigits(1234567890, language)).toBe(expected);
});
