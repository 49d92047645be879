import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle as onPostgres } from 'drizzle-orm/node-postgres';
import { drizzle as onPglite } from 'drizzle-orm/pglite';
import pg from 'pg';
import { migrate } from '../../src/db/migrate.js';

const ROOT = path.resolve(import.meta.dirname, '../../..');

/** Creating a PGlite database takes seconds, so an empty one is kept between runs. */
async function emptyPglite() {
  const { dependencies } = JSON.parse(await readFile(path.join(ROOT, 'package.json')));
  const file = path.join(ROOT, '.cache', `pglite-${dependencies['@electric-sql/pglite']}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(draft, dump.stream());
    await rename(draft, file);
  }
  return PGlite.create({ loadDataDir: new Blob([await readFile(file)]) });
}

/** Runs one statement on its own connection, and resolves to its rows. */
export async function queryOnce(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own on the PostgreSQL server at `serverUrl`. */
export async function createDatabase(serverUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => queryOnce(serverUrl, `drop database ${name} with (force)`) };
}

/** A database with no tables: on PGlite, or on the server that TEST_DATABASE_URL names. */
export async function openEmptyDatabase() {
  if (!process.env.TEST_DATABASE_URL) {
    const client = await emptyPglite();
    return { db: onPglite(client), close: () => client.close() };
  }
  const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
  const pool = new pg.Pool({ connectionString: url });
  const disconnections = [];
  pool.on('connect', (client) => disconnections.push(new Promise((end) => client.on('end', end))));
  async function close() {
    // The pool ends before its connections do, and dropping the database under them is an error.
    await Promise.all([pool.end(), ...disconnections]);
    await drop();
  }
  return { db: onPostgres(pool), close };
}

/** A fresh, migrated database, as `{db, close}`. */
export async function openTestDatabase() {
  const database = await openEmptyDatabase();
  await migrate(database.db);
  return database;
}
