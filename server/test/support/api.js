// The app in this process, on a test database that the test fills by hand.
import { eq } from 'drizzle-orm';
import { coveredDays } from '#core';
import { at } from '../../../core/testing/index.js';
import { buildApp } from '../../src/api/app.js';
import { openContent } from '../../src/api/content/store.js';
import { raiseContentVersion } from '../../src/db/contentVersion.js';
import { complexes, details } from '../../src/db/schema/content.js';
import { createLog } from '../../src/log.js';
import { readSettings } from '../../src/settings.js';

export function rowOf({ complex, items, revision = 0 }) {
  const range = coveredDays(items);
  return {
    id: complex.id,
    record: complex,
    schedule: items,
    unitTypes: [],
    firstDay: range?.from ?? null,
    lastDay: range?.to ?? null,
    revision,
  };
}

export const publish = (db, listings) =>
  db.transaction(async (tx) => {
    for (const row of listings.map(rowOf)) {
      await tx.delete(complexes).where(eq(complexes.id, row.id));
      await tx.insert(complexes).values(row);
    }
    await raiseContentVersion(tx);
  });

/**
 * Replaces all content with `listings`. `time.now` is the app's clock, and may be moved.
 * `logged` holds the lines of its log.
 */
export async function openApi(db, listings, { env = {}, ...options } = {}) {
  await db.delete(complexes);
  await db.delete(details);
  await publish(db, listings);
  const time = { now: at('2027-01-06 12:00') };
  const clock = () => time.now;
  const settings = readSettings(env);
  const logged = [];
  const log = createLog(settings, { write: (line) => logged.push(JSON.parse(line)) });
  const content = await openContent(db, { clock, log });
  const app = await buildApp({ db, clock, settings, log, content, ...options });
  return { app, content, time, logged, get: (url, headers) => app.inject({ url, headers }) };
}
