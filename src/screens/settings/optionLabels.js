import { LANGUAGES } from '../../constants/languages';

const APPEARANCE_LABEL_KEYS = {
  system: 'settings.systemDefault',
  light: 'settings.light',
  dark: 'settings.dark',
};

export function getAppearanceLabel(t, appearance) {
  return t(APPEARANCE_LABEL_KEYS[appearance]);
}

export function getLanguageLabel(t, language) {
  return language === 'system'
    ? t('settings.systemDefault')
    : LANGUAGES[language].nativeName;
}
