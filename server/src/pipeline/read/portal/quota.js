// Calls are counted in the database, so that restarts and replicas share one allowance.
import { and, eq, sql, sum } from 'drizzle-orm';
import { portalCalls } from '../../../db/schema/pipeline.js';
import { QuotaError } from './errors.js';

const DEFAULT_DAILY_CALLS = 10_000;
const DAILY_CALLS = {
  ApplyhomeInfoDetailSvc: 40_000,
  ApplyhomeInfoCmpetRtSvc: 40_000,
  HWSPR02: 1000,
};

export function createQuota({ db, day, source }) {
  const record = (service, values, set) =>
    db
      .insert(portalCalls)
      .values({ day, service, source, ...values })
      .onConflictDoUpdate({
        target: [portalCalls.day, portalCalls.service, portalCalls.source],
        set,
      });

  async function readUse(service) {
    const [{ calls, refused }] = await db
      .select({ calls: sum(portalCalls.calls), refused: sql`bool_or(${portalCalls.refused})` })
      .from(portalCalls)
      .where(and(eq(portalCalls.day, day), eq(portalCalls.service, service)));
    return { calls: Number(calls), refused };
  }

  return {
    readUse,
    async spendCall(service) {
      const { calls, refused } = await readUse(service);
      if (refused || calls >= (DAILY_CALLS[service] ?? DEFAULT_DAILY_CALLS)) {
        throw new QuotaError();
      }
      await record(service, { calls: 1 }, { calls: sql`${portalCalls.calls} + 1` });
    },
    closeForToday: (service) => record(service, { calls: 0, refused: true }, { refused: true }),
  };
}

/** A Map from each source's name to the calls that it made on that day. */
export async function readCallsBySource(db, day) {
  const rows = await db
    .select({ source: portalCalls.source, calls: sum(portalCalls.calls) })
    .from(portalCalls)
    .where(eq(portalCalls.day, day))
    .groupBy(portalCalls.source);
  return new Map(rows.map(({ source, calls }) => [source, Number(calls)]));
}
