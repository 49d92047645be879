export { runImport } from './run/runImport.js';
export { readStatus } from './run/status.js';
