import { getNameError, getNameLength } from '../../src/domain/tagName';

test.each([
  ['an empty name', 'blank', ''],
  ['only white space', 'blank', ' \t\u3000'],
  ['1 character', null, '薬'],
  ['40 characters between spaces', null, ` ${'a'.repeat(40)} `],
  ['40 surrogate pairs', null, '💊'.repeat(40)],
  ['41 characters', 'tooLong', 'a'.repeat(41)],
])('getNameError for %s is %s', (_case, expected, name) => {
  expect(getNameError(name)).toBe(expected);
});

test('getNameLength counts code points after trimming', () => {
  expect(getNameLength(' a 💊 ')).toBe(3);
});
