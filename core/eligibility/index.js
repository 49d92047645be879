export * from '../typed/index.js';
export * from './answers.js';
export { deriveRules } from './deriveRules.js';
export * from './judge.js';
export * from './questions.js';
export { RESIDENCE_AUDIENCES } from './residence.js';
export { barsOwners } from './stageVerdicts.js';
