import { once } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { extractFindings } from './extractFindings.js';
import { readDrawings } from './page/readDrawings.js';

// Nothing listens during a reading, so one that can never finish ends the thread, as a failure does.
for (;;) {
  const [{ data, maxPages }] = await once(parentPort, 'message');
  parentPort.postMessage(extractFindings(await readDrawings(data, maxPages)));
}
