import { readFileSync } from 'node:fs';

/** `path` is relative to test/fixtures. */
export function readFixture(path) {
  return readFileSync(require.resolve(`../../fixtures/${path}`), 'utf8');
}
