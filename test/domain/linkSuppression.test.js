import { createLinkSuppression } from '../../src/domain/linkSuppression';
import { NOW_MS, OTHER_UID, UID } from '../support/records';

let nowMs;
let linkSuppression;
let releaseSuppression;

beforeEach(() => {
  nowMs = NOW_MS;
  linkSuppression = createLinkSuppression({ getNowMs: () => nowMs });
  releaseSuppression = linkSuppression.suppressUid(UID);
});

test('a uid stays suppressed until it is released', () => {
  nowMs += 600_000;

  expect(linkSuppression.isSuppressed(UID)).toBe(true);
});

test('another uid is not suppressed', () => {
  expect(linkSuppression.isSuppressed(OTHER_UID)).toBe(false);
});

test.each([
  [2999, true],
  [3000, false],
])('%i ms after the release, isSuppressed is %s', (elapsedMs, expected) => {
  releaseSuppression();
  nowMs += elapsedMs;

  expect(linkSuppression.isSuppressed(UID)).toBe(expected);
});

test('a clock that moves back does not extend the grace period', () => {
  releaseSuppression();
  nowMs -= 600_000;

  expect(linkSuppression.isSuppressed(UID)).toBe(false);
});

test('releasing one of two suppressions keeps the uid suppressed', () => {
  linkSuppression.suppressUid(UID);
  releaseSuppression();
  nowMs += 3000;

  expect(linkSuppression.isSuppressed(UID)).toBe(true);
});

test.each([
  [2999, true],
  [3000, false],
])(
  'after %i ms in the background, isSuppressed is %s',
  (elapsedMs, expected) => {
    linkSuppression.handleAppStateChange('background');
    nowMs += elapsedMs;
    linkSuppression.handleAppStateChange('active');

    expect(linkSuppression.isSuppressed(UID)).toBe(expected);
  },
);

test('suppression ends in the background, before the foreground event', () => {
  linkSuppression.handleAppStateChange('background');
  nowMs += 3000;

  expect(linkSuppression.isSuppressed(UID)).toBe(false);
});
