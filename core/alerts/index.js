export * from './alertTypes.js';
export * from './armingWindow.js';
export * from './catchUp.js';
export * from './instants.js';
export * from './planAlerts.js';
export * from './silence.js';
