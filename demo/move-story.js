import { addDays, atTime, dayOf, MINUTE, toIso, toMs } from '#domain/days.js';
import { createInvoice, issueInvoice, voidInvoice } from '../backend/services/invoices.js';
import { createBilty, issueBilty } from '../backend/services/job-papers.js';
import { createComment, setJobStatus } from '../backend/services/jobs.js';
import { readRecord } from '../backend/services/reading.js';
import { cancelReceipt, issueReceipt } from '../backend/services/receipts.js';
import { PAYMENT_MODES, personName, phoneNumber, weighted } from './made-up.js';

/** A quarter-hour of the working day, `days` after `from`. */
export const workingTime = (chance, from, days) =>
  toMs(atTime(addDays(dayOf(from), days), 9, 15 * chance.below(40)));

async function bill({ chance, as }, job, priced) {
  const id = chance.id();
  const dueDate = chance.oneIn(3) ? addDays(dayOf(as().now), 15) : undefined;
  await createInvoice(as(), { id, jobId: job.id, ...priced, dueDate });
  await issueInvoice(as(), { id });
  return readRecord(as(), 'invoices', id);
}

async function* collect({ chance, as, asOwner }, invoice) {
  const receive = async (amount, mode = weighted(chance, PAYMENT_MODES)) =>
    issueReceipt(as(), { id: chance.id(), invoiceId: invoice.id, amount, mode });
  const advance = chance.oneIn(2) ? Math.round(invoice.total / 200_000) * 100_000 : 0;
  if (advance) await receive(advance);
  if (chance.oneIn(70)) return;
  yield workingTime(chance, as().now, chance.oneIn(5) ? 10 + chance.below(70) : 1 + chance.below(4));
  if (chance.oneIn(40)) {
    const bounced = await receive(invoice.total - advance, 'cheque');
    yield workingTime(chance, as().now, 3);
    await cancelReceipt(asOwner(), bounced, { reason: 'Cheque bounced' });
  }
  await receive(invoice.total - advance);
}

/** A booked job, from loading to the last payment. It yields each time at which it goes on. */
export async function* moveStory(world, jobId, { priced, goods, km }) {
  const { chance, as } = world;
  const job = await readRecord(as(), 'jobs', jobId);
  const mark = (status) => setJobStatus(as(), jobId, { status, at: toIso(as().now) });
  yield Math.max(toMs(atTime(job.pickupDate, 9, chance.below(180))), as().now + 60 * MINUTE);
  if (chance.oneIn(30)) return await mark('cancelled');

  const biltyId = chance.id();
  await createBilty(as(), {
    id: biltyId,
    jobId,
    consignor: job.customerName,
    consignee: job.customerName,
    fromCity: job.fromCity,
    toCity: job.toCity,
    vehicleNo: `MH 12 ${chance.pick(['AB', 'KP', 'RN'])} ${1000 + chance.below(12) * 613}`,
    driverName: personName(chance),
    driverPhone: phoneNumber(chance),
    packages: Math.round(goods.size * (25 + chance.below(15))),
    goods: goods.name === 'Office' ? 'Office furniture and equipment' : 'Used household goods',
    weightKg: Math.round(goods.size * 700),
    declaredValue: Math.round(goods.size * 15) * 1_000_000,
    freight: priced.items[0].rate,
    payBasis: chance.pick(['paid', 'to_pay', 'billed', 'billed']),
  });
  await issueBilty(as(), { id: biltyId });
  await mark('in_transit');
  if (chance.oneIn(5))
    await createComment(as(), {
      id: chance.id(),
      jobId,
      text: 'Loaded. The society allows unloading only after 10 am.',
    });

  yield workingTime(chance, as().now, 1 + Math.floor(km / 450));
  await mark('delivered');
  if (chance.oneIn(2)) yield workingTime(chance, as().now, 1 + chance.below(4));
  let invoice = await bill(world, job, priced);
  if (chance.oneIn(45)) {
    await voidInvoice(as(), invoice.id, { reason: 'Wrong billing address' });
    invoice = await bill(world, job, priced);
  }
  yield* collect(world, invoice);
  await mark('closed');
}
