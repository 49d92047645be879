/**
 * Carries messages between pdf.js and its worker, both on this thread. The port that pdf.js would
 * use passes null options to structuredClone, on which Expo's throws, and has it copy the whole file.
 */
export function openWorkerPort() {
  const listeners = new Set();
  return {
    addEventListener(_type, listener, { signal }) {
      listeners.add(listener);
      signal.addEventListener('abort', () => listeners.delete(listener));
    },
    postMessage(message, transferred) {
      // The sender gives up what it transfers, but goes on changing the rest.
      const data = transferred ? message : structuredClone(message);
      Promise.resolve().then(() => listeners.forEach((listener) => listener({ data })));
    },
  };
}
