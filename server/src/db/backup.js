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

/** Found, not listed, so that a new table cannot be left out. */
async function tableNames() {
  const folder = path.join(import.meta.dirname, 'schema');
  const modules = await Promise.all(
    readdirSync(folder)
      .filter((file) => !file.endsWith('.test.js'))
      .map((file) => import(pathToFileURL(path.join(folder, file)))),
  );
  const tables = modules.flatMap(Object.values).filter((value) => is(value, PgTable));
  return [...new Set(tables.map(getTableName))];
}

export const currentFormat = () => readMigrations().at(-1).folderMillis;

/**
 * Yields `{table, rows}` pages of every table as it was at one moment. `db` must be one connection.
 * The cursors outlive their transaction, so the embedded database is free while they are read.
 */
export async function* readPages(db) {
  const tables = await tableNames();
  const cursorOf = (table) => sql.identifier(`backup_${table}`);
  await db.transaction(
    async (tx) => {
      for (const table of tables) {
        await tx.execute(sql`
          declare ${cursorOf(table)} no scroll cursor with hold
          for select * from ${sql.identifier(table)}`);
      }
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  try {
    for (const table of tables) {
      const nextPage = () => db.execute(sql`fetch ${sql.raw(PAGE_SIZE)} from ${cursorOf(table)}`);
      for (let rows; (rows = (await nextPage()).rows).length;) yield { table, rows };
    }
  } finally {
    await db.execute('close all');
  }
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
