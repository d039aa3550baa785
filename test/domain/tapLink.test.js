import fc from 'fast-check';
import { buildTapLink, parseTapLink } from '../../src/domain/tapLink';
import {
  assertProperty,
  createEditedTextArbitrary,
  uidArbitrary,
} from './support/properties';

const LINK_HOST = 'Tap.Example.org';

test.each([
  [undefined, 'tapsince://app/tap?u=04A1B2C3D4E5F6'],
  [LINK_HOST, 'https://tap.example.org/tap?u=04A1B2C3D4E5F6'],
])('buildTapLink with linkHost %s returns %s', (linkHost, expected) => {
  expect(buildTapLink('04A1B2C3D4E5F6', linkHost)).toBe(expected);
});

test.each([
  'tapsince://app/tap?u=04A1B2C3D4E5F6',
  'tapsince://app/tap?u=04a1b2c3d4e5f6',
  'TAPSINCE://APP/tap?u=04A1B2C3D4E5F6',
  'https://tap.example.org/tap?u=04A1B2C3D4E5F6',
])('parseTapLink accepts %s', url => {
  expect(parseTapLink(url, LINK_HOST)).toBe('04A1B2C3D4E5F6');
});

test.each([
  null,
  '',
  'tapsince://app/tap',
  'tapsince://app/tap?u=',
  'tapsince://app/tap?u=04A1B2C3D4E5F',
  'tapsince://app/tap?u=04A1B2C3D4E5FG',
  'tapsince://app/tap?u=04A1B2C3D4E5F6&u=04112233445566',
  'tapsince://app/tap?u=04A1B2C3D4E5F6\n',
  'tapsince://app/delete?u=04A1B2C3D4E5F6',
  'tapsince://other/tap?u=04A1B2C3D4E5F6',
  'other://app/tap?u=04A1B2C3D4E5F6',
  'http://tap.example.org/tap?u=04A1B2C3D4E5F6',
  'https://tap.example.org.example.com/tap?u=04A1B2C3D4E5F6',
  'https://example.com/?next=tapsince://app/tap?u=04A1B2C3D4E5F6',
])('parseTapLink rejects %j', url => {
  expect(parseTapLink(url, LINK_HOST)).toBeNull();
});

test('parseTapLink rejects an https link when linkHost is not set', () => {
  expect(
    parseTapLink('https://tap.example.org/tap?u=04A1B2C3D4E5F6'),
  ).toBeNull();
});

test('parseTapLink returns the uid of any built link', () => {
  const linkHostArbitrary = fc.constantFrom(undefined, LINK_HOST);

  assertProperty(uidArbitrary, linkHostArbitrary, (uid, linkHost) => {
    expect(parseTapLink(buildTapLink(uid, linkHost), linkHost)).toBe(uid);
  });
});

test.each([
  ['value', fc.anything()],
  ['web URL', fc.webUrl({ withQueryParameters: true })],
  [
    'edited tap link',
    createEditedTextArbitrary('tapsince://app/tap?u=04A1B2C3D4E5F6'),
  ],
])('parseTapLink returns a uid or null for any %s', (_case, arbitrary) => {
  assertProperty(arbitrary, url => {
    expect(String(parseTapLink(url, LINK_HOST))).toMatch(
      /^(null|[0-9A-F]{8,20})$/,
    );
  });
});
