import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getTagRow,
  launchApp,
  launchWithTags,
  openDetail,
  pressControl,
  readStoredHistory,
  scanTag,
  setAppState,
} from '../support/appDriver';
import { OTHER_UID, getTimestampHoursAgo } from '../support/records';

test('the header counts the overdue tags', async () => {
  await launchWithTags({ thresholdHours: 12 }, { id: 'tag-2', uid: OTHER_UID });

  expect(screen.getByText('1 overdue of 2')).toBeOnTheScreen();
});

test('text uses the bundled font', async () => {
  await launchWithTags({});

  expect(screen.getByText('Take medicine')).toHaveStyle({
    fontFamily: 'Reddit Sans',
  });
});

test('a row within its threshold shows when it is due', async () => {
  await launchWithTags({
    thresholdHours: 12,
    timestamps: [getTimestampHoursAgo(3.2)],
  });

  expect(screen.getByText('Due in 8 h')).toBeOnTheScreen();
});

test('a last tap in the future is captioned', async () => {
  await launchWithTags({ timestamps: [getTimestampHoursAgo(-5)] });

  expect(getTagRow()).toHaveTextContent(/0 min.*Dated in the future/);
});

test('a tap between two refreshes is not captioned as in the future', async () => {
  await launchWithTags({});
  await advanceTime(30_000);

  await scanTag();

  expect(getTagRow()).toHaveAccessibleName(
    'Take medicine was last tapped 0 minutes ago.',
  );
});

describe('without NFC', () => {
  let nfc;

  beforeEach(async () => {
    ({ nfc } = await launchWithTags({}));
    act(() => nfc.setStatus('unsupported'));
  });

  test('a banner says so', () => {
    expect(
      screen.getByText('This device cannot read NFC tags'),
    ).toBeOnTheScreen();
  });

  test.each(['Scan', 'Add tag'])('%s is disabled', name => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('"Log now" still works', async () => {
    await openDetail();

    await pressControl('Log now');

    expect(readStoredHistory()).toMatchObject([{ source: 'manual' }]);
  });
});

test('the NFC-off banner disappears after "Turn on"', async () => {
  const { nfc } = await launchApp();
  act(() => nfc.setStatus('disabled'));

  await pressControl('Turn on');

  expect(screen.queryByText('NFC is turned off')).toBeNull();
});

test('the NFC status is read again on foreground', async () => {
  const { nfc } = await launchApp();
  jest.spyOn(nfc, 'getStatus').mockResolvedValue('disabled');

  await setAppState('active');

  expect(screen.getByText('NFC is turned off')).toBeOnTheScreen();
});

test('an unknown NFC status shows no banner', async () => {
  const { nfc } = await launchApp();
  jest.spyOn(nfc, 'getStatus').mockResolvedValue('unknown');

  await setAppState('active');

  expect(screen.queryByText('This device cannot read NFC tags')).toBeNull();
});
