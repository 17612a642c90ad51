/**
 * Browser tests import `{ test, expect, expectAccessible }` from here. A test asks for what it needs:
 *
 *   server     The real server, empty, for this test alone: `url`, `dataDir`, `codes` (a Map of identity
 *              to its last code), `channels` (set `phone` or `email` false), `stop()`, `start()`,
 *              `restart()`, `runUpkeep()`, and people from backend/testing/people.js, such as `newOwner()`.
 *   owner      An API client (backend/testing/client.js) for the owner of a new business, with
 *              `identity`, `member` and `business`. Seed with it and backend/testing/work.js.
 *   staff      The same for a staff member of that business.
 *   signIn     `await signIn(owner)` signs `page` in through the screen, and resolves once the
 *              sign-in screen has gone. It also takes a bare identity, and another page.
 *   open       `await open('InvoiceEditor', {id})` shows that screen to the owner, signing in the first time.
 *   newPhone   `await newPhone()` is a page with storage of its own; `newPhone(staff)` signs it in.
 *   clock      Runs from 10 am IST on 6 January 2027, on the server and in every page: `now()`,
 *              `today()`, `await set(instant)`, and `await advance(ms)`, which fires due timers.
 *
 * Seed before signing in, or the app shows the new records only at its next sync. `page.goto('/app/…')`
 * goes to this server. A test fails on an uncaught error in a page, or on a request to any other host.
 */
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startLiveServer } from '../../backend/testing/live-server.js';
import { sharedClock } from './clock.js';
import { visit } from './routes.js';
import { signInThroughScreen } from './sign-in.js';

export { expect };

const isElsewhere = ({ protocol, hostname }) => /^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1';

export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
  // eslint-disable-next-line no-empty-pattern
  clock: ({}, use) => use(sharedClock()),

  async server({ clock }, use) {
    const server = await startLiveServer(clock, { WEB_DIR: process.env.WEB_DIR, DAILY_BACKUP: 'false' });
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  async watch({ clock }, use) {
    const faults = [];
    await use(async (context) => {
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
      await context.route(isElsewhere, (route) => {
        faults.push(`A request to another host: ${route.request().url()}`);
        return route.abort();
      });
      await clock.lead(context);
      return context;
    });
    expect(faults, 'faults in the browser').toEqual([]);
  },

  context: async ({ context, watch }, use) => use(await watch(context)),

  owner: async ({ server }, use) => use(await server.newOwner()),
  staff: async ({ server, owner }, use) => use(await server.newStaff(owner)),

  signIn: ({ page: firstPage, server }, use) =>
    use(async (person, page = firstPage) => {
      await signInThroughScreen(page, person.identity ?? person, (identity) => server.codes.get(identity));
      return page;
    }),

  open({ page, owner, signIn }, use) {
    let signingIn;
    return use(async (route, params) => {
      await (signingIn ??= signIn(owner));
      await visit(page, route, params);
    });
  },

  async newPhone({ browser, watch, signIn }, use) {
    const contexts = [];
    await use(async (person) => {
      const context = await watch(await browser.newContext());
      contexts.push(context);
      const page = await context.newPage();
      return person ? signIn(person, page) : page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fails on any fault that axe rates serious or critical in what the page shows now. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  expect(faults, 'accessibility faults').toEqual([]);
}
