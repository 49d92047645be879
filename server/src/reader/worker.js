import { parentPort, workerData } from 'node:worker_threads';
import { extractFindings } from './extractFindings.js';
import { readDrawings } from './page/readDrawings.js';

const drawings = await readDrawings(workerData.data, workerData.maxPages);
parentPort.postMessage(extractFindings(drawings));
