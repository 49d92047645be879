import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { OperatorError, describeError } from '../errors.js';

const STOPPED = 'The import was stopped. What it had saved is kept.';

/** Runs imports one at a time, each on its own thread. */
export function createImporter({ database, settings }) {
  const inTurn = pLimit(1);
  let thread;
  let isStopped = false;

  async function runThread(job, print) {
    if (isStopped) throw new OperatorError(STOPPED);
    const port = database.openPort?.();
    thread = new Worker(new URL('importThread.js', import.meta.url), {
      workerData: { settings, job, port },
      transferList: port ? [port] : [],
    });
    const { result, failure } = await new Promise((end) => {
      thread.on('message', (message) => ('text' in message ? print(message.text) : end(message)));
      thread.on('error', (error) => end({ failure: describeError(error) }));
      thread.on('exit', () => end({ failure: STOPPED }));
    });
    await thread.terminate();
    if (failure) throw new OperatorError(failure);
    return result;
  }

  return {
    /** Resolves to the pipeline's result, or to null if another replica did a scheduled import. */
    run(job, print) {
      if (inTurn.activeCount) print('Waiting for the import in progress to finish.');
      return inTurn(runThread, job, print);
    },
    async stop() {
      isStopped = true;
      await thread?.terminate();
    },
  };
}
