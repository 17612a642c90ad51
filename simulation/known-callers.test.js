import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { addCustomer } from '../backend/testing/work.js';
import { queueOf, stage } from './scenes.js';

const backend = stage();
const NUMBER = '9000000777';

/** An enquiry saved on a phone that has not heard of Meera Iyer, who has the same number. */
async function saveCaller(typed) {
  const owner = await backend.newOwner();
  const phone = await backend.phoneOf(owner);
  const meera = await addCustomer(owner, { name: 'Meera Iyer', phone: NUMBER, stateCode: '29' });
  const contact = { phone: NUMBER, ...typed };
  const caller = { ...contact, fromCity: 'Pune' };
  const made = await phone.account.createRecord('customers', { ...contact, stateCode: '27' }, { caller });
  const { id } = await phone.account.createRecord('enquiries', { customerId: made.id, fromCity: 'Pune' });
  async function sent() {
    await phone.account.sync.run();
    assert.deepEqual(queueOf(phone), []);
    const { customerId } = await owner.get(`/enquiries/${id}`);
    return { customerId, customers: (await owner.get('/customers')).items };
  }
  return { phone, meera, made, sent };
}

test('an enquiry from a customer whom the phone did not hold joins that customer', async () => {
  const { phone, meera, made, sent } = await saveCaller({});
  const { customerId, customers } = await sent();
  assert.deepEqual([customerId, customers], [meera.id, [meera]]);
  assert.equal(phone.account.view.find('customers', made.id), undefined);
});

test('the known customer gains what was typed, and keeps their name and state', async () => {
  const { sent } = await saveCaller({ name: 'Meera', email: 'meera@example.com' });
  const { customers } = await sent();
  assert.deepEqual(
    customers.map(({ name, email, stateCode }) => [name, email, stateCode]),
    [['Meera Iyer', 'meera@example.com', '29']],
  );
});

test('a sync between the saving of the caller and of their enquiry strands neither', async () => {
  const owner = await backend.newOwner();
  const phone = await backend.phoneOf(owner);
  const { account } = phone;
  const meera = await addCustomer(owner, { phone: NUMBER });
  let syncing;
  const { id } = await account.together(async () => {
    const made = await account.createRecord('customers', { phone: NUMBER }, { caller: { phone: NUMBER } });
    syncing = account.sync.run();
    while (!account.view.find('customers', meera.id)) await nextTurn();
    for (let turn = 0; turn < 20; turn++) await nextTurn();
    return account.createRecord('enquiries', { customerId: made.id });
  });
  await syncing;
  await account.sync.run();
  assert.deepEqual(queueOf(phone), []);
  assert.equal((await owner.get(`/enquiries/${id}`)).customerId, meera.id);
});

test('one of the family on the same number is a new customer', async () => {
  const { made, sent } = await saveCaller({ name: 'Ravi Iyer' });
  const { customerId, customers } = await sent();
  assert.deepEqual([customerId, customers.length], [made.id, 2]);
});

test('a number corrected before it was sent never alters the customer who has the wrong one', async () => {
  const { phone, meera, made, sent } = await saveCaller({});
  await phone.account.updateRecord('customers', made, { phone: '9000000778' });
  const { customerId, customers } = await sent();
  assert.equal(customerId, made.id);
  assert.deepEqual(
    customers.find(({ id }) => id === meera.id),
    meera,
  );
});

test('joining is taken up again after an interruption', async () => {
  const { phone, meera, sent } = await saveCaller({ email: 'meera@example.com' });
  const [{ slot }] = queueOf(phone);
  phone.hasRoom = (key) => !key.endsWith(slot);
  await assert.rejects(phone.account.sync.push());
  phone.hasRoom = () => true;
  await phone.restart();
  const { customerId, customers } = await sent();
  assert.deepEqual([customerId, customers.map(({ email }) => email)], [meera.id, ['meera@example.com']]);
});
