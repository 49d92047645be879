// The database as plain rows, which either kind of database can take in.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { OperatorError } from '../errors.js';
import { MIGRATIONS_TABLE, migrate, readMigrations } from './migrate.js';
import { readEndedSessions, settleRestoredAccounts } from './restoredAccounts.js';

// Small enough that handling one never keeps a request waiting.
const PAGE_SIZE = 200;
// No request writes their tables.
const IMPORTS_SCHEMAS = ['content.js', 'market.js', 'pipeline.js'];
// Of 8 KB, which a row of compressed JSON can unfold to many times.
const BLOCKS_AT_ONCE = 16;

const SCHEMA_FOLDER = path.join(import.meta.dirname, 'schema');

/** Found, not listed, so that a new table cannot be left out. */
async function tableNames(files = readdirSync(SCHEMA_FOLDER)) {
  const modules = await Promise.all(
    files
      .filter((file) => !file.endsWith('.test.js'))
      .map((file) => import(pathToFileURL(path.join(SCHEMA_FOLDER, file)))),
  );
  const tables = modules.flatMap(Object.values).filter((value) => is(value, PgTable));
  return [...new Set(tables.map(getTableName))];
}

export const currentFormat = () => readMigrations().at(-1).folderMillis;

const selectAsJson = (table) =>
  sql`select row_to_json(saved)::text as json from ${sql.identifier(table)} as saved`;

const readRows = async (db, query) => (await db.execute(query)).rows.map(({ json }) => json);

/** The cursors outlive their transaction, so the embedded database is free while they are read. */
async function* readAtOneMoment(db, tables) {
  const cursorOf = (table) => sql.identifier(`backup_${table}`);
  await db.transaction(
    async (tx) => {
      for (const table of tables) {
        await tx.execute(sql`
          declare ${cursorOf(table)} no scroll cursor with hold for ${selectAsJson(table)}`);
      }
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  try {
    for (const table of tables) {
      const nextPage = sql`fetch ${sql.raw(PAGE_SIZE)} from ${cursorOf(table)}`;
      for (let rows; (rows = await readRows(db, nextPage)).length;) yield { table, rows };
    }
  } finally {
    await db.execute('close all');
  }
}

/** A table that nobody is writing, in the order of its file. */
async function* readInPlace(db, table) {
  const {
    rows: [{ blocks }],
  } = await db.execute(sql`
    select (pg_relation_size(${table}) / current_setting('block_size')::int)::int as blocks`);
  for (let first = 0; first < blocks; first += BLOCKS_AT_ONCE) {
    const [from, to] = [first, first + BLOCKS_AT_ONCE].map((block) => `(${block},0)`);
    const inBlocks = sql`ctid >= ${from}::tid and ctid < ${to}::tid`;
    const rows = await readRows(db, sql`${selectAsJson(table)} where ${inBlocks}`);
    if (rows.length > 0) yield { table, rows };
  }
}

/**
 * Yields `{table, rows}` pages of every table as it was at one moment, each row as JSON text. `db`
 * must be one connection. A cursor copies its whole table in one step, which `areImportsPaused`
 * makes needless for the large ones.
 */
export async function* readPages(db, { areImportsPaused }) {
  const still = areImportsPaused ? await tableNames(IMPORTS_SCHEMAS) : [];
  const changing = (await tableNames()).filter((table) => !still.includes(table));
  yield* readAtOneMoment(db, changing);
  for (const table of still) yield* readInPlace(db, table);
}

/** The token secret alone, which every start makes, is nothing to lose. */
export async function holdsData(db) {
  for (const table of ['accounts', 'complexes']) {
    if (await db.$count(sql.identifier(table))) return true;
  }
  return false;
}

/** Replaces every table with `pages`, which were read in `format`. On a failure nothing changes. */
export async function replaceWithPages(db, format, pages) {
  const migrations = readMigrations();
  const reached = migrations.findIndex(({ folderMillis }) => folderMillis === format);
  if (reached < 0) {
    throw new OperatorError('The backup was made by a newer version of aptcal. Install that one.');
  }
  await db.transaction(async (tx) => {
    const ended = await readEndedSessions(tx);
    for (const table of [...(await tableNames()), MIGRATIONS_TABLE]) {
      await tx.execute(sql`drop table ${sql.identifier(table)}`);
    }
    await migrate(tx, migrations.slice(0, reached + 1));
    for await (const { table, rows } of pages) {
      const name = sql.identifier(table);
      await tx.execute(sql`
        insert into ${name}
        select * from jsonb_populate_recordset(null::${name}, ${JSON.stringify(rows)}::text::jsonb)`);
    }
    await migrate(tx, migrations);
    await settleRestoredAccounts(tx, ended);
  });
}
