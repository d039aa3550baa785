import appConfig from '../../app.json';
import palettes from '../../src/constants/palettes.json';
import { readResourceValues } from './support/androidResources';
import { readJson, readPlist, readText } from './support/projectFiles';

/** Returns the hex color of each color scheme in an iOS color set. */
function readColorSet(name) {
  const { colors } = readJson(
    `ios/Tapsince/Images.xcassets/${name}.colorset/Contents.json`,
  );
  return Object.fromEntries(
    colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      const colorScheme = appearances?.[0].value ?? 'light';
      return [colorScheme, `#${red}${green}${blue}`.replaceAll('0x', '')];
    }),
  );
}

test('Android shows the display name of app.json', () => {
  const strings = readResourceValues('values/strings.xml', 'string');

  expect(strings.app_name).toBe(appConfig.displayName);
});

test('iOS shows the display name of app.json', () => {
  const info = readPlist('ios/Tapsince/Info.plist');

  expect(info.CFBundleDisplayName).toBe(appConfig.displayName);
});

test('Android starts the module that app.json names', () => {
  const source = readText(
    'android/app/src/main/java/app/tapsince/MainActivity.kt',
  );

  expect(source).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
});

test('iOS starts the module that app.json names', () => {
  const source = readText('ios/Tapsince/AppDelegate.swift');

  expect(source).toContain(`withModuleName: "${appConfig.name}"`);
});

test.each([
  ['values/colors.xml', 'light'],
  ['values-night/colors.xml', 'dark'],
])('%s matches the %s palette', (filePath, colorScheme) => {
  expect(readResourceValues(filePath, 'color')).toEqual({
    accent: palettes[colorScheme].accent,
    window_background: palettes[colorScheme].backgroundTop,
  });
});

test.each([
  ['AccentColor', 'accent'],
  ['WindowBackground', 'backgroundTop'],
])('the iOS color set %s matches the %s token', (name, token) => {
  expect(readColorSet(name)).toEqual({
    light: palettes.light[token],
    dark: palettes.dark[token],
  });
});
