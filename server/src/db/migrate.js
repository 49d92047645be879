import path from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../errors.js';

const migrationsFolder = path.join(import.meta.dirname, 'migrations');
const migrationsTable = 'migrations';

/** drizzle-kit writes "public" into foreign keys, but sample data has a schema of its own. */
export const readMigrations = () =>
  readMigrationFiles({ migrationsFolder }).map((migration) => ({
    ...migration,
    sql: migration.sql.map((statement) => statement.replaceAll('"public".', '')),
  }));

/** Applies the migrations that the connection's current schema lacks, in one transaction. */
export async function migrate(db, known = readMigrations()) {
  const { rows } = await db.execute(
    sql`select current_schema() as schema, to_regclass(${migrationsTable}) is not null as begun`,
  );
  const [{ schema, begun }] = rows;
  if (begun) await refuseUnknownMigrations(db, known);
  await db.dialect.migrate(known, db.session, { migrationsSchema: schema, migrationsTable });
}

async function refuseUnknownMigrations(db, known) {
  const { rows } = await db.execute(sql`select created_at from ${sql.identifier(migrationsTable)}`);
  const stamps = new Set(known.map(({ folderMillis }) => folderMillis));
  if (rows.some((row) => !stamps.has(Number(row.created_at)))) {
    throw new OperatorError(
      'The database was saved by a newer version of aptcal, and was left untouched. ' +
        'Install that version, or restore a backup made by this one.',
    );
  }
}
