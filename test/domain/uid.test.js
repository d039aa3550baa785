import { isRandomUid, normalizeUid } from '../../src/domain/uid';

test.each([
  ['a1b2c3d4', 'A1B2C3D4'],
  ['04a1B2c3D4e5F6', '04A1B2C3D4E5F6'],
  ['04A1B2C3D4E5F6070809', '04A1B2C3D4E5F6070809'],
])('normalizeUid converts %s to %s', (value, expected) => {
  expect(normalizeUid(value)).toBe(expected);
});

test.each([
  ['3 bytes', '04A1B2'],
  ['6 bytes', '04A1B2C3D4E5'],
  ['11 bytes', '04A1B2C3D4E5F607080910'],
  ['an odd digit count', '04A1B2C3D4E5F60'],
  ['a digit that is not hexadecimal', '04A1B2C3D4E5FG'],
  ['a number', 12345678],
  ['undefined', undefined],
])('normalizeUid rejects %s', (_case, value) => {
  expect(normalizeUid(value)).toBeNull();
});

test.each([
  ['08A1B2C3', true],
  ['04A1B2C3', false],
  ['08A1B2C3D4E5F6', false],
])('isRandomUid(%s) is %s', (uid, expected) => {
  expect(isRandomUid(uid)).toBe(expected);
});
