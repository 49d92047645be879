export * from './keyTerms.js';
export * from './links.js';
export * from './mainAction.js';
export * from './unitTypes.js';
