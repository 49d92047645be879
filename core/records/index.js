export * from './announcement.js';
export * from './complex.js';
export * from './fields.js';
export * from './scheduleItem.js';
