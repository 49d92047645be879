export * from './complexName.js';
export * from './median.js';
export * from './priceBenefit.js';
export * from './records.js';
export * from './rentalScore.js';
