import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#domain/days.js';
import { addCustomer } from '../backend/testing/work.js';
import { faultOn, queueOf, saveCustomer, stage } from './scenes.js';

const backend = stage();

const statusOf = (phone) => phone.session.state.get().status;
const storedText = (phone) => [...phone.stored.values()].join();

async function refreshesDuring(task) {
  const from = backend.network.log.length;
  await task();
  return backend.network.log.slice(from).filter(({ url }) => url === '/auth/refresh').length;
}

test('the app opens signed in, with its records, when there is no signal', async () => {
  const owner = await backend.newOwner();
  const customer = await addCustomer(owner);
  const phone = await backend.phoneOf(owner);
  phone.fault = () => 'outage';
  backend.clock.advance(DAY);
  await phone.restart();
  await assert.rejects(phone.account.sync.run(), { code: 'offline' });
  assert.deepEqual([statusOf(phone), phone.account.view.all('customers')], ['ready', [customer]]);
});

test("on a shared phone the next person sees and sends none of the first's work, which waits for them", async () => {
  const owner = await backend.newOwner();
  const staff = await backend.newStaff(owner);
  const phone = await backend.phoneOf(owner);
  await saveCustomer(phone);
  await phone.drafts.write('enquiry', { name: 'Half typed' });
  const ownersAccount = phone.account;

  await phone.session.signOut();
  await phone.signIn(staff);
  await phone.account.sync.run();
  await assert.rejects(ownersAccount.sync.push(), { code: 'signed_out' });
  assert.deepEqual(
    [queueOf(phone), phone.account.view.all('customers'), await phone.drafts.read('enquiry')],
    [[], [], null],
  );

  await phone.session.signOut();
  await phone.signIn(owner);
  await phone.account.sync.run();
  assert.deepEqual(await phone.drafts.read('enquiry'), { name: 'Half typed' });
  assert.equal((await owner.get('/customers')).total, 1);
});

test('parallel calls in two tabs share one refresh', async () => {
  const phone = await backend.phoneOf(await backend.newOwner());
  const accounts = [phone.account, (await phone.openTab()).state.get().account];
  backend.clock.advance(20 * MINUTE);
  const calls = () => Promise.all([...accounts, ...accounts].map(({ call }) => call({ url: '/revision' })));
  assert.equal(await refreshesDuring(calls), 1);
});

test('a clock that runs days ahead does not refresh on every call', async () => {
  const phone = await backend.phoneOf(await backend.newOwner());
  phone.clockError = 3 * DAY;
  async function calls() {
    for (let count = 0; count < 5; count += 1) await phone.account.call({ url: '/revision' });
  }
  assert.equal(await refreshesDuring(calls), 1);
});

for (const fault of ['lostReply', 'busy', 'proxy', 'hotspot']) {
  test(`a refresh that meets "${fault}" leaves the person signed in ten minutes later`, async () => {
    const phone = await backend.phoneOf(await backend.newOwner());
    backend.clock.advance(20 * MINUTE);
    faultOn(phone, '/auth/refresh', fault);
    await assert.rejects(phone.account.sync.run(), { temporary: true });
    backend.clock.advance(10 * MINUTE);
    await phone.account.sync.run();
    assert.equal(statusOf(phone), 'ready');
  });
}

test('a refused refresh signs out, wipes the records, and keeps drafts and queue', async () => {
  const owner = await backend.newOwner();
  const staff = await backend.newStaff(owner);
  await addCustomer(owner, { name: 'Cached Customer' });
  const phone = await backend.phoneOf(staff);
  await saveCustomer(phone, { name: 'Queued Customer' });
  await phone.drafts.write('enquiry', { name: 'Half typed' });
  assert.match(storedText(phone), /Cached Customer/);

  await owner.patch(`/members/${staff.member.id}`, { active: false });
  await assert.rejects(phone.account.sync.run(), { code: 'signed_out' });
  assert.equal(statusOf(phone), 'signedOut');
  assert.doesNotMatch(storedText(phone), /Cached Customer|Sahyadri|refreshToken/);
  assert.match(storedText(phone), /Queued Customer.*Half typed/);
});

test('a tab that has not heard of a sign-out does not store the records again', async () => {
  const owner = await backend.newOwner();
  await addCustomer(owner, { name: 'Cached Customer' });
  const phone = await backend.phoneOf(owner);
  const behind = (await phone.openTab()).state.get().account;
  await phone.session.signOut();
  await behind.save();
  assert.doesNotMatch(storedText(phone), /Cached Customer/);
});
