export * from './events.js';
export * from './writeCalendar.js';
