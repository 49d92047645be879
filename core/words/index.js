export * from './createWords.js';
export * from './describeAlert.js';
export * from './describeChange.js';
export * from './describeDuty.js';
export * from './describeSegment.js';
export * from './describeTiming.js';
export * from './stageLabel.js';
