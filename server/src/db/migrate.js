import path from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../errors.js';

const migrationsFolder = path.join(import.meta.dirname, 'migrations');
export const MIGRATIONS_TABLE = 'migrations';

/** drizzle-kit writes "public" into foreign keys, but sample data has a schema of its own. */
export const readMigrations = () =>
  readMigrationFiles({ migrationsFolder }).map((migration) => ({
    ...migration,
    sql: migration.sql.map((statement) => statement.replaceAll('"public".', '')),
  }));

/** Applies the migrations that the connection's current schema lacks, in one transaction. */
export async function migrate(db, known = readMigrations()) {
  const { rows } = await db.execute(
    sql`select current_schema() as schema, to_regclass(${MIGRATIONS_TABLE}) is not null as begun`,
  );
  const [{ schema, begun }] = rows;
  // With nothing to apply nothing is written, so that a server starts on a nearly full disk.
  if (begun && (await countApplied(db, known)) === known.length) return;
  // Drizzle's own session cannot begin inside a transaction, which a restore needs.
  const session = {
    execute: (query) => db.execute(query),
    all: async (query) => (await db.execute(query)).rows,
    transaction: (work) => db.transaction(work),
  };
  const place = { migrationsSchema: schema, migrationsTable: MIGRATIONS_TABLE };
  await db.dialect.migrate(known, session, place);
}

/** Refuses a database that has a migration which this version does not know. */
async function countApplied(db, known) {
  const { rows } = await db.execute(
    sql`select created_at from ${sql.identifier(MIGRATIONS_TABLE)}`,
  );
  const stamps = new Set(known.map(({ folderMillis }) => folderMillis));
  if (rows.some((row) => !stamps.has(Number(row.created_at)))) {
    throw new OperatorError(
      'The database was saved by a newer version of aptcal, and was left untouched. ' +
        'Install that version, or restore a backup made by this one.',
    );
  }
  return rows.length;
}
