import { setImmediate as nextTurn } from 'node:timers/promises';
import axios from 'axios';
import { jwtDecode } from 'jwt-decode';
import { createLocks } from '../mobile/src/services/core/turns.js';

const refusal = (status) => ({ status, data: { code: 'unavailable', message: 'Try again in a moment' } });

/** What can meet a request before the server does. */
const INTERCEPTS = {
  busy: refusal(503),
  tooOften: refusal(429),
  timedOut: { status: 408, data: '' },
  hotspot: { status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Sign in to Wi-Fi</h1>' },
  proxy: { status: 403, headers: { 'content-type': 'text/html' }, data: '<h1>Forbidden</h1>' },
};

export const FAULTS = ['outage', 'lostReply', 'twice', ...Object.keys(INTERCEPTS)];

export async function turns(count) {
  for (let turn = 0; turn < count; turn += 1) await nextTurn();
}

async function encode({ data, headers }) {
  if (!(data instanceof FormData)) return [headers.toJSON(), data];
  const form = new Response(data);
  return [
    { ...headers.toJSON(), 'Content-Type': form.headers.get('content-type') },
    Buffer.from(await form.arrayBuffer()),
  ];
}

/** The way from phones to a backend. `log` lists what the server answered, in the order it did. */
export function createNetwork(backend) {
  const inTurn = createLocks();
  const log = [];

  async function reach(config) {
    const [headers, payload] = await encode(config);
    const [method, url] = [
      config.method.toUpperCase(),
      axios.getUri({ url: config.url, params: config.params }),
    ];
    if (!payload) delete headers['Content-Type'];
    return inTurn('server', async () => {
      const { status, headers: replyHeaders, bytes } = await backend.transport(method, url, headers, payload);
      const memberId =
        headers.Authorization && jwtDecode(headers.Authorization.slice('Bearer '.length)).memberId;
      log.push({ method, url, payload, status, memberId, key: headers['Idempotency-Key'] });
      return { status, headers: replyHeaders, data: bytes.toString() };
    });
  }

  /**
   * An axios instance with switches: `link.fault(config)` names one of `FAULTS` or nothing, and
   * `link.delay()` gives the turns of the event loop that each leg takes.
   */
  const httpOver = (link) =>
    axios.create({
      async adapter(config) {
        const fault = link.fault(config);
        await turns(link.delay());
        if (fault === 'outage') throw new Error('No signal');
        if (INTERCEPTS[fault]) return { headers: {}, ...INTERCEPTS[fault] };
        if (fault === 'twice') await reach(config);
        const response = await reach(config);
        await turns(link.delay());
        if (fault === 'lostReply') throw new Error('The reply was lost');
        return response;
      },
    });

  return { log, httpOver, quiet: () => inTurn('server', () => {}) };
}
