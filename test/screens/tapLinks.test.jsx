import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
  TAP_LINK,
  advanceTime,
  enterName,
  launchApp,
  openAddForm,
  openSetting,
  openUrl,
  pressControl,
  readStoredHistory,
  readStoredTags,
  renderApp,
  setAppState,
} from '../support/appDriver';
import { OTHER_UID, buildStoredValues } from '../support/records';

const storedValues = buildStoredValues({ linkWritten: true });

describe('a link records exactly one entry', () => {
  test('in the foreground', async () => {
    await launchApp({ storedValues });

    await openUrl();

    expect(readStoredHistory()).toMatchObject([{ source: 'link' }]);
  });

  test('in the background', async () => {
    await launchApp({ storedValues });
    await setAppState('background');

    await openUrl();

    expect(readStoredHistory()).toHaveLength(1);
  });

  test('at the launch time when getInitialUrl takes 2 s', async () => {
    await launchApp({
      storedValues,
      initialUrl: TAP_LINK,
      initialUrlDelayMs: 2000,
    });

    await advanceTime(2000);

    expect(readStoredHistory()).toMatchObject([
      { at: '2027-01-08T12:00:00.000Z' },
    ]);
  });

  test('with a lower-case uid', async () => {
    await launchApp({ storedValues });

    await openUrl('tapsince://app/tap?u=04a1b2c3d4e5f6');

    expect(readStoredHistory()).toHaveLength(1);
  });

  test('in its https form when linkHost is set', async () => {
    await launchApp({ storedValues, linkHost: 'tap.example.com' });

    await openUrl('https://tap.example.com/tap?u=04A1B2C3D4E5F6');

    expect(readStoredHistory()).toHaveLength(1);
  });

  test('when it arrives as an event and then as the initial URL', async () => {
    await launchApp({
      storedValues,
      initialUrl: TAP_LINK,
      initialUrlDelayMs: 2000,
    });
    await advanceTime(500);
    await openUrl();

    await advanceTime(1500);

    expect(readStoredHistory()).toHaveLength(1);
  });

  test('when the language changes after a launch by link', async () => {
    await launchApp({ storedValues, initialUrl: TAP_LINK });
    await advanceTime(MINUTE_MS);

    await openSetting('Language');
    await pressControl('العربية', 'radio');
    await advanceTime(MINUTE_MS);

    expect(readStoredHistory()).toHaveLength(1);
  });
});

test('a second delivery leaves "Logged" on screen', async () => {
  await launchApp({ storedValues, initialUrl: TAP_LINK });

  await openUrl();

  expect(screen.getByText('Logged: Take medicine')).toBeOnTheScreen();
});

test('a new root in the same runtime logs its own launch link', async () => {
  const services = await launchApp({ storedValues, initialUrl: TAP_LINK });
  await advanceTime(MINUTE_MS);
  screen.unmount();

  await renderApp(services);

  expect(readStoredHistory()).toHaveLength(2);
});

test.each([
  'tapsince://app/tap?u=04A1B2C3D4E5F',
  'tapsince://app/tap',
  'tapsince://other/tap?u=04A1B2C3D4E5F6',
  'https://example.com/tap?u=04A1B2C3D4E5F6',
])('%s is ignored', async url => {
  await launchApp({ storedValues });

  await openUrl(url);

  expect(readStoredHistory()).toEqual([]);
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('a link for an unknown uid offers to register it', async () => {
  await launchApp({ initialUrl: TAP_LINK });

  expect(screen.getByText('Register this tag?')).toBeOnTheScreen();
  expect(readStoredTags()).toEqual([]);
});

test('a link leaves the app on home', async () => {
  await launchApp({ storedValues });
  await openSetting('Language');

  await openUrl();

  expect(screen.getByRole('tab', { name: 'Tags' })).toBeSelected();
});

test('a link keeps unsaved input in Tag edit', async () => {
  await launchApp({ storedValues });
  await openAddForm(OTHER_UID);
  enterName('Water pl');

  await openUrl();

  expect(readStoredHistory()).toHaveLength(1);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Water pl');
});

test('a link closes a waiting scan', async () => {
  const { nfc } = await launchApp({ storedValues });
  await pressControl('Scan');

  await openUrl();

  expect(nfc.getPromptMessage()).toBeUndefined();
});
