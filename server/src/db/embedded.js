import { once } from 'node:events';
import path from 'node:path';
import { MessageChannel, Worker } from 'node:worker_threads';
import { OperatorError, causeOf } from '../errors.js';
import { connectEmbedded } from './embeddedClient.js';
import { migrate } from './migrate.js';

/** The caller must hold the data folder's lock. `openPort()` gives another thread its way in. */
export async function openEmbedded({ dataDir, isSample }) {
  const folder = path.join(dataDir, 'database', isSample ? 'sample' : 'real');
  const thread = new Worker(new URL('embeddedThread.js', import.meta.url), {
    workerData: { folder },
  });
  await once(thread, 'message').catch((error) => {
    throw new OperatorError(`The database in ${folder} cannot be opened: ${causeOf(error)}`);
  });

  function openPort() {
    const { port1, port2 } = new MessageChannel();
    thread.postMessage({ port: port1 }, [port1]);
    return port2;
  }
  async function close() {
    thread.postMessage({});
    await once(thread, 'exit');
  }

  const db = connectEmbedded(openPort());
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  return { db, openPort, close };
}
