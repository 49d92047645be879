export * from './changes.js';
export * from './signInFields.js';
export * from './watchItem.js';
