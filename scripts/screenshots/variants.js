const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_NAME_LENGTH = 40;

const NAME_SAMPLES = {
  en: 'Take the blue and white morning medicine',
  ja: '朝ごはんのあとに青と白の薬を飲む',
  'zh-Hans': '早饭后服用蓝色和白色的药片',
  es: 'Tomar la medicación azul tras desayunar.',
  hi: 'सुबह नाश्ते के बाद नीली और सफ़ेद दवा लेना',
  ar: 'تناول دواء Vitamin D3 بعد الإفطار كل يوم',
};

function buildLanguageVariant([language, nameSample]) {
  return {
    name: `small-${language}`,
    isMainOnly: true,
    language,
    viewport: SMALL_VIEWPORT,
    tagName: nameSample
      .padEnd(MAX_NAME_LENGTH, nameSample)
      .slice(0, MAX_NAME_LENGTH),
  };
}

module.exports = [
  { name: 'light' },
  { name: 'dark', colorScheme: 'dark' },
  { name: 'rtl', language: 'ar' },
  { name: 'large-text', isMainOnly: true, fontScale: 2 },
  ...Object.entries(NAME_SAMPLES).map(buildLanguageVariant),
];
