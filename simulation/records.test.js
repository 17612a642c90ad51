import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY, dayOf, HOUR, toIso } from '#domain/days.js';
import { addCustomer, addEnquiry, sendQuotation } from '../backend/testing/work.js';
import { heldMatches, mergePages, openCounts, todoOf } from '../mobile/src/services/core/lists.js';
import { line, saveCustomer, saveEnquiry, stage } from './scenes.js';

const backend = stage();

const idsOf = (records) => records.map(({ id }) => id);
const inHours = (hours) => toIso(backend.clock.now() + hours * HOUR);
const without = (fields) => (record) =>
  Object.fromEntries(Object.entries(record).filter(([name]) => !fields.includes(name)));

const schedule = (account, enquiryId, type) =>
  account.createRecord('scheduleItems', { enquiryId, type, at: inHours(30) });

/** Each is done offline to a new enquiry, and gives the To do reason that should follow. */
const STEPS = {
  'nothing more': [() => {}, 'not_contacted'],
  'a call': [
    (account, enquiryId) => account.logActivity({ enquiryId, kind: 'call', outcome: 'no_answer' }),
    'no_next_step',
  ],
  'a follow-up that is due': [
    (account, enquiryId) =>
      account.createRecord('scheduleItems', { enquiryId, type: 'followup', at: inHours(-1) }),
    'overdue',
  ],
  'a finished survey': [
    async (account, id) =>
      account.updateRecord('scheduleItems', await schedule(account, id, 'survey'), { done: true }),
    'no_next_step',
  ],
  'a loss': [
    async (account, id) => {
      await schedule(account, id, 'followup');
      await account.setStatus('enquiries', id, { status: 'lost', lostReason: 'price' });
    },
    undefined,
  ],
  'a quotation, a new name and a new route': [
    async (account, id) => {
      await schedule(account, id, 'survey');
      await account.createRecord('quotations', { enquiryId: id, items: line('Packing') });
      const enquiry = await account.updateRecord('enquiries', account.view.find('enquiries', id), {
        toCity: 'Kochi',
      });
      await account.updateRecord('customers', account.view.find('customers', enquiry.customerId), {
        name: 'KAVITA NAIR',
      });
    },
    'not_contacted',
  ],
};

for (const [name, [step, reason]] of Object.entries(STEPS)) {
  test(`after ${name}, the pending records and history are what the server then makes`, async () => {
    const owner = await backend.newOwner();
    const phone = await backend.phoneOf(owner);
    const { account } = phone;
    const { id } = await saveEnquiry(phone);
    await step(account, id);

    const plain = without(['pending', 'revision', 'number']);
    const shown = () =>
      ['customers', 'enquiries', 'scheduleItems', 'quotations'].flatMap((kind) =>
        account.view.all(kind).map(plain),
      );
    const events = (entries) => entries.map(({ kind, from, to }) => `${kind} ${from} ${to}`).sort();
    const [expected, history] = [shown(), events(account.view.all('history'))];
    assert.equal(account.view.find('enquiries', id).pending, true);
    assert.equal(todoOf(account.view.all('enquiries'), {}, phone.now())[0]?.reason, reason);

    // At no moment between the acknowledgement and the sync does anything flicker.
    const moments = [];
    account.view.changed.subscribe(() => moments.push(shown()));
    await account.sync.run();
    for (const moment of moments) assert.deepEqual(moment, expected);
    assert.deepEqual(history, events((await owner.get(`/enquiries/${id}/history`)).items));
    assert.equal(account.view.find('enquiries', id).pending, undefined);
  });
}

test("a colleague's change arrives as a delta and leaves other records untouched", async () => {
  const owner = await backend.newOwner();
  const [kept, edited, erased] = [await addEnquiry(owner), await addEnquiry(owner), await addEnquiry(owner)];
  const { account } = await backend.phoneOf(owner);
  const [before, members] = [account.view.find('enquiries', kept.id), account.view.all('members')];

  await owner.patch(`/enquiries/${edited.id}`, { note: 'Piano' });
  await owner.delete(`/customers/${erased.customerId}`);
  await account.sync.run();
  assert.equal(account.view.find('enquiries', edited.id).note, 'Piano');
  assert.equal(account.view.find('customers', erased.customerId), undefined);
  assert.equal(account.view.find('enquiries', kept.id), before);
  assert.equal(account.view.all('members'), members);
});

test('a held quotation reads as expired after its last day, with no signal', async () => {
  const owner = await backend.newOwner();
  const { id } = await sendQuotation(owner, { validUntil: addDays(dayOf(backend.clock.now()), 1) });
  const phone = await backend.phoneOf(owner);
  assert.equal(phone.account.view.find('quotations', id).status, 'sent');
  phone.clockError = 2 * DAY;
  assert.equal(phone.account.view.all('quotations')[0].status, 'expired');
});

test('search, filters and counts on the phone agree with the server', async () => {
  const owner = await backend.newOwner();
  for (const [name, phone, toCity] of [
    ["Maria D'Souza", '9876543210', 'Bangalore'],
    ['50% Traders', '9123456789', 'Kochi'],
  ]) {
    await addEnquiry(owner, { customerId: (await addCustomer(owner, { name, phone })).id, toCity });
  }
  await sendQuotation(owner);
  const phone = await backend.phoneOf(owner);
  const held = phone.account.view.all('enquiries');

  const searches = ['50%', '_', "d'souza", '98765 43', 'bengaluru'].map((q) => ({ q }));
  for (const query of [...searches, { status: 'quoted' }, { from: dayOf(phone.now()) }]) {
    const { items } = await owner.get(`/enquiries?${new URLSearchParams(query)}`);
    assert.deepEqual(idsOf(heldMatches('enquiries', held, query, phone.now())), idsOf(items));
  }
  assert.deepEqual(heldMatches('enquiries', held, { from: 'someday' }, phone.now()), []);
  assert.deepEqual(
    openCounts(held, {}, phone.now()),
    without(['won', 'lost'])(await owner.get('/enquiries/counts')),
  );
});

test("a server's page gains pending records, loses removed ones, and stops at its last row until offline", async () => {
  const owner = await backend.newOwner();
  const customers = [];
  for (const name of ['Oldest', 'Middle', 'Newest']) {
    backend.clock.advance(1000);
    customers.push(await addCustomer(owner, { name }));
  }
  const phone = await backend.phoneOf(owner);
  const { view, removeRecord } = phone.account;
  const pages = [await owner.get('/customers?limit=2')];
  await saveCustomer(phone, { name: 'Pending' });
  await removeRecord('customers', customers[2].id);

  const listing = {
    resource: 'customers',
    query: {},
    now: phone.now(),
    pages,
    view,
    records: view.all('customers'),
    isCurrent: () => true,
  };
  const names = (offline) => mergePages({ ...listing, offline }).items.map(({ name }) => name);
  assert.deepEqual(names(false), ['Pending', 'Middle']);
  assert.deepEqual(names(true), ['Pending', 'Middle', 'Oldest']);
});

test('a stored set that has lost a part is fetched again, not shown as whole', async () => {
  const owner = await backend.newOwner();
  const { id } = await addEnquiry(owner);
  const phone = await backend.phoneOf(owner);
  phone.stored.delete(`bilty:cache:${owner.member.id}:records:${id[0]}`);
  await phone.restart();
  assert.equal(phone.account.store.state().revision, 0);
  await phone.account.sync.run();
  assert.deepEqual(idsOf(phone.account.view.all('enquiries')), [id]);
});
