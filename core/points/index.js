export * from './calculatePoints.js';
export * from './fromProfile.js';
export * from './pointsShare.js';
export * from './typedInputs.js';
