import { isRepeatOfEntry } from '../../src/domain/debounce';
import { NOW_MS, buildTapEntry } from '../support/records';

const TAP_ENTRY = buildTapEntry({ at: '2027-01-08T08:00:00.000Z' });

test.each([
  ['2027-01-08T07:59:50.000Z', false],
  ['2027-01-08T07:59:50.001Z', true],
  ['2027-01-08T08:00:00.000Z', true],
  ['2027-01-08T08:00:09.999Z', true],
  ['2027-01-08T08:00:10.000Z', false],
])('a tap at %s repeats an entry at 08:00:00: %s', (at, expected) => {
  expect(isRepeatOfEntry(TAP_ENTRY, Date.parse(at), NOW_MS)).toBe(expected);
});

test('an entry dated exactly now blocks a tap', () => {
  const nowMs = Date.parse('2027-01-08T08:00:00.000Z');

  expect(isRepeatOfEntry(TAP_ENTRY, nowMs, nowMs)).toBe(true);
});

test('an entry dated in the future does not block a tap', () => {
  const nowMs = Date.parse('2027-01-08T07:59:59.999Z');

  expect(isRepeatOfEntry(TAP_ENTRY, nowMs, nowMs)).toBe(false);
});
