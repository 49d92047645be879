import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '../api/app.js';
import { openContent } from '../api/content/store.js';
import { openDatabase } from '../db/open.js';
import { OperatorError } from '../errors.js';
import { lockFolder } from './folderLock.js';
import { takeOver } from './handOver.js';
import { runJob } from './jobs.js';
import { createServerImports } from './serverImports.js';

const POLL_MS = 500;
const GRACE_MS = 5000;

const LISTEN_FAULTS = {
  EADDRINUSE: 'another program is using that port. Stop it, or set PORT.',
  EACCES: 'that port needs more privileges. Set PORT to 1024 or above.',
  EADDRNOTAVAIL: 'this machine has no such address. Check HOST.',
};

/** Aborts on the first SIGTERM or SIGINT. */
function stopSignal() {
  const controller = new AbortController();
  // Heard every time: Ctrl-C under npm arrives twice, and must not cut the shutdown short.
  for (const name of ['SIGTERM', 'SIGINT']) process.on(name, () => controller.abort());
  return controller.signal;
}

async function every(ms, signal, work) {
  while (await sleep(ms, true, { signal }).catch(() => false)) await work();
}

async function listen(app, { host, port }) {
  const name = isIPv6(host) ? `[${host}]` : host;
  await app.listen({ host, port }).catch((error) => {
    if (!error.syscall) throw error;
    const cause = LISTEN_FAULTS[error.code] ?? `${error.message}. Check HOST and PORT.`;
    throw new OperatorError(`Cannot listen on ${name}:${port}: ${cause}`);
  });
  return `http://${name}:${app.server.address().port}`;
}

async function closeGracefully(app) {
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearTimeout(deadline);
}

async function serveFrom(database, settings, acceptJobs) {
  const { db } = database;
  const content = await openContent(db);
  const signal = stopSignal();
  const imports = createServerImports({ database, settings, content, signal });
  const { isReady, run: runImport } = imports;

  const app = await buildApp({ db, clock: Date.now, settings, content, isReady });
  const url = await listen(app, settings);
  console.log(`Serving ${settings.isSample ? 'sample' : 'real'} data at ${url}`);
  const loops = [imports.keepFresh(), every(POLL_MS, signal, content.refresh)];
  acceptJobs((job, print) => runJob(job, { db, settings, runImport }, print));

  if (!signal.aborted) await once(signal, 'abort');
  await Promise.all([imports.stop(), closeGracefully(app), ...loops]);
}

/** Resolves to the exit code, once a signal has stopped the server. */
export async function serve(settings) {
  const { dataDir, databaseUrl } = settings;
  // A job that arrives while the server is starting waits here.
  let acceptJobs;
  const jobRunner = new Promise((resolve) => (acceptJobs = resolve));
  const onCall = (line) => takeOver(line, async (...job) => (await jobRunner)(...job), settings);

  const lock = databaseUrl ? null : await lockFolder({ dataDir, command: 'serve', onCall });
  if (lock?.server) {
    lock.server.close();
    throw new OperatorError(
      `Another aptcal serve (process ${lock.server.pid}) is using ${dataDir}. ` +
        'Stop it, choose another DATA_DIR, or set DATABASE_URL to run replicas.',
    );
  }
  let database;
  try {
    database = await openDatabase(settings);
    await serveFrom(database, settings, acceptJobs);
  } finally {
    await database?.close();
    lock?.release();
  }
  console.log('Stopped.');
  return 0;
}
