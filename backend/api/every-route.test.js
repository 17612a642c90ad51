import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { unzipSync } from 'fflate';
import { REPORTS } from '#domain/reports/catalogue.js';
import { onEachEngine } from '../testing/harness.js';
import { idSlots, publishedRoutes, send, validRequest, withId } from '../testing/published-routes.js';
import { stockedBusiness } from '../testing/stocked-business.js';

const PUBLIC_ROUTES = [
  'GET /auth/channels',
  'GET /health',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];

const RIVAL = 'Zanskar';

// Fields without which an id is never looked at.
const GOES_WITH = { handOverTo: { active: false } };

const isForOwners = ({ access, path }) =>
  access === 'owner' || Boolean(REPORTS[path.split('/reports/')[1]]?.ownerOnly);

/** A filter may also match no record, or be one that this report does not take. */
function findsNothing({ place, name }, { status, body }) {
  if (status === 404) return true;
  if (place !== 'query') return false;
  return status === 200 ? !body.items?.length : status === 422 && name in body.fields;
}

function textOf({ headers, bytes }) {
  if (headers['content-type'] !== 'application/zip') return bytes.toString();
  return Buffer.concat(Object.values(unzipSync(bytes))).toString();
}

onEachEngine(
  'Every published route',
  (backend) => {
    let routes, guarded, rival, rivalRecords;
    before(async () => {
      routes = await publishedRoutes(backend);
      guarded = routes.filter(({ name }) => !PUBLIC_ROUTES.includes(name));
      rival = await stockedBusiness(backend, RIVAL);
      rivalRecords = textOf(await rival.owner.request('GET', '/export'));
    });

    /** Asserts that no route of `chosen` answers `client` with a status that `isRight` turns down. */
    async function walk(chosen, client, ids, isRight) {
      const wrong = [];
      for (const route of chosen) {
        const response = await send(client, route, validRequest(route, ids));
        if (!isRight(response.status, route))
          wrong.push(`${route.name}: ${response.status} ${response.bytes}`);
        assertNothingOfRival(route, response);
      }
      assert.ok(chosen.length);
      assert.deepEqual(wrong, []);
    }

    function assertNothingOfRival(route, response, sent = []) {
      const text = textOf(response);
      const signs = [RIVAL, rival.owner.business.id, rival.owner.member.id, ...Object.values(rival.ids)];
      const shown = signs.filter((sign) => !sent.includes(sign) && text.includes(sign));
      assert.deepEqual(shown, [], `${route.name} shows another business's data`);
    }

    // An invite is found only by the person invited.
    const getsThrough = (status, { name }) =>
      name === 'POST /invites/{id}/accept' ? [404, 409].includes(status) : [200, 409, 422].includes(status);

    test('only signing in and the health check are public', () => {
      const open = routes.filter(({ access }) => access === 'public').map(({ name }) => name);
      assert.deepEqual(open.sort(), PUBLIC_ROUTES);
    });

    test('the rest refuse a caller without a token', () =>
      walk(guarded, backend.anonymous, rival.ids, (status) => status === 401));

    test('someone without a business reaches none of the routes of one', async () => {
      const ofBusiness = guarded.filter(({ access }) => access !== 'user');
      await walk(ofBusiness, await backend.signIn(), rival.ids, (status) => status === 403);
    });

    test('an owner gets through to their own records, and sees no others', async () => {
      const { owner, ids } = await stockedBusiness(backend, 'Own');
      await walk(guarded, owner, ids, getsThrough);
    });

    test("staff are refused the owner's routes and no others", async () => {
      const { staff, ids } = await stockedBusiness(backend, 'Own');
      await walk(guarded.filter(isForOwners), staff, ids, (status) => status === 403);
      const shared = guarded.filter((route) => !isForOwners(route));
      // Staff see only the deletion requests that they made.
      const isRight = (status, route) =>
        route.name === 'GET /deletion-requests/{id}' ? status === 404 : getsThrough(status, route);
      await walk(shared, staff, ids, isRight);
    });

    test('removed staff are refused everywhere, with a token that has not expired', async () => {
      const { owner, staff, ids } = await stockedBusiness(backend, 'Own');
      await owner.patch(`/members/${ids.member}`, { active: false });
      await walk(guarded, staff, ids, (status) => status === 401);
    });

    test("another business's id is not found in a path or a body, and finds nothing as a filter", async () => {
      const { owner, ids } = await stockedBusiness(backend, 'Own');
      const wrong = [];
      for (const route of guarded) {
        for (const slot of idSlots(route).filter(({ kind }) => kind)) {
          // A kind of id that is new here is tried with every id the other business has.
          for (const id of slot.kind in rival.ids ? [rival.ids[slot.kind]] : Object.values(rival.ids)) {
            const request = withId(route, validRequest(route, ids), slot, id);
            Object.assign(request.body ?? {}, GOES_WITH[slot.name]);
            const response = await send(owner, route, request);
            assertNothingOfRival(route, response, [id]);
            if (!findsNothing(slot, response))
              wrong.push(`${route.name}, ${slot.name}: ${response.status} ${response.bytes}`);
          }
        }
      }
      assert.deepEqual(wrong, []);
    });

    test("a new record given another business's id reveals nothing of theirs", async () => {
      const { owner, ids } = await stockedBusiness(backend, 'Own');
      const theirs = Object.values(rival.ids);
      for (const route of guarded) {
        for (const slot of idSlots(route).filter(({ kind }) => !kind)) {
          for (const id of theirs) {
            const response = await send(owner, route, withId(route, validRequest(route, ids), slot, id));
            assert.ok(response.status < 500, `${route.name} answered ${response.status}`);
            assertNothingOfRival(route, response, theirs);
          }
        }
      }
    });

    test("after all that, the other business's records are as they were", async () => {
      assert.ok(rivalRecords.includes(`${RIVAL} Customer`));
      assert.equal(textOf(await rival.owner.request('GET', '/export')), rivalRecords);
    });
  },
  { settings: { requestsPerMinute: 1_000_000 } },
);
