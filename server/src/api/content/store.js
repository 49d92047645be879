import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { readContentVersion } from '../../db/contentVersion.js';
import { sourceRuns } from '../../db/schema/pipeline.js';
import { describeError } from '../../errors.js';
import { readSnapshot } from './snapshot.js';

/** Without the reasons, which may name the operator's files. `aptcal status` gives those. */
function readFreshness(db) {
  const { name, error, lastAttemptAt, lastSuccessAt, rows } = sourceRuns;
  const ok = sql`${error} is null and ${lastSuccessAt} is not null`;
  return db.select({ name, ok, lastAttemptAt, lastSuccessAt, rows }).from(sourceRuns).orderBy(name);
}

/**
 * `{snapshot, sources, isCurrent, refresh()}`. While the database is away the snapshot stays as it
 * is, and `isCurrent` is false.
 */
export async function openContent(db) {
  const inTurn = pLimit(1);
  const content = { refresh: () => inTurn(reloadOrKeep) };

  async function reload() {
    // Read first, so that /health never claims content that is not yet served.
    const sources = await readFreshness(db);
    if ((await readContentVersion(db)) !== content.snapshot?.version) {
      content.snapshot = await readSnapshot(db, content.snapshot);
    }
    if (content.isCurrent === false) console.log('The database is back.');
    Object.assign(content, { sources, isCurrent: true });
  }

  const reloadOrKeep = () =>
    reload().catch((error) => {
      if (content.isCurrent) {
        console.error(`${describeError(error)}\nThe content last read is served meanwhile.`);
      }
      content.isCurrent = false;
    });

  await reload();
  return content;
}
