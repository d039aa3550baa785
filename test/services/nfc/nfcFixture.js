import { createAndroidMock, createIosMock } from './nativeModuleMocks';

export const PLATFORMS = ['android', 'ios'];

const UID = '04A1B2C3D4E5F6';
const NATIVE_CALL_LATENCY_MS = 1;

/** Completes the pending native calls, but not Android's 1 s release delay. */
export function flushNativeCalls() {
  return jest.advanceTimersByTimeAsync(20 * NATIVE_CALL_LATENCY_MS);
}

export function waitForSessionClose() {
  return jest.advanceTimersByTimeAsync(1100);
}

export function buildAndroidTag(technologies, id = UID) {
  const techTypes = technologies.map(name => `android.nfc.tech.${name}`);
  return { id, techTypes };
}

export function buildTypeATag(platform, id = UID) {
  return platform === 'android'
    ? buildAndroidTag(['NfcA', 'MifareUltralight', 'Ndef'], id)
    : { id, tech: 'mifare' };
}

export function buildTypeVTag(platform) {
  const id = 'E004015012345678';
  return platform === 'android'
    ? buildAndroidTag(['NfcV', 'Ndef'], id)
    : { id, tech: 'iso15693' };
}

export function stubNextResponse(nativeMethod, error, value) {
  nativeMethod.mockImplementationOnce((...args) => args.at(-1)(error, value));
}

/** Leaves the next call pending and returns a function that completes it. */
export function deferNextResponse(nativeMethod) {
  let callback;
  nativeMethod.mockImplementationOnce((...args) => {
    callback = args.at(-1);
  });
  return async (error, value) => {
    callback(error, value);
    await flushNativeCalls();
  };
}

/** Registers the native module; its calls run asynchronously and in order. */
function installNativeModule(platform) {
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const emitStateChange = event =>
    DeviceEventEmitter.emit('NfcManagerStateChanged', event);
  const { methods, device } =
    platform === 'android'
      ? createAndroidMock(emitStateChange)
      : createIosMock();

  const native = {};
  NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
  for (const [name, method] of Object.entries(methods)) {
    native[name] = jest.fn(method);
    NativeModules.NfcManager[name] = (...args) =>
      setTimeout(() => native[name](...args), NATIVE_CALL_LATENCY_MS);
  }
  return { native, device };
}

/** Loads the adapter and the library's JavaScript afresh for `platform`. */
export function createNfcFixture(platform, { linkHost } = {}) {
  jest.resetModules();
  jest.useFakeTimers();
  jest.clearAllTimers();
  require('react-native').Platform.OS = platform;
  const { native, device } = installNativeModule(platform);
  const nfc = require('../../../src/services/nfc').createNfc({ linkHost });
  const onResult = jest.fn();
  const sessionOptions = { promptMessage: 'Hold near a tag', onResult };

  return {
    nfc,
    native,
    device,
    onResult,
    async startRead() {
      const cancelSession = nfc.startReadSession(sessionOptions);
      await flushNativeCalls();
      return cancelSession;
    },
    async startWrite() {
      const cancelSession = nfc.startWriteSession({
        ...sessionOptions,
        uid: UID,
      });
      await flushNativeCalls();
      return cancelSession;
    },
    async presentTag(nativeTag = buildTypeATag(platform)) {
      device.presentTag(nativeTag);
      await flushNativeCalls();
    },
    getResults: () => onResult.mock.calls.map(([result]) => result),
  };
}
