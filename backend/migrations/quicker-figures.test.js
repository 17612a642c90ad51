import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../core/migrate.js';
import { reportOf } from '../reports/testing/asking.js';
import { onEachEngine } from '../testing/harness.js';
import * as work from '../testing/work.js';

const BACK_TO_THE_FIRST_RELEASE = [
  'drop index "enquiriesFigures"',
  'drop index "receiptsFigures"',
  'alter table "enquiries" drop column "wonPrice"',
  'alter table "receipts" drop column "invoiceDay"',
  'alter table "receipts" drop column "invoiceDueDate"',
  'create index "quotationsDecided" on "quotations" ("businessId", "decidedAt")',
  `delete from "migrations" where "name" = '004-quicker-figures'`,
];

const pricedAt = (rate) => ({ items: [{ desc: 'Transport', qty: 1, rate }], discount: 0 });

onEachEngine('Rows written before reports had their own columns', (backend) => {
  it('give the same past dues and typical price once migrated', async () => {
    backend.clock.set('2026-12-01T10:00:00+05:30');
    const owner = await backend.newOwner();
    const invoice = await work.issueInvoice(owner, { dueDate: '2026-12-05' });
    const { id: enquiryId } = await work.addEnquiry(owner);
    const cancelled = await work.winJob(owner, { enquiryId, ...pricedAt(900_000) });
    await owner.post(`/jobs/${cancelled.id}/status`, { status: 'cancelled' });

    backend.clock.set('2026-12-20T10:00:00+05:30');
    await owner.post(`/enquiries/${enquiryId}/status`, { status: 'quoted' });
    await work.winJob(owner, { enquiryId, ...pricedAt(700_000) });
    await work.issueReceipt(owner, invoice, invoice.total);

    async function figures() {
      const { rows } = await reportOf(owner, 'outstanding', { to: '2026-12-10' });
      const { totals } = await reportOf(owner, 'routes', { range: 'this_month' });
      return [rows.map(({ total, daysLate }) => [total, daysLate]), totals.typicalPrice];
    }
    const expected = [[[invoice.total, 5]], 700_000];
    assert.deepEqual(await figures(), expected);
    for (const statement of BACK_TO_THE_FIRST_RELEASE) await sql.raw(statement).execute(backend.db);
    await migrate(backend.db);
    assert.deepEqual(await figures(), expected);
  });
});
