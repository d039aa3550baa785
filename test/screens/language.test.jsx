import { screen } from '@testing-library/react-native';
import ar from '../../src/localization/ar.json';
import {
  TAP_LINK,
  advanceTime,
  launchApp,
  openSetting,
  pressControl,
  readStoredHistory,
  restartApp,
  setAppState,
} from '../support/appDriver';
import { buildStoredValues } from '../support/records';

const storedValues = buildStoredValues({});

test.each([
  ['ar-EG', 'الوسوم', 1],
  ['zh-CN', '标签', 0],
  ['es-MX', 'Etiquetas', 0],
  ['fr-FR', 'Tags', 0],
])(
  'system language %s gives the title %s and %d restarts',
  async (languageTag, name, restartCount) => {
    const { layoutDirection } = await launchApp({
      languageTags: [languageTag],
    });

    await advanceTime(5000);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(layoutDirection.restartApp).toHaveBeenCalledTimes(restartCount);
  },
);

test('a chosen language applies at once', async () => {
  await launchApp();
  await openSetting('Language');

  await pressControl('Español', 'radio');

  expect(screen.getByRole('heading', { name: 'Idioma' })).toBeOnTheScreen();
});

test('the system language is read again on foreground', async () => {
  const { deviceLocale } = await launchApp();
  deviceLocale.getLanguageTags.mockReturnValue(['ja-JP']);

  await setAppState('active');

  expect(screen.getByRole('heading', { name: 'タグ' })).toBeOnTheScreen();
});

test('a restart that does not change the direction is not repeated', async () => {
  await launchApp({ languageTags: ['ar'] });
  await advanceTime(1000);

  const { layoutDirection } = await restartApp({
    languageTags: ['ar'],
    isRtl: false,
  });
  await advanceTime(1000);

  expect(layoutDirection.restartApp).not.toHaveBeenCalled();
});

test('switching from Arabic restarts again', async () => {
  await launchApp({ languageTags: ['ar'] });
  await advanceTime(1000);
  const { layoutDirection } = await restartApp({ languageTags: ['ar'] });
  await pressControl(ar.tabs.settings, 'tab');
  await pressControl(ar.settings.language);

  await pressControl('English', 'radio');
  await advanceTime(1000);

  expect(layoutDirection.restartApp).toHaveBeenCalledTimes(1);
});

test('a restart waits for the launch link and its confirmation', async () => {
  const { layoutDirection } = await launchApp({
    storedValues,
    languageTags: ['ar'],
    initialUrl: TAP_LINK,
    initialUrlDelayMs: 2000,
  });

  await advanceTime(2000);
  await advanceTime(2000);
  expect(layoutDirection.restartApp).not.toHaveBeenCalled();
  await advanceTime(1000);
  expect(layoutDirection.restartApp).toHaveBeenCalledTimes(1);
});

test.each(['ar', 'hi'])(
  'an entry logged in %s is stored in ASCII',
  async languageTag => {
    await launchApp({
      storedValues,
      languageTags: [languageTag],
      initialUrl: TAP_LINK,
    });

    expect(readStoredHistory()[0].at).toBe('2027-01-08T12:00:00.000Z');
  },
);

test('the iOS NFC prompt is translated', async () => {
  const { nfc } = await launchApp({
    platform: 'ios',
    languageTags: ['ar'],
    isRtl: true,
  });

  await pressControl(ar.tabs.scan);

  expect(nfc.getPromptMessage()).toBe(ar.scan.prompt);
});
