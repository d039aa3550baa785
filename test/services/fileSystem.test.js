import { createFileSystemFixture, DOCUMENT_URI } from './fileSystemFixture';

const PLATFORMS = ['android', 'ios'];
const PICKER_FAILURES = [
  ['cancelled', 'OPERATION_CANCELED'],
  ['error', 'NULL_PRESENTER'],
];

let fixture;

function saveFile() {
  return fixture.fileSystem.saveTextFile({
    fileName: 'backup.json',
    text: '["薬"]',
  });
}

function openFile(maxByteCount = 7) {
  return fixture.fileSystem.openTextFile({ maxByteCount });
}

describe.each(PLATFORMS)('saveTextFile on %s', platform => {
  beforeEach(() => {
    fixture = createFileSystemFixture(platform);
  });

  test('saves the text to the chosen document', async () => {
    expect(await saveFile()).toEqual({ status: 'saved' });
    expect(fixture.files.get(DOCUMENT_URI)).toBe('["薬"]');
  });

  test('proposes a JSON file named fileName', async () => {
    await saveFile();

    expect(fixture.picker.showSaveDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///app%20data/cache/file-transfer/backup.json'],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test.each(PICKER_FAILURES)('reports %s for %s', async (status, code) => {
    fixture.picker.showSaveDialog.mockRejectedValue({ code });

    expect(await saveFile()).toEqual({ status });
  });

  test('reports error when the response has an error', async () => {
    fixture.picker.showSaveDialog.mockResolvedValue({ error: 'No data' });

    expect(await saveFile()).toEqual({ status: 'error' });
  });

  test('reports error when the temporary file cannot be written', async () => {
    fixture.fileAccess.writeFile.mockRejectedValue(new Error('ENOSPC'));

    expect(await saveFile()).toEqual({ status: 'error' });
  });

  test('removes the temporary file after a save', async () => {
    await saveFile();

    expect(fixture.getTemporaryPaths()).toEqual([]);
  });

  test('removes the temporary file after a cancel', async () => {
    fixture.picker.showSaveDialog.mockRejectedValue({
      code: 'OPERATION_CANCELED',
    });

    await saveFile();

    expect(fixture.getTemporaryPaths()).toEqual([]);
  });

  test('removes a temporary file left by a killed process', async () => {
    fixture.files.set('/app data/cache/file-transfer/old.json', '[]');

    await saveFile();

    expect(fixture.getTemporaryPaths()).toEqual([]);
  });

  test('reports saved when only the removal fails', async () => {
    fixture.fileAccess.unlink.mockRejectedValue(new Error('ENOENT'));

    expect(await saveFile()).toEqual({ status: 'saved' });
  });

  test('cancels a call that overlaps another', async () => {
    expect(await Promise.all([saveFile(), saveFile()])).toEqual([
      { status: 'saved' },
      { status: 'cancelled' },
    ]);
  });

  test('succeeds after a failed call', async () => {
    fixture.fileAccess.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await saveFile();

    expect(await saveFile()).toEqual({ status: 'saved' });
  });
});

describe.each(PLATFORMS)('openTextFile on %s', platform => {
  beforeEach(() => {
    fixture = createFileSystemFixture(platform);
    fixture.files.set(DOCUMENT_URI, '["薬"]');
  });

  test.each([
    ['exactly maxByteCount bytes', '["薬"]'],
    ['0 bytes', ''],
  ])('opens a file of %s', async (_description, text) => {
    fixture.files.set(DOCUMENT_URI, text);

    expect(await openFile(7)).toEqual({ status: 'opened', text });
  });

  test('refuses an excessive reported size without copying', async () => {
    fixture.picker.pick.mockResolvedValue([{ uri: DOCUMENT_URI, size: 7 }]);

    expect(await openFile(6)).toEqual({ status: 'tooLarge' });
    expect(fixture.fileAccess.cp).not.toHaveBeenCalled();
  });

  test.each([[null], [0]])(
    'refuses a large file with the reported size %s without reading',
    async size => {
      fixture.picker.pick.mockResolvedValue([{ uri: DOCUMENT_URI, size }]);

      expect(await openFile(6)).toEqual({ status: 'tooLarge' });
      expect(fixture.fileAccess.readFile).not.toHaveBeenCalled();
    },
  );

  test.each(PICKER_FAILURES)('reports %s for %s', async (status, code) => {
    fixture.picker.pick.mockRejectedValue({ code });

    expect(await openFile()).toEqual({ status });
  });

  test.each(['cp', 'stat', 'readFile'])(
    'reports error when %s rejects',
    async methodName => {
      fixture.fileAccess[methodName].mockRejectedValue(new Error('EIO'));

      expect(await openFile()).toEqual({ status: 'error' });
    },
  );

  test('removes the temporary copy and keeps the document', async () => {
    await openFile();

    expect([...fixture.files.keys()]).toEqual(['content://documents/backup']);
  });

  test('removes the temporary copy after a failed read', async () => {
    fixture.fileAccess.readFile.mockRejectedValue(new Error('EIO'));

    await openFile();

    expect(fixture.getTemporaryPaths()).toEqual([]);
  });

  test('releases access to the document', async () => {
    await openFile();

    expect(fixture.picker.releaseSecureAccess).toHaveBeenCalledWith([
      'content://documents/backup',
    ]);
  });
});

test('openTextFile offers files of every type', async () => {
  fixture = createFileSystemFixture('ios');

  await openFile();

  expect(fixture.picker.pick.mock.lastCall[0]).toMatchObject({
    mode: 'open',
    type: ['public.item'],
  });
});
