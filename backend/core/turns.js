import { setImmediate } from 'node:timers/promises';

/**
 * Starts one request in each round of the event loop. Node accepts one new connection a round, so
 * if a round served every waiting request, a newcomer to a busy server could wait until it timed out.
 */
export function takeTurns(app) {
  let lastTurn = Promise.resolve();
  app.addHook('onRequest', () => (lastTurn = lastTurn.then(() => setImmediate())));
}
