import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, toIso } from '#domain/days.js';
import { TINY_PNG } from '../backend/testing/client.js';
import { addEnquiry, draftQuotation, issueInvoice } from '../backend/testing/work.js';
import { KEYS } from '../mobile/src/services/core/disk.js';
import { faultOn, line, queueOf, stage } from './scenes.js';

const backend = stage();
const { start } = backend;

/** Runs a task that must fail for now: the access token has expired and the next cannot be stored. */
async function withNoRoomForTokens(phone, task) {
  backend.clock.advance(HOUR);
  phone.hasRoom = (key) => key !== KEYS.tokens;
  await assert.rejects(task(), { temporary: true });
  phone.hasRoom = () => true;
}

test('an edit whose reply was lost is applied once, though new tokens cannot be stored', async () => {
  const { owner, record, phone, account } = await start(draftQuotation);
  faultOn(phone, `/quotations/${record.id}`, 'lostReply');
  await account.updateRecord('quotations', record, { items: line('Once') });
  await assert.rejects(account.sync.push());
  await withNoRoomForTokens(phone, account.sync.push);
  await account.sync.run();
  assert.deepEqual(queueOf(phone), []);
  assert.equal((await owner.get(`/quotations/${record.id}`)).version, record.version + 1);
});

test('a picture is not parked because new tokens cannot be stored', async () => {
  const { owner, phone, account } = await start();
  phone.cache.set('camera/1.png', TINY_PNG);
  const key = await account.queueMedia({ uri: 'camera/1.png', type: 'image/png' });
  await withNoRoomForTokens(phone, account.sync.push);
  await account.sync.run();
  assert.deepEqual((await owner.request('GET', `/media/${key}`)).bytes, TINY_PNG);
});

test('an unconfirmed receipt is not forgotten because new tokens cannot be stored', async () => {
  const { record, phone, account } = await start(issueInvoice);
  faultOn(phone, '/documents/receipt/issue', 'lostReply');
  const receipt = { id: randomUUID(), invoiceId: record.id, amount: 50_000, mode: 'cash' };
  await assert.rejects(account.issuing.issue('receipt', receipt), { code: 'not_confirmed' });
  await withNoRoomForTokens(phone, account.issuing.confirmReceipt);
  assert.equal((await account.issuing.confirmReceipt()).id, receipt.id);
});

test('a follow-up whose reply was lost, and which a colleague then deleted, stays deleted', async () => {
  const { owner, record, phone, account } = await start(addEnquiry);
  faultOn(phone, '/schedule-items', 'lostReply');
  const at = toIso(backend.clock.now() + HOUR);
  const { id } = await account.createRecord('scheduleItems', { enquiryId: record.id, type: 'followup', at });
  await assert.rejects(account.sync.push());
  await owner.delete(`/schedule-items/${id}`);
  await account.sync.run();
  assert.deepEqual([queueOf(phone), account.view.all('scheduleItems')], [[], []]);
  assert.equal((await owner.get('/schedule-items')).total, 0);
});
