import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { openSample } from '../../sample/index.js';
import { createPortal } from '../read/portal/index.js';
import { DEFAULT_LIMITS } from '../read/portal/transport.js';
import { isPublished, resolveComplexId } from '../store/complexes.js';
import { announcementDownloadsSource } from './announcementDownloads.js';
import { announcementFolderSource } from './announcementFolder.js';
import { dealsSource } from './deals.js';
import { entriesSource } from './entries.js';
import { feedSources } from './feeds.js';
import { findOperatorWarnings } from './operatorWarnings.js';
import { recomposeOutdated } from './recompose.js';
import { resultsSource } from './results.js';
import { runSource } from './runSource.js';

/** These build on the complexes that the feeds have published. */
const FOLLOWERS = [
  announcementFolderSource,
  announcementDownloadsSource,
  dealsSource,
  resultsSource,
];
/** These need not wait while the years that have ended are stored. */
const FOLLOWERS_OF_OPEN_COMPLEXES = [announcementDownloadsSource, dealsSource];

const runAll = async (context, sources) =>
  (await Promise.all(sources.map((source) => runSource(context, source)))).filter(Boolean);

async function settlesWithin(promise, milliseconds) {
  const timer = new AbortController();
  const late = sleep(milliseconds, false, { signal: timer.signal });
  return Promise.race([promise.then(() => true), late]).finally(() => timer.abort());
}

/** `current` resolves once a feed has published all but the complexes that ended long ago. */
function startFeed(context, source) {
  let onCurrent;
  const told = new Promise((resolve) => (onCurrent = resolve));
  const result = runAll({ ...context, onCurrent }, [source]);
  return { result, current: Promise.race([told, result]) };
}

/** A slow feed holds nobody up: the followers start without it, and run again once it is done. */
async function importAll(context, feedWaitMs) {
  await recomposeOutdated(context);
  // Entries come first, so that a change which the feeds bring now is the newer word.
  const entries = await runAll(context, [entriesSource]);
  const feeds = feedSources.map((source) => startFeed(context, source));
  const notices = Promise.all(feeds.map(({ result }) => result));
  const current = Promise.all(feeds.map((feed) => feed.current));

  async function follow() {
    if (!(await settlesWithin(current, feedWaitMs))) {
      await Promise.all([current, runAll(context, FOLLOWERS)]);
    }
    return Promise.all(
      FOLLOWERS.map(async (source) => {
        if (!FOLLOWERS_OF_OPEN_COMPLEXES.includes(source)) await notices;
        return runAll(context, [source]);
      }),
    );
  }
  return [...entries, ...(await Promise.all([notices, follow()])).flat(2)];
}

async function importLists(context) {
  await recomposeOutdated(context);
  return runAll(context, feedSources);
}

async function importOne(context, askedId) {
  const { db, report } = context;
  const forComplex = async () => ({ ...context, complexId: await resolveComplexId(db, askedId) });
  await recomposeOutdated(await forComplex());
  const feeds = await runAll(await forComplex(), feedSources);
  // The feeds may have shown that it is part of another complex.
  const resolved = await forComplex();
  const read = [...feeds, ...(await runAll(resolved, [entriesSource]))];
  if (await isPublished(db, resolved.complexId)) {
    return [...read, ...(await runAll(resolved, FOLLOWERS))];
  }
  const error = `No source gave a complex with the id ${askedId}`;
  report(error);
  return [...read, { name: askedId, ok: false, rows: 0, rejected: [], error }];
}

/**
 * One import: of notices announced since `from`, of one complex, of only the notice lists, or of
 * whatever is due. `exclusively(name, work)` takes turns with the imports that run beside this one.
 * With no key, an invented portal answers. `limits` overrides the client's, and under `reader` the reader's.
 */
export async function runImport({
  db,
  settings,
  now,
  from,
  complexId,
  report = () => {},
  limits,
  isScheduled,
  isListsOnly,
  exclusively = (_name, work) => work(),
}) {
  const inTurnHere = pLimit(1);
  const sample = settings.portalServiceKey ? null : await openSample({ db, now });
  const portalSettings = sample ? { portalServiceKey: 'no key' } : settings;
  const context = {
    db,
    settings,
    now,
    from,
    report,
    limits,
    isScheduled,
    isListsOnly,
    exclusively,
    isSample: Boolean(sample),
    sampleEntries: sample?.entries,
    // Sources read side by side, and take turns to publish.
    inTurn: (work) => inTurnHere(() => exclusively('publish', work)),
    portalFor: (source) =>
      createPortal({ db, now, source, limits, settings: portalSettings, send: sample?.send }),
  };
  const sources = isListsOnly
    ? await importLists(context)
    : complexId
      ? await importOne(context, complexId)
      : await importAll(context, limits?.feedWaitMs ?? DEFAULT_LIMITS.feedWaitMs);
  const { ofEntries, ofFiles } = await findOperatorWarnings(db, now);
  for (const warning of [...ofEntries, ...ofFiles]) report(`warning: ${warning}`);
  return { ok: sources.every(({ ok }) => ok), sources };
}
