import { NativeModules } from 'react-native';

const nativeModule = { getLocales: jest.fn(), uses24HourClock: jest.fn() };
NativeModules.RNLocalize = nativeModule;
const { deviceLocale } = require('../../src/services/deviceLocale');

test('getLanguageTags returns the tags in system order', () => {
  nativeModule.getLocales.mockReturnValue([
    { languageCode: 'zh', languageTag: 'zh-CN' },
    { languageCode: 'en', languageTag: 'en-US' },
  ]);

  expect(deviceLocale.getLanguageTags()).toEqual(['zh-CN', 'en-US']);
});

test('getLanguageTags reflects a change of system language', () => {
  nativeModule.getLocales.mockReturnValue([{ languageTag: 'en-US' }]);
  deviceLocale.getLanguageTags();

  nativeModule.getLocales.mockReturnValue([{ languageTag: 'ar-EG' }]);

  expect(deviceLocale.getLanguageTags()).toEqual(['ar-EG']);
});

test.each([true, false])('is24HourClock returns the setting %s', expected => {
  nativeModule.uses24HourClock.mockReturnValue(expected);

  expect(deviceLocale.is24HourClock()).toBe(expected);
});
