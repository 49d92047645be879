export * from './deriveRules.js';
export * from '../typed/index.js';
export * from './questions.js';
