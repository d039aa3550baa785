import appConfig from '../../app.json';
import {
  getFirstAttributes,
  getIntentFilters,
  readManifest,
} from './support/androidManifest';
import { readPlist } from './support/projectFiles';

const HTTPS_LINK_DATA = { scheme: 'https', host: '${linkHost}', path: '/tap' };

const manifest = readManifest('linkHost');

test('the linkHost manifest adds a verified App Link to the activity', () => {
  expect(getIntentFilters(manifest, 'activity')).toEqual([
    {
      autoVerify: 'true',
      actions: ['android.intent.action.VIEW'],
      categories: [
        'android.intent.category.DEFAULT',
        'android.intent.category.BROWSABLE',
      ],
      data: [HTTPS_LINK_DATA],
    },
  ]);
});

test('the linkHost manifest adds https tags to the alias', () => {
  expect(getIntentFilters(manifest, 'activity-alias')).toEqual([
    {
      actions: ['android.nfc.action.NDEF_DISCOVERED'],
      categories: ['android.intent.category.DEFAULT'],
      data: [HTTPS_LINK_DATA],
    },
  ]);
});

test.each(['activity', 'activity-alias'])(
  'the %s of the linkHost manifest agrees with the main manifest',
  tagName => {
    expect(getFirstAttributes(readManifest('main'), tagName)).toMatchObject(
      getFirstAttributes(manifest, tagName),
    );
  },
);

test('the iOS associated domains match linkHost in app.json', () => {
  const { 'com.apple.developer.associated-domains': associatedDomains = [] } =
    readPlist('ios/Tapsince/Tapsince.entitlements');
  const configuredHosts = [appConfig.linkHost].filter(Boolean);

  expect(associatedDomains).toEqual(
    configuredHosts.map(host => `applinks:${host}`),
  );
});
