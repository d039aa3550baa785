let lastTaskPromise = Promise.resolve();

/**
 * Runs `task` after every earlier task has settled, and discards its outcome.
 * The native module holds one request at a time, and a request that is made
 * while the previous session is closing never settles.
 */
export function enqueueTask(task) {
  lastTaskPromise = lastTaskPromise.then(task).catch(() => {});
}
