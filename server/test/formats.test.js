// Each file in formats/ holds invented rows of every table, as one released format saved them.
// The files never change: a new format must migrate them.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import * as v from 'valibot';
import * as core from '#core';
import { buildApp } from '../src/api/app.js';
import { migrate, readMigrations } from '../src/db/migrate.js';
import { complexes } from '../src/db/schema/content.js';
import { noticeResults } from '../src/db/schema/market.js';
import { findings, notices } from '../src/db/schema/pipeline.js';
import { COMPOSITION_VERSION } from '../src/pipeline/compose/composeComplex.js';
import { readStatus, runImport } from '../src/pipeline/index.js';
import { publishComplexes } from '../src/pipeline/publish/publishComplexes.js';
import { FactsSchema } from '../src/pipeline/read/facts/schema.js';
import { FindingsSchema } from '../src/reader/index.js';
import { readSettings } from '../src/settings.js';
import { openEmptyDatabase } from './support/database.js';
import { startInventedPortal } from './support/inventedPortal.js';
import { makeTempDir, removeDir } from './support/server.js';

const FOLDER = path.join(import.meta.dirname, 'formats');
const SCHEMAS = {
  complexes: core.ComplexSchema,
  schedule: core.ScheduleItemSchema,
  benchmarks: core.BenchmarkSchema,
  'past-results': core.PastResultSchema,
  summaries: core.SummarySchema,
  'score-tables': core.ScoreTableSchema,
};

async function columnsIn(db) {
  const { rows } = await db.execute(`
    select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and table_name <> 'migrations'`);
  return rows.map(({ name }) => name).sort();
}

/** Migrates only as far as the format that has exactly these columns, and puts the rows in. */
async function restore(db, tables) {
  const saved = Object.entries(tables)
    .flatMap(([table, [row]]) => Object.keys(row).map((column) => `${table}.${column}`))
    .sort();
  const migrations = readMigrations();
  for (let count = 1; count <= migrations.length; count++) {
    await migrate(db, migrations.slice(0, count));
    if (String(await columnsIn(db)) === String(saved)) break;
  }
  assert.deepEqual(await columnsIn(db), saved);
  for (const [name, rows] of Object.entries(tables)) {
    const table = sql.identifier(name);
    const records = sql`jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::jsonb)`;
    await db.execute(sql`insert into ${table} select * from ${records}`);
  }
}

/** The saved database, migrated. `change` may edit its rows first. */
async function openSaved(t, file, change) {
  const { savedAt, phone, tables } = JSON.parse(readFileSync(path.join(FOLDER, file)));
  change?.(tables);
  const { db, close } = await openEmptyDatabase();
  t.after(close);
  await restore(db, tables);
  await migrate(db);
  return { db, now: Date.parse(savedAt), phone, tables };
}

for (const file of readdirSync(FOLDER)) {
  test(`a database of format ${path.basename(file, '.json')} opens whole`, async (t) => {
    const { db, now, phone, tables } = await openSaved(t, file);

    for (const [name, rows] of Object.entries(tables)) {
      assert.equal(await db.$count(sql.identifier(name)), rows.length, name);
    }
    assert.equal((await readStatus({ db, now })).sources[0].name, tables.source_runs[0].name);

    const sendSms = t.mock.fn();
    const app = await buildApp({
      db,
      clock: () => now + core.DAY,
      settings: readSettings({}),
      sendSms,
    });
    const ids = tables.complexes.map(({ id }) => id);
    for (const [kind, schema] of Object.entries(SCHEMAS)) {
      v.parse(
        v.pipe(v.array(schema), v.nonEmpty()),
        (await app.inject(`/${kind}?complexId=${ids}`)).json(),
      );
    }

    const post = async (url, payload) =>
      (await app.inject({ method: 'POST', url, payload })).json();
    await post('/auth/code', { phone });
    const [code] = sendSms.mock.calls[0].arguments[0].text.match(/\d{6}/);
    const { token, userId } = await post('/auth/verify', { phone, code });
    const watch = await app.inject({
      url: '/watch',
      headers: { authorization: `Bearer ${token}` },
    });
    assert.deepEqual(
      watch.json(),
      tables.accounts[0].stars.map((star) => ({ ...star, userId })),
    );

    for (const { facts } of await db.select().from(notices)) v.parse(FactsSchema, facts);
    for (const { content } of await db.select().from(findings)) v.parse(FindingsSchema, content);

    // The saved notices, findings and operator's entries still give the saved times.
    await db.transaction((tx) => publishComplexes(tx, ids, { now, isSample: true }));
    const timesOf = ({ schedule }) =>
      schedule.map(({ id, startAt, endAt }) => [id, startAt, endAt]);
    const { rows } = await db.execute('select schedule from complexes');
    assert.deepEqual(new Set(rows.map(timesOf)), new Set(tables.complexes.map(timesOf)));
  });
}

