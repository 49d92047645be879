export * from './appointments.js';
export * from './listSteps.js';
export * from './personalSegments.js';
export * from './progress.js';
export * from './stakes.js';
export * from './turns.js';
export * from './withPayments.js';
