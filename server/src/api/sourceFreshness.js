// How old each source's data is. It travels in a header, so that the records and their ETags stay
// as they are when only the time of a read changes.
import { HOUR } from '#core';

const STALE_AFTER = 6 * HOUR;

/** The pipeline's sources behind each name. All but `deals` are also how complexes' ids begin. */
const RUNS_OF = {
  applyhome: /^applyhome-/,
  lh: /^lh$/,
  myhome: /^myhome-/,
  manual: /^operator-files$/,
  deals: /^deals$/,
};

function freshnessOf(runs, staleBefore) {
  // A source is as old as its oldest feed. A feed that was never read has given nothing to age.
  const [readAt = null] = runs.flatMap(({ lastSuccessAt }) => lastSuccessAt ?? []).sort();
  const hasFailed = runs.some(({ ok }) => !ok);
  return { readAt, isStale: readAt ? Date.parse(readAt) < staleBefore : hasFailed, hasFailed };
}

/** Adds `X-Sources` to every reply of `scope`, a 304 included. */
export function sendSourceFreshness(scope, { content, clock, settings }) {
  const staleAfter = Math.max(STALE_AFTER, 2 * settings.importIntervalMs);
  let latest = {};

  function describe(sources, now) {
    const entries = Object.entries(RUNS_OF).map(([source, pattern]) => {
      const runs = sources.filter(({ name }) => pattern.test(name));
      return [source, freshnessOf(runs, now - staleAfter)];
    });
    return JSON.stringify(Object.fromEntries(entries));
  }

  scope.addHook('onSend', (_request, reply, _body, done) => {
    const { sources } = content;
    const now = clock();
    if (latest.sources !== sources || Math.abs(now - latest.now) >= 1000) {
      latest = { sources, now, header: describe(sources, now) };
    }
    reply.header('x-sources', latest.header);
    done();
  });
}