test("release 1.0's titles, downloads and results are made ready for this one", async (t) => {
  const { db } = await openSaved(t, '1.json', ({ announcements }) =>
    announcements.push({ ...announcements[0], origin: 'download' }),
  );
  for (const { facts, clues } of await db.select().from(notices))
    assert.equal(clues.name, facts.name);
  const read = await db.select().from(findings).orderBy(findings.origin);
  assert.deepEqual(
    read.map(({ origin, version, content }) => [origin, version, Boolean(content)]),
    [
      ['download', null, true],
      ['folder', '1 invented', true],
    ],
  );
  assert.equal((await db.select().from(noticeResults))[0].readOn, '2000-01-01');
});

const [SALE, RENTAL] = ['applyhome-9270108000', 'lh-9261228003'];

/** Release 1.0's database as a real installation's, with the sale's contract composed otherwise. */
async function upgradeWithPortalDown(t, change) {
  const { db, now } = await openSaved(t, '1.json', (tables) => {
    for (const { record } of tables.complexes) record.sample = false;
    tables.complexes.find(({ id }) => id === SALE).schedule.pop();
    change?.(tables);
  });
  const [portal, dataDir] = await Promise.all([startInventedPortal(), makeTempDir()]);
  t.after(() => Promise.all([portal.close(), removeDir(dataDir)]));
  portal.fault = () => ({ status: 503 });
  return {
    complex: async (id) => (await db.select().from(complexes).where(eq(complexes.id, id)))[0],
    /** Resolves to what the import printed. */
    async run() {
      const printed = [];
      const { ok } = await runImport({
        db,
        now: now + core.HOUR,
        settings: { portalServiceKey: 'a key', portalBaseUrl: portal.url, dataDir },
        limits: { retryDelaysMs: [], minSitePauseMs: 0 },
        report: (line) => printed.push(line),
      });
      assert.equal(ok, false);
      return printed.join('\n');
    },
  };
}

test('after an upgrade, stored complexes are composed again once, with the portal down', async (t) => {
  const { complex, run } = await upgradeWithPortalDown(t);
  const [sale, rental] = [await complex(SALE), await complex(RENTAL)];
  assert.match(await run(), /Composing 2 stored complexes again/);

  const { schedule, revision } = await complex(SALE);
  assert.deepEqual(schedule.slice(0, -1), sale.schedule);
  assert.equal(schedule.at(-1).endAt, '2027-01-12T17:00:00+09:00');
  assert.equal(revision, sale.revision + 1);
  // A schedule that comes out the same keeps its revision, though the record gains fields.
  const recomposed = await complex(RENTAL);
  assert.deepEqual(
    { ...recomposed, record: rental.record },
    { ...rental, compositionVersion: COMPOSITION_VERSION },
  );
  assert.deepEqual([recomposed.record.dong, recomposed.record.areaMaxM2], ['부평동', 36.8]);
  assert.doesNotMatch(await run(), /Composing/);
});

test('a complex that cannot be composed again is kept, and holds up no other', async (t) => {
  const { complex, run } = await upgradeWithPortalDown(t, (tables) => {
    tables.notices.find(({ id }) => id === RENTAL).facts.housingType = 'castle';
  });
  const rental = await complex(RENTAL);
  const warning = new RegExp(`${RENTAL} stays as it was: record.housingType`);
  assert.match(await run(), warning);
  assert.deepEqual(await complex(RENTAL), rental);
  assert.equal((await complex(SALE)).schedule.at(-1).stage, 'contract');
  assert.match(await run(), warning);
});
