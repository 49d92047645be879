import { parentPort, workerData } from 'node:worker_threads';
import { findingsOf } from './extractFindings.js';
import { readDrawings } from './page/readDrawings.js';

const drawings = await readDrawings(workerData.data, workerData.maxPages);
parentPort.postMessage(findingsOf(drawings));
