// Runs the server tests again on a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../server/test/support/postgres.js';
import { ROOT } from './tools.js';

const postgres = await startPostgres();
const { status } = spawnSync(process.execPath, ['scripts/test.js', 'server'], {
  cwd: ROOT,
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.close();
process.exit(status ?? 1);
