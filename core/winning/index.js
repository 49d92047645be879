export * from './conflicts.js';
export * from './papers.js';
export * from './payments.js';
export * from './periods.js';
export * from './typedAmount.js';
export * from './winnerSteps.js';
