jest.mock('../../App', () => 'App', { virtual: true });
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('../../src/services/nfc', () => ({
  createNfc: jest.fn(() => ({})),
}));

/** Runs index.js with `appConfig` as app.json and returns what it registers. */
function runEntryPoint(appConfig) {
  jest.resetModules();
  jest.doMock('../../app.json', () => appConfig);
  const registerComponent = jest
    .spyOn(require('react-native').AppRegistry, 'registerComponent')
    .mockReturnValue();
  require('../../index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const renderRoot = getRootComponent();
  return { appName, services: renderRoot().props.services };
}

test('registers the root component under the name in app.json', () => {
  expect(runEntryPoint({ name: 'Tapsince' }).appName).toBe('Tapsince');
});

test('passes every service to App', () => {
  const { services } = runEntryPoint({ name: 'Tapsince' });

  expect(Object.keys(services).sort()).toEqual([
    'TimePicker',
    'clock',
    'createId',
    'deviceLocale',
    'fileSystem',
    'haptics',
    'keyValueStore',
    'layoutDirection',
    'linking',
    'nfc',
    'platform',
    'splashScreen',
    'systemAppearance',
  ]);
});

test.each([[undefined], ['tags.example']])(
  'gives linkHost %s to the linking and NFC services',
  linkHost => {
    const { services } = runEntryPoint({ name: 'Tapsince', linkHost });
    const { createNfc } = require('../../src/services/nfc');

    expect(services.linking.linkHost).toBe(linkHost);
    expect(createNfc).toHaveBeenCalledWith({ linkHost });
  },
);
