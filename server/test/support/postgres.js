// A throwaway PostgreSQL cluster on loopback, from Debian's binaries.
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const VERSIONS = '/usr/lib/postgresql';
const binaries = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : [])
  .map((version) => path.join(VERSIONS, version, 'bin'))
  .findLast((folder) => existsSync(path.join(folder, 'initdb')));

/** The `skip` option for a test that needs a PostgreSQL server. */
export const withoutPostgres = !binaries && 'PostgreSQL is absent: apt-get install postgresql';

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** `stop()` and `start()` keep the data and the address. `close()` removes the cluster. */
export async function startPostgres() {
  const folder = await mkdtemp(path.join(tmpdir(), 'aptcal-postgres-'));
  const owner = clusterOwner();
  if (owner.uid) await chown(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    promisify(execFile)(path.join(binaries, program), ['-D', 'data', ...args], {
      cwd: folder,
      ...owner,
    });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=off -c max_connections=300`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, 'start');
  const stop = () => run('pg_ctl', '-m', 'fast', 'stop');
  /** Sends `SIGSTOP` or `SIGCONT` to this cluster's processes. Their connections stay open. */
  function signal(name) {
    const [main] = readFileSync(path.join(folder, 'data/postmaster.pid'), 'utf8').split('\n');
    // The main process is held meanwhile, or a child could be gone between the list and its signal.
    process.kill(Number(main), 'SIGSTOP');
    while (!/\) T /.test(readFileSync(`/proc/${main}/stat`, 'utf8')));
    const children = readFileSync(`/proc/${main}/task/${main}/children`, 'utf8').match(/\d+/g);
    for (const child of children) process.kill(Number(child), name);
    process.kill(Number(main), name);
  }
  async function close() {
    if (existsSync(path.join(folder, 'data/postmaster.pid'))) await stop();
    await rm(folder, { recursive: true });
  }

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, signal, close };
}
