import { randomUUID } from 'node:crypto';
import { toMs } from '#domain/days.js';
import { insertRows } from './storing.js';

let sequence = 0;

/** A uuid that sorts by when it was made, so that entries of the same instant keep their order. */
function orderedId(now) {
  sequence = (sequence + 1) % 0x1000;
  const time = now.toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${sequence.toString(16).padStart(3, '0')}${randomUUID().slice(18)}`;
}

/** The entry that says what happened to a row. It shows on the row's enquiry and job, if it has them. */
export const historyEntry = (tx, resource, row, entry) => ({
  resource,
  recordId: row.id,
  enquiryId: resource === 'enquiries' ? row.id : (row.enquiryId ?? null),
  jobId: resource === 'jobs' ? row.id : (row.jobId ?? null),
  memberId: tx.member.id,
  from: null,
  to: null,
  note: null,
  ...entry,
  id: entry.id ?? orderedId(tx.now),
  at: toMs(entry.at ?? tx.now),
});

export const addHistory = (tx, resource, row, entry) =>
  insertRows(tx, 'history', [historyEntry(tx, resource, row, entry)]);
