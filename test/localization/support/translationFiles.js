import { LANGUAGES } from '../../../src/constants/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

export const ALL_LANGUAGES = Object.keys(LANGUAGES);

function flattenEntries(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenEntries(value, `${keyPrefix}${name}.`),
  );
}

/**
 * Returns one `{ key, baseKey, pluralCategory, text }` for each string.
 * `baseKey` is `key` without its plural suffix.
 */
export function readMessages(language) {
  const translations = require(`../../../src/localization/${language}.json`);
  return flattenEntries(translations).map(([key, text]) => ({
    key,
    baseKey: key.replace(PLURAL_SUFFIX_PATTERN, ''),
    pluralCategory: key.match(PLURAL_SUFFIX_PATTERN)?.[1] ?? null,
    text,
  }));
}

export function listBaseKeys(language) {
  return [...new Set(readMessages(language).map(({ baseKey }) => baseKey))];
}

/** Returns the English keys, with each plural in all of `pluralCategories`. */
export function listRequiredKeys(pluralCategories) {
  const keys = readMessages('en').flatMap(({ baseKey, pluralCategory }) =>
    pluralCategory
      ? pluralCategories.map(category => `${baseKey}_${category}`)
      : [baseKey],
  );
  return [...new Set(keys)];
}

const ENGLISH_MESSAGES = readMessages('en');

/** For a plural, returns the `other` form. */
export function getEnglishText(baseKey) {
  return (
    ENGLISH_MESSAGES.find(
      ({ key }) => key === baseKey || key === `${baseKey}_other`,
    )?.text ?? ''
  );
}
