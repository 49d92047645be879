// The real `aptcal` command, in processes of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ON_PINNED_CLOCK } from './pinnedClock.js';

const BIN = path.resolve(import.meta.dirname, '../../bin/aptcal.js');
const PATIENCE_MS = 120_000;
// Benchmarks start servers here too, and measure them as shipped, on the real clock.
const NODE_FLAGS = process.argv[1].endsWith('.test.js') ? [ON_PINNED_CLOCK] : [];

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

export const makeTempDir = () => mkdtemp(path.join(tmpdir(), 'aptcal-'));

export const removeDir = (folder) => rm(folder, { recursive: true, force: true });

/** Resolves to the first truthy value of `look()`. */
export async function eventually(look) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(20)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Never came true: ${look}`);
}

/**
 * Starts the command with only the settings in `env`, so that a developer's own key or database
 * is never used. `ended` resolves to `{code, output}`.
 */
export function launch(args, env, bin = BIN, cwd = tmpdir()) {
  const { PATH, TZ } = process.env;
  const child = spawn(process.execPath, [...NODE_FLAGS, bin, ...args], {
    // Away from the checkout's .env file.
    cwd,
    env: { PATH, TZ, PORT: '0', ...env },
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => {
    running.delete(child);
    return { code, output };
  });
  function signal(name) {
    child.kill(name);
    return ended;
  }
  const hasEnded = () => !running.has(child);
  return { pid: child.pid, output: () => output, ended, hasEnded, signal };
}

export const runCommand = (args, env, cwd) => launch(args, env, BIN, cwd).ended;

/**
 * Starts `aptcal serve` on a free port and waits for /health, unless `waitForHealth` is false.
 * `run(args)` runs another command with the same settings, and resolves to `{code, output}`.
 * Without a DATA_DIR in `env` it gets a temporary one, which `stop()` removes and `kill()` leaves.
 */
export async function startServer({ env: given = {}, waitForHealth = true, bin } = {}) {
  const dataDir = given.DATA_DIR ?? (await makeTempDir());
  const env = { ...given, DATA_DIR: dataDir };
  const server = launch(['serve'], env, bin);
  const whileRunning = (look) =>
    eventually(() => {
      if (server.hasEnded()) throw new Error(`aptcal serve ended:\n${server.output()}`);
      return look();
    });

  const [, url] = await whileRunning(() =>
    server.output().match(/ data at (http[\w:/.[\]]+)[^\w:/.[\]]/),
  );
  if (waitForHealth) await whileRunning(async () => (await fetch(`${url}/health`)).ok);
  return {
    url,
    dataDir,
    pid: server.pid,
    output: server.output,
    run: (args) => launch(args, env, bin).ended,
    kill: () => server.signal('SIGKILL'),
    async stop() {
      const ending = await server.signal('SIGTERM');
      if (!given.DATA_DIR) await removeDir(dataDir);
      return ending;
    },
  };
}
