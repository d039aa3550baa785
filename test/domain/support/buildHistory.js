import { buildTapEntry } from '../../support/records';

/** Returns one entry for each of `timestamps`, in the given order. */
export function buildHistory(...timestamps) {
  return timestamps.map(at => buildTapEntry({ id: `entry-${at}`, at }));
}
