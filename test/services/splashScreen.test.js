import { NativeModules } from 'react-native';

const nativeModule = { hide: jest.fn() };
NativeModules.RNBootSplash = nativeModule;
const { splashScreen } = require('../../src/services/splashScreen');

test('hide enables the fade', async () => {
  nativeModule.hide.mockResolvedValue();

  await splashScreen.hide();

  expect(nativeModule.hide).toHaveBeenLastCalledWith(true);
});

test('hide resolves when the native call rejects', async () => {
  nativeModule.hide.mockRejectedValue(new Error('No activity'));

  await expect(splashScreen.hide()).resolves.toBeUndefined();
});
