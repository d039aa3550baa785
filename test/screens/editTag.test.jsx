import { screen } from '@testing-library/react-native';
import {
  TAP_LINK,
  enterName,
  launchApp,
  openEditForm,
  presentTag,
  pressAndroidBackInSheet,
  pressControl,
  readStoredHistory,
  readStoredTags,
  restartApp,
} from '../support/appDriver';
import {
  OTHER_UID,
  buildStoredValues,
  getTimestampHoursAgo,
} from '../support/records';

const NEW_UID = '04FFEEDDCCBBAA';
const storedValues = buildStoredValues(
  {
    linkWritten: true,
    timestamps: [getTimestampHoursAgo(1), getTimestampHoursAgo(2)],
  },
  { id: 'tag-2', uid: OTHER_UID, name: 'Water plants' },
);

let services;

beforeEach(async () => {
  services = await launchApp({ storedValues });
  await openEditForm();
});

test('Save renames the tag and returns to its detail', async () => {
  enterName('Vitamins');

  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Vitamins' })).toBeOnTheScreen();
});

test('a failed rewrite clears linkWritten', async () => {
  services.nfc.failNext('writeFail');

  await pressControl('Write link again');
  await presentTag();

  expect(readStoredTags()[0].linkWritten).toBe(false);
});

test('a rewrite to the wrong tag keeps linkWritten', async () => {
  await pressControl('Write link again');
  await presentTag(OTHER_UID);

  expect(readStoredTags()[0].linkWritten).toBe(true);
});

test('iOS shows the link as selectable text', async () => {
  await restartApp({ platform: 'ios' });

  await openEditForm();

  expect(screen.getByText(TAP_LINK)).toHaveProp('selectable', true);
});

test('the delete confirmation counts the taps that will go', async () => {
  await pressControl('Delete tag');

  expect(
    screen.getByText(/^The tag and its 2 taps will be removed/),
  ).toBeOnTheScreen();
});

test('Android back closes the confirmation and keeps the form', async () => {
  await pressControl('Delete tag');

  await pressAndroidBackInSheet();

  expect(screen.queryByTestId('sheet')).toBeNull();
  expect(screen.getByText('Edit tag')).toBeOnTheScreen();
});

describe('Replace tag', () => {
  beforeEach(() => pressControl('Replace tag'));

  test('changes the uid and resets linkWritten', async () => {
    await presentTag(NEW_UID);

    expect(readStoredTags()[0]).toMatchObject({
      name: 'Take medicine',
      uid: NEW_UID,
      linkWritten: false,
    });
  });

  test('keeps the history', async () => {
    await presentTag(NEW_UID);

    expect(readStoredHistory()).toEqual(storedValues['taps:tag-1']);
  });

  test('offers to write the link to the new tag', async () => {
    await presentTag(NEW_UID);

    await pressControl('Write link');
    await presentTag(NEW_UID);

    expect(readStoredTags()[0].linkWritten).toBe(true);
  });

  test('refuses a uid in use', async () => {
    await presentTag(OTHER_UID);

    expect(
      screen.getByText('This tag is already registered as Water plants'),
    ).toBeOnTheScreen();
    expect(readStoredTags()).toEqual(storedValues.tags);
  });
});
