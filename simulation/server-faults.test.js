import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '#domain/days.js';
import { faultOn, queueOf, saveCustomer, saveEnquiry, stage } from './scenes.js';

const backend = stage();

/** The server answers 500 to the creation of any enquiry, with or without applying it, until mended. */
function failOnEnquiries(t, { applied }) {
  const { transport } = backend;
  const reply = { status: 500, headers: {}, bytes: JSON.stringify({ code: 'internal', message: 'Failed' }) };
  const { mock } = t.mock.method(backend, 'transport', async (method, url, ...rest) => {
    if (url !== '/enquiries' || method !== 'POST') return transport(method, url, ...rest);
    if (applied) await transport(method, url, ...rest);
    return reply;
  });
  return () => mock.restore();
}

async function stuckPhone(t, how) {
  const owner = await backend.newOwner();
  const phone = await backend.phoneOf(owner);
  const mend = failOnEnquiries(t, how);
  const { id: enquiryId } = await saveEnquiry(phone);
  await phone.account.logActivity({ enquiryId, kind: 'note', note: 'Has a piano' });
  const later = await saveCustomer(phone, { name: 'Arjun Rao' });
  await assert.rejects(phone.account.sync.run(), { status: 500 });
  await assert.rejects(phone.account.sync.run(), { status: 500 });
  await phone.account.sync.run();
  return { owner, phone, mend, enquiryId, later };
}

test('a change that the server keeps failing on holds up only those that need it', async (t) => {
  const { owner, phone, later } = await stuckPhone(t, { applied: false });
  assert.equal((await owner.get(`/customers/${later.id}`)).name, 'Arjun Rao');
  assert.deepEqual(
    queueOf(phone).map(({ resource, problem }) => [resource, problem?.code]),
    [
      ['enquiries', 'server_fault'],
      ['history', undefined],
    ],
  );
});

test('it goes by itself, and once, when the server is mended', async (t) => {
  const { owner, phone, mend, enquiryId } = await stuckPhone(t, { applied: true });
  mend();
  backend.clock.advance(MINUTE);
  await phone.account.sync.run();
  assert.deepEqual(queueOf(phone), []);
  assert.equal((await owner.get('/enquiries')).total, 1);
  assert.equal((await owner.get(`/history?enquiryId=${enquiryId}`)).items.at(-1).note, 'Has a piano');
});

test('sending it again as it is keeps its idempotency key', async (t) => {
  const { phone } = await stuckPhone(t, { applied: true });
  const [{ slot, key }] = queueOf(phone);
  await phone.account.outbox.retry(slot);
  assert.deepEqual([queueOf(phone)[0].key, queueOf(phone)[0].problem], [key, undefined]);
});

test('a server that is down for long parks nothing', async () => {
  const phone = await backend.phoneOf(await backend.newOwner());
  faultOn(phone, '/customers', 'busy', 10);
  await saveCustomer(phone);
  for (let count = 0; count < 10; count++) await assert.rejects(phone.account.sync.run(), { status: 503 });
  assert.equal(queueOf(phone)[0].problem, undefined);
});
