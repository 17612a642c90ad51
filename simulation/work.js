import { HOUR, toIso } from '#domain/days.js';
import { isOpen, JOB_STATUSES } from '#domain/statuses.js';
import { withDependants } from '../mobile/src/services/core/queue-rules.js';
import { TINY_PNG } from '../backend/testing/client.js';

/**
 * What people do in the app. Each step gets `{account, chance, ledger, phone, now}` and does nothing
 * when the phone holds no record to do it to. Every save carries a mark of its own in a text field.
 */

const MARK = /mark-\d+/g;
export const marksIn = (value) => JSON.stringify(value).match(MARK) ?? [];

const held = ({ account, chance }, resource, test = () => true) =>
  chance.pick(account.view.all(resource).filter(test));
const isDraft = ({ status }) => status === 'draft';
const lines = (chance, desc) => [{ desc, qty: 1 + chance.below(3), rate: 100_000 + chance.below(50_000) }];

/** Enters a mark in the ledger before the save, and notes it as saved only once the app says so. */
async function marked({ account, ledger }, about, save) {
  const mark = `mark-${ledger.marks.size}`;
  const entry = { ...about, memberId: account.memberId, saved: false };
  ledger.marks.set(mark, entry);
  await save(mark);
  entry.saved = true;
}

function create(step, resource, fields) {
  const id = step.chance.id();
  return marked(step, { resource, id, kind: 'create' }, (mark) =>
    step.account.createRecord(resource, { id, ...fields(mark) }),
  );
}

const under = (parentResource, resource, fields) => (step) => {
  const parent = held(step, parentResource);
  return parent && create(step, resource, (mark) => fields(parent.id, mark, step));
};

function edit(step, resource, record, fields) {
  const { account, ledger } = step;
  // Editing a parked change replaces what it said.
  for (const { id, problem, body } of account.outbox.changes.get()) {
    if (id !== record.id || !problem) continue;
    marksIn(body).forEach((mark) => ledger.givenUp.add(mark));
    ledger.corrections.add(`mark-${ledger.marks.size}`);
  }
  return marked(step, { resource, id: record.id, kind: 'update' }, (mark) =>
    account.updateRecord(resource, record, fields(mark)),
  );
}

const editing = (resource, fields, test) => (step) => {
  const record = held(step, resource, test);
  return record && edit(step, resource, record, (mark) => fields(mark, step));
};

function giveUp({ account, ledger }, change) {
  for (const { body, id, kind } of withDependants(account.outbox.changes.get(), change.slot)) {
    marksIn(body).forEach((mark) => ledger.givenUp.add(mark));
    if (kind === 'media') ledger.pictures.delete(id);
  }
}

const issuing = (type, resource) => async (step) => {
  const draft = held(step, resource, isDraft);
  if (!draft) return;
  const issued = await step.account.issuing.issue(type, { id: draft.id });
  step.ledger.numbers.push([resource, issued.id, issued.number]);
  step.account.take(resource, issued);
};

async function settleReceipt({ ledger }, id, answer) {
  try {
    const receipt = await answer;
    if (receipt) ledger.numbers.push(['receipts', receipt.id, receipt.number]);
  } catch (error) {
    if (error.status && !error.temporary) ledger.refusedReceipts.add(id);
    throw error;
  }
}

export function confirmReceipt(step) {
  const { issuing } = step.account;
  const receipt = issuing.unconfirmed.get();
  return receipt && settleReceipt(step, receipt.id, issuing.confirmReceipt());
}

