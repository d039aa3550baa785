const reactNativeConfig = require('@react-native/eslint-config/flat');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  'stacks',
  'screens',
  'components',
  'hooks',
  'context',
  'localization',
  'storage',
  'domain',
  'constants',
];
const PLATFORM_FREE_LAYERS = ['storage', 'domain', 'constants'];
const DOM_GLOBALS = ['window', 'document', 'localStorage', 'navigator'];
const GLOBALS_MISSING_IN_HERMES = ['structuredClone', 'TextDecoder', 'crypto'];
const PROPERTIES_MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
];

function getLayersAbove(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer));
}

function restrictImports(files, directories, packages = []) {
  const group = [...directories, 'dev', 'test', 'bench', 'scripts'].map(
    directory => `**/../${directory}/**`,
  );
  const patterns = [
    {
      group: [...group, ...packages],
      message: 'See the import direction in docs/architecture.md.',
    },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { globals: { globalThis: 'readonly' } },
    rules: { curly: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['App.jsx', 'index.js', 'src/**/*.{js,jsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS,
        ...GLOBALS_MISSING_IN_HERMES,
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'App code has no web branch. Inject a fake from dev/.',
        },
      ],
    },
  },
  ...LAYERS.map(layer =>
    restrictImports(
      [`src/${layer}/**/*.{js,jsx}`],
      [...getLayersAbove(layer), 'services'],
      PLATFORM_FREE_LAYERS.includes(layer) ? ['react*', '@react*'] : [],
    ),
  ),
  restrictImports(['src/services/**/*.{js,jsx}'], getLayersAbove('domain')),
  restrictImports(['index.js'], [], ['./dev/*', './test/*']),
  restrictImports(['App.jsx'], [], ['./dev/*', './test/*', './src/services/*']),
  {
    files: ['{dev,test,scripts,bench}/**/*.{js,jsx,mjs}'],
    languageOptions: {
      globals: {
        Buffer: 'readonly',
        getComputedStyle: 'readonly',
        localStorage: 'readonly',
        performance: 'readonly',
      },
    },
  },
  {
    files: ['{test,bench}/**/*.{js,jsx}'],
    languageOptions: {
      globals: {
        afterAll: 'readonly',
        afterEach: 'readonly',
        beforeAll: 'readonly',
        beforeEach: 'readonly',
        describe: 'readonly',
        expect: 'readonly',
        jest: 'readonly',
        test: 'readonly',
      },
    },
  },
];
