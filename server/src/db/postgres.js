import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError, causeOf, isDatabaseOutage, keyIsMissing } from '../errors.js';
import { migrate } from './migrate.js';

const SAMPLE_SCHEMA = 'aptcal_sample';

// A server that freezes keeps its connections open, so only a time-out shows that it is gone.
const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUTS_MS = { requests: 5000, imports: 120_000, upkeep: 3_600_000 };

/**
 * A pool on the PostgreSQL server, whose queries have the time that their `purpose` needs. Sample
 * data is in a schema that real data never shares.
 */
export function connectPostgres({ databaseUrl, isSample }, purpose = 'imports') {
  const options = {
    connectionString: databaseUrl,
    fallback_application_name: 'aptcal',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...options,
    query_timeout: QUERY_TIMEOUTS_MS[purpose],
    // An idle connection to a frozen server must not keep the process from ending.
    allowExitOnIdle: true,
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
      const { rows } = await client.query({
        text: 'select pg_try_advisory_lock(hashtext($1)) as won',
        values: key,
        query_timeout: CONNECT_TIMEOUT_MS,
      });
      const hasWaited = !rows[0].won;
      if (hasWaited) {
        onWait?.();
        await client.query('select pg_advisory_lock(hashtext($1))', key);
      }
      return await work({ hasWaited });
    } finally {
      const deadline = setTimeout(() => client.connection.stream.destroy(), CONNECT_TIMEOUT_MS);
      await client.end();
      clearTimeout(deadline);
    }
  }

  async function onOneConnection(work) {
    const client = await pool.connect();
    let isLost = false;
    // After a time-out the statement may still be running, so nothing more may follow it.
    const query = (...args) =>
      client.query(...args).catch((error) => {
        isLost ||= isDatabaseOutage(error);
        if (isLost) client.connection.stream.destroy();
        throw error;
      });
    try {
      return await work(drizzle({ client: { query } }));
    } finally {
      client.release(isLost);
    }
  }

  const db = drizzle(pool);
  // Drizzle never returns a connection whose BEGIN fails, so outages would use the pool up.
  db.transaction = (...args) => onOneConnection((one) => one.transaction(...args));

  return { db, exclusively, onOneConnection, close: () => pool.end() };
}

/** A dropped connection fails the queries on it, and would end the process if nobody listened. */
function reportedByNextQuery() {}

async function refuseSampleBesideReal(settings) {
  const { db, close } = connectPostgres({ ...settings, isSample: false }, 'requests');
  const { rows } = await db
    .execute(`select to_regclass('account_secret') is not null as found`)
    .finally(close);
  if (rows[0].found) throw keyIsMissing('the database', 'DATA_DIR, with DATABASE_URL unset');
}

/** Migrations, backups and restores get a pool of their own, since they may take minutes. */
export async function openPostgres(settings) {
  const upkeep = connectPostgres(settings, 'upkeep');
  try {
    if (settings.isSample) await refuseSampleBesideReal(settings);
    await upkeep.exclusively('migration', async () => {
      if (settings.isSample)
        await upkeep.db.execute(`create schema if not exists ${SAMPLE_SCHEMA}`);
      await migrate(upkeep.db);
    });
  } catch (error) {
    await upkeep.close();
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The database at DATABASE_URL cannot be opened: ${causeOf(error)}`);
  }
  const { db, close } = connectPostgres(settings, 'requests');
  return {
    db,
    onOneConnection: upkeep.onOneConnection,
    close: () => Promise.all([close(), upkeep.close()]),
  };
}
