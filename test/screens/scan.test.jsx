import { screen } from '@testing-library/react-native';
import {
  enterName,
  finishTransition,
  launchApp,
  launchWithTags,
  presentTag,
  pressAndroidBackInSheet,
  pressControl,
  pressTwice,
  readStoredHistory,
  readStoredTags,
  scanTag,
} from '../support/appDriver';
import { OTHER_UID, buildStoredValues } from '../support/records';

test('Scan shows the prompt', async () => {
  await launchApp();

  await pressControl('Scan');

  expect(screen.getByText('Hold near a tag')).toBeOnTheScreen();
});

test('Cancel ends the session', async () => {
  const { nfc } = await launchApp();
  await pressControl('Scan');

  await pressControl('Cancel');

  expect(nfc.getPromptMessage()).toBeUndefined();
});

test('Android back ends the session', async () => {
  const { nfc } = await launchApp();
  await pressControl('Scan');

  await pressAndroidBackInSheet();

  expect(nfc.getPromptMessage()).toBeUndefined();
});

test('a double press on Scan starts one session', async () => {
  const { nfc } = await launchApp();
  const startReadSession = jest.spyOn(nfc, 'startReadSession');

  await pressTwice('Scan');

  expect(startReadSession).toHaveBeenCalledTimes(1);
});

test('a timed-out session closes silently', async () => {
  const { nfc } = await launchApp();
  nfc.failNext('cancel');

  await scanTag();
  await finishTransition();

  expect(screen.queryByTestId('sheet')).toBeNull();
});

test.each([
  ['error', 'Try again'],
  ['unreadable', 'This tag could not be read'],
])('failure kind %s shows "%s"', async (failureKind, expectedTitle) => {
  const { nfc } = await launchApp();
  nfc.failNext(failureKind);

  await scanTag();

  expect(
    screen.getByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

test('"Scan again" after an error logs the tag', async () => {
  const { nfc } = await launchWithTags({});
  nfc.failNext('error');
  await scanTag();

  await pressControl('Scan again');
  await presentTag();

  expect(readStoredHistory()).toHaveLength(1);
});

test('a scan from Settings returns to home', async () => {
  await launchWithTags({});
  await pressControl('Settings', 'tab');

  await scanTag();

  expect(screen.getByRole('tab', { name: 'Tags' })).toBeSelected();
});

test('an unknown tag can be registered with its scanned uid', async () => {
  await launchApp();
  await scanTag(OTHER_UID);

  await pressControl('Register');
  enterName('Feed the cat');
  await pressControl('Save');

  expect(readStoredTags()).toMatchObject([
    { uid: '04112233445566', lastTapAt: null },
  ]);
});

test.each(['Scan', 'Add your first tag'])(
  '%s refuses a random uid',
  async buttonName => {
    await launchApp();

    await pressControl(buttonName);
    await presentTag('08A1B2C3');

    expect(screen.getByText('This tag changes its ID')).toBeOnTheScreen();
  },
);

describe('on iOS', () => {
  const options = { platform: 'ios', storedValues: buildStoredValues({}) };

  test('the system sheet is the only prompt', async () => {
    const { nfc } = await launchApp(options);

    await pressControl('Scan');

    expect(nfc.getPromptMessage()).toBe('Hold near a tag');
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('the system sheet shows a logged tap as a success', async () => {
    const { nfc } = await launchApp(options);

    await scanTag();

    expect(nfc.lastSystemMessage).toEqual({
      message: 'Logged: Take medicine',
      isError: false,
    });
  });

  test('the system sheet shows a failed save as an error', async () => {
    const { nfc, keyValueStore } = await launchApp(options);
    keyValueStore.failNextWrite();

    await scanTag();

    expect(nfc.lastSystemMessage).toEqual({
      message: 'Could not save',
      isError: true,
    });
  });
});
