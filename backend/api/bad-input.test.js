import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { fileForm, TINY_PNG } from '../testing/client.js';
import { onEachEngine, refused } from '../testing/harness.js';
import { publishedRoutes, send, urlOf, validRequest, withoutNull } from '../testing/published-routes.js';
import { stockedBusiness } from '../testing/stocked-business.js';

const MB = 1024 * 1024;
const SEED = 20270106;
const RUNS_PER_ROUTE = 12;
const NO_HANG = { timeout: 300_000 };

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', '%', "'", '\\', 'a\r\nb', ',', 'मुंबई', 'x'.repeat(6000)),
  fc.constantFrom('__proto__', 'constructor', 'toString', 'null', 'true', 'NaN', '-1', '0', '1.5', '1e400'),
  fc.constantFrom('2147483648', '9007199254740991', '9'.repeat(30), `999999999999999_${'0'.repeat(36)}`),
  fc.constantFrom('0000-00-00', '2027-02-30', '9999-12-31', '2000-01-01', '2099-12-31', '2027-13'),
);

const junk = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, -1, 0.1, 2 ** 31, 2 ** 53, 1e308, [], {}, [null], Array(600).fill({})),
);

const EDGES = {
  date: ['2000-01-01', '2099-12-31'],
  'date-time': ['2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999-23:59'],
};

