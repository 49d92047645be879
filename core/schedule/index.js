export * from './buildSchedule.js';
export * from './missPenalty.js';
export * from './progress.js';
export * from './segments.js';
export * from './winnerClashes.js';
