export * from './answers.js';
export * from './applicantGroups.js';
export * from './checkResult.js';
export { deriveRules } from './deriveRules.js';
export * from './judge.js';
export * from './openings.js';
export * from './questions.js';
export { barsOwners } from './unrankedTests.js';
