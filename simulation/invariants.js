import assert from 'node:assert/strict';
import { sum } from '#domain/money.js';
import { RESOURCES, SYNCED } from '#domain/resources.js';
import { todoOf } from '../mobile/src/services/core/lists.js';
import { blockedIn } from '../mobile/src/services/core/queue-rules.js';
import { marksIn } from './work.js';

const NUMBERED = ['enquiries', 'quotations', 'bilties', 'invoices', 'receipts'];
const MADE = ['customers', 'scheduleItems', 'history', 'jobs', 'comments', 'carReports', ...NUMBERED];

/** A drained phone holds one member's records, as the server has them, and only changes that need a person. */
export async function checkPhone(phone, { member, business }) {
  const { store, outbox, call } = phone.account;
  const queue = outbox.changes.get();
  assert.deepEqual(queue, blockedIn(queue), 'a change is neither sent nor parked');
  assert.equal(phone.account.issuing.unconfirmed.get(), null);
  for (const key of phone.stored.keys()) {
    assert.ok(
      !key.startsWith('bilty:cache:') || key.includes(member.id),
      "another member's records are stored",
    );
  }
  for (const records of store.tables.values()) {
    for (const record of records.values()) assert.equal(record.businessId, business.id);
  }

  const { records } = await call({ url: '/working-set' });
  for (const resource of SYNCED) {
    for (const record of records[resource]) {
      const { frozen, ...held } = store.table(resource).get(record.id) ?? {};
      assert.deepEqual(held, record, `the phone's ${RESOURCES[resource].noun} is not the server's`);
    }
  }
  const unsettled = [...store.table('scheduleItems').values()].filter(({ done }) => !done);
  assert.equal(unsettled.length, records.scheduleItems.filter(({ done }) => !done).length);
  const brief = (items) => items.map(({ id, reason }) => [id, reason]);
  const todo = todoOf([...store.table('enquiries').values()], {}, phone.now());
  assert.deepEqual(brief(todo), brief((await call({ url: '/enquiries/todo' })).items), 'To do differs');
}

/** The writes that the server took, once each: a repeat under the same key is the same write. */
function appliedWrites(log) {
  const taken = log.filter(({ key, status }) => key && status === 200);
  return taken.filter((write, index) => taken.findIndex(({ key }) => key === write.key) === index);
}

function checkMarks({ ledger, people }, writes, left, rows) {
  const waiting = new Set(marksIn(left));
  for (const [mark, { saved, memberId, resource, id, kind }] of ledger.marks) {
    const carriers = writes.filter(({ payload }) => marksIn(payload ?? '').includes(mark));
    // An edit that corrects a parked change is also queued behind any that were waiting for it.
    const allowed = ledger.corrections.has(mark) ? 2 : 1;
    assert.ok(carriers.length <= allowed, `${mark} was applied ${carriers.length} times`);
    assert.ok(
      !saved || carriers.length > 0 || waiting.has(mark) || ledger.givenUp.has(mark),
      `${mark} was lost`,
    );
    for (const write of carriers)
      assert.equal(write.memberId, memberId, `${mark} went under another's token`);
    if (kind === 'create' && carriers.length > 0 && !ledger.deleted.has(id)) {
      const { business } = people.find(({ member }) => member.id === memberId);
      const homes = rows[resource].filter((row) => row.id === id).map((row) => row.businessId);
      assert.deepEqual(homes, [business.id], `${mark} is not in its own business alone`);
    }
  }
  for (const key of ledger.pictures.keys()) {
    assert.ok(
      rows.media.some((row) => row.key === key),
      'a picture was lost',
    );
  }
}

/** The rows themselves show each edit once, and the last edit last. */
function checkEdits(writes, rows) {
  const editsOf = ({ id }) => writes.filter(({ method, url }) => method === 'PATCH' && url.endsWith(id));
  for (const draft of [...rows.quotations, ...rows.invoices]) {
    const edits = editsOf(draft);
    assert.equal(draft.version, 1 + edits.length, 'a document was edited more or less often than asked');
    if (edits.length > 0) assert.deepEqual(marksIn(draft.items), marksIn(edits.at(-1).payload));
  }
  for (const enquiry of rows.enquiries) {
    const edits = editsOf(enquiry);
    if (edits.length > 0) assert.deepEqual([enquiry.note], marksIn(edits.at(-1).payload));
    const entries = rows.history.filter(({ kind, recordId }) => kind === 'edit' && recordId === enquiry.id);
    assert.ok(entries.length <= edits.length, "an edit is in an enquiry's history twice");
  }
}

function checkNumbers({ ledger }, rows) {
  for (const resource of NUMBERED) {
    const series = new Map();
    for (const { businessId, number } of rows[resource].filter((row) => row.number)) {
      const name = businessId + number.slice(0, number.lastIndexOf('-'));
      series.set(name, [...(series.get(name) ?? []), Number(number.split('-').at(-1))]);
    }
    for (const counts of series.values()) {
      const gapless = counts.map((_count, index) => index + 1);
      assert.deepEqual(
        counts.sort((a, b) => a - b),
        gapless,
        `the numbers of ${resource} repeat or skip`,
      );
    }
  }
  for (const [resource, id, number] of ledger.numbers) {
    assert.equal(
      rows[resource].find((row) => row.id === id)?.number,
      number,
      'a number that was shown has changed',
    );
  }
}

function checkMoney({ ledger }, rows) {
  for (const { id, paid, total } of rows.invoices) {
    const live = rows.receipts.filter(({ invoiceId, status }) => invoiceId === id && status === 'issued');
    assert.equal(paid, sum(live.map(({ amount }) => amount)));
    assert.ok(paid <= total, 'an invoice is overpaid');
  }
  for (const { id } of rows.receipts) assert.ok(!ledger.refusedReceipts.has(id), 'a refused receipt exists');
}

/** Checks the database against the ledger of what was saved, and counts what the seed exercised. */
export async function checkServer(world, left) {
  const { backend, network, people, ledger } = world;
  const businesses = people.map(({ business }) => business.id);
  const rows = {};
  for (const table of [...MADE, 'media']) {
    rows[table] = await backend.db
      .selectFrom(table)
      .selectAll()
      .where('businessId', 'in', businesses)
      .execute();
  }
  const writes = appliedWrites(network.log);
  assert.deepEqual(
    network.log.filter(({ status }) => status >= 500),
    [],
  );
  checkMarks(world, writes, left, rows);
  checkEdits(writes, rows);
  checkNumbers(world, rows);
  checkMoney(world, rows);

  const answered = (test) => network.log.filter(({ key, status }) => key && test(status)).length;
  return {
    saved: [...ledger.marks.values()].filter(({ saved }) => saved).length,
    applied: writes.length,
    repeated: answered((status) => status === 200) - writes.length,
    refused: answered((status) => status > 401),
    receipts: rows.receipts.length,
  };
}
