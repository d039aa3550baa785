// Hermes lacks Intl.PluralRules, without which i18next picks wrong plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../constants/languages';
import ar from './ar.json';
import en from './en.json';
import es from './es.json';
import hi from './hi.json';
import ja from './ja.json';
import { formatDigits } from './locales';
import zhHans from './zh-Hans.json';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const RESOURCES = {
  en: { translation: en },
  ja: { translation: ja },
  'zh-Hans': { translation: zhHans },
  es: { translation: es },
  hi: { translation: hi },
  ar: { translation: ar },
};

/** Keeps a Latin name from reordering the right-to-left sentence around it. */
function isolateText(text, language) {
  return LANGUAGES[language].isRtl
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('digits', value => formatDigits(value, language));
  i18n.services.formatter.add('isolate', text => isolateText(text, language));
  return i18n;
}
