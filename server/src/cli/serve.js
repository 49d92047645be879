import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildApp } from '../api/app.js';
import { openContent } from '../api/content/store.js';
import { openDatabase } from '../db/open.js';
import { OperatorError } from '../errors.js';
import { createLog, sendConsoleTo } from '../log.js';
import { lockFolder } from './folderLock.js';
import { takeOver } from './handOver.js';
import { runJob } from './jobs.js';
import { createServerImports } from './serverImports.js';

const POLL_MS = 500;
const GRACE_MS = 5000;

const LISTEN_FAULTS = {
  EADDRINUSE: (prefix) => `another program is using that port. Stop it, or set ${prefix}PORT.`,
  EACCES: (prefix) => `that port needs more privileges. Set ${prefix}PORT to 1024 or above.`,
  EADDRNOTAVAIL: (prefix) => `this machine has no such address. Check ${prefix}HOST.`,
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

/** `prefix` is how the names of this address's two settings begin. */
async function listen(app, options, prefix = '') {
  const { host, port } = options;
  const name = isIPv6(host) ? `[${host}]` : host;
  await app.listen(options).catch((error) => {
    if (!error.syscall) throw error;
    const cause =
      LISTEN_FAULTS[error.code]?.(prefix) ??
      `${error.message}. Check ${prefix}HOST and ${prefix}PORT.`;
    throw new OperatorError(`Cannot listen on ${name}:${port}: ${cause}`);
  });
  return `http://${name}:${app.server.address().port}`;
}

async function startMetrics(options, log) {
  const { metricsHost: host, metricsPort: port } = options.settings;
  if (port === undefined) return undefined;
  const metrics = (await import('../api/metrics.js')).createMetrics(options);
  log.info(`Serving metrics at ${await listen(metrics.app, { host, port }, 'METRICS_')}/metrics`);
  return metrics;
}

async function closeGracefully(app) {
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearTimeout(deadline);
}

async function serveFrom(database, settings, log, acceptJobs) {
  const { db, hasRoom } = database;
  const content = await openContent(db, { log, hasRoom });
  const signal = stopSignal();
  const imports = createServerImports({ database, settings, content, signal });
  const { isReady, run: runImport } = imports;

  const shared = { db, content, settings, clock: Date.now };
  const metrics = await startMetrics(shared, log);
  try {
    const app = await buildApp({ ...shared, log, metrics, isReady });
    const { host, port, isSample } = settings;
    const listenTextResolver = (url) => `Serving ${isSample ? 'sample' : 'real'} data at ${url}`;
    await listen(app, { host, port, listenTextResolver });
    const loops = [imports.keepFresh(), every(POLL_MS, signal, content.refresh)];
    acceptJobs(async (job, print) =>
      job.command === 'backup'
        ? (await import('./backup.js')).backUp(job, { database, settings }, print)
        : runJob(job, { db, settings, runImport }, print),
    );

    if (!signal.aborted) await once(signal, 'abort');
    await Promise.all([imports.stop(), closeGracefully(app), ...loops]);
  } finally {
    if (metrics) await closeGracefully(metrics.app);
  }
}

async function serveWithLock(settings, log) {
  const { dataDir, databaseUrl } = settings;
  // A job that arrives while the server is starting waits here.
  let acceptJobs;
  const jobRunner = new Promise((resolve) => (acceptJobs = resolve));
  const onCall = (line) => takeOver(line, async (...job) => (await jobRunner)(...job), settings);

  const lock = databaseUrl ? null : await lockFolder({ dataDir, command: 'serve', onCall });
  if (lock?.holder) {
    lock.holder.close();
    throw new OperatorError(
      `Another aptcal serve (process ${lock.holder.pid}) is using ${dataDir}. ` +
        'Stop it, choose another DATA_DIR, or set DATABASE_URL to run replicas.',
    );
  }
  let database;
  try {
    database = await openDatabase(settings);
    await serveFrom(database, settings, log, acceptJobs);
  } finally {
    await database?.close();
    lock?.release();
  }
}

/** Resolves to the exit code, once a signal has stopped the server. */
export async function serve(settings) {
  const log = createLog(settings);
  const restoreConsole = sendConsoleTo(log);
  // Why a server could not start is the command's own output, and stays plain.
  await serveWithLock(settings, log).finally(restoreConsole);
  log.info('Stopped.');
  return 0;
}
