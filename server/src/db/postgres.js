import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError, causeOf } from '../errors.js';
import { migrate } from './migrate.js';

const SAMPLE_SCHEMA = 'aptcal_sample';

/** A pool on the PostgreSQL server. Sample data is in a schema that real data never shares. */
export function connectPostgres({ databaseUrl, isSample }) {
  const options = {
    connectionString: databaseUrl,
    fallback_application_name: 'aptcal',
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...options,
    async onConnect(client) {
      client.on('error', reportedByNextQuery);
      if (isSample) await client.query(`set search_path to ${SAMPLE_SCHEMA}`);
    },
  });
  pool.on('error', reportedByNextQuery);

  /**
   * Runs `work({hasWaited})` while no other process runs work of that name. The lock goes with
   * its connection, whose loss is left to end the thread: another process may have the lock now.
   */
  async function exclusively(name, work, onWait) {
    const key = [`aptcal ${isSample ? 'sample' : 'real'} ${name}`];
    const client = new pg.Client(options);
    await client.connect();
    try {
      const { rows } = await client.query('select pg_try_advisory_lock(hashtext($1)) as won', key);
      const hasWaited = !rows[0].won;
      if (hasWaited) {
        onWait?.();
        await client.query('select pg_advisory_lock(hashtext($1))', key);
      }
      return await work({ hasWaited });
    } finally {
      await client.end();
    }
  }

  const db = drizzle(pool);
  // Drizzle never returns a connection whose BEGIN fails, so outages would use the pool up.
  db.transaction = async (...args) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(...args);
    } finally {
      client.release();
    }
  };

  return { db, exclusively, close: () => pool.end() };
}

/** A dropped connection fails the queries on it, and would end the process if nobody listened. */
function reportedByNextQuery() {}

export async function openPostgres(settings) {
  const { db, exclusively, close } = connectPostgres(settings);
  try {
    await exclusively('migration', async () => {
      if (settings.isSample) await db.execute(`create schema if not exists ${SAMPLE_SCHEMA}`);
      await migrate(db);
    });
  } catch (error) {
    await close();
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The database at DATABASE_URL cannot be opened: ${causeOf(error)}`);
  }
  return { db, close };
}
