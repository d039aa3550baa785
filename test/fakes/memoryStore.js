/**
 * A KeyValueStore over a Map. `initialValues` maps each key to its raw text, or
 * to a value that is stored as JSON. A removal counts as a write.
 */
export function createMemoryStore(initialValues = {}) {
  const texts = new Map(
    Object.entries(initialValues).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const readKeys = [];
  const writtenKeys = [];
  let failingRange = { startIndex: 0, endIndex: 0 };

  function recordWrite(key) {
    const writeIndex = writtenKeys.length;
    writtenKeys.push(key);
    if (
      writeIndex >= failingRange.startIndex &&
      writeIndex < failingRange.endIndex
    ) {
      throw new Error(
        `Simulated failure of write ${writeIndex} to key "${key}"`,
      );
    }
  }

  /** Lets `skipCount` more writes succeed, then fails `failCount` writes. */
  function failWrites({ skipCount = 0, failCount = Infinity } = {}) {
    const startIndex = writtenKeys.length + skipCount;
    failingRange = { startIndex, endIndex: startIndex + failCount };
  }

  return {
    getItem(key) {
      readKeys.push(key);
      return texts.get(key) ?? null;
    },
    setItem(key, text) {
      recordWrite(key);
      texts.set(key, text);
    },
    removeItem(key) {
      recordWrite(key);
      texts.delete(key);
    },
    getAllKeys: () => [...texts.keys()],

    readKeys,
    /** Includes the writes that failed. */
    writtenKeys,
    failWrites,
    failNextWrite: () => failWrites({ failCount: 1 }),
    allowWrites: () => failWrites({ failCount: 0 }),
    readValue: key => JSON.parse(texts.get(key) ?? 'null'),
    getSnapshot: () => Object.fromEntries(texts),
  };
}
