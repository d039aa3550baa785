import fc from 'fast-check';
import { TAG_ICONS } from '../../../src/constants/tagIcons';
import { THRESHOLD_HOURS_OPTIONS } from '../../../src/constants/thresholds';

export const sourceArbitrary = fc.constantFrom('nfc', 'link', 'manual');

/** The fields of the Tag edit form. */
export const tagFieldArbitraries = {
  name: fc
    .string({ unit: 'binary', maxLength: 40, size: 'max' })
    .map(name => name.trim())
    .filter(name => name !== ''),
  icon: fc.constantFrom(...TAG_ICONS.keys()),
  thresholdHours: fc.constantFrom(...THRESHOLD_HOURS_OPTIONS),
};
