import { version } from '../../package.json';
import { getElements, isFileMissing, readXml } from './support/projectFiles';
import {
  APP_TARGET_ID,
  getBuildPhasePaths,
  getBuildSetting,
} from './support/xcodeProject';

test('the Sources phase compiles both delegates', () => {
  expect(getBuildPhasePaths('PBXSourcesBuildPhase')).toEqual([
    'ios/Tapsince/AppDelegate.swift',
    'ios/Tapsince/SceneDelegate.swift',
  ]);
});

test('the Resources phase copies the fonts, their licence and the app resources', () => {
  expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toEqual([
    'assets/fonts/OFL.txt',
    'assets/fonts/RedditSans-Bold.ttf',
    'assets/fonts/RedditSans-Medium.ttf',
    'assets/fonts/RedditSans-Regular.ttf',
    'ios/Tapsince/Images.xcassets',
    'ios/Tapsince/InfoPlist.xcstrings',
    'ios/Tapsince/LaunchScreen.storyboard',
    'ios/Tapsince/PrivacyInfo.xcprivacy',
  ]);
});

test.each(['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'])(
  'every file in %s exists',
  phaseType => {
    expect(getBuildPhasePaths(phaseType).filter(isFileMissing)).toEqual([]);
  },
);

describe.each(['Debug', 'Release'])(
  'the %s configuration',
  configurationName => {
    test.each([
      ['ASSETCATALOG_COMPILER_APPICON_NAME', 'AppIcon'],
      ['ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME', 'AccentColor'],
      ['CODE_SIGN_ENTITLEMENTS', 'Tapsince/Tapsince.entitlements'],
      ['INFOPLIST_FILE', 'Tapsince/Info.plist'],
      ['MARKETING_VERSION', version],
      ['PRODUCT_BUNDLE_IDENTIFIER', 'app.tapsince'],
      ['TARGETED_DEVICE_FAMILY', '1'],
    ])('sets %s to %s', (settingName, expected) => {
      expect(getBuildSetting(configurationName, settingName)).toBe(expected);
    });
  },
);

test('the scheme references the app target only', () => {
  const scheme = readXml(
    'ios/Tapsince.xcodeproj/xcshareddata/xcschemes/Tapsince.xcscheme',
  );
  const targetIds = getElements(scheme, 'BuildableReference').map(reference =>
    reference.getAttribute('BlueprintIdentifier'),
  );

  expect(new Set(targetIds)).toEqual(new Set([APP_TARGET_ID]));
});
