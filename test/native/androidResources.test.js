import { getNames } from './support/androidManifest';
import {
  RESOURCE_DIRECTORY,
  listResourceFiles,
  listResourceIds,
  readResource,
  readResourceValues,
} from './support/androidResources';
import { getAttributes, getElements, readText } from './support/projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/tapsince';
// AppCompat defines the resources whose names start with abc_.
const XML_REFERENCE_PATTERN = /@\w+\/(?!abc_)\w+/g;
const KOTLIN_REFERENCE_PATTERN = /\bR\.(\w+)\.(\w+)/g;

test('every resource that the manifest references exists', () => {
  const references = readText('android/app/src/main/AndroidManifest.xml').match(
    XML_REFERENCE_PATTERN,
  );

  expect(listResourceIds()).toEqual(expect.arrayContaining(references));
});

test('every resource that another resource references exists', () => {
  const references = listResourceFiles()
    .filter(filePath => filePath.endsWith('.xml'))
    .map(filePath => readText(`${RESOURCE_DIRECTORY}/${filePath}`))
    .join('\n')
    .match(XML_REFERENCE_PATTERN);

  expect(listResourceIds()).toEqual(expect.arrayContaining(references));
});

test.each(['MainActivity.kt', 'MainApplication.kt'])(
  'every resource that %s references exists',
  fileName => {
    const source = readText(`${KOTLIN_DIRECTORY}/${fileName}`);
    const references = Array.from(
      source.matchAll(KOTLIN_REFERENCE_PATTERN),
      ([, type, name]) => `@${type}/${name}`,
    );

    expect(references).not.toHaveLength(0);
    expect(listResourceIds()).toEqual(expect.arrayContaining(references));
  },
);

test('cloud backup excludes the files and preferences of the app', () => {
  const rules = readResource('xml/data_extraction_rules.xml');
  const [cloudBackup] = getElements(rules, 'cloud-backup');

  expect(getElements(cloudBackup, 'exclude').map(getAttributes)).toEqual([
    { domain: 'root', path: '.' },
    { domain: 'file', path: '.' },
    { domain: 'database', path: '.' },
    { domain: 'sharedpref', path: '.' },
    { domain: 'external', path: '.' },
  ]);
});

test('the locale configuration lists the six languages', () => {
  const locales = getNames(readResource('xml/locale_config.xml'), 'locale');

  expect(locales).toEqual(['en', 'ja', 'zh-Hans', 'es', 'hi', 'ar']);
});

test('the adaptive icon has background, foreground and monochrome layers', () => {
  const icon = readResource('mipmap-anydpi-v26/ic_launcher.xml');
  const layerNames = getElements(icon, '*').map(layer => layer.tagName);

  expect(layerNames).toEqual(['background', 'foreground', 'monochrome']);
});

test('the theme lets React Native style the navigation bar', () => {
  const themeItems = readResourceValues('values/styles.xml', 'item');

  expect(themeItems['android:enforceNavigationBarContrast']).toBe('true');
});
