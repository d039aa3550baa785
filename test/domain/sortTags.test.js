import { sortTags } from '../../src/domain/sortTags';
import { buildTag } from '../support/records';

const EARLIER = '2027-01-06T12:00:00.000Z';
const LATER = '2027-01-08T11:00:00.000Z';

test.each([
  [
    'a never-tapped tag before a tapped one',
    { name: 'B', createdAt: LATER },
    { name: 'A', lastTapAt: EARLIER },
  ],
  [
    'never-tapped tags by createdAt',
    { name: 'B', createdAt: EARLIER },
    { name: 'A', createdAt: LATER },
  ],
  [
    'tapped tags by the oldest last tap',
    { name: 'B', lastTapAt: EARLIER },
    { name: 'A', lastTapAt: LATER },
  ],
  [
    'never-tapped tags with equal createdAt by name',
    { name: 'A' },
    { name: 'B' },
  ],
  [
    'tags with equal lastTapAt by name, not by createdAt',
    { name: 'A', lastTapAt: LATER, createdAt: LATER },
    { name: 'B', lastTapAt: LATER, createdAt: EARLIER },
  ],
  [
    'names alphabetically, not by code unit',
    { name: 'árbol' },
    { name: 'Basura' },
  ],
])('sortTags orders %s', (_case, first, second) => {
  const tags = [buildTag(second), buildTag(first)];

  expect(sortTags(tags)).toMatchObject([first, second]);
});

test('sortTags leaves its argument unchanged', () => {
  const tags = [buildTag({ name: 'B' }), buildTag({ name: 'A' })];

  sortTags(tags);

  expect(tags).toMatchObject([{ name: 'B' }, { name: 'A' }]);
});
