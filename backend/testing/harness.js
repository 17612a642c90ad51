import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';
import { toMs } from '#domain/days.js';
import { buildApp } from '../app.js';
import { openDatabase } from '../core/database.js';
import { readSettings } from '../core/settings.js';
import { injecting } from './client.js';
import { peopleOn } from './people.js';
import { createDatabase, findPostgres, startPostgres } from './postgres.js';
import { scratchFolder } from './server-process.js';

/** A clock that stands still until a test moves it. It starts at 10 am IST on 6 January 2027. */
export function testClock(start = '2027-01-06T10:00:00+05:30') {
  let now = toMs(start);
  return { now: () => now, set: (instant) => void (now = toMs(instant)), advance: (ms) => void (now += ms) };
}

/**
 * The real backend, not listening, on an in-memory database unless `settings` name another:
 * `{app, db, clock, codes, transport, close}` and the people of `peopleOn`.
 */
export async function startBackend({ settings: given, clock = testClock(), ...options } = {}) {
  const settings = { ...readSettings({}), dataDir: undefined, ...given };
  const db = await openDatabase(settings);
  const codes = new Map();
  const sender = {
    channels: { phone: true, email: true },
    send: async (identity, code) => void codes.set(identity, code),
  };
  const app = await buildApp({
    settings,
    db,
    clock,
    sender,
    checkReplies: true,
    logger: { level: 'error' },
    ...options,
  });
  const transport = injecting(app);
  const close = () => app.close().then(() => db.destroy());
  return {
    app,
    db,
    clock,
    codes,
    settings,
    transport,
    close,
    ...peopleOn(transport, (identity) => codes.get(identity)),
  };
}

/** `describe` options for tests that need PostgreSQL. With REQUIRE_POSTGRES set, they fail without it. */
export const needsPostgres = {
  skip:
    !process.env.TEST_DATABASE_URL &&
    !process.env.REQUIRE_POSTGRES &&
    !findPostgres() &&
    'PostgreSQL is not installed',
};

/** An empty database on the shared test server, or on one started for the caller: `{url, release}`. */
export async function emptyPostgres() {
  const own = process.env.TEST_DATABASE_URL ? null : await startPostgres();
  return {
    url: await createDatabase(own?.url ?? process.env.TEST_DATABASE_URL),
    release: async () => own?.stop(),
  };
}

/** Declares a suite once for each engine. `backend` is filled in before its first test runs. */
export function onEachEngine(title, suite, options = {}) {
  for (const engine of ['SQLite', 'PostgreSQL']) {
    describe(`${title}, on ${engine}`, engine === 'PostgreSQL' ? needsPostgres : {}, () => {
      const backend = {};
      let postgres;
      before(async () => {
        postgres = engine === 'PostgreSQL' ? await emptyPostgres() : undefined;
        const data = postgres ? { databaseUrl: postgres.url } : { dataDir: scratchFolder() };
        Object.assign(
          backend,
          await startBackend({ ...options, settings: { ...options.settings, ...data } }),
        );
      });
      after(async () => {
        await backend.close?.();
        await postgres?.release();
      });
      suite(backend);
    });
  }
}

/** Asserts that a request is refused with this status, and returns the error's body. */
export async function refused(status, client, method, path, body, headers) {
  const response = await client.request(method, path, body, headers);
  assert.equal(response.status, status, `${method} ${path} answered ${response.status}: ${response.bytes}`);
  assert.ok(response.body.code && response.body.message);
  return response.body;
}
