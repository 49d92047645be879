export { locateAddress, findRegion } from './locateAddress.js';
export { CAPITAL_AREA, citiesIn, localCity, regionSpellings } from './provinces.js';
export { retiredCodesCovering } from './reforms.js';
