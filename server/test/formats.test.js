// Each file in formats/ holds invented rows of every table, as one released format saved them.
// The files never change: a new format must migrate them.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import * as core from '#core';
import { buildApp } from '../src/api/app.js';
import { migrate, readMigrations } from '../src/db/migrate.js';
import { readStatus } from '../src/pipeline/index.js';
import { publishComplexes } from '../src/pipeline/publish/publishComplexes.js';
import { readSettings } from '../src/settings.js';
import { openEmptyDatabase } from './support/database.js';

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

for (const file of readdirSync(FOLDER)) {
  test(`a database of format ${path.basename(file, '.json')} opens whole`, async (t) => {
    const { savedAt, phone, tables } = JSON.parse(readFileSync(path.join(FOLDER, file)));
    const now = Date.parse(savedAt);
    const { db, close } = await openEmptyDatabase();
    t.after(close);
    await restore(db, tables);
    await migrate(db);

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

    // The saved notices, findings and operator's entries still give the saved times.
    await db.transaction((tx) => publishComplexes(tx, ids, { now, isSample: true }));
    const timesOf = ({ schedule }) =>
      schedule.map(({ id, startAt, endAt }) => [id, startAt, endAt]);
    const { rows } = await db.execute('select schedule from complexes');
    assert.deepEqual(new Set(rows.map(timesOf)), new Set(tables.complexes.map(timesOf)));
  });
}
