// Named locks among the import threads of one process. On PostgreSQL, advisory locks do this.
import { MessageChannel } from 'node:worker_threads';
import pLimit from 'p-limit';
import { callsOver } from '../db/embeddedCalls.js';

/** Returns a function that opens a port for one thread. A thread's locks end with it. */
export function createThreadLocks() {
  const queues = new Map();
  return function openPort() {
    const { port1, port2 } = new MessageChannel();
    const thread = callsOver(port1, {
      hold(name, ticket) {
        if (!queues.has(name)) queues.set(name, pLimit(1));
        return queues.get(name)(() => thread.useLock(ticket));
      },
    });
    port1.on('close', () => thread.$close());
    return port2;
  };
}

/** `exclusively(name, work)` for the thread at the other end of the port. */
export function connectThreadLocks(port) {
  const waiting = new Map();
  let lastTicket = 0;
  const keeper = callsOver(port, { useLock: (ticket) => waiting.get(ticket)() });
  return (name, work) =>
    new Promise((resolve, reject) => {
      const ticket = ++lastTicket;
      waiting.set(ticket, () => {
        waiting.delete(ticket);
        return Promise.resolve().then(work).then(resolve, reject);
      });
      keeper.hold(name, ticket).catch(reject);
    });
}