/** Values at the edge of what a schema allows. These pass validation, and so reach the database. */
function edgeOf(given) {
  const schema = withoutNull(given);
  const listed = schema.enum ?? EDGES[schema.format];
  if (listed) return fc.constantFrom(...listed);
  if (schema.properties) return fc.record(mapValues(schema.properties, edgeOf));
  if (schema.items) return fc.array(edgeOf(schema.items), { maxLength: 3 });
  if (schema.maximum) return fc.constantFrom(schema.minimum ?? 0, 1, schema.maximum);
  if (schema.maxLength) return fc.oneof(awkwardText, fc.constant('ज'.repeat(schema.maxLength)));
  return schema.format === 'uuid' ? fc.uuid() : fc.oneof(fc.boolean(), awkwardText);
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** One to three of the fields as `[name, value]`, each with a wrong value or an extreme one. */
function spoiled(fields, wrong) {
  const pairs = Object.entries(fields).map(([name, schema]) =>
    fc.tuple(fc.constant(name), fc.oneof(wrong, edgeOf(schema))),
  );
  return fc.array(fc.oneof(...pairs), { minLength: 1, maxLength: 3 });
}

function assertClearAnswer({ status, bytes, headers }) {
  assert.ok(status < 500, `answered ${status}: ${bytes}`);
  if (status < 400) return;
  assert.match(headers['content-type'], /json/);
  const { code, message } = JSON.parse(bytes);
  assert.match(code, /^[a-z_]+$/);
  assert.match(message, /\w/);
}

onEachEngine(
  'Bad input',
  (backend) => {
    let routes;
    before(async () => {
      routes = await publishedRoutes(backend);
    });

    const having = (place) => routes.filter(({ fields }) => Object.keys(fields[place]).length);
    const writes = () => routes.filter(({ method }) => method !== 'GET');

    /** Sends each route what `inputFor` draws, by `ask(input, {route, valid, owner})`. */
    async function feed(chosen, inputFor, ask) {
      const { owner, ids } = await stockedBusiness(backend, 'Own');
      assert.ok(chosen.length);
      for (const [index, route] of chosen.entries()) {
        const property = fc.asyncProperty(fc.constant(route.name), inputFor(route), async (_name, input) => {
          const response = await ask(input, { route, valid: validRequest(route, ids), owner });
          assertClearAnswer(response);
          if (route.access !== 'public') assert.notEqual(response.status, 401);
        });
        await fc.assert(property, { seed: SEED + index, numRuns: RUNS_PER_ROUTE });
      }
    }

    function sendRaw({ route, valid, owner }, type, payload) {
      const headers = { authorization: `Bearer ${owner.tokens.accessToken}`, 'content-type': type };
      return backend.transport(route.method, urlOf(route, valid), headers, payload);
    }

    test('wrong and extreme values in a body get a clear answer', NO_HANG, () =>
      feed(
        having('body'),
        (route) => spoiled(route.fields.body, junk),
        (pairs, { route, valid, owner }) =>
          send(owner, route, { ...valid, body: { ...valid.body, ...Object.fromEntries(pairs) } }),
      ),
    );

    test('wrong, extreme and repeated values in a query get a clear answer', NO_HANG, () =>
      feed(
        having('query'),
        (route) => spoiled(route.fields.query, awkwardText),
        (query, { route, valid, owner }) => send(owner, route, { ...valid, query }),
      ),
    );

    test('a malformed path gets a clear answer', NO_HANG, () => {
      const segment = fc.oneof(
        awkwardText.map((text) => encodeURIComponent(text.toWellFormed())),
        fc.constantFrom('%', '%zz', '%c3%28', '%00', 'a/b'),
      );
      return feed(
        having('params'),
        () => segment,
        (text, { route, valid, owner }) =>
          send(
            owner,
            { ...route, path: route.pattern },
            { ...valid, params: mapValues(route.fields.params, () => text) },
          ),
      );
    });

    test('a body that is no JSON object gets a clear answer', NO_HANG, () => {
      const type = fc.oneof(
        fc.constant('application/json'),
        fc.constantFrom(
          'text/plain',
          'image/png',
          ';',
          'multipart/form-data',
          'multipart/form-data; boundary=x',
        ),
      );
      const payload = fc.oneof(
        fc.json({ maxDepth: 2 }),
        fc.uint8Array().map(Buffer.from),
        fc.constantFrom('', '{"id":', '{"__proto__":{}}', '['.repeat(50_000) + ']'.repeat(50_000)),
        fc.constant('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short'),
      );
      return feed(
        writes(),
        () => fc.tuple(type, payload),
        (input, call) => sendRaw(call, ...input),
      );
    });

    test('a damaged file gets a clear answer', NO_HANG, () => {
      const start = fc.constantFrom('', 'PK\x03\x04', 'name,phone\n"', TINY_PNG.subarray(0, 12));
      return feed(
        routes.filter(({ takesFile }) => takesFile),
        () => fc.tuple(start, fc.uint8Array({ maxLength: 200 })),
        (parts, { route, valid, owner }) => send(owner, route, { ...valid, body: fileForm(new Blob(parts)) }),
      );
    });

    test('a body over 1 MB, or a file over 10 MB, is refused as too large', NO_HANG, async () => {
      const { owner, ids } = await stockedBusiness(backend, 'Own');
      for (const route of writes()) {
        const body = route.takesFile ? fileForm(Buffer.alloc(10 * MB + 1)) : { note: 'x'.repeat(MB) };
        const { code } = await refused(
          413,
          owner,
          route.method,
          urlOf(route, validRequest(route, ids)),
          body,
        );
        assert.equal(code, 'too_large');
      }
    });
  },
  { settings: { requestsPerMinute: 1_000_000 } },
);

const ALLOWED = 20;

onEachEngine(
  'The rate limit',
  (backend) => {
    test('refuses the person who is past it, says when to retry, and lets others go on', async () => {
      const [hasty, calm] = [await backend.newOwner(), await backend.newOwner()];
      const answers = await Promise.all(
        Array.from({ length: ALLOWED + 1 }, () => hasty.request('GET', '/revision')),
      );
      assert.ok(answers.some(({ status }) => status === 200));
      assert.ok(answers.find(({ status }) => status === 429).headers['retry-after']);
      assert.equal((await refused(429, hasty, 'GET', '/customers')).code, 'too_often');
      assert.equal((await calm.request('GET', '/revision')).status, 200);
    });
  },
  { settings: { requestsPerMinute: ALLOWED } },
);
