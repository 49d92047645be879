export * from './days.js';
export * from './holidays.js';
export * from './kst.js';
