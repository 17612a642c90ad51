import { BLANKS } from './stored-records.js';

function enquiryEvents({ kind, body }, before, after) {
  if (kind === 'create') return [{ kind: 'received', to: after.source }];
  if (kind === 'status') {
    return before.status === after.status
      ? []
      : [{ kind: 'status', from: before.status, to: after.status, note: body.lostNote ?? null }];
  }
  const edited = Object.keys(body).filter((field) => field !== 'at' && field !== 'assigneeId');
  return [
    body.assigneeId && { kind: 'assign', from: before.assigneeId, to: body.assigneeId },
    edited.length > 0 && { kind: 'edit', note: edited.join(',') },
  ];
}

const scheduleEvents = ({ kind, body }, before, after) => [
  kind === 'create' && !body.done && { kind: 'scheduled', from: after.type, to: after.at },
  kind === 'update' && body.at && { kind: 'moved', from: before.at, to: after.at },
  body.done && { kind: 'done', from: after.type, note: after.note },
];

const jobEvents = ({ kind }, before, after) => [
  kind === 'status' && { kind: 'status', from: before.status, to: after.status },
];

const EVENTS = { enquiries: enquiryEvents, scheduleItems: scheduleEvents, jobs: jobEvents };

/** The history entries that the server will write for a change, to show until it has. */
export function historyOf(change, { before, stageBefore }, layer, memberId) {
  const { resource, id, body, at, slot, sent, revision } = change;
  const entry = {
    ...BLANKS.history,
    at,
    createdAt: at,
    memberId,
    revision: 0,
    ...(!sent && { pending: true }),
  };
  if (resource === 'history') {
    const { enquiryId, kind, outcome = null, note = null } = body;
    const activity = { id, enquiryId, resource: 'enquiries', recordId: enquiryId, kind, to: outcome, note };
    return before ? [] : [{ ...entry, ...activity, at: body.at ?? at }];
  }
  const after = layer.find(resource, id);
  if (!after || !EVENTS[resource] || change.problem) return [];
  const subject = resource === 'jobs' ? { jobId: id } : { enquiryId: after.enquiryId ?? id };
  const stage = resource === 'scheduleItems' ? layer.find('enquiries', after.enquiryId)?.status : stageBefore;
  const advance = stage !== stageBefore && {
    kind: 'status',
    from: stageBefore,
    to: stage,
    resource: 'enquiries',
    recordId: after.enquiryId,
  };
  const isWritten = ({ recordId, kind }) =>
    layer
      .where('history', 'recordId', recordId)
      .some((held) => held.kind === kind && held.revision > revision);
  return [...EVENTS[resource](change, before, after), advance]
    .filter(Boolean)
    .map((event) => ({ ...entry, ...subject, id: `${slot}:${event.kind}`, resource, recordId: id, ...event }))
    .filter((event) => !isWritten(event));
}
