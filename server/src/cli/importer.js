import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { OperatorError, describeError } from '../errors.js';
import { createThreadLocks } from './threadLocks.js';

const STOPPED = 'The import was stopped. What it had saved is kept.';

/** Imports in one lane take turns. The lanes run side by side, so slow work delays no quick job. */
export const LANES = ['import', 'lists', 'complex'];

export const laneOf = ({ complexId, isListsOnly }) =>
  complexId ? 'complex' : isListsOnly ? 'lists' : 'import';

/** Runs each import on a thread of its own. */
export function createImporter({ database, settings }) {
  const lanes = Object.fromEntries(LANES.map((name) => [name, pLimit(1)]));
  const openLockPort = createThreadLocks();
  const threads = new Set();
  let isStopped = false;

  async function runThread(job, print) {
    if (isStopped) throw new OperatorError(STOPPED);
    const ports = database.openPort && { database: database.openPort(), locks: openLockPort() };
    const thread = new Worker(new URL('importThread.js', import.meta.url), {
      workerData: { settings, job, lane: laneOf(job), ports },
      transferList: Object.values(ports ?? {}),
    });
    threads.add(thread);
    const { result, failure } = await new Promise((end) => {
      thread.on('message', (message) => ('text' in message ? print(message.text) : end(message)));
      thread.on('error', (error) => end({ failure: describeError(error) }));
      thread.on('exit', () => end({ failure: STOPPED }));
    });
    await thread.terminate();
    threads.delete(thread);
    if (failure) throw new OperatorError(failure);
    return result;
  }

  return {
    /** Resolves to the pipeline's result, or to null if another replica did a scheduled import. */
    run(job, print) {
      const inTurn = lanes[laneOf(job)];
      if (inTurn.activeCount) print('Waiting for the import in progress to finish.');
      return inTurn(runThread, job, print);
    },
    async stop() {
      isStopped = true;
      await Promise.all([...threads].map((thread) => thread.terminate()));
    },
  };
}
