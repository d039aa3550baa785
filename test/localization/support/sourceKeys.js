import fs from 'node:fs';
import path from 'node:path';
import en from '../../../src/localization/en.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../src');
const SECTION_NAMES = Object.keys(en).join('|');

/** Matches `t('tap.logged')` and `i18nKey="link.enableHint"`. */
const DIRECT_KEY_PATTERN = /(?:\bt\(\s*|i18nKey=)['"]([^'"]+)['"]/g;

/** Matches a key in a lookup table or a conditional, by its first segment. */
const INDIRECT_KEY_PATTERN = new RegExp(
  `['"]((?:${SECTION_NAMES})\\.[\\w.-]+)['"]`,
  'g',
);

const KEY_TEMPLATE_PATTERN = /\bt\(\s*`([^`]+)`/g;
const TEMPLATE_EXPRESSION_PATTERN = /\$\{[^}]+\}/g;

function readSourceCode() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(filePath => /\.jsx?$/.test(filePath))
    .map(filePath =>
      fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'),
    )
    .join('\n');
}

function findCaptures(pattern) {
  return [...readSourceCode().matchAll(pattern)].map(([, capture]) => capture);
}

export function findLiteralKeys() {
  return [
    ...new Set([
      ...findCaptures(DIRECT_KEY_PATTERN),
      ...findCaptures(INDIRECT_KEY_PATTERN),
    ]),
  ];
}

function convertTemplateToPattern(template) {
  const patternSource = template
    .split(TEMPLATE_EXPRESSION_PATTERN)
    .map(literalPart => literalPart.replaceAll('.', '\\.'))
    .join('[^.]+');
  return new RegExp(`^${patternSource}$`);
}

/** Returns a pattern for each template key; an expression matches one segment. */
export function findKeyPatterns() {
  return findCaptures(KEY_TEMPLATE_PATTERN).map(convertTemplateToPattern);
}
