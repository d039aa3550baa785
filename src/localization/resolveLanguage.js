import { DEFAULT_LANGUAGE, LANGUAGES } from '../constants/languages';

function getPrimarySubtag(languageTag) {
  return languageTag.split('-')[0];
}

function findOfferedLanguage(languageTag) {
  return Object.keys(LANGUAGES).find(
    language => getPrimarySubtag(language) === getPrimarySubtag(languageTag),
  );
}

/** For 'system', returns the first of `systemLanguageTags` that is offered. */
export function resolveLanguage(languageSetting, systemLanguageTags) {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  return (
    systemLanguageTags.map(findOfferedLanguage).find(Boolean) ??
    DEFAULT_LANGUAGE
  );
}
