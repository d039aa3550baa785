import { readJson, readPlist } from './support/projectFiles';
import { getKnownRegions } from './support/xcodeProject';

const LANGUAGES = ['en', 'ja', 'zh-Hans', 'es', 'hi', 'ar'];

const info = readPlist('ios/Tapsince/Info.plist');
const stringCatalog = readJson('ios/Tapsince/InfoPlist.xcstrings');

function getUsageDescription(language) {
  const { localizations } = stringCatalog.strings.NFCReaderUsageDescription;
  return localizations[language].stringUnit.value;
}

test('Info.plist lists the six languages', () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test('the Xcode project lists the six languages', () => {
  expect(getKnownRegions()).toEqual(expect.arrayContaining(LANGUAGES));
});

test.each([
  ['ja', 'タグ'],
  ['zh-Hans', '标签'],
  ['es', 'etiquetas'],
  ['hi', 'टैग'],
  ['ar', 'وسوم'],
])('the %s NFC usage description uses the term %s', (language, expected) => {
  expect(getUsageDescription(language)).toContain(expected);
});

test('the English NFC usage description equals the one in Info.plist', () => {
  expect(getUsageDescription('en')).toBe(info.NFCReaderUsageDescription);
});
