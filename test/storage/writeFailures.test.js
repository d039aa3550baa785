import { INITIAL_VALUES, MUTATIONS } from './support/mutations';
import {
  buildBackup,
  getVisibleState,
  openStorage,
  reopenStorage,
} from './support/storageDriver';
import { CAT, MEDICINE_ON_OTHER_PHONE } from './support/tagSpecs';

function openAfterMutation(runMutation) {
  const storage = openStorage(INITIAL_VALUES);
  runMutation(storage);
  return storage;
}

/**
 * Declares the tests for a failure of write `writeIndex`. Failing every later
 * write too leaves the stored values of a process terminated before that write.
 */
function testWriteFailure({
  runMutation,
  writeIndex,
  expectedStatus,
  expectedStorage,
}) {
  describe.each([
    [`write ${writeIndex} fails`, 1],
    [`write ${writeIndex} and all later writes fail`, Infinity],
  ])('when %s', (_case, failCount) => {
    let storage;
    let result;

    beforeEach(() => {
      storage = openStorage(INITIAL_VALUES);
      storage.store.failWrites({ skipCount: writeIndex, failCount });
      result = runMutation(storage);
    });

    test(`the status is ${expectedStatus}, and memory agrees`, () => {
      expect(result.status).toBe(expectedStatus);
      expect(getVisibleState(storage)).toEqual(
        getVisibleState(expectedStorage),
      );
    });

    test(`after termination and a restart, the store agrees with ${expectedStatus}`, () => {
      expect(reopenStorage(storage).store.getSnapshot()).toEqual(
        expectedStorage.store.getSnapshot(),
      );
    });
  });
}

describe.each(MUTATIONS)('$name', mutation => {
  const {
    runMutation,
    writtenKeys,
    commitIndex,
    successStatus = 'saved',
  } = mutation;
  const committedStorage = openAfterMutation(runMutation);
  const writeIndexes = [...writtenKeys.keys()];

  test(`writes ${writtenKeys.join(', ')}`, () => {
    expect(committedStorage.store.writtenKeys).toEqual(writtenKeys);
  });

  for (const writeIndex of writeIndexes.slice(0, commitIndex + 1)) {
    testWriteFailure({
      runMutation,
      writeIndex,
      expectedStatus: 'saveFailed',
      expectedStorage: openStorage(INITIAL_VALUES),
    });
  }

  for (const writeIndex of writeIndexes.slice(commitIndex + 1)) {
    testWriteFailure({
      runMutation,
      writeIndex,
      expectedStatus: successStatus,
      expectedStorage: committedStorage,
    });
  }
});

describe('restore of new entries for a stored tag, then of a new tag', () => {
  function createRestore(...tagSpecs) {
    return ({ backupRepository }) =>
      backupRepository.restoreBackup(buildBackup(...tagSpecs));
  }

  const runMutation = createRestore(MEDICINE_ON_OTHER_PHONE, CAT);
  const storagesByStatus = {
    saveFailed: openStorage(INITIAL_VALUES),
    partial: openAfterMutation(createRestore(MEDICINE_ON_OTHER_PHONE)),
    saved: openAfterMutation(runMutation),
  };

  test('writes both histories before tags', () => {
    expect(storagesByStatus.saved.store.writtenKeys).toEqual([
      'dirtyTagIds',
      'taps:tag-1',
      'taps:tag-3',
      'tags',
      'tags',
      'dirtyTagIds',
    ]);
  });

  describe.each([
    [0, 'saveFailed'],
    [1, 'saveFailed'],
    [2, 'partial'],
    [3, 'partial'],
    [4, 'saved'],
    [5, 'saved'],
  ])('write %i', (writeIndex, expectedStatus) => {
    testWriteFailure({
      runMutation,
      writeIndex,
      expectedStatus,
      expectedStorage: storagesByStatus[expectedStatus],
    });

    test('after a failure, a second run completes the restore', () => {
      const storage = openStorage(INITIAL_VALUES);
      storage.store.failWrites({ skipCount: writeIndex });
      runMutation(storage);
      storage.store.allowWrites();

      runMutation(storage);

      expect(storage.store.getSnapshot()).toEqual(
        storagesByStatus.saved.store.getSnapshot(),
      );
    });
  });
});
