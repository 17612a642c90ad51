import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, toIso } from '#domain/days.js';
import { TINY_PNG } from '../backend/testing/client.js';
import { addEnquiry, addJob, draftQuotation, issue, issueInvoice } from '../backend/testing/work.js';
import { faultOn, line, queueOf, saveCustomer, saveEnquiry, stage } from './scenes.js';

const backend = stage();
const { start } = backend;

test('the second of five changes is parked with its reason, what needs it waits, and the rest go', async () => {
  const { owner, phone, account } = await start();
  await saveCustomer(phone, { name: 'First' });
  const refused = await saveCustomer(phone, { name: 'Second', phone: '12345' });
  await account.createRecord('enquiries', { customerId: refused.id });
  await saveCustomer(phone, { name: 'Fourth' });
  await saveCustomer(phone, { name: 'Fifth' });
  await account.sync.run();

  assert.deepEqual(
    queueOf(phone).map(({ problem }) => problem?.message),
    ['Enter a 10-digit mobile number', undefined],
  );
  assert.deepEqual((await owner.get('/customers')).items.map(({ name }) => name).sort(), [
    'Fifth',
    'First',
    'Fourth',
  ]);

  await account.updateRecord('customers', account.view.find('customers', refused.id), {
    phone: '9000000202',
  });
  await account.sync.run();
  assert.deepEqual(queueOf(phone), []);
  assert.equal((await owner.get('/enquiries')).items[0].customerName, 'Second');
});

test('discarding a parked record also discards what was built on it', async () => {
  const { phone, account } = await start();
  const refused = await saveCustomer(phone, { phone: '12345' });
  const enquiry = await account.createRecord('enquiries', { customerId: refused.id });
  await account.logActivity({ enquiryId: enquiry.id, kind: 'call' });
  await account.sync.run();
  await account.outbox.discard(queueOf(phone)[0].slot);
  assert.deepEqual([queueOf(phone), account.view.all('enquiries')], [[], []]);
});

for (const fault of ['outage', 'lostReply', 'busy', 'tooOften', 'timedOut', 'hotspot', 'proxy']) {
  test(`a change that meets "${fault}" 30 times is kept, and applied once`, async () => {
    const { owner, phone, account } = await start();
    faultOn(phone, '/enquiries', fault, 30);
    await saveEnquiry(phone);
    for (let tries = 0; tries < 30; tries += 1) await assert.rejects(account.sync.run(), { temporary: true });
    await account.sync.run();
    assert.deepEqual(
      (await owner.get('/enquiries')).items.map(({ number }) => number),
      ['ENQ-2027-0001'],
    );
    assert.deepEqual(queueOf(phone), []);
  });
}

test('changes keep their order when the clock jumps back between them', async () => {
  const { owner, record, phone, account } = await start(addEnquiry);
  for (const note of ['first', 'second', 'third']) {
    phone.clockError -= DAY;
    await account.updateRecord('enquiries', account.view.find('enquiries', record.id), { note });
  }
  await phone.restart();
  await phone.account.sync.run();
  assert.equal((await owner.get(`/enquiries/${record.id}`)).note, 'third');
});

test('work done offline keeps its own time', async () => {
  const { owner, phone, account } = await start();
  const then = toIso(backend.clock.now());
  const { id } = await saveEnquiry(phone);
  await account.logActivity({ enquiryId: id, kind: 'call', outcome: 'interested' });
  backend.clock.advance(3 * HOUR);
  await account.sync.run();
  const { createdAt, contactedAt } = await owner.get(`/enquiries/${id}`);
  assert.deepEqual([createdAt, contactedAt], [then, then]);
});

test('a double tap makes one record', async () => {
  const { phone } = await start();
  const id = randomUUID();
  await Promise.all([saveCustomer(phone, { id }), saveCustomer(phone, { id })]);
  assert.equal(queueOf(phone).length, 1);
});

test('two phones that edit different fields both win', async () => {
  const { owner, record, account } = await start(addEnquiry);
  await account.updateRecord('enquiries', record, { toCity: 'Kochi', goodsType: record.goodsType });
  await owner.patch(`/enquiries/${record.id}`, { goodsType: '3 BHK' });
  await account.sync.run();
  const { toCity, goodsType } = account.view.find('enquiries', record.id);
  assert.deepEqual([toCity, goodsType], ['Kochi', '3 BHK']);
});

