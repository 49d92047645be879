import { Worker } from 'node:worker_threads';
import { LIMITS, MAX_PDF_BYTES } from './limits.js';

const MB = 2 ** 20;
const MEMORY_CHECK_MS = 50;
// Other bytes may come before the signature, and after the end mark.
const SIGNATURE_REACH = 1024;
const TRAILER_REACH = 16_384;

function findInWorker(data, limits) {
  const memoryAtStart = process.memoryUsage.rss();
  const worker = new Worker(new URL('./worker.js', import.meta.url), {
    workerData: { data, maxPages: limits.pages },
    transferList: [data.buffer],
    resourceLimits: { maxOldGenerationSizeMb: limits.heapMb },
    // pdf.js would load a native canvas that reading does not need, and warns that it cannot.
    execArgv: ['--no-addons'],
    stderr: true,
  });
  let deadline, memoryWatch;
  return new Promise((resolve, reject) => {
    const tooBig = () => reject(new Error('The PDF needs too much memory to read'));
    const tooSlow = () => reject(new Error(`The PDF took over ${limits.seconds} seconds to read`));
    deadline = setTimeout(tooSlow, limits.seconds * 1000);
    memoryWatch = setInterval(() => {
      if (process.memoryUsage.rss() - memoryAtStart > limits.growthMb * MB) tooBig();
    }, MEMORY_CHECK_MS);
    worker.on('message', resolve);
    worker.on('error', (error) =>
      error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooBig() : reject(error),
    );
    worker.on('exit', () => reject(new Error('The PDF is corrupt: reading it never finished')));
  }).finally(() => {
    clearTimeout(deadline);
    clearInterval(memoryWatch);
    return worker.terminate();
  });
}

/**
 * An announcement's findings, as `FindingsSchema` declares them.
 * Rejects, naming the cause, for a file that cannot be read or that passes a limit.
 */
export async function readAnnouncement(bytes, limits = {}) {
  if (bytes.length > MAX_PDF_BYTES) throw new Error(`The PDF is over ${MAX_PDF_BYTES / MB} MB`);
  if (!Buffer.from(bytes.subarray(0, SIGNATURE_REACH)).includes('%PDF-')) {
    throw new Error('The file is not a PDF');
  }
  if (!Buffer.from(bytes.subarray(-TRAILER_REACH)).includes('%%EOF')) {
    throw new Error('The PDF is corrupt: it is cut short');
  }
  return findInWorker(new Uint8Array(bytes), { ...LIMITS, ...limits });
}
