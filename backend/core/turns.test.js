import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { it } from 'node:test';
import Fastify from 'fastify';
import { takeTurns } from './turns.js';

it('The event loop goes round between requests that arrive together', async (t) => {
  const app = Fastify();
  t.after(() => app.close());
  const events = [];
  takeTurns(app);
  app.get('/', async () => {
    events.push('request');
    setImmediate(() => events.push('round'));
    return {};
  });
  await app.listen({ host: '127.0.0.1', port: 0 });

  const request = (connection) => `GET / HTTP/1.1\r\nHost: bilty\r\nConnection: ${connection}\r\n\r\n`;
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write(['keep-alive', 'keep-alive', 'close'].map(request).join(''));
  await socket.toArray();
  assert.ok(events.lastIndexOf('request') > events.indexOf('round'), events.join());
});
