// The reader's threads. One that has just read an announcement reads the next much faster, with
// pdf.js loaded and compiled, so it waits a little before it ends.
import { Worker } from 'node:worker_threads';

const MB = 2 ** 20;
const MEMORY_CHECK_MS = 50;
const IDLE_MS = 3000;

export class TooMuchMemory extends Error {
  message = 'The PDF needs too much memory to read';
}

const living = new Set();
const idle = new Set();
/** The least memory that the process has held since it last had no threads. */
let leastMemory;

/** Counted from the least, since garbage that is freed during a reading would hide its growth. */
function growthInMemory() {
  const memory = process.memoryUsage.rss();
  leastMemory = Math.min(leastMemory, memory);
  return memory - leastMemory;
}

function startThread(heapMb) {
  if (!living.size) leastMemory = process.memoryUsage.rss();
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    resourceLimits: { maxOldGenerationSizeMb: heapMb },
    // pdf.js would load a native canvas that reading does not need, and warns that it cannot.
    execArgv: ['--no-addons'],
    stderr: true,
  });
  const thread = { worker, heapMb };
  living.add(thread);
  worker.on('message', (findings) => thread.reading?.resolve(findings));
  worker.on('error', (error) =>
    thread.reading?.reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new TooMuchMemory() : error),
  );
  worker.on('exit', () => {
    living.delete(thread);
    idle.delete(thread);
    thread.reading?.reject(new Error('The PDF is corrupt: reading it never finished'));
  });
  return thread;
}

function endThread(thread) {
  idle.delete(thread);
  clearTimeout(thread.idleTimer);
  thread.worker.ref();
  return thread.worker.terminate();
}

function takeThread(heapMb) {
  const thread = [...idle].find((each) => each.heapMb === heapMb) ?? startThread(heapMb);
  idle.delete(thread);
  clearTimeout(thread.idleTimer);
  thread.worker.ref();
  return thread;
}

/** A waiting thread keeps no process alive. */
function restThread(thread) {
  thread.reading = null;
  thread.idleTimer = setTimeout(() => endThread(thread), IDLE_MS).unref();
  thread.worker.unref();
  idle.add(thread);
}

export const endIdleThreads = () => Promise.all([...idle].map(endThread));

/** The findings in `bytes`. A thread that fails or passes a limit is ended. */
export async function readInThread(bytes, limits) {
  const thread = takeThread(limits.heapMb);
  let deadline, memoryWatch;
  try {
    const findings = await new Promise((resolve, reject) => {
      thread.reading = { resolve, reject };
      const tooSlow = () =>
        reject(new Error(`The PDF took over ${limits.seconds} seconds to read`));
      deadline = setTimeout(tooSlow, limits.seconds * 1000);
      memoryWatch = setInterval(() => {
        if (growthInMemory() > limits.growthMb * MB) reject(new TooMuchMemory());
      }, MEMORY_CHECK_MS);
      const data = new Uint8Array(bytes);
      thread.worker.postMessage({ data, maxPages: limits.pages }, [data.buffer]);
    });
    restThread(thread);
    return findings;
  } catch (error) {
    await endThread(thread);
    throw error;
  } finally {
    clearTimeout(deadline);
    clearInterval(memoryWatch);
  }
}
