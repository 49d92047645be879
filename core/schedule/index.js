export * from './buildSchedule.js';
export * from './changes.js';
export * from './entry.js';
export * from './missPenalty.js';
export * from './nextTurn.js';
export * from './progress.js';
export * from './segments.js';
export * from './winnerClashes.js';
