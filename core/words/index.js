export * from './createWords.js';
export * from './describeAlert.js';
export * from './describeChange.js';
export * from './describeSegment.js';
export * from './describeTiming.js';
export * from './describeTurn.js';
export * from './stageLabel.js';
