import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';
import { layoutDirection } from '../../src/services/layoutDirection';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

test.each([true, false])('isRtl returns the running direction %s', isRtl => {
  jest.replaceProperty(I18nManager, 'isRTL', isRtl);

  expect(layoutDirection.isRtl()).toBe(isRtl);
});

test.each([true, false])('setRtl sets both native flags to %s', isRtl => {
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.setRtl(isRtl);

  expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(isRtl);
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(isRtl);
});

test('restartApp restarts with a reason', () => {
  layoutDirection.restartApp();

  expect(RNRestart.restart).toHaveBeenCalledWith('language');
});
