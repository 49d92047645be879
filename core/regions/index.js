export { locateAddress, findRegion } from './locateAddress.js';
export { citiesIn, localCity, regionSpellings } from './provinces.js';
export { retiredCodesCovering } from './reforms.js';
