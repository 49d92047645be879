import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { addDays, kstDay } from '#core';
import { readContentVersion } from '../../db/contentVersion.js';
import { sourceRuns } from '../../db/schema/pipeline.js';
import { describeError, isDatabaseOutage, isDiskFull } from '../../errors.js';
import { openArchive } from './archive.js';
import { oldestListedDay } from './selection.js';
import { readSnapshot } from './snapshot.js';

/** Without the reasons, which may name the operator's files. `aptcal status` gives those. */
function readFreshness(db) {
  const { name, error, lastAttemptAt, lastSuccessAt, rows } = sourceRuns;
  const ok = sql`${error} is null and ${lastSuccessAt} is not null`;
  return db.select({ name, ok, lastAttemptAt, lastSuccessAt, rows }).from(sourceRuns).orderBy(name);
}

const stateAfter = (error) =>
  isDiskFull(error) ? 'disk_full' : isDatabaseOutage(error) ? 'unreachable' : 'failing';

/**
 * `{snapshot, archive, sources, isCurrent, database, refresh()}`. While the database cannot be read the
 * snapshot stays as it is, and `isCurrent` is false. `database` is `ok`, or says what is wrong.
 */
export async function openContent(
  db,
  { clock = Date.now, log = console, hasRoom = () => true } = {},
) {
  const inTurn = pLimit(1);
  const content = { database: 'ok', refresh: () => inTurn(reloadOrKeep) };

  function enter(database, problem) {
    if (database === content.database) return;
    content.database = database;
    if (problem) log.error(problem);
    else log.info('The database is back.');
  }

  function warnOfNewFailures(sources) {
    for (const { name, ok, lastAttemptAt } of content.sources ? sources : []) {
      const before = content.sources.find((source) => source.name === name);
      if (ok || before?.lastAttemptAt === lastAttemptAt) continue;
      log.warn(`The source ${name} could not be read. aptcal status says why.`);
    }
  }

  async function reload() {
    // Read first, so that /health never claims content that is not yet served.
    const sources = await readFreshness(db);
    if ((await readContentVersion(db)) !== content.snapshot?.version) {
      // A day more than the default reply holds, in case the clock is set back.
      const keptFrom = addDays(oldestListedDay(kstDay(clock())), -1);
      content.snapshot = await readSnapshot(db, keptFrom, content.snapshot);
      content.archive = openArchive(db, () => content.isCurrent);
    }
    warnOfNewFailures(sources);
    Object.assign(content, { sources, isCurrent: true });
    if (hasRoom()) enter('ok');
    else enter('disk_full', 'The disk of DATA_DIR is nearly full. Writes are refused meanwhile.');
  }

  const reloadOrKeep = () =>
    reload().catch((error) => {
      enter(
        stateAfter(error),
        `${describeError(error)}. The content last read is served meanwhile.`,
      );
      content.isCurrent = false;
    });

  await reload();
  return content;
}
