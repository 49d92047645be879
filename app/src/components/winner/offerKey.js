import { isForRent } from '@aptcal/core';

/** A rental's winner pays a deposit and not a price, so some strings have a `_rent` twin. */
export const offerKey = (key, complex) => (isForRent(complex) ? `${key}_rent` : key);
