// The lock on DATA_DIR is a listening socket, so it dies with its process and never needs a timeout.
// Each process listens under a name of its own and then calls on every other name. Of two that
// start together at least one finds the other, so two never both hold the folder.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../errors.js';

const SOCKETS = 'run';
const GREETING_TIMEOUT_MS = 15_000;

/** JSON lines over a socket. `receive()` resolves to null once the other side has gone. */
function lineTo(socket) {
  const reader = createInterface({ input: socket });
  const lines = reader[Symbol.asyncIterator]();
  const hangUp = () => reader.close();
  socket.on('error', hangUp).on('close', hangUp);
  return {
    send: (message) => socket.write(`${JSON.stringify(message)}\n`),
    receive: () =>
      lines.next().then(
        ({ value }) => (value ? JSON.parse(value) : null),
        () => null,
      ),
    close: () => socket.end(),
  };
}

/** Resolves to the connection, or to null where a process that has ended left its socket. */
async function callOn(file) {
  const socket = connect(file);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (!['ECONNREFUSED', 'ECONNRESET', 'ENOENT'].includes(error.code)) throw error;
    rmSync(file, { force: true });
    return null;
  }
}

async function findRival(ownFile) {
  for (const name of readdirSync(SOCKETS)) {
    const file = path.join(SOCKETS, name);
    const socket = file !== ownFile && name.endsWith('.sock') && (await callOn(file));
    if (socket) return socket;
  }
  return null;
}

async function awaitGreeting(socket, line) {
  const timer = setTimeout(() => socket.destroy(), GREETING_TIMEOUT_MS);
  const greeting = await line.receive();
  clearTimeout(timer);
  if (greeting || socket.readableEnded || socket.errored) return greeting;
  throw new OperatorError(`The process that is using ${process.cwd()} does not answer.`);
}

async function attempt(command, onCall) {
  const ownFile = path.join(SOCKETS, `${randomUUID()}.sock`);
  const callers = new Set();
  let isHeld = false;
  const server = createServer((socket) => {
    if (!isHeld) return socket.destroy();
    callers.add(socket.on('close', () => callers.delete(socket)));
    const line = lineTo(socket);
    line.send({ command, pid: process.pid });
    onCall?.(line);
  });
  function release() {
    server.close();
    for (const socket of callers) socket.destroySoon();
  }

  await once(server.listen(ownFile), 'listening');
  const rival = await findRival(ownFile);
  // A rival that called between our bind and our listen took our socket for a dead one.
  isHeld = !rival && existsSync(ownFile);
  if (isHeld) return { release };
  release();
  if (!rival) return null;
  const line = lineTo(rival);
  const holder = await awaitGreeting(rival, line);
  return holder && { holder, line };
}

/**
 * Resolves to `{release}`, or to `{holder}` with an open line if the folder is held by one of the
 * commands in `handsTo`. Any other is waited for. While it is held, `onCall` gets each caller's line.
 */
export async function lockFolder({ dataDir, command, onCall, handsTo = ['serve'] }) {
  try {
    mkdirSync(path.join(dataDir, SOCKETS), { recursive: true, mode: 0o700 });
    // A socket's path holds about 100 bytes, so it is given relative to the folder.
    process.chdir(dataDir);
    for (;;) {
      const { release, holder, line } = (await attempt(command, onCall)) ?? {};
      if (release) return { release };
      if (handsTo.includes(holder?.command)) return { holder: { ...holder, ...line } };
      if (holder) {
        console.log(`Waiting for aptcal ${holder.command} (process ${holder.pid}) to finish.`);
        await line.receive();
      }
      await sleep(Math.random() * 100);
    }
  } catch (error) {
    if (!error.syscall) throw error;
    throw new OperatorError(`DATA_DIR (${dataDir}) cannot be used: ${error.message}`);
  }
}
