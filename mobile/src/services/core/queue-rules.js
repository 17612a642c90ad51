import { RESOURCES } from '@bilty/domain/resources.js';

/**
 * A change is `{slot, order, key, kind, resource, id, body, at, label}`, where `key` is its
 * Idempotency-Key. A refused one gains `problem`; one that the server took gains `sent`. The new
 * customer of an enquiry also has `caller`.
 */

const REFERENCES = ['customerId', 'enquiryId', 'jobId', 'logoKey', 'signatureKey', 'photoKeys'];

const makesRecord = (change) => change.kind === 'create' || change.kind === 'media';

export const refersTo = (change, id) => REFERENCES.flatMap((field) => change.body[field] ?? []).includes(id);

const waitsFor = (change, earlier) =>
  change.id === earlier.id || (makesRecord(earlier) && refersTo(change, earlier.id));

const needs = (change, earlier) =>
  makesRecord(earlier)
    ? waitsFor(change, earlier)
    : change.id === earlier.id && Boolean(earlier.body.version && change.body.version);

function spread(changes, isSource, follows) {
  const found = [];
  for (const change of changes) {
    if (!change.sent && (isSource(change) || found.some((earlier) => follows(change, earlier))))
      found.push(change);
  }
  return found;
}

/** The parked changes and those that must wait for them. */
export const blockedIn = (changes) => spread(changes, (change) => change.problem, waitsFor);

/** A change and the later ones that mean nothing without it. */
export const withDependants = (changes, slot) => spread(changes, (change) => change.slot === slot, needs);

export function nextToSend(changes) {
  const blocked = new Set(blockedIn(changes));
  return changes.find((change) => !change.sent && !blocked.has(change));
}

/** The request that carries a change, other than a file. */
export function requestFor({ kind, resource, id, body }) {
  if (resource === 'business') return { method: 'PATCH', url: '/business', data: body };
  const { path } = RESOURCES[resource];
  return {
    create: { method: 'POST', url: path, data: body },
    update: { method: 'PATCH', url: `${path}/${id}`, data: body },
    status: { method: 'POST', url: `${path}/${id}/status`, data: body },
    remove: { method: 'DELETE', url: `${path}/${id}` },
  }[kind];
}
