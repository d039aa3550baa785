import { Linking, Platform } from 'react-native';
import RNRestart from 'react-native-restart';
import { createLinking } from '../../src/services/linking';

jest.mock('react-native-restart', () => ({ getReason: jest.fn() }));

const TAP_LINK = 'tapsince://app/tap?u=04A1B2C3D4E5F6';

function createPlatformLinking(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createLinking({ linkHost: 'tags.example' });
}

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(TAP_LINK);
  RNRestart.getReason.mockResolvedValue(null);
});

describe.each(['android', 'ios'])('on %s', platform => {
  let linking;

  beforeEach(() => {
    linking = createPlatformLinking(platform);
  });

  test('linkHost is the configured host', () => {
    expect(linking.linkHost).toBe('tags.example');
  });

  test.each([[null], [undefined]])(
    'getInitialUrl resolves to the launch URL when the restart reason is %s',
    async restartReason => {
      RNRestart.getReason.mockResolvedValue(restartReason);

      expect(await linking.getInitialUrl()).toBe(TAP_LINK);
    },
  );

  test('getInitialUrl resolves to null without a launch URL', async () => {
    Linking.getInitialURL.mockResolvedValue(undefined);

    expect(await linking.getInitialUrl()).toBeNull();
  });

  test('getInitialUrl resolves to null when Linking rejects', async () => {
    Linking.getInitialURL.mockRejectedValue(new Error('No intent'));

    expect(await linking.getInitialUrl()).toBeNull();
  });

  test('subscribe passes the URL string to the listener', () => {
    const listener = jest.fn();
    linking.subscribe(listener);
    const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;

    handleEvent({ url: TAP_LINK });

    expect(eventName).toBe('url');
    expect(listener.mock.calls).toEqual([[TAP_LINK]]);
  });

  test('unsubscribe removes the subscription', () => {
    const subscription = { remove: jest.fn() };
    Linking.addEventListener.mockReturnValueOnce(subscription);
    const unsubscribe = linking.subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['android', TAP_LINK],
  ['ios', null],
])('getInitialUrl on %s resolves to %s', (platform, expectedUrl) => {
  test('after a restart', async () => {
    const linking = createPlatformLinking(platform);
    RNRestart.getReason.mockResolvedValue('language');

    expect(await linking.getInitialUrl()).toBe(expectedUrl);
  });

  test('for a second root mount in one runtime', async () => {
    const linking = createPlatformLinking(platform);
    await linking.getInitialUrl();

    expect(await linking.getInitialUrl()).toBe(expectedUrl);
  });
});
