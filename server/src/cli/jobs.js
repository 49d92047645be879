import { kstDay, kstTime } from '#core';
import { openDatabase } from '../db/open.js';
import { createImporter } from './importer.js';

const when = (value) => {
  if (!value) return 'never';
  const instant = new Date(value).getTime();
  return `${kstDay(instant)} ${kstTime(instant)} KST`;
};

const sourceLines = (source) => [
  `${source.name}: last success ${when(source.lastSuccessAt)}, ${source.rows} rows, ` +
    `${source.rejected.length} rejected, ${source.callsToday} calls today`,
  ...(source.error ? [`  failed at ${when(source.lastAttemptAt)}: ${source.error}`] : []),
  ...source.rejected.map(({ id, reason }) => `  rejected ${id}: ${reason}`),
  ...source.warnings.map((warning) => `  warning: ${warning}`),
];

async function showStatus({ db, settings }, print) {
  const { readStatus } = await import('../pipeline/index.js');
  const { sources, missingAnnouncements, warnings } = await readStatus({ db, now: Date.now() });
  if (settings.isSample) print('Sample data: PORTAL_SERVICE_KEY is not set.');
  if (!sources.length) print('Nothing has been imported yet. Run aptcal import.');
  for (const line of sources.flatMap(sourceLines)) print(line);
  for (const warning of warnings) print(`warning: ${warning}`);
  if (missingAnnouncements.length) {
    print('Open complexes with no announcement. Save each as DATA_DIR/notices/<id>.pdf:');
    for (const { id, name } of missingAnnouncements) print(`  ${id}  ${name}`);
  }
  return 0;
}

export function describeImport({ ok, sources }) {
  if (ok) return 'Import finished: every source was read.';
  const failed = sources.filter((source) => !source.ok).map(({ name }) => name);
  return `Import failed for ${failed.join(', ')}. What was read before is kept.`;
}

/** Runs `import` or `status`, and resolves to its exit code. */
export async function runJob(job, { db, settings, runImport }, print) {
  if (job.command === 'status') return showStatus({ db, settings }, print);
  const result = await runImport(job, print);
  print(describeImport(result));
  return result.ok ? 0 : 1;
}

/** Runs a job in this process, where no server takes it over. */
export async function runAlone(job, settings, guests) {
  const database = await openDatabase(settings);
  try {
    const runImport = createImporter({ database, settings }).run;
    const run = (one, print) => runJob(one, { db: database.db, settings, runImport }, print);
    return await guests.during(run, () => run(job, console.log));
  } finally {
    await database.close();
  }
}