for (const [choice, kept] of [
  ['keepMine', 'Mine again'],
  ['discard', 'Theirs'],
]) {
  test(`a clash of lines is parked, and "${choice}" leaves "${kept}"`, async () => {
    const { owner, record, phone, account } = await start(draftQuotation);
    const once = await account.updateRecord('quotations', record, { items: line('Mine') });
    await account.updateRecord('quotations', once, { items: line('Mine again') });
    await owner.patch(`/quotations/${record.id}`, { items: line('Theirs') });
    await account.sync.run();
    assert.equal(queueOf(phone)[0].problem.code, 'stale');
    await assert.rejects(account.issuing.issue('quotation', { id: record.id }), { code: 'stale' });

    await account.outbox[choice](queueOf(phone)[0].slot);
    await account.sync.run();
    assert.deepEqual(queueOf(phone), []);
    assert.deepEqual(account.view.find('quotations', record.id).items, line(kept));
  });
}

test('an edit after a lost reply is not taken for a clash with itself', async () => {
  const { record, phone, account } = await start(draftQuotation);
  faultOn(phone, `/quotations/${record.id}`, 'lostReply');
  await account.updateRecord('quotations', record, { items: line('One') });
  await assert.rejects(account.sync.push());
  await account.sync.pull();
  await account.updateRecord('quotations', account.view.find('quotations', record.id), {
    items: line('Two'),
  });
  await account.sync.run();
  assert.deepEqual(queueOf(phone), []);
});

test('an edit that comes after issue is parked whole and does not alter the document', async () => {
  const { owner, record, phone, account } = await start(draftQuotation);
  await account.updateRecord('quotations', record, { items: line('Late') });
  await issue(owner, 'quotation', record);
  await account.sync.run();
  assert.deepEqual([queueOf(phone)[0].problem.code, queueOf(phone)[0].body.items], ['locked', line('Late')]);
  assert.equal(account.view.find('quotations', record.id).total, 236_000);
});

test("issuing sends the document's pending changes first", async () => {
  const { phone, account } = await start();
  const draft = await account.createRecord('quotations', {
    enquiryId: (await saveEnquiry(phone)).id,
    items: line('A'),
  });
  const { id, version } = await account.updateRecord('quotations', draft, { items: line('B', 200_000) });
  const sent = await account.issuing.issue('quotation', { id, version });
  assert.deepEqual([sent.number, sent.total], ['QT-2027-0001', 236_000]);
});

test('a receipt whose reply is lost outlives a restart, bars another, and is issued once', async () => {
  const { owner, record, phone, account } = await start(issueInvoice);
  const receipt = () => ({ id: randomUUID(), invoiceId: record.id, amount: record.total, mode: 'cash' });
  faultOn(phone, '/documents/receipt/issue', 'lostReply');
  await assert.rejects(account.issuing.issue('receipt', receipt()), { code: 'not_confirmed' });

  await phone.restart();
  const { issuing } = phone.account;
  await assert.rejects(issuing.issue('receipt', receipt()), { code: 'not_confirmed' });
  assert.equal((await issuing.confirmReceipt()).number, 'RC-2027-0001');
  await assert.rejects(issuing.issue('receipt', receipt()), { message: 'Amount exceeds balance due' });
  assert.equal(issuing.unconfirmed.get(), null);
  assert.equal((await owner.get('/receipts')).total, 1);
});

test('a queued photo uploads after the system clears its cache, and then leaves the phone', async () => {
  const { owner, record, phone, account } = await start(addJob);
  phone.cache.set('camera/1.png', TINY_PNG);
  const key = await account.queueMedia({ uri: 'camera/1.png', type: 'image/png' });
  await account.createRecord('carReports', { jobId: record.id, photoKeys: [key] });
  phone.cache.clear();
  await phone.restart();
  await phone.account.sync.run();
  assert.deepEqual((await owner.request('GET', `/media/${key}`)).bytes, TINY_PNG);
  assert.deepEqual([queueOf(phone), phone.documents.size], [[], 0]);
});

test('when storage is full the cache goes first, and a save that still cannot fit is refused', async () => {
  const { phone } = await start(addEnquiry);
  phone.hasRoom = () => ![...phone.stored.keys()].some((key) => key.startsWith('bilty:cache:'));
  await saveCustomer(phone);
  phone.hasRoom = () => false;
  await assert.rejects(saveCustomer(phone), { code: 'storage' });
  assert.equal(queueOf(phone).length, 1);
});

test('two tabs add to one queue and each change is sent once', async () => {
  const { owner, phone, account } = await start();
  const other = (await phone.openTab()).state.get().account;
  const tabs = [account, other, account, other];
  await Promise.all(tabs.map((tab) => saveCustomer({ account: tab })));
  await Promise.all(tabs.map((tab) => tab.sync.run()));
  const posts = backend.network.log.filter(
    ({ url, memberId }) => url === '/customers' && memberId === owner.member.id,
  );
  assert.deepEqual([posts.length, (await owner.get('/customers')).total], [4, 4]);
});
