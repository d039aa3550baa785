/** A KeyValueStore over localStorage that can be told to fail its next write. */
export function createBrowserStore() {
  let isNextWriteFailing = false;

  function checkWrite(key) {
    if (isNextWriteFailing) {
      isNextWriteFailing = false;
      throw new Error(`Simulated write failure for key "${key}"`);
    }
  }

  return {
    getItem: key => localStorage.getItem(key),
    getAllKeys: () => Object.keys(localStorage),
    setItem(key, text) {
      checkWrite(key);
      localStorage.setItem(key, text);
    },
    removeItem(key) {
      checkWrite(key);
      localStorage.removeItem(key);
    },
    failNextWrite() {
      isNextWriteFailing = true;
    },
  };
}
