import { createMMKV } from 'react-native-mmkv';

// The library applies its default id only when it gets no configuration.
const DEFAULT_INSTANCE_ID = 'mmkv.default';

/** Returns a synchronous store. `setItem` and `removeItem` throw on failure. */
export function createKeyValueStore() {
  const mmkv = createMMKV({
    id: DEFAULT_INSTANCE_ID,
    // The default strategy discards every key after a checksum error.
    recoveryStrategy: 'recover-on-error',
  });

  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, text) => mmkv.set(key, text),
    removeItem(key) {
      // `remove` returns false both for a failure and for an absent key.
      if (mmkv.contains(key) && !mmkv.remove(key)) {
        throw new Error(`Failed to remove key "${key}"`);
      }
    },
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
