import { createBirpc } from 'birpc';

/** Offers `functions` to the other end of the port, and returns that end's. */
export const callsOver = (port, functions) =>
  createBirpc(functions, {
    post: (message) => port.postMessage(message),
    on: (listener) => port.on('message', listener),
    timeout: -1,
  });

// Cloning an Error drops its code, so a failure crosses as a plain object.
export const rejectAsData = ({ message, code, constraint }) =>
  Promise.reject({ message, code, constraint });
export const rejectAsError = (failure) =>
  Promise.reject(Object.assign(new Error(failure.message), failure));
