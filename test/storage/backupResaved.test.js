import moment from 'moment';
import { readFixture } from './support/readFixture';
import { openStorage, restoreText } from './support/storageDriver';

const BACKUP_TEXT = readFixture('version-1/backup.json');
const BACKUP = JSON.parse(BACKUP_TEXT);
const INDENTED_TEXT = JSON.stringify(BACKUP, null, '\t');

function mapObjects(mapObject) {
  return JSON.stringify(
    mapObject({
      ...BACKUP,
      tags: BACKUP.tags.map(mapObject),
      tapEntries: BACKUP.tapEntries.map(mapObject),
    }),
  );
}

function reverseList(key) {
  return JSON.stringify({ ...BACKUP, [key]: [...BACKUP[key]].reverse() });
}

function formatTimes(offset, format) {
  return BACKUP_TEXT.replace(/[\d-]{10}T[\d:.]{12}Z/g, at =>
    moment(at).utcOffset(offset).format(format),
  );
}

function escapeCodeUnit(codeUnit) {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function restoreIntoEmptyStore(text) {
  const storage = openStorage();
  restoreText(storage, text);
  return storage.store;
}

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['indentation', INDENTED_TEXT],
  ['CRLF line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  [
    'reordered keys',
    mapObjects(object => Object.fromEntries(Object.entries(object).reverse())),
  ],
  ['reordered entries', reverseList('tapEntries')],
  ['unknown fields', mapObjects(object => ({ ...object, note: { a: [1] } }))],
  [
    'lower-case uids',
    BACKUP_TEXT.replace(/"uid":"\w+"/g, field => field.toLowerCase()),
  ],
  ['Unicode escapes', BACKUP_TEXT.replace(/[^ -~]/g, escapeCodeUnit)],
  ['times at +00:00', formatTimes('+00:00', 'YYYY-MM-DDTHH:mm:ss.SSSZ')],
  ['times at +05:30', formatTimes('+05:30', 'YYYY-MM-DDTHH:mm:ss.SSSZ')],
  [
    'times at -0800 in microseconds',
    formatTimes('-08:00', 'YYYY-MM-DD HH:mm:ss.SSSSSSZZ'),
  ],
])('a backup re-saved with %s restores the same values', (_case, text) => {
  expect(text).not.toBe(BACKUP_TEXT);
  expect(restoreIntoEmptyStore(text).getSnapshot()).toEqual(
    restoreIntoEmptyStore(BACKUP_TEXT).getSnapshot(),
  );
});

test('a backup re-saved with reordered tags restores the same tags', () => {
  const store = restoreIntoEmptyStore(reverseList('tags'));

  expect(new Set(store.readValue('tags'))).toEqual(new Set(BACKUP.tags));
});
