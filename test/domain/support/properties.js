import fc from 'fast-check';

const { PROPERTY_SEED = 1, PROPERTY_RUN_COUNT = 200 } = process.env;

/** Takes the arguments of `fc.property`. The seed makes every run identical. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), {
    seed: Number(PROPERTY_SEED),
    numRuns: Number(PROPERTY_RUN_COUNT),
    includeErrorInReport: true,
  });
}

export const uidArbitrary = fc.stringMatching(
  /^([0-9A-F]{8}|([0-9A-F]{2}){7,10})$/,
);

/** Returns an arbitrary of `text` with one range replaced by other characters. */
export function createEditedTextArbitrary(text) {
  return fc
    .tuple(fc.nat(text.length), fc.nat(8), fc.string({ maxLength: 3 }))
    .map(
      ([index, removedCount, insertedText]) =>
        text.slice(0, index) + insertedText + text.slice(index + removedCount),
    );
}
