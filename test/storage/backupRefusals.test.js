import fc from 'fast-check';
import { parseBackup } from '../../src/storage/backupFormat';
import {
  assertProperty,
  createEditedTextArbitrary,
} from '../domain/support/properties';
import {
  UID,
  buildBackupText,
  buildStoredValues,
  buildTag,
  buildTapEntry,
} from '../support/records';
import { MEDICINE, PLANTS } from './support/tagSpecs';

const STORED_VALUES = buildStoredValues(MEDICINE, {
  ...PLANTS,
  name: 'Jardín',
});
const BACKUP_TEXT = buildBackupText(STORED_VALUES);

function editBackup(changes) {
  return buildBackupText(STORED_VALUES, changes);
}

function editSecondTag(changes) {
  const [firstTag, secondTag] = STORED_VALUES.tags;
  return editBackup({ tags: [firstTag, { ...secondTag, ...changes }] });
}

function editSecondEntry(changes) {
  return editBackup({
    tapEntries: [buildTapEntry(), buildTapEntry({ id: 'entry-2', ...changes })],
  });
}

function decodeAsUtf8(text, encoding) {
  return Buffer.from(text, encoding).toString('utf8');
}

test.each([
  ['no bytes', 'empty', ''],
  ['only a byte order mark and a line break', 'empty', '\uFEFF\r\n'],
  ['a CSV file', 'foreign', 'name,at\nTake medicine,2027-01-08'],
  ['a PNG image', 'foreign', decodeAsUtf8('89504e470d0a1a0a', 'hex')],
  ['JSON null', 'foreign', 'null'],
  ['a JSON array', 'foreign', '[]'],
  ['another appId', 'foreign', editBackup({ appId: 'other' })],
  [
    'a backup in UTF-16',
    'foreign',
    decodeAsUtf8(`\uFEFF${BACKUP_TEXT}`, 'utf16le'),
  ],
  ['a backup in Latin-1', 'encoding', decodeAsUtf8(BACKUP_TEXT, 'latin1')],
  [
    'a newer version',
    'newerVersion',
    editBackup({ schemaVersion: 2, tags: {} }),
  ],
  [
    'a file that ends inside a character',
    'truncated',
    `${BACKUP_TEXT.split('í')[0]}\uFFFD`,
  ],
  ['no schemaVersion', 'truncated', editBackup({ schemaVersion: undefined })],
  ['no tags', 'truncated', editBackup({ tags: undefined })],
  ['no tapEntries', 'truncated', editBackup({ tapEntries: undefined })],
])('parseBackup refuses %s as %s', (_case, status, text) => {
  expect(parseBackup(text)).toEqual({ status });
});

test('parseBackup refuses every proper prefix of a backup as truncated', () => {
  const statuses = Array.from(
    { length: BACKUP_TEXT.length - 1 },
    (_, index) => parseBackup(BACKUP_TEXT.slice(0, index + 1)).status,
  );

  expect(new Set(statuses)).toEqual(new Set(['truncated']));
});

test.each([
  { id: 'tag-1' },
  { id: 'tag:2' },
  { id: '*' },
  { id: 2 },
  { uid: UID.toLowerCase() },
  { uid: '04' },
  { name: ' ' },
  { name: 'a'.repeat(41) },
  { name: null },
  { icon: null },
  { thresholdHours: 48 },
  { thresholdHours: '12' },
  { createdAt: null },
  { lastTapAt: 'never' },
  { linkWritten: 'false' },
])('parseBackup refuses a second tag with %j', changes => {
  expect(parseBackup(editSecondTag(changes))).toEqual({
    status: 'invalidTag',
    recordNumber: 2,
  });
});

test.each([
  { id: 'entry-1' },
  { id: '' },
  { id: 2 },
  { tagId: 'tag-9' },
  { at: '2027-01-08T08:00:00.000' },
  { at: ['2027-01-08T08:00:00.000Z'] },
  { source: 'NFC' },
])('parseBackup refuses a second entry with %j', changes => {
  expect(parseBackup(editSecondEntry(changes))).toEqual({
    status: 'invalidEntry',
    recordNumber: 2,
  });
});

test('parseBackup accepts one entry id under two tags', () => {
  const text = editSecondEntry({ id: 'entry-1', tagId: 'tag-2' });

  expect(parseBackup(text).status).toBe('valid');
});

function createChangesArbitrary(record) {
  return fc.dictionary(
    fc.constantFrom(...Object.keys(record)),
    fc.jsonValue(),
    { maxKeys: 2 },
  );
}

test.each([
  ['text', fc.string({ unit: 'binary' })],
  ['JSON', fc.json()],
  ['edit of the text', createEditedTextArbitrary(BACKUP_TEXT)],
  [
    'top-level value',
    createChangesArbitrary(JSON.parse(BACKUP_TEXT)).map(editBackup),
  ],
  ['value in a tag', createChangesArbitrary(buildTag()).map(editSecondTag)],
  [
    'value in an entry',
    createChangesArbitrary(buildTapEntry()).map(editSecondEntry),
  ],
])('parseBackup returns a status for any %s', (_case, textArbitrary) => {
  assertProperty(textArbitrary, text => {
    expect(parseBackup(text).status).toMatch(
      /^(valid|empty|encoding|truncated|foreign|newerVersion|invalidTag|invalidEntry)$/,
    );
  });
});
