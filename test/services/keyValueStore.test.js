import { createMMKV } from 'react-native-mmkv';
import { createKeyValueStore } from '../../src/services/keyValueStore';

// Under Jest, the library's createMMKV returns its own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

let store;
let mmkv;

beforeEach(() => {
  store = createKeyValueStore();
  mmkv = createMMKV.mock.results.at(-1).value;
});

test('opens the default instance with recovery from corruption', () => {
  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'mmkv.default',
    recoveryStrategy: 'recover-on-error',
  });
});

test.each(['[{"name":"薬"}]', ''])(
  'getItem returns the stored text %j',
  text => {
    store.setItem('tags', text);

    expect(store.getItem('tags')).toBe(text);
  },
);

test('getItem returns null for an absent key', () => {
  expect(store.getItem('tags')).toBeNull();
});

test('setItem throws when the write fails', () => {
  jest.spyOn(mmkv, 'set').mockImplementation(() => {
    throw new Error('Failed to set value');
  });

  expect(() => store.setItem('tags', '[]')).toThrow('Failed to set value');
});

test('removeItem removes the key', () => {
  store.setItem('tags', '[]');

  store.removeItem('tags');

  expect(store.getItem('tags')).toBeNull();
});

test('removeItem accepts an absent key', () => {
  expect(() => store.removeItem('tags')).not.toThrow();
});

test('removeItem throws when the removal fails', () => {
  store.setItem('tags', '[]');
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);

  expect(() => store.removeItem('tags')).toThrow('Failed to remove key "tags"');
});

test('getAllKeys returns the stored keys', () => {
  store.setItem('tags', '[]');
  store.setItem('settings', '{}');

  expect(store.getAllKeys()).toEqual(['tags', 'settings']);
});
