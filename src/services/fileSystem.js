import {
  errorCodes,
  pick,
  releaseSecureAccess,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';

let isTransferInProgress = false;

async function removeDirectory(path) {
  try {
    await FileSystem.unlink(path);
  } catch {
    // `unlink` rejects when `path` is absent.
  }
}

/**
 * Calls `transfer` with an empty temporary directory and removes it afterwards.
 * The path is fixed, so that a copy left by a killed process is removed too.
 * Transfers therefore cannot overlap: a second one resolves as 'cancelled'.
 */
async function runTransfer(transfer) {
  if (isTransferInProgress) {
    return { status: 'cancelled' };
  }
  isTransferInProgress = true;
  const temporaryDirectory = `${Dirs.CacheDir}/file-transfer`;
  try {
    await removeDirectory(temporaryDirectory);
    await FileSystem.mkdir(temporaryDirectory);
    return await transfer(temporaryDirectory);
  } catch (error) {
    const isCancelled = error?.code === errorCodes.OPERATION_CANCELED;
    return { status: isCancelled ? 'cancelled' : 'error' };
  } finally {
    await removeDirectory(temporaryDirectory);
    isTransferInProgress = false;
  }
}

async function readPickedFile(pickedFile, copyPath, maxByteCount) {
  if (pickedFile.size > maxByteCount) {
    return { status: 'tooLarge' };
  }
  // A provider can report a null or stale size; a local copy has the real one.
  await FileSystem.cp(pickedFile.uri, copyPath);
  const { size: byteCount } = await FileSystem.stat(copyPath);
  if (byteCount > maxByteCount) {
    return { status: 'tooLarge' };
  }
  const text = await FileSystem.readFile(copyPath, 'utf8');
  return { status: 'opened', text };
}

export const fileSystem = {
  /** Resolves to the status 'saved', 'cancelled' or 'error'. */
  saveTextFile({ fileName, text }) {
    return runTransfer(async temporaryDirectory => {
      // iOS ignores the `fileName` option and proposes the source file's name.
      const sourcePath = `${temporaryDirectory}/${fileName}`;
      await FileSystem.writeFile(sourcePath, text, 'utf8');
      const [savedFile] = await saveDocuments({
        sourceUris: [encodeURI(`file://${sourcePath}`)],
        fileName,
        mimeType: 'application/json',
        copy: true,
      });
      return { status: savedFile.error ? 'error' : 'saved' };
    });
  },

  /**
   * Resolves to `{ status: 'opened', text }`, or to the status 'cancelled',
   * 'tooLarge' or 'error'. `text` can start with a byte order mark.
   */
  openTextFile({ maxByteCount }) {
    return runTransfer(async temporaryDirectory => {
      // In 'import' mode, iOS copies the file before its size can be checked.
      const [pickedFile] = await pick({ mode: 'open', type: types.allFiles });
      try {
        const copyPath = `${temporaryDirectory}/picked-file`;
        return await readPickedFile(pickedFile, copyPath, maxByteCount);
      } finally {
        await releaseSecureAccess([pickedFile.uri]);
      }
    });
  },
};
