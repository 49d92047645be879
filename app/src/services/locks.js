// A phone runs one copy of the app, so there is no other to wait for.
export { createTurns as createLocks } from './turns';
