// Modules are loaded when needed, since a job that is handed over needs almost none of them.
import { OperatorError, describeError } from '../errors.js';
import { readSettings, withEnvFile } from '../settings.js';
import { USAGE, UsageError, readJob } from './arguments.js';
import { lockFolder } from './folderLock.js';
import { createGuests, handOver } from './handOver.js';

async function runHere(job, settings, guests) {
  if (job.command === 'backup') return (await import('./backup.js')).backUpAlone(job, settings);
  if (job.command === 'restore') return (await import('./backup.js')).restore(job, settings);
  return (await import('./jobs.js')).runAlone(job, settings, guests);
}

async function runOnce(job, settings) {
  const { dataDir, databaseUrl } = settings;
  // A whole import can take minutes, so it takes over the import of one complex, as a server does.
  const guests = createGuests(settings);
  const command = job.complexId ? 'import --complex' : job.command;
  const handsTo = job.complexId ? ['serve', 'import'] : ['serve'];
  const { holder, release } = databaseUrl
    ? {}
    : await lockFolder({ dataDir, command, handsTo, onCall: guests.admit });
  if (!holder) return runHere(job, settings, guests).finally(release);
  if (job.command === 'restore') {
    holder.close();
    throw new OperatorError(
      `aptcal serve (process ${holder.pid}) is using ${dataDir}. Stop it first.`,
    );
  }
  const exitCode = await handOver(holder, job, settings);
  if (exitCode !== null) return exitCode;
  if (holder.command !== 'serve') return runOnce(job, settings);
  throw new OperatorError(
    'The server stopped before the job was done. What it had saved is kept: run the command again.',
  );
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
