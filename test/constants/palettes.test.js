import palettes from '../../src/constants/palettes.json';

const BACKGROUNDS = [
  'backgroundTop',
  'backgroundBottom',
  'surface',
  'surfaceVariant',
];
const BACKGROUNDS_BY_TEXT_TOKEN = {
  foreground: BACKGROUNDS,
  mutedForeground: [...BACKGROUNDS, 'accentTint'],
  accent: [...BACKGROUNDS, 'accentTint'],
  error: ['backgroundTop', 'backgroundBottom', 'surface', 'errorTint'],
  warning: ['warningTint'],
  onAccent: ['accent'],
  onError: ['error'],
  inverseForeground: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
};
const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(
  ([textToken, backgrounds]) =>
    backgrounds.map(backgroundToken => [textToken, backgroundToken]),
);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both palettes define the same tokens', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});

describe.each(Object.entries(palettes))('%s palette', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s reaches 4.5:1',
    (textToken, backgroundToken) => {
      expect(
        getContrastRatio(colors[textToken], colors[backgroundToken]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('control outlines reach 3:1 on a surface', () => {
    expect(
      getContrastRatio(colors.outline, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
