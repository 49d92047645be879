export * from './deriveRules.js';
