// The imports of a running server: those on its timers, and those that are handed to it.
import { setTimeout as sleep } from 'node:timers/promises';
import { describeError } from '../errors.js';
import { createImporter } from './importer.js';
import { describeImport } from './jobs.js';

/** `{run, isReady, keepFresh, stop}`. `keepFresh()` resolves once `signal` has aborted. */
export function createServerImports({ database, settings, content, signal }) {
  const importer = createImporter({ database, settings });
  const run = (job, print) => importer.run(job, print).finally(content.refresh);

  // Real sources can take minutes, so what the first of them publishes is served at once.
  // The sample takes a moment, and is shown whole.
  const hadContent = content.snapshot.bundles.length > 0;
  let hasImported = false;
  const isReady = () =>
    hadContent || hasImported || (!settings.isSample && content.snapshot.bundles.length > 0);

  async function importNow() {
    try {
      const result = await run({ isScheduled: true }, console.log);
      if (result) console.log(describeImport(result));
    } catch (error) {
      console.error(describeError(error));
    }
    hasImported = !signal.aborted;
  }
  // Each replica has this timer, and the portal's quota is for all of them together.
  const isFresh = ({ lastAttemptAt }) =>
    Date.now() - Date.parse(lastAttemptAt) < settings.importIntervalMs;
  const isImportDue = () => !(content.sources.length && content.sources.every(isFresh));

  async function keepFresh() {
    await importNow();
    while (await sleep(settings.importIntervalMs, true, { signal }).catch(() => false)) {
      if (isImportDue()) await importNow();
    }
  }

  return { run, isReady, keepFresh, stop: importer.stop };
}
