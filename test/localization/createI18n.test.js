import { createI18n } from '../../src/localization/createI18n';

test.each([
  ['{{time}}', '{{time}} was logged at 8:41 PM.'],
  ['{{name, isolate}}', '{{name, isolate}} was logged at 8:41 PM.'],
  ['{{unknown}}', '{{unknown}} was logged at 8:41 PM.'],
  ['{{', '{{ was logged at 8:41 PM.'],
  ['$t(common.back)', '$t(common.back) was logged at 8:41 PM.'],
  ['<b>&', '<b>& was logged at 8:41 PM.'],
  ['$&', '$& was logged at 8:41 PM.'],
  ['$$', '$$ was logged at 8:41 PM.'],
])('the name %s stays literal text', (name, expected) => {
  const { t } = createI18n('en');

  expect(t('tap.alreadyLoggedBody', { name, time: '8:41 PM' })).toBe(expected);
});

test('a name is wrapped in bidi isolates in Arabic', () => {
  const { t } = createI18n('ar');

  expect(t('tap.logged', { name: 'Vitamin D3' })).toBe(
    'تم التسجيل: \u2068Vitamin D3\u2069',
  );
});

test.each([
  ['en', 'Logged: Vitamin D3'],
  ['ja', '記録しました：Vitamin D3'],
  ['zh-Hans', '已打卡：Vitamin D3'],
  ['es', 'Toque registrado: Vitamin D3'],
  ['hi', 'टैप दर्ज हुआ: Vitamin D3'],
])('a name has no bidi isolates in %s', (language, expected) => {
  const { t } = createI18n(language);

  expect(t('tap.logged', { name: 'Vitamin D3' })).toBe(expected);
});

test('an instance keeps its digits after another language is created', () => {
  const { t } = createI18n('en');
  createI18n('ar');

  expect(t('duration.days', { days: 45 })).toBe('45 d');
});
