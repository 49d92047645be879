// pdf.js on the app's own thread: Hermes has no workers. Nothing here makes a request.
/* global KOREAN_CMAPS -- put in by babel.config.js */
import { openWorkerPort } from './pdfWorkerPort';

const CMAPS = KOREAN_CMAPS;

/** Without its CMap, a Korean font that isn't embedded gives no text and no error. */
class BundledCMaps {
  async fetch({ filename }) {
    if (!CMAPS[filename]) throw new Error(`${filename} is not bundled`);
    return Uint8Array.from(atob(CMAPS[filename]), (byte) => byte.charCodeAt(0));
  }
}

function loadPdfjs() {
  // pdf.js needs this, and older browsers lack it.
  Promise.withResolvers ??= () => {
    const settlers = {};
    const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
    return { promise, ...settlers };
  };
  // The legacy build's polyfills replace these for the whole app, with far slower ones.
  const { parse, stringify } = JSON;
  const { WorkerMessageHandler } = require('pdfjs-dist/legacy/build/pdf.worker.mjs');
  const pdfjs = require('pdfjs-dist/legacy/build/pdf.mjs');
  Object.assign(JSON, { parse, stringify });
  return { pdfjs, WorkerMessageHandler };
}

const { pdfjs, WorkerMessageHandler } = loadPdfjs();

function startWorker() {
  const port = openWorkerPort();
  WorkerMessageHandler.initializeFromPort(port);
  return new pdfjs.PDFWorker({ port, verbosity: 0 });
}

function toPiece({ str, transform, width }, viewport) {
  const [along, across, , , x, y] = pdfjs.Util.transform(viewport.transform, transform);
  // Slanted text is a watermark.
  const isLevel = Math.abs(across) < 0.1 * along;
  return str.trim() && isLevel ? { text: str, x, y, width, height: along } : [];
}

async function readPages(task, limits) {
  const endsAt = Date.now() + limits.ms;
  const pdf = await task.promise;
  if (pdf.numPages > limits.pages) return { failure: 'tooLong' };
  const pages = [];
  let count = 0;
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    // The viewport turns a rotated page upright, and makes y run down.
    const viewport = page.getViewport({ scale: 1 });
    const pieces = [];
    // Streamed, so that one endless page is refused as early as many short ones.
    const text = page.streamTextContent().getReader();
    for (let chunk = await text.read(); !chunk.done; chunk = await text.read()) {
      count += chunk.value.items.length;
      if (count > limits.pieces) return { failure: 'tooLong' };
      // While pdf.js is busy it never yields, so the timer below cannot fire.
      if (Date.now() >= endsAt) return { failure: 'tooSlow' };
      pieces.push(...chunk.value.items.flatMap((item) => toPiece(item, viewport)));
    }
    pages.push({ height: viewport.height, pieces });
  }
  return { pages };
}

/** `{pages}` for `readCertificate`, or `{failure}`: `encrypted`, `tooLong`, `tooSlow` or `damaged`. */
export async function extractPages(data, limits) {
  const worker = startWorker();
  const task = pdfjs.getDocument({
    data,
    worker,
    BinaryDataFactory: BundledCMaps,
    useWorkerFetch: false,
    useWasm: false,
    disableFontFace: true,
    useSystemFonts: false,
    verbosity: 0,
  });
  // For when pdf.js waits for something that never comes.
  const deadline = Promise.withResolvers();
  const timer = setTimeout(deadline.resolve, limits.ms, { failure: 'tooSlow' });
  try {
    return await Promise.race([readPages(task, limits), deadline.promise]);
  } catch (error) {
    // The error's own text may quote the file, so only its kind goes on.
    return { failure: error.name === 'PasswordException' ? 'encrypted' : 'damaged' };
  } finally {
    clearTimeout(timer);
    await task.destroy();
    worker.destroy();
  }
}
