import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createAccountApi } from '../../src/services/account/accountApi';
import { backendAnswering } from '../testStore';
import { newNumber } from './device';
import { createStandIn } from './standIn';

const SERVER = path.join(__dirname, '../../../server/test/support/accountProcess.js');

/** The stand-in's shape, answered by the real routes and database in a process of their own. */
export async function startRealRoutes() {
  const child = fork(SERVER, { execArgv: [] });
  const exited = once(child, 'exit');
  await Promise.race([once(child, 'message'), exited]);
  if (!child.connected) throw new Error('The server did not start.');

  const waiting = [];
  let lastCode;
  child.on('message', (reply) => waiting[reply.id](reply));

  async function forward({ method, url, headers, data }) {
    const request = { method, url, headers: headers.toJSON(), payload: data };
    const reply = await new Promise((resolve) =>
      child.send({ id: waiting.push(resolve) - 1, request }),
    );
    lastCode = reply.code;
    return { status: reply.status, headers: reply.headers, data: reply.body };
  }

  return {
    lastCode: () => lastCode,
    routes: Object.fromEntries(Object.keys(createStandIn().routes).map((name) => [name, forward])),
    /** The server's clock moves on three hours with each code that it sends. */
    async letADayPass() {
      const api = createAccountApi(backendAnswering({ 'POST /auth/code': forward }));
      for (let codes = 0; codes < 9; codes++) await api.requestCode(newNumber());
    },
    stop() {
      child.disconnect();
      return exited;
    },
  };
}
