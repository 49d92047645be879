export * from './complexName.js';
export { medianOf } from './median.js';
export * from './priceBenefit.js';
export * from './records.js';
export * from './rentalScore.js';
