import { notAfter } from '#domain/new-records.js';
import { jobProblem } from '#domain/schemas/jobs.js';
import { JOB_STATUSES } from '#domain/statuses.js';
import { conflict, locked, refuseIf } from '../core/errors.js';
import { loseEnquiry } from './enquiry-moves.js';
import { addHistory } from './history.js';
import {
  ALREADY_DONE,
  changedFields,
  changeRow,
  createOnce,
  insertRow,
  loadRow,
  newRow,
  ofCustomer,
  updateRow,
} from './storing.js';

/** A job's own moves show on the job, not on its enquiry. */
const logOn = (tx, job, entry) => addHistory(tx, 'jobs', job, { ...entry, enquiryId: null });

export async function bookJob(tx, fields) {
  refuseIf(jobProblem(fields));
  const job = newRow(tx, 'jobs', fields);
  await insertRow(tx, 'jobs', job);
  await logOn(tx, job, { kind: 'status', to: job.status });
}

export const createJob = (ctx, body) =>
  createOnce(ctx, 'jobs', body.id, async (tx) =>
    bookJob(tx, { ...body, ...ofCustomer(await loadRow(tx, 'customers', body.customerId)) }),
  );

export const updateJob = (ctx, id, fields) =>
  changeRow(ctx, 'jobs', id, async (tx, job) => {
    const changed = changedFields(job, fields);
    if (!changed.length) return ALREADY_DONE;
    if (job.quotationId && changed.includes('agreedAmount'))
      throw locked("This job's amount is that of its accepted quotation");
    refuseIf(jobProblem({ ...job, ...fields }));
    await updateRow(tx, 'jobs', job, fields);
    await logOn(tx, job, { kind: 'edit', note: changed.join(',') });
  });

export const setJobStatus = (ctx, id, { status, at }) =>
  changeRow(ctx, 'jobs', id, async (tx, job) => {
    if (status === job.status) return ALREADY_DONE;
    const [from, to] = [JOB_STATUSES[job.status], JOB_STATUSES[status]];
    if (!from.next.includes(status)) {
      throw conflict(`A job that is ${from.label.toLowerCase()} cannot be marked ${to.label.toLowerCase()}`);
    }
    await updateRow(tx, 'jobs', job, { status });
    await logOn(tx, job, { kind: 'status', from: job.status, to: status, at: notAfter(tx.now, at) });
    if (status === 'cancelled' && job.enquiryId) {
      await loseEnquiry(tx, await loadRow(tx, 'enquiries', job.enquiryId), { lostReason: 'cancelled' });
    }
  });

export const createComment = (ctx, body) =>
  createOnce(ctx, 'comments', body.id, async (tx) => {
    await loadRow(tx, 'jobs', body.jobId);
    await insertRow(tx, 'comments', newRow(tx, 'comments', body));
  });
