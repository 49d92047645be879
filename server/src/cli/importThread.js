// One import. It has a thread of its own so that requests never wait for it, and so that its
// memory is given back when it ends.
import { parentPort, workerData } from 'node:worker_threads';
import { checkpoint, vacuum } from '../db/embeddedUpkeep.js';
import { embeddedFolder } from '../db/folders.js';
import { describeError } from '../errors.js';
import { runImport } from '../pipeline/index.js';
import { connectThreadLocks } from './threadLocks.js';

const { settings, job, lane, ports } = workerData;
const report = (text) => parentPort.postMessage({ text });

const importInto = (db, exclusively) =>
  runImport({ ...job, db, settings, now: Date.now(), report, exclusively });

async function onEmbedded() {
  const { connectEmbedded } = await import('../db/embeddedClient.js');
  const db = connectEmbedded(ports.database);
  const result = await importInto(db, connectThreadLocks(ports.locks));
  if (lane === 'import') await vacuum(db);
  await checkpoint(db, embeddedFolder(settings));
  return result;
}

async function onPostgres() {
  const { connectPostgres } = await import('../db/postgres.js');
  const { db, exclusively } = connectPostgres(settings);
  return exclusively(
    lane,
    ({ hasWaited }) => (hasWaited && job.isScheduled ? null : importInto(db, exclusively)),
    () => report('Another process is importing. Waiting for it to finish.'),
  );
}

try {
  parentPort.postMessage({ result: await (ports ? onEmbedded() : onPostgres()) });
} catch (error) {
  parentPort.postMessage({ failure: describeError(error) });
}
