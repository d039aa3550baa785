import { OTHER_UID } from '../../support/records';

export const JANUARY_1 = '2027-01-01T08:00:00.000Z';
export const JANUARY_2 = '2027-01-02T08:00:00.000Z';
export const JANUARY_3 = '2027-01-03T08:00:00.000Z';
export const JANUARY_4 = '2027-01-04T08:00:00.000Z';

export const UNREGISTERED_UID = '04FFEEDDCCBBAA';

// Arguments for `buildStoredValues`.

export const MEDICINE = { id: 'tag-1', timestamps: [JANUARY_3, JANUARY_1] };

export const PLANTS = {
  id: 'tag-2',
  uid: OTHER_UID,
  name: 'Water plants',
  timestamps: [JANUARY_2],
};

/** Has the uid and name of MEDICINE, under other tag and entry ids. */
export const MEDICINE_ON_OTHER_PHONE = { id: 'tag-9', timestamps: [JANUARY_4] };

export const CAT = {
  id: 'tag-3',
  uid: UNREGISTERED_UID,
  name: 'Feed the cat',
  timestamps: [JANUARY_1],
};
