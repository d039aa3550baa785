import fc from 'fast-check';
import { LANGUAGE_OPTIONS } from '../../../src/constants/languages';
import { DAY_MS } from '../../../src/constants/time';
import { assertProperty } from '../../domain/support/properties';
import { NOW_MS, OTHER_UID, UID } from '../../support/records';
import { sourceArbitrary, tagFieldArbitraries } from '../support/arbitraries';
import {
  getVisibleState,
  openStorage,
  reopenStorage,
} from '../support/storageDriver';
import { UNREGISTERED_UID } from '../support/tagSpecs';
import { OPERATIONS } from './operations';
import { createModel, getExpectedState } from './referenceModel';

// Few distinct uids, names and times make collisions frequent.
const stepArbitrary = fc.record({
  operationName: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  failure: fc.record({
    skipCount: fc.nat(4),
    failCount: fc.constantFrom(0, 0, 1, Infinity),
  }),
  index: fc.nat(20),
  uid: fc.constantFrom(UID, OTHER_UID, UNREGISTERED_UID),
  fields: fc.record({
    ...tagFieldArbitraries,
    name: fc.constantFrom('A', 'B'),
  }),
  settings: fc.record({ language: fc.constantFrom(...LANGUAGE_OPTIONS) }),
  source: sourceArbitrary,
  ageMs: fc.constantFrom(0, 0, 5000, 10_000, 25_000, DAY_MS),
  clockOffsetMs: fc.constantFrom(-DAY_MS, -10_000, -1, 9999, 10_000, DAY_MS),
});

const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

function runStep(context, step) {
  context.storage.store.failWrites(step.failure);
  context.hasWriteFailure = step.failure.failCount > 0;
  OPERATIONS[step.operationName].run(context, step);
}

function findOrphanedKeys({ store }, model) {
  const historyKeys = model.tags.map(tag => `taps:${tag.id}`);
  return store
    .getAllKeys()
    .filter(key => key.includes('taps:') && !historyKeys.includes(key));
}

test('after each step of any sequence, memory and a restart match the model', () => {
  assertProperty(stepsArbitrary, steps => {
    const context = { model: createModel(), nowMs: NOW_MS, backups: [] };
    context.storage = openStorage({}, () => context.nowMs);

    for (const step of steps) {
      runStep(context, step);

      const expectedState = getExpectedState(context.model);
      const reopenedStorage = reopenStorage(context.storage);
      expect(getVisibleState(context.storage)).toEqual(expectedState);
      expect(getVisibleState(reopenedStorage)).toEqual(expectedState);
      expect(findOrphanedKeys(reopenedStorage, context.model)).toEqual([]);
    }
  });
});
