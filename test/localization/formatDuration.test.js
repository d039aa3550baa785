import { DAY_MS, HOUR_MS, MINUTE_MS, WEEK_MS } from '../../src/constants/time';
import { createI18n } from '../../src/localization/createI18n';
import {
  formatDuration,
  formatInterval,
  formatLargestUnit,
  formatSpokenDuration,
  formatSpokenLargestUnit,
} from '../../src/localization/formatDuration';

const { t } = createI18n('en');

describe('formatDuration', () => {
  test.each([
    [0, '0 min'],
    [MINUTE_MS - 1, '0 min'],
    [MINUTE_MS, '1 min'],
    [HOUR_MS - 1, '59 min'],
    [HOUR_MS, '1 h 0 min'],
    [DAY_MS - 1, '23 h 59 min'],
    [DAY_MS, '1 d 0 h'],
    [WEEK_MS - 1, '6 d 23 h'],
    [WEEK_MS, '7 d'],
    [45 * DAY_MS, '45 d'],
    [400 * DAY_MS, '400 d'],
  ])('formats %i ms as "%s"', (durationMs, expected) => {
    expect(formatDuration(t, durationMs)).toBe(expected);
  });

  test.each([
    ['ja', '13時間5分'],
    ['zh-Hans', '13小时5分'],
    ['es', '13 h 5 min'],
    ['hi', '१३ घं ५ मि'],
    ['ar', '١٣ س ٥ د'],
  ])('formats hours and minutes in %s as "%s"', (language, expected) => {
    const durationMs = 13 * HOUR_MS + 5 * MINUTE_MS;

    expect(formatDuration(createI18n(language).t, durationMs)).toBe(expected);
  });

  test.each([
    ['ja', '2日4時間'],
    ['zh-Hans', '2天4小时'],
    ['es', '2 d 4 h'],
    ['hi', '२ दिन ४ घं'],
    ['ar', '٢ ي ٤ س'],
  ])('formats days and hours in %s as "%s"', (language, expected) => {
    const durationMs = 2 * DAY_MS + 4 * HOUR_MS;

    expect(formatDuration(createI18n(language).t, durationMs)).toBe(expected);
  });
});

test.each([
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [DAY_MS - 1, '23 h'],
  [DAY_MS, '1 d'],
  [WEEK_MS - 1, '6 d'],
  [45 * DAY_MS, '45 d'],
])('formatLargestUnit rounds %i ms down to "%s"', (durationMs, expected) => {
  expect(formatLargestUnit(t, durationMs)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [12 * HOUR_MS, '12 h'],
  [12 * HOUR_MS + MINUTE_MS, '12 h 1 min'],
  [DAY_MS + 59 * MINUTE_MS, '1 d'],
  [36 * HOUR_MS, '1 d 12 h'],
  [WEEK_MS + HOUR_MS, '7 d'],
])('formatInterval formats %i ms as "%s"', (durationMs, expected) => {
  expect(formatInterval(t, durationMs)).toBe(expected);
});

describe('formatSpokenDuration', () => {
  test.each([
    [0, '0 minutes'],
    [HOUR_MS + MINUTE_MS, '1 hour 1 minute'],
    [3 * HOUR_MS + 12 * MINUTE_MS, '3 hours 12 minutes'],
    [DAY_MS + 2 * HOUR_MS, '1 day 2 hours'],
    [45 * DAY_MS, '45 days'],
  ])('formats %i ms as "%s"', (durationMs, expected) => {
    expect(formatSpokenDuration(t, durationMs)).toBe(expected);
  });

  test.each([
    ['ja', '2日1時間'],
    ['zh-Hans', '2天1小时'],
    ['es', '2 días y 1 hora'],
    ['hi', '२ दिन १ घंटे'],
    ['ar', 'يومين وساعة واحدة'],
  ])('joins two units in %s as "%s"', (language, expected) => {
    const durationMs = 2 * DAY_MS + HOUR_MS;

    expect(formatSpokenDuration(createI18n(language).t, durationMs)).toBe(
      expected,
    );
  });
});

test.each([
  [MINUTE_MS, '1 minute'],
  [DAY_MS - 1, '23 hours'],
  [WEEK_MS - 1, '6 days'],
])(
  'formatSpokenLargestUnit rounds %i ms down to "%s"',
  (durationMs, expected) => {
    expect(formatSpokenLargestUnit(t, durationMs)).toBe(expected);
  },
);
