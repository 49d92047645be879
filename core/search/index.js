export * from './searchEntries.js';
export * from './inOrderOfTurn.js';
