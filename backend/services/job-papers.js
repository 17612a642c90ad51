import { frozenBilty } from '#domain/frozen.js';
import { slipFromSurvey } from '#domain/packing.js';
import { biltyIssueProblem } from '#domain/schemas/jobs.js';
import { conflict, locked, refuseIf } from '../core/errors.js';
import { draftDeleter, draftIssuer, draftUpdater } from './drafts.js';
import { requireMedia } from './media.js';
import {
  changeRow,
  createOnce,
  deleteRow,
  insertRow,
  loadRow,
  newRow,
  ofParent,
  updateVersioned,
} from './storing.js';

/** Creates a record of a job. `prepare(tx, row, {job, body})` may refuse, or return fields to add. */
export const creatorOnJob = (resource, prepare) => (ctx, body) =>
  createOnce(ctx, resource, body.id, async (tx) => {
    const job = await loadRow(tx, 'jobs', body.jobId);
    const row = { ...newRow(tx, resource, body), ...ofParent(job) };
    await insertRow(tx, resource, { ...row, ...(await prepare?.(tx, row, { job, body })) });
  });

export const createBilty = creatorOnJob('bilties');
export const updateBilty = draftUpdater('bilties');
export const deleteBilty = draftDeleter('bilties');

export const issueBilty = draftIssuer({
  resource: 'bilties',
  series: 'bl',
  async prepare(tx, draft) {
    const job = await loadRow(tx, 'jobs', draft.jobId);
    if (job.status === 'cancelled') throw conflict('This job is cancelled');
    refuseIf(biltyIssueProblem(draft));
    const customer = await loadRow(tx, 'customers', draft.customerId);
    return { status: 'issued', frozen: frozenBilty({ business: tx.business, customer, job }) };
  },
});

export const createPackingSlip = creatorOnJob('packingSlips', async (tx, _slip, { job, body }) => {
  if (body.items || !job.enquiryId) return {};
  return { items: slipFromSurvey((await loadRow(tx, 'enquiries', job.enquiryId)).inventory) };
});

export const updatePackingSlip = (ctx, id, fields) =>
  changeRow(ctx, 'packingSlips', id, (tx, slip) => updateVersioned(tx, 'packingSlips', slip, fields));

export const deletePackingSlip = (ctx, id) =>
  changeRow(ctx, 'packingSlips', id, (tx) => deleteRow(tx, 'packingSlips', id));

const requirePictures = (tx, { photoKeys = [], signatureKey }) =>
  requireMedia(tx, [...photoKeys, signatureKey]);

function requireUnsigned(report) {
  if (report.signatureKey) throw locked('This report is signed and cannot be changed');
}

export const createCarReport = creatorOnJob('carReports', requirePictures);

export const updateCarReport = (ctx, id, fields) =>
  changeRow(ctx, 'carReports', id, async (tx, report) => {
    await requirePictures(tx, fields);
    requireUnsigned(report);
    await updateVersioned(tx, 'carReports', report, fields);
  });

export const deleteCarReport = (ctx, id) =>
  changeRow(ctx, 'carReports', id, (tx, report) => {
    requireUnsigned(report);
    return deleteRow(tx, 'carReports', id);
  });
