import {
  findInsertionIndex,
  getLastTapAt,
  mergeEntries,
  sortHistory,
} from '../../src/domain/history';
import { buildTapEntry } from '../support/records';
import { buildHistory } from './support/buildHistory';

const [NEWEST, MIDDLE, OLDEST] = buildHistory(
  '2027-01-03T00:00:00.000Z',
  '2027-01-02T00:00:00.000Z',
  '2027-01-01T00:00:00.000Z',
);

describe('getLastTapAt', () => {
  test('returns the time of the newest entry', () => {
    expect(getLastTapAt([NEWEST, OLDEST])).toBe('2027-01-03T00:00:00.000Z');
  });

  test('returns null for an empty history', () => {
    expect(getLastTapAt([])).toBeNull();
  });
});

test.each([
  ['the only entry', 0, [], MIDDLE],
  ['the newest entry', 0, [MIDDLE, OLDEST], NEWEST],
  ['an entry between two others', 1, [NEWEST, OLDEST], MIDDLE],
  ['the oldest entry', 2, [NEWEST, MIDDLE], OLDEST],
])('findInsertionIndex of %s is %i', (_case, expected, history, tapEntry) => {
  expect(findInsertionIndex(history, tapEntry)).toBe(expected);
});

describe('sortHistory', () => {
  test('puts the newest entry first', () => {
    const history = sortHistory([MIDDLE, OLDEST, NEWEST]);

    expect(history).toEqual([NEWEST, MIDDLE, OLDEST]);
  });

  test('orders entries with the same time by id', () => {
    const tapEntries = [buildTapEntry({ id: 'b' }), buildTapEntry({ id: 'a' })];

    expect(sortHistory(tapEntries)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });

  test('returns a sorted history without copying it', () => {
    const history = [NEWEST, MIDDLE, OLDEST];

    expect(sortHistory(history)).toBe(history);
  });
});

describe('mergeEntries', () => {
  test.each([
    ['into an empty history', [], [OLDEST, NEWEST, MIDDLE]],
    ['around the stored entries', [MIDDLE], [OLDEST, NEWEST]],
    ['between the stored entries', [NEWEST, OLDEST], [MIDDLE]],
  ])('inserts in sorted order %s', (_case, history, tapEntries) => {
    expect(mergeEntries(history, tapEntries)).toEqual([NEWEST, MIDDLE, OLDEST]);
  });

  test('keeps the stored entry when an id matches', () => {
    const changedEntry = { ...NEWEST, id: OLDEST.id };

    expect(mergeEntries([OLDEST], [changedEntry])).toEqual([OLDEST]);
  });
});
