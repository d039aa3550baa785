export const DOCUMENT_URI = 'content://documents/backup';

const CACHE_DIRECTORY = '/app data/cache';

function createFileAccessMock(files) {
  function readFile(path) {
    if (!files.has(path)) {
      throw new Error(`No file at path "${path}"`);
    }
    return files.get(path);
  }

  return {
    getConstants: () => ({ CacheDir: CACHE_DIRECTORY }),
    mkdir: jest.fn(async path => path),
    writeFile: jest.fn(async (path, text) => files.set(path, text)),
    readFile: jest.fn(async path => readFile(path)),
    cp: jest.fn(async (source, target) => files.set(target, readFile(source))),
    stat: jest.fn(async path => ({ size: Buffer.byteLength(readFile(path)) })),
    unlink: jest.fn(async directory =>
      [...files.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => files.delete(path)),
    ),
  };
}

/** Android saves in two native calls; iOS calls only `writeDocuments`. */
function createPickerMock(files, platform) {
  const showSaveDialog = jest.fn(async ({ sourceUris }) => {
    const sourcePath = decodeURI(sourceUris[0]).replace('file://', '');
    files.set(DOCUMENT_URI, files.get(sourcePath));
    return { uri: DOCUMENT_URI, error: null };
  });

  return {
    showSaveDialog,
    saveDocument: showSaveDialog,
    writeDocuments: async options => [
      platform === 'android' ? options : await showSaveDialog(options),
    ],
    pick: jest.fn(async () => [{ uri: DOCUMENT_URI, size: null }]),
    releaseSecureAccess: jest.fn(async () => null),
  };
}

/** Loads the adapter and both libraries over in-memory native modules. */
export function createFileSystemFixture(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const files = new Map();
  const fileAccess = createFileAccessMock(files);
  const picker = createPickerMock(files, platform);
  Platform.OS = platform;
  NativeModules.FileAccess = fileAccess;
  NativeModules.RNDocumentPicker = picker;
  const { fileSystem } = require('../../src/services/fileSystem');

  return {
    fileSystem,
    files,
    fileAccess,
    picker,
    getTemporaryPaths: () =>
      [...files.keys()].filter(path => path.startsWith(CACHE_DIRECTORY)),
  };
}
