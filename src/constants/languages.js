export const DEFAULT_LANGUAGE = 'en';

export const LANGUAGES = {
  en: { nativeName: 'English', isRtl: false },
  ja: { nativeName: '日本語', isRtl: false },
  'zh-Hans': { nativeName: '简体中文', isRtl: false },
  es: { nativeName: 'Español', isRtl: false },
  hi: { nativeName: 'हिन्दी', isRtl: false },
  ar: { nativeName: 'العربية', isRtl: true },
};

export const LANGUAGE_OPTIONS = ['system', ...Object.keys(LANGUAGES)];
