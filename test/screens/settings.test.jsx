import { screen } from '@testing-library/react-native';
import {
  launchApp,
  openSetting,
  pressControl,
  restartApp,
} from '../support/appDriver';
import { buildStoredValues, getTimestampHoursAgo } from '../support/records';

describe('choosing Dark', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await openSetting('Appearance');
    await pressControl('Dark', 'radio');
  });

  test('applies the dark palette', () => {
    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
      color: '#F1F5F9',
    });
  });

  test('applies to system controls', () => {
    expect(services.systemAppearance.setAppearance).toHaveBeenLastCalledWith(
      'dark',
    );
  });

  test('applies inside sheets after a restart', async () => {
    await restartApp();

    await pressControl('Scan');

    expect(screen.getByTestId('sheet')).toHaveStyle({
      backgroundColor: '#1E293B',
    });
  });
});

test.each([
  ['android', 'Allow “Launch via NFC”'],
  ['ios', 'Or use Shortcuts'],
])('link help on %s covers "%s"', async (platform, expectedTitle) => {
  await launchApp({ platform });

  await openSetting('Tap without opening the app');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('tag help covers anti-metal tags', async () => {
  await launchApp();

  await openSetting('Which tags work');

  expect(screen.getByText('On metal, use anti-metal tags')).toBeOnTheScreen();
});

test('"Delete all data" keeps only the language and appearance', async () => {
  const settings = { language: 'en', schemaVersion: 1, appearance: 'dark' };
  const { keyValueStore } = await launchApp({
    storedValues: {
      ...buildStoredValues({ timestamps: [getTimestampHoursAgo(1)] }),
      settings: { ...settings, lastBackupAt: getTimestampHoursAgo(2) },
    },
  });
  await openSetting('Delete all data');

  await pressControl('Delete everything');

  expect(keyValueStore.getSnapshot()).toEqual({
    settings: JSON.stringify(settings),
    tags: '[]',
  });
});
