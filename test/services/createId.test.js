import { NativeModules } from 'react-native';

test('createId builds a version 4 UUID from native random bytes', () => {
  // The phone's runtime is bridgeless and has no crypto global.
  globalThis.RN$Bridgeless = true;
  delete globalThis.crypto;
  NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount =>
      Buffer.alloc(byteCount, 0xff).toString('base64'),
  };
  const { createId } = require('../../src/services/createId');

  expect(createId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
