// Prometheus metrics, on a port of their own so that they are never public by accident.
import { kstDay, kstIso } from '#core';
import { and, gte, sql, sum } from 'drizzle-orm';
import Fastify from 'fastify';
import { Counter, Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { complexes } from '../db/schema/content.js';
import { portalCalls } from '../db/schema/pipeline.js';

const SECONDS_BUCKETS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];
const CODE_OUTCOMES = ['sent', 'failed', 'over_daily_limit'];

const readQuota = (db, now) =>
  db
    .select({
      service: portalCalls.service,
      calls: sum(portalCalls.calls).mapWith(Number),
      isRefused: sql`bool_or(${portalCalls.refused})`,
    })
    .from(portalCalls)
    .where(sql`${portalCalls.day} = ${kstDay(now)}`)
    .groupBy(portalCalls.service);

/** Those with a stage still to come whose hours no source has stated. */
const countWithoutHours = (db, now) =>
  db.$count(
    complexes,
    and(
      gte(complexes.lastDay, kstDay(now)),
      sql`${complexes.record} ->> 'status' <> 'cancelled'`,
      sql`exists (
        select from jsonb_array_elements(${complexes.schedule}) as item
        where item ->> 'hours' = 'assumed' and (item ->> 'endAt')::timestamptz > ${kstIso(now)}::timestamptz)`,
    ),
  );

/** Returns the function that brings these up to date from memory. */
function defineSourceMetrics(define, { content, clock }) {
  const age = define(Gauge, 'source_age_seconds', 'Time since its last successful read', 'source');
  const failing = define(Gauge, 'source_failing', '1 if its last read failed', 'source');
  const failures = define(Counter, 'source_failures_total', 'Failed reads', 'source');
  const countedAttempts = new Map();

  return () => {
    for (const { name, ok, lastAttemptAt, lastSuccessAt } of content.sources) {
      // An alert on the age must also fire for a source that was never read.
      age.labels(name).set(lastSuccessAt ? (clock() - Date.parse(lastSuccessAt)) / 1000 : Infinity);
      failing.labels(name).set(Number(!ok));
      failures.labels(name).inc(Number(!ok && countedAttempts.get(name) !== lastAttemptAt));
      countedAttempts.set(name, lastAttemptAt);
    }
  };
}

/** Returns the function that reads these. While the database is away they keep their values. */
function defineDatabaseMetrics(define, { db, content, clock }) {
  const isWritable = define(Gauge, 'database_ok', '0 while it is unreachable or its disk is full');
  const used = define(Gauge, 'portal_quota_used', 'Calls to the portal today, in KST', 'service');
  const refused = define(Gauge, 'portal_quota_refused', '1 once it said no more today', 'service');
  const withoutHours = define(
    Gauge,
    'open_complexes_without_hours',
    'Complexes with a coming stage whose hours are assumed',
  );

  async function read() {
    withoutHours.set(await countWithoutHours(db, clock()));
    const services = await readQuota(db, clock());
    for (const gauge of [used, refused]) gauge.reset();
    for (const { service, calls, isRefused } of services) {
      used.labels(service).set(calls);
      refused.labels(service).set(Number(isRefused));
    }
  }
  return async () => {
    isWritable.set(Number(content.database === 'ok'));
    if (content.isCurrent) await read().catch(() => isWritable.set(0));
  };
}

/** `{app, countRequest, countCode}`, where `app` answers `GET /metrics`. */
export function createMetrics({ db, content, clock, settings }) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const define = (Kind, name, help, ...labelNames) =>
    new Kind({
      name: `aptcal_${name}`,
      help,
      labelNames,
      registers: [registry],
      ...(Kind === Histogram && { buckets: SECONDS_BUCKETS }),
    });

  const requests = define(Counter, 'requests_total', 'Requests', 'method', 'route', 'status');
  const seconds = define(Histogram, 'request_duration_seconds', 'Time to answer', 'route');
  const codes = define(Counter, 'sign_in_codes_total', 'Sign-in codes asked for', 'outcome');
  // Present from the start, so that a rise from nothing shows as a rise.
  for (const outcome of CODE_OUTCOMES) codes.labels(outcome).inc(0);
  define(Gauge, 'sign_in_codes_daily_limit', 'SMS_DAILY_LIMIT').set(settings.smsDailyLimit);
  const updates = [defineSourceMetrics, defineDatabaseMetrics].map((defineGroup) =>
    defineGroup(define, { db, content, clock }),
  );

  const app = Fastify();
  app.get('/metrics', async (_request, reply) => {
    for (const update of updates) await update();
    reply.type(registry.contentType);
    return registry.metrics();
  });

  return {
    app,
    countCode: (outcome) => codes.labels(outcome).inc(),
    countRequest({ method, routeOptions }, status, milliseconds) {
      const route = routeOptions.url ?? 'none';
      requests.inc({ method, route, status });
      seconds.observe({ route }, milliseconds / 1000);
    },
  };
}
