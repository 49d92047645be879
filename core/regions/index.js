export { locateAddress, regionOf } from './locateAddress.js';
export { citiesOf, cityOf, spellingsOf } from './provinces.js';
export { retiredCodesOf } from './reforms.js';