export const WORK = {
  async addEnquiry(step) {
    const { chance, account } = step;
    const customerId = chance.id();
    const customer = { id: customerId, name: 'Kavita Nair', phone: '9000000201', stateCode: '27' };
    await marked(step, { resource: 'customers', id: customerId, kind: 'create' }, (notes) =>
      account.createRecord('customers', { ...customer, notes }),
    );
    await create(step, 'enquiries', (note) => ({ customerId, fromCity: 'Pune', note }));
  },
  schedule: under('enquiries', 'scheduleItems', (enquiryId, note, { chance, now }) => ({
    enquiryId,
    note,
    type: chance.pick(['survey', 'followup']),
    at: toIso(now + chance.below(72) * HOUR),
  })),
  logCall: under('enquiries', 'history', (enquiryId, note) => ({
    enquiryId,
    note,
    kind: 'call',
    outcome: 'interested',
  })),
  draftQuotation: under('enquiries', 'quotations', (enquiryId, mark, { chance }) => ({
    enquiryId,
    items: lines(chance, mark),
    // More than the lines come to, which the server refuses.
    discount: chance.oneIn(6) ? 9_000_000 : 0,
  })),
  addJob: under('customers', 'jobs', (customerId, floorInfo) => ({ customerId, floorInfo })),
  comment: under('jobs', 'comments', (jobId, text) => ({ jobId, text })),
  draftBilty: under('jobs', 'bilties', (jobId, remarks) => ({
    jobId,
    remarks,
    vehicleNo: 'MH 12 AB 1234',
    driverPhone: '9000000301',
  })),
  draftInvoice: under('jobs', 'invoices', (jobId, mark, { chance }) => ({
    jobId,
    items: lines(chance, mark),
  })),
  async photographCar(step) {
    const job = held(step, 'jobs');
    if (!job) return;
    step.phone.cache.set('camera/1.png', TINY_PNG);
    const key = await step.account.queueMedia({ uri: 'camera/1.png', type: 'image/png' });
    step.phone.cache.clear();
    step.ledger.pictures.set(key, step.account.memberId);
    await create(step, 'carReports', (make) => ({ jobId: job.id, make, photoKeys: [key] }));
  },

  rename: editing('customers', (notes, { chance }) => ({
    notes,
    name: chance.pick(['Kavita Nair', 'kavita nair', 'Ravi Menon']),
  })),
  editEnquiry: editing('enquiries', (note, { chance }) => ({
    note,
    toCity: chance.pick(['Kochi', 'Jaipur']),
  })),
  finishItem: editing(
    'scheduleItems',
    (note) => ({ note, done: true }),
    ({ done }) => !done,
  ),
  editQuotation: editing(
    'quotations',
    (mark, { chance }) => ({ items: lines(chance, mark), discount: 0 }),
    isDraft,
  ),
  editInvoice: editing('invoices', (mark, { chance }) => ({ items: lines(chance, mark) }), isDraft),

  loseOrReopen(step) {
    const enquiry = held(step, 'enquiries');
    if (!enquiry) return undefined;
    const { account } = step;
    const refused = account.outbox.changes
      .get()
      .find(({ id, kind, problem }) => id === enquiry.id && kind === 'status' && problem);
    if (refused) giveUp(step, refused);
    return marked(step, { resource: 'enquiries', id: enquiry.id, kind: 'status' }, (lostNote) =>
      account.setStatus(
        'enquiries',
        enquiry.id,
        isOpen(enquiry) ? { status: 'lost', lostReason: 'price', lostNote } : { status: 'new', lostNote },
      ),
    );
  },
  moveJob(step) {
    const job = held(step, 'jobs', ({ status }) => JOB_STATUSES[status].next.length > 0);
    return (
      job &&
      step.account.setStatus('jobs', job.id, { status: step.chance.pick(JOB_STATUSES[job.status].next) })
    );
  },
  deleteItem(step) {
    const item = held(step, 'scheduleItems', ({ done, parked }) => !done && !parked);
    if (!item) return undefined;
    step.ledger.deleted.add(item.id);
    return step.account.removeRecord('scheduleItems', item.id);
  },

  issueQuotation: issuing('quotation', 'quotations'),
  issueBilty: issuing('bilty', 'bilties'),
  issueInvoice: issuing('invoice', 'invoices'),
  async accept(step) {
    const quotation = held(step, 'quotations', ({ status }) => status === 'sent');
    if (quotation)
      await step.account.call({ method: 'POST', url: `/quotations/${quotation.id}/accept`, data: {} });
  },
  async takeReceipt(step) {
    const { account, chance, invoiceId } = step;
    const invoice = held(step, 'invoices', ({ balance, number }) => number && balance > 0);
    const amount = chance.pick([50_000, 100_000, invoice?.balance ?? 236_000]);
    const receipt = { id: chance.id(), invoiceId: invoice?.id ?? invoiceId, amount, mode: 'cash' };
    await settleReceipt(step, receipt.id, account.issuing.issue('receipt', receipt));
  },
  confirmReceipt,

  settleParked(step) {
    const { outbox } = step.account;
    const change = step.chance.pick(outbox.changes.get().filter(({ problem }) => problem));
    if (!change) return undefined;
    if (step.chance.oneIn(2))
      return change.problem.code === 'stale' ? outbox.keepMine(change.slot) : outbox.retry(change.slot);
    giveUp(step, change);
    return outbox.discard(change.slot);
  },
};
