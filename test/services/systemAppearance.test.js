import { Appearance, DeviceEventEmitter, NativeModules } from 'react-native';

const nativeModule = {
  getColorScheme: jest.fn(),
  setColorScheme: jest.fn(),
  addListener() {},
  removeListeners() {},
};
NativeModules.Appearance = nativeModule;
const { systemAppearance } = require('../../src/services/systemAppearance');

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('setAppearance maps %s to the native value %s', (appearance, expected) => {
  systemAppearance.setAppearance(appearance);

  expect(nativeModule.setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('the color scheme follows the system after an override is removed', () => {
  systemAppearance.setAppearance('dark');
  nativeModule.getColorScheme.mockReturnValue('dark');

  systemAppearance.setAppearance('system');
  DeviceEventEmitter.emit('appearanceChanged', { colorScheme: 'light' });

  expect(Appearance.getColorScheme()).toBe('light');
});

test('the color scheme is kept when the removed override equals the system', () => {
  systemAppearance.setAppearance('dark');
  nativeModule.getColorScheme.mockReturnValue('dark');

  systemAppearance.setAppearance('system');

  expect(Appearance.getColorScheme()).toBe('dark');
});
