export * from './searchTimelines.js';
export * from './inOrderOfTurn.js';
