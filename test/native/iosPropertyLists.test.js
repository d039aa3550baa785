import { TAP_LINK_SCHEME } from '../../src/constants/tapLink';
import { readPlist } from './support/projectFiles';

describe('Info.plist', () => {
  const info = readPlist('ios/Tapsince/Info.plist');

  test('registers the tap link scheme', () => {
    const schemes = info.CFBundleURLTypes.flatMap(
      urlType => urlType.CFBundleURLSchemes,
    );

    expect(schemes).toEqual([TAP_LINK_SCHEME]);
  });

  test('declares a single scene that SceneDelegate handles', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  test('has a usage description for NFC only', () => {
    const usageKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NFCReaderUsageDescription']);
  });

  test('selects the NDEF application, without which iOS ignores ISO 7816 tags', () => {
    const applicationIds =
      info['com.apple.developer.nfc.readersession.iso7816.select-identifiers'];

    expect(applicationIds).toEqual(['D2760000850101']);
  });

  test.each([
    ['UILaunchStoryboardName', 'LaunchScreen'],
    ['UIRequiredDeviceCapabilities', ['arm64']],
    ['UISupportedInterfaceOrientations', ['UIInterfaceOrientationPortrait']],
    ['UIViewControllerBasedStatusBarAppearance', false],
  ])('sets %s to %j', (key, expected) => {
    expect(info[key]).toEqual(expected);
  });
});

test('the reader session entitlement is TAG only', () => {
  const entitlements = readPlist('ios/Tapsince/Tapsince.entitlements');

  expect(entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(
    ['TAG'],
  );
});

describe('the privacy manifest', () => {
  const privacyManifest = readPlist('ios/Tapsince/PrivacyInfo.xcprivacy');

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['NSPrivacyAccessedAPICategoryFileTimestamp', 'C617.1'],
    ['NSPrivacyAccessedAPICategorySystemBootTime', '35F9.1'],
    ['NSPrivacyAccessedAPICategoryUserDefaults', 'CA92.1'],
  ])('declares %s with reason %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});
