export * from './answers.js';
export { deriveRules } from './deriveRules.js';
export * from './judge.js';
export * from './questions.js';
export { barsOwners } from './stageVerdicts.js';
