import pLimit from 'p-limit';
import { LIMITS, MAX_PDF_BYTES, READINGS_AT_ONCE } from './limits.js';
import { TooMuchMemory, endIdleThreads, readInThread } from './threads.js';

const MB = 2 ** 20;
// Other bytes may come before the signature, and after the end mark.
const SIGNATURE_REACH = 1024;
const TRAILER_REACH = 16_384;

const inTurn = pLimit(READINGS_AT_ONCE);

/** Takes every place, and then reads with no other thread alive. */
function readAlone(bytes, limits) {
  let taken = 0;
  let start;
  const reading = new Promise((started) => (start = started))
    .then(endIdleThreads)
    .then(() => readInThread(bytes, limits));
  for (let place = 0; place < READINGS_AT_ONCE; place++) {
    inTurn(() => {
      if (++taken === READINGS_AT_ONCE) start();
      return reading.catch(() => {});
    });
  }
  return reading;
}

/** Threads share the process's memory, so only a reading on its own shows which file needs too much. */
const readInTurn = (bytes, limits) =>
  inTurn(readInThread, bytes, limits).catch((error) =>
    error instanceof TooMuchMemory ? readAlone(bytes, limits) : Promise.reject(error),
  );

/**
 * An announcement's findings, as `FindingsSchema` declares them.
 * Rejects, naming the cause, for a file that cannot be read or that passes a limit.
 * It may be called any number of times at once: `READINGS_AT_ONCE` run, and the rest wait.
 */
export async function readAnnouncement(bytes, limits = {}) {
  if (bytes.length > MAX_PDF_BYTES) throw new Error(`The PDF is over ${MAX_PDF_BYTES / MB} MB`);
  if (!Buffer.from(bytes.subarray(0, SIGNATURE_REACH)).includes('%PDF-')) {
    throw new Error('The file is not a PDF');
  }
  if (!Buffer.from(bytes.subarray(-TRAILER_REACH)).includes('%%EOF')) {
    throw new Error('The PDF is corrupt: it is cut short');
  }
  return readInTurn(bytes, { ...LIMITS, ...limits });
}
