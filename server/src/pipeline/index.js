export { runImport } from './runImport.js';
export { readStatus } from './status.js';
