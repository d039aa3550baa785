/** Like a phone, returns `initialUrl` on every call, after `initialUrlDelayMs`. */
export function createFakeLinking({
  initialUrl = null,
  initialUrlDelayMs = 0,
  linkHost,
} = {}) {
  const listeners = new Set();

  return {
    linkHost,

    getInitialUrl: () =>
      new Promise(resolve =>
        setTimeout(() => resolve(initialUrl), initialUrlDelayMs),
      ),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    openUrl(url) {
      listeners.forEach(listener => listener(url));
    },
  };
}
