// Modules are loaded when needed, since a job that is handed over needs almost none of them.
import { OperatorError, describeError } from '../errors.js';
import { readSettings, withEnvFile } from '../settings.js';
import { USAGE, UsageError, readJob } from './arguments.js';
import { lockFolder } from './folderLock.js';
import { handOver } from './handOver.js';

async function runHere(job, settings) {
  if (job.command === 'backup') return (await import('./backup.js')).backUpAlone(job, settings);
  if (job.command === 'restore') return (await import('./backup.js')).restore(job, settings);
  return (await import('./jobs.js')).runAlone(job, settings);
}

async function runOnce(job, settings) {
  const { dataDir, databaseUrl } = settings;
  const lock = databaseUrl ? null : await lockFolder({ dataDir, command: job.command });
  if (lock?.server && job.command === 'restore') {
    lock.server.close();
    throw new OperatorError(
      `aptcal serve (process ${lock.server.pid}) is using ${dataDir}. Stop it first.`,
    );
  }
  if (lock?.server) return handOver(lock.server, job, settings);
  try {
    return await runHere(job, settings);
  } finally {
    lock?.release();
  }
}

/** Resolves to the exit code: 0 for success, 1 for a failure, 2 for a mistake in the arguments. */
export async function main(args, env) {
  try {
    const job = await readJob(args);
    if (job.command === 'help') {
      console.log(USAGE);
      return 0;
    }
    const settings = readSettings(withEnvFile(env));
    if (job.command === 'serve') return await (await import('./serve.js')).serve(settings);
    return await runOnce(job, settings);
  } catch (error) {
    console.error(describeError(error));
    return error instanceof UsageError ? 2 : 1;
  }
}
