export * from './describeNotice.js';
export * from './filters.js';
export * from './inOrderOfTurn.js';
export * from './newNotices.js';
export * from './places.js';
export * from './searchTimelines.js';
export * from './sortTimelines.js';
