import TagAvatar from '../../src/components/TagAvatar';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import {
  advanceTime,
  getTagRow,
  launchWithTags,
  setAppState,
} from '../support/appDriver';
import { OTHER_UID, getTimestampHoursAgo } from '../support/records';

// Each render of a row calls TagAvatar once, which makes renders countable.
jest.mock('../../src/components/TagAvatar', () => jest.fn(() => null));

let services;

beforeEach(async () => {
  services = await launchWithTags(
    { timestamps: [getTimestampHoursAgo(11.99)], thresholdHours: 12 },
    {
      id: 'tag-2',
      uid: OTHER_UID,
      name: 'Wash towels',
      icon: 'laundry',
      timestamps: [getTimestampHoursAgo(220)],
    },
  );
});

test('elapsed time and overdue state refresh after 60 s', async () => {
  await advanceTime(MINUTE_MS);

  expect(getTagRow()).toHaveTextContent(/12 h 0 min.*Overdue/);
});

test('a refresh renders only the rows whose display changed', async () => {
  TagAvatar.mockClear();

  await advanceTime(MINUTE_MS);

  expect(TagAvatar.mock.calls.map(([props]) => props.icon)).toEqual(['pill']);
});

test('no timer runs in the background', async () => {
  await setAppState('background');
  await advanceTime(1000);

  expect(jest.getTimerCount()).toBe(0);
});

test('elapsed time refreshes on foreground', async () => {
  await setAppState('background');
  await advanceTime(2 * HOUR_MS);

  await setAppState('active');

  expect(getTagRow()).toHaveTextContent(/13 h 59 min/);
});

test('start-up and a refresh read no history', async () => {
  await advanceTime(MINUTE_MS);

  expect(
    services.keyValueStore.readKeys.filter(key => key.startsWith('taps:')),
  ).toEqual([]);
});
