export * from './complex.js';
export * from './fields.js';
export * from './listings.js';
export * from './scheduleItem.js';
export * from './summaries.js';
export * from './terms.js';
export * from './tolerant.js';
