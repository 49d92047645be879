export * from './calculatePoints.js';
export * from './fromProfile.js';
