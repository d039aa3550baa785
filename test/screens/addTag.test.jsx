import { screen } from '@testing-library/react-native';
import {
  enterName,
  launchApp,
  openAddForm,
  presentTag,
  pressControl,
  pressTwice,
  readStoredHistory,
  readStoredTags,
} from '../support/appDriver';
import { OTHER_UID } from '../support/records';

let services;

beforeEach(async () => {
  services = await launchApp();
  await openAddForm();
});

test('Save stores the trimmed name, icon and threshold', async () => {
  enterName('  Feed the cat ');
  await pressControl('Cat', 'radio');
  await pressControl('Every 3 days', 'radio');

  await pressControl('Save');

  expect(readStoredTags()).toMatchObject([
    { name: 'Feed the cat', icon: 'cat', thresholdHours: 72 },
  ]);
});

test.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(41), 'Use 40 characters or fewer'],
])('the name "%s" is refused', async (name, expectedError) => {
  enterName(name);

  await pressControl('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(readStoredTags()).toEqual([]);
});

test('a name of 40 emoji is accepted', async () => {
  enterName('💊'.repeat(40));

  await pressControl('Save');

  expect(readStoredTags()).toHaveLength(1);
});

test('a double press on Save registers once and shows no refusal', async () => {
  enterName('Feed the cat');

  await pressTwice('Save');

  expect(readStoredTags()).toHaveLength(1);
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('a failed save keeps the input', async () => {
  enterName('Feed the cat');
  services.keyValueStore.failNextWrite();

  await pressControl('Save');
  await pressControl('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Feed the cat');
});

test('Cancel without input returns home', async () => {
  await pressControl('Cancel');

  expect(screen.getByText('Add your first tag')).toBeOnTheScreen();
});

describe('Cancel with unsaved input', () => {
  beforeEach(async () => {
    enterName('Feed');
    await pressControl('Cancel');
  });

  test('"Keep editing" keeps the input', async () => {
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Feed');
  });

  test('Discard returns home', async () => {
    await pressControl('Discard');

    expect(screen.getByText('Add your first tag')).toBeOnTheScreen();
  });
});

test('the link switch is off by default', () => {
  expect(screen.getByRole('switch')).not.toBeChecked();
});

describe('Save with the link switch on', () => {
  beforeEach(async () => {
    enterName('Feed the cat');
    await pressControl(/Enable tap without opening app/, 'switch');
    await pressControl('Save');
  });

  test('a successful write sets linkWritten', async () => {
    await presentTag();

    expect(readStoredTags()).toMatchObject([{ linkWritten: true }]);
  });

  test('leaving the phone on the tag logs nothing', async () => {
    await presentTag();

    await presentTag();

    expect(readStoredHistory()).toEqual([]);
  });

  test('cancelling keeps the tag', async () => {
    await pressControl('Cancel');

    expect(readStoredTags()).toMatchObject([{ linkWritten: false }]);
  });

  test('a failed write keeps the tag and says so', async () => {
    services.nfc.failNext('writeFail');

    await presentTag();

    expect(
      screen.getByText('Could not write; in-app scanning still works'),
    ).toBeOnTheScreen();
    expect(readStoredTags()).toMatchObject([{ linkWritten: false }]);
  });

  test('another tag is refused', async () => {
    await presentTag(OTHER_UID);

    expect(screen.getByText('That is a different tag')).toBeOnTheScreen();
  });
});
