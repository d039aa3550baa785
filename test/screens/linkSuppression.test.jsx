import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
  advanceTime,
  enterName,
  finishTransition,
  launchApp,
  launchWithTags,
  openAddForm,
  openDetail,
  openEditForm,
  openUrl,
  presentTag,
  pressControl,
  readStoredHistory,
  setAppState,
} from '../support/appDriver';
import { OTHER_UID } from '../support/records';

async function writeLink() {
  await launchWithTags({});
  await openDetail();
  await pressControl('Enable tap without opening app');
  await presentTag();
}

async function presentWrongTag() {
  await launchWithTags(
    {},
    { id: 'tag-2', uid: OTHER_UID, name: 'Water plants' },
  );
  await openDetail('Water plants');
  await pressControl('Enable tap without opening app');
  await presentTag();
}

async function presentDuplicate() {
  await launchWithTags({});
  await pressControl('Add tag');
  await presentTag();
}

async function replaceTag() {
  await launchWithTags({ uid: OTHER_UID });
  await openEditForm();
  await pressControl('Replace tag');
  await presentTag();
}

async function fillAddForm() {
  await launchApp();
  await openAddForm();
  enterName('Take medicine');
}

describe.each([
  ['writing a link', writeLink, 'Done'],
  ['presenting the wrong tag', presentWrongTag, 'Close'],
  ['a duplicate refusal', presentDuplicate, 'Close'],
  ['replacing a tag', replaceTag, 'Not now'],
  ['registering', fillAddForm, 'Save'],
])('after %s', (_description, runFlow, closeLabel) => {
  beforeEach(async () => {
    await runFlow();
    await advanceTime(MINUTE_MS);
  });

  test('a link is discarded while the sheet or form is open', async () => {
    await openUrl();
    await pressControl(closeLabel);
    await finishTransition();

    expect(readStoredHistory()).toEqual([]);
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('a link is discarded within 3 s of closing', async () => {
    await pressControl(closeLabel);
    await advanceTime(2999);

    await openUrl();

    expect(readStoredHistory()).toEqual([]);
  });

  test('a link is logged 3 s after closing', async () => {
    await pressControl(closeLabel);
    await advanceTime(3000);

    await openUrl();

    expect(readStoredHistory()).toHaveLength(1);
  });
});

test('the brief pause of a tag dispatch does not end the suppression', async () => {
  await writeLink();
  await setAppState('background');
  await advanceTime(100);

  await openUrl();

  expect(readStoredHistory()).toEqual([]);
});

test('a sheet left open in the background does not discard a later tap', async () => {
  await writeLink();
  await setAppState('background');
  await advanceTime(MINUTE_MS);

  await openUrl();

  expect(readStoredHistory()).toHaveLength(1);
});

test('a write prompt that times out on return does not discard a tap', async () => {
  const { nfc } = await launchWithTags({});
  await openDetail();
  await pressControl('Enable tap without opening app');
  await setAppState('background');
  await advanceTime(MINUTE_MS);
  await setAppState('active');
  nfc.failNext('cancel');
  await advanceTime(1000);

  await openUrl();

  expect(readStoredHistory()).toHaveLength(1);
});
