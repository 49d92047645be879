// The imports of a running server: those on its timers, and those that are handed to it.
import { setTimeout as sleep } from 'node:timers/promises';
import { describeError } from '../errors.js';
import { LANES, createImporter, laneOf } from './importer.js';
import { findDueJob } from './importTimes.js';
import { describeImport } from './jobs.js';

const CHECK_EVERY_MS = 500;

/** `{run, isReady, keepFresh, stop}`. `keepFresh()` resolves once `signal` has aborted. */
export function createServerImports({ database, settings, content, signal }) {
  const importer = createImporter({ database, settings });
  const lanes = Object.fromEntries(LANES.map((name) => [name, { startedAt: 0, running: 0 }]));

  async function run(job, print) {
    const lane = lanes[laneOf(job)];
    lane.startedAt = Date.now();
    lane.running++;
    try {
      return await importer.run(job, print).finally(content.refresh);
    } finally {
      lane.running--;
    }
  }

  // Real sources can take minutes, so what the first of them publishes is served at once.
  // The sample takes a moment, and is shown whole.
  const hadContent = content.snapshot.total > 0;
  let hasImported = false;
  const isReady = () =>
    hadContent || hasImported || (!settings.isSample && content.snapshot.total > 0);

  async function runScheduled(job) {
    try {
      // The lists are read so often that only their failures are worth a line.
      const result = await run(job, job.isListsOnly ? () => {} : console.log);
      if (result && !(job.isListsOnly && result.ok)) console.log(describeImport(result));
    } catch (error) {
      console.error(describeError(error));
    }
    hasImported ||= !job.isListsOnly && !signal.aborted;
  }

  async function keepFresh() {
    const underWay = new Set();
    let job = { isScheduled: true };
    do {
      if (job) {
        const running = runScheduled(job).finally(() => underWay.delete(running));
        underWay.add(running);
      }
      await sleep(CHECK_EVERY_MS, null, { signal }).catch(() => {});
      const intervalMs = settings.importIntervalMs;
      job = findDueJob({ now: Date.now(), sources: content.sources, lanes, intervalMs });
    } while (!signal.aborted);
    await Promise.all(underWay);
  }

  return { run, isReady, keepFresh, stop: importer.stop };
}
