import {
  TAP_LINK_AUTHORITY,
  TAP_LINK_SCHEME,
} from '../../src/constants/tapLink';
import {
  getFirstAttributes,
  getIntentFilters,
  getNames,
  readManifest,
} from './support/androidManifest';

const TAP_LINK_DATA = {
  scheme: TAP_LINK_SCHEME,
  host: TAP_LINK_AUTHORITY,
  path: '/tap',
};

const manifest = readManifest('main');

describe('MainActivity', () => {
  const activity = getFirstAttributes(manifest, 'activity');

  test('opens from the launcher and from a tap link', () => {
    expect(getIntentFilters(manifest, 'activity')).toEqual([
      {
        actions: ['android.intent.action.MAIN'],
        categories: ['android.intent.category.LAUNCHER'],
        data: [],
      },
      {
        actions: ['android.intent.action.VIEW'],
        categories: [
          'android.intent.category.DEFAULT',
          'android.intent.category.BROWSABLE',
        ],
        data: [TAP_LINK_DATA],
      },
    ]);
  });

  test('requires no permission of its caller', () => {
    expect(activity).not.toHaveProperty('permission');
  });

  test.each([
    ['exported', 'true'],
    ['launchMode', 'singleTask'],
    ['screenOrientation', 'portrait'],
    ['theme', '@style/BootTheme'],
    ['windowSoftInputMode', 'adjustResize'],
  ])('sets %s to %s', (attributeName, expected) => {
    expect(activity[attributeName]).toBe(expected);
  });

  test.each(['fontScale', 'layoutDirection', 'locale', 'uiMode'])(
    'handles a %s change without re-creation',
    configChange => {
      expect(activity.configChanges.split('|')).toContain(configChange);
    },
  );
});

describe('NfcDispatchAlias', () => {
  test('receives tags that hold a tap link', () => {
    expect(getIntentFilters(manifest, 'activity-alias')).toEqual([
      {
        actions: ['android.nfc.action.NDEF_DISCOVERED'],
        categories: ['android.intent.category.DEFAULT'],
        data: [TAP_LINK_DATA],
      },
    ]);
  });

  test('exports MainActivity to the NFC service only', () => {
    expect(getFirstAttributes(manifest, 'activity-alias')).toEqual({
      name: '.NfcDispatchAlias',
      exported: 'true',
      permission: 'android.permission.DISPATCH_NFC_MESSAGE',
      targetActivity: '.MainActivity',
    });
  });
});

test.each([
  ['allowBackup', 'false'],
  ['dataExtractionRules', '@xml/data_extraction_rules'],
  ['localeConfig', '@xml/locale_config'],
  ['supportsRtl', 'true'],
])('the application sets %s to %s', (attributeName, expected) => {
  const application = getFirstAttributes(manifest, 'application');

  expect(application[attributeName]).toBe(expected);
});

test('NFC hardware is optional', () => {
  expect(getFirstAttributes(manifest, 'uses-feature')).toEqual({
    name: 'android.hardware.nfc',
    required: 'false',
  });
});

test.each(['debug', 'debugOptimized'])(
  'the %s build adds INTERNET for Metro',
  buildType => {
    expect(getNames(readManifest(buildType), 'uses-permission')).toEqual([
      'android.permission.INTERNET',
    ]);
  },
);
