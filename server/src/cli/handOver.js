// Both ends of a job that `aptcal import`, `status` or `backup` hands to the folder's holder.
import { OperatorError, describeError } from '../errors.js';

/** Prints what the holder reports, and resolves to the job's exit code, or null if it hung up. */
export async function handOver(holder, job, { isSample }) {
  holder.send({ job, hasKey: !isSample });
  for (let message; (message = await holder.receive());) {
    if ('text' in message) console.log(message.text);
    else if (message.failure) throw new OperatorError(message.failure);
    else return message.exitCode;
  }
  return null;
}

/** `run(job, print)` resolves to the exit code. */
export async function takeOver(line, run, { isSample }) {
  const request = await line.receive();
  if (!request) return;
  try {
    if (request.hasKey && isSample) {
      throw new OperatorError(
        'The server on this DATA_DIR is showing sample data. Restart it with PORTAL_SERVICE_KEY.',
      );
    }
    line.send({ exitCode: await run(request.job, (text) => line.send({ text })) });
  } catch (error) {
    line.send({ failure: describeError(error) });
  }
  line.close();
}

/**
 * The jobs that are handed to a command. `during(run, work)` runs them while `work()` lasts, and
 * waits for those under way. One that comes later is left until the lock is released.
 */
export function createGuests(settings) {
  const waiting = [];
  const underWay = new Set();
  let run = null;

  const start = (job, print) => {
    const running = run(job, print).finally(() => underWay.delete(running));
    underWay.add(running);
    return running;
  };
  const runWhenOpen = (...args) =>
    run ? start(...args) : new Promise((resolve) => waiting.push(() => resolve(start(...args))));

  return {
    admit: (line) => takeOver(line, runWhenOpen, settings),
    async during(runJob, work) {
      run = runJob;
      waiting.splice(0).forEach((begin) => begin());
      try {
        return await work();
      } finally {
        run = null;
        await Promise.allSettled(underWay);
      }
    },
  };
}
