import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { queueOf, saveCustomer, stage } from './scenes.js';

const backend = stage();

/** A phone that was updated while it held this. A fixture never changes: a new format gets a new one. */
async function phoneHolding(fixture, person) {
  const text = readFileSync(new URL(`fixtures/${fixture}`, import.meta.url), 'utf8');
  const { stored, documents } = JSON.parse(text.replaceAll('MEMBER', person.member.id));
  const phone = await backend.phoneOf(person);
  for (const [key, value] of Object.entries(stored)) phone.stored.set(key, value);
  for (const [name, content] of Object.entries(documents))
    phone.documents.set(name, Buffer.from(content, 'base64'));
  await phone.restart();
  return phone;
}

test('a queue, a draft and a receipt stored in format 1 still open, and the queue is sent', async () => {
  const owner = await backend.newOwner();
  const phone = await phoneHolding('phone-format-1.json', owner);
  const { view, issuing, sync } = phone.account;
  assert.deepEqual(await phone.drafts.read('enquiry:new'), { phone: '90000', fromCity: 'Nashik' });
  assert.equal(issuing.unconfirmed.get().amount, 100_000);
  assert.equal(view.all('enquiries')[0].customerName, 'Kavita Nair');

  await sync.run();
  assert.deepEqual(
    queueOf(phone).map(({ body, problem }) => [body.name, problem.code]),
    [['Mistyped', 'invalid']],
  );
  const first = async (path) => (await owner.get(path)).items[0];
  assert.ok((await first('/enquiries')).contactedAt);
  assert.equal(await first('/schedule-items'), undefined);
  assert.equal((await first('/quotations')).total, 236_000);
  assert.equal((await first('/jobs')).status, 'in_transit');
  assert.equal((await owner.request('GET', `/media/${view.business().logoKey}`)).status, 200);
});

test('a change in a format that this release does not know is left alone and blocks nothing', async () => {
  const owner = await backend.newOwner();
  const phone = await backend.phoneOf(owner);
  const [key, value] = [`bilty:queue:${owner.member.id}:later`, '{"format":99,"value":{}}'];
  phone.stored.set(key, value);
  await saveCustomer(phone);
  await phone.account.sync.run();
  assert.deepEqual([phone.stored.get(key), (await owner.get('/customers')).total], [value, 1]);
});
