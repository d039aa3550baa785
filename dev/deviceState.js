const STORAGE_KEY = 'deviceState';

/**
 * What the emulated phone remembers across app restarts. It is kept in
 * sessionStorage because localStorage is the app's own store.
 */
export const deviceState = {
  platform: 'android',
  isRtl: false,
  fontScale: 1,
  clockOffsetMs: 0,
  linkedUids: [],
  ...JSON.parse(window.sessionStorage.getItem(STORAGE_KEY)),
};

export function updateDeviceState(changes) {
  Object.assign(deviceState, changes);
  window.sessionStorage.setItem(STORAGE_KEY, JSON.stringify(deviceState));
}
