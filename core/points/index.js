export * from './calculatePoints.js';
export * from './fromProfile.js';
export * from './typedInputs.js';
