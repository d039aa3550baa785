import { LANGUAGES } from '../../src/constants/languages';
import { TAG_ICONS } from '../../src/constants/tagIcons';
import { THRESHOLD_HOURS_OPTIONS } from '../../src/constants/thresholds';
import en from '../../src/localization/en.json';
import { findKeyPatterns, findLiteralKeys } from './support/sourceKeys';
import { listBaseKeys } from './support/translationFiles';

const THRESHOLD_NAMES = THRESHOLD_HOURS_OPTIONS.map(hours =>
  String(hours ?? 'none'),
);

const englishKeys = listBaseKeys('en');
const literalKeys = findLiteralKeys();
const keyPatterns = findKeyPatterns();

test('every key of en.json is used in src/', () => {
  const unusedKeys = englishKeys
    .filter(key => !literalKeys.includes(key))
    .filter(key => !keyPatterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

test('every literal key in src/ exists in en.json', () => {
  expect(literalKeys.filter(key => !englishKeys.includes(key))).toEqual([]);
});

test('every template key in src/ matches a key of en.json', () => {
  const unmatchedPatterns = keyPatterns.filter(
    pattern => !englishKeys.some(key => pattern.test(key)),
  );

  expect(unmatchedPatterns).toEqual([]);
});

test.each([
  ['icons', en.icons, [...TAG_ICONS.keys()]],
  ['languages', en.languages, Object.keys(LANGUAGES)],
  ['threshold.short', en.threshold.short, THRESHOLD_NAMES],
  ['threshold.long', en.threshold.long, THRESHOLD_NAMES],
])(
  '%s has exactly one label for each option',
  (_sectionKey, labels, options) => {
    expect(new Set(Object.keys(labels))).toEqual(new Set(options));
  },
);
