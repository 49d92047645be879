import { setImmediate as letOthersIn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { tooManyWaiting } from './errors.js';

/**
 * Makes the requests of `scope` queue, for routes that keep the thread busy. However many arrive
 * together, only `atOnce` are worked on, and other routes are answered between them.
 */
export function takeTurns(scope, { atOnce = 4, mostWaiting = 1000 } = {}) {
  const inTurn = pLimit(atOnce);
  scope.decorateRequest('endTurn', null);

  scope.addHook('preHandler', (request, reply, handle) => {
    if (inTurn.pendingCount >= mostWaiting) return handle(tooManyWaiting());
    inTurn(async () => {
      await letOthersIn();
      // Nobody is left to read the answer.
      if (reply.raw.destroyed) return;
      await new Promise((endTurn) => {
        request.endTurn = endTurn;
        reply.raw.once('close', endTurn);
        handle();
      });
    });
  });
  // Before the body is sent, so that a slow reader holds nobody up.
  scope.addHook('onSend', (request, _reply, _body, done) => {
    request.endTurn?.();
    done();
  });
}
