const NativePluralRules = Intl.PluralRules;

let createI18n;

beforeAll(() => {
  // As on Hermes, Intl.PluralRules is undefined when the module is first loaded.
  delete Intl.PluralRules;
  ({ createI18n } = require('../../src/localization/createI18n'));
});

afterAll(() => {
  Intl.PluralRules = NativePluralRules;
});

describe('without a native Intl.PluralRules', () => {
  test.each([
    [0, 'لم تُحذف أي لمسة'],
    [1, 'تم حذف اللمسة'],
    [2, 'تم حذف لمستين'],
    [3, 'تم حذف ٣ لمسات'],
    [11, 'تم حذف ١١ لمسة'],
    [100, 'تم حذف ١٠٠ لمسة'],
  ])('an Arabic count of %i deleted entries reads "%s"', (count, expected) => {
    expect(createI18n('ar').t('history.deleted', { count })).toBe(expected);
  });

  test.each([
    [0, '٠ يوم'],
    [1, 'يوم واحد'],
    [2, 'يومين'],
    [3, '٣ أيام'],
    [11, '١١ يومًا'],
    [100, '١٠٠ يوم'],
    [103, '١٠٣ أيام'],
  ])('an Arabic count of %i days reads "%s"', (count, expected) => {
    expect(createI18n('ar').t('spokenDuration.days', { count })).toBe(expected);
  });

  test.each([
    ['en', 1, 'Entry deleted'],
    ['en', 2, '2 entries deleted'],
    ['ja', 1, '記録を1件削除しました'],
    ['zh-Hans', 1, '已删除1条记录'],
    ['es', 1, 'Toque eliminado'],
    ['es', 2, '2 toques eliminados'],
    ['hi', 0, '० टैप मिटाया गया'],
    ['hi', 1, '१ टैप मिटाया गया'],
    ['hi', 2, '२ टैप मिटाए गए'],
  ])(
    'in %s, a count of %i deleted entries reads "%s"',
    (language, count, expected) => {
      expect(createI18n(language).t('history.deleted', { count })).toBe(
        expected,
      );
    },
  );
});
