import { resolveLanguage } from '../../src/localization/resolveLanguage';

test.each([
  ['ar-EG', 'ar'],
  ['en-GB', 'en'],
  ['es-MX', 'es'],
  ['es-419', 'es'],
  ['hi-IN', 'hi'],
  ['ja', 'ja'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hans'],
])('the system language %s resolves to %s', (languageTag, expected) => {
  expect(resolveLanguage('system', [languageTag])).toBe(expected);
});

test('an unsupported system language resolves to English', () => {
  expect(resolveLanguage('system', ['fr-FR'])).toBe('en');
});

test('an empty list of system languages resolves to English', () => {
  expect(resolveLanguage('system', [])).toBe('en');
});

test('the second system language applies when the first is unsupported', () => {
  expect(resolveLanguage('system', ['fr-FR', 'ar-MA', 'en-US'])).toBe('ar');
});

test('an explicit language setting overrides the system language', () => {
  expect(resolveLanguage('ja', ['ar-EG'])).toBe('ja');
});
