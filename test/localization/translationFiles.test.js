import PolyfilledPluralRules from 'intl-pluralrules/plural-rules';
import {
  ALL_LANGUAGES,
  getEnglishText,
  listRequiredKeys,
  readMessages,
} from './support/translationFiles';

const COUNT_PLACEHOLDER = '{{count, digits}}';

/** Plural categories that select one number, so their text may omit the count. */
const EXACT_CATEGORIES = {
  en: ['one'],
  es: ['one'],
  ar: ['zero', 'one', 'two'],
};

function listPlaceholders(text) {
  return text.match(/{{.*?}}/g) ?? [];
}

function listMissingPlaceholders(language, { baseKey, pluralCategory, text }) {
  const isCountOptional = EXACT_CATEGORIES[language]?.includes(pluralCategory);
  return listPlaceholders(getEnglishText(baseKey))
    .filter(placeholder => !text.includes(placeholder))
    .filter(
      placeholder => !(isCountOptional && placeholder === COUNT_PLACEHOLDER),
    );
}

function hasExtraPlaceholder({ baseKey, text }) {
  return listPlaceholders(text).some(
    placeholder => !getEnglishText(baseKey).includes(placeholder),
  );
}

function extractMarkup(text) {
  return (text.match(/<\/?\w+>/g) ?? []).join('');
}

describe.each(ALL_LANGUAGES)('%s.json', language => {
  const messages = readMessages(language);
  const keys = messages.map(({ key }) => key);

  describe.each([
    ['the runtime', Intl.PluralRules],
    ['the polyfill', PolyfilledPluralRules],
  ])('with the plural rules of %s', (_ruleSource, PluralRules) => {
    const { pluralCategories } = new PluralRules(language).resolvedOptions();
    const requiredKeys = listRequiredKeys(pluralCategories);

    test('lacks no key or plural form', () => {
      expect(requiredKeys.filter(key => !keys.includes(key))).toEqual([]);
    });

    test('has no extra key or plural form', () => {
      expect(keys.filter(key => !requiredKeys.includes(key))).toEqual([]);
    });
  });

  test('has no blank string', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test('keeps every English placeholder with its format', () => {
    const invalidMessages = messages.filter(
      message => listMissingPlaceholders(language, message).length > 0,
    );

    expect(invalidMessages).toEqual([]);
  });

  test('has no extra placeholder', () => {
    expect(messages.filter(hasExtraPlaceholder)).toEqual([]);
  });

  test('has no name or count placeholder without a format', () => {
    expect(
      messages.filter(({ text }) => /{{(name|count)}}/.test(text)),
    ).toEqual([]);
  });

  test('has the same <em> markup as English', () => {
    const invalidMessages = messages.filter(
      ({ baseKey, text }) =>
        extractMarkup(text) !== extractMarkup(getEnglishText(baseKey)),
    );

    expect(invalidMessages).toEqual([]);
  });
});
