import { NativeModules } from 'react-native';

const nativeModule = { trigger: jest.fn() };
NativeModules.RNHapticFeedback = nativeModule;
const { haptics } = require('../../src/services/haptics');

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['failure', 'notificationError'],
])('playFeedback maps %s to %s', (kind, expectedPattern) => {
  haptics.playFeedback(kind);

  expect(nativeModule.trigger.mock.lastCall[0]).toBe(expectedPattern);
});
