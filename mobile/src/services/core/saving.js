import { toIso } from '@bilty/domain/days.js';
import { dequal } from 'dequal';
import { storageFull } from './errors.js';
import { createLocks } from './turns.js';

const HAPPENS_AT = ['enquiries', 'comments', 'carReports', 'history'];

const differing = (record, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => value !== undefined && !dequal(record[name] ?? null, value),
    ),
  );

/** Lines are replaced whole, so an edit of them names the version that it was made on. */
const guarded = (body, version) =>
  version && Object.values(body).some(Array.isArray) ? { ...body, version } : body;

/** Work done offline keeps its own time. */
function stamped(kind, resource, body, at) {
  if (resource === 'scheduleItems') return body.done ? { ...body, doneAt: body.doneAt ?? at } : body;
  const timed = kind === 'status' || (kind === 'create' && HAPPENS_AT.includes(resource));
  return timed || (kind === 'update' && resource === 'enquiries') ? { ...body, at: body.at ?? at } : body;
}

/** The ways to change a record. Each resolves once the change is in storage, then calls `onSaved`. */
export function createSaving({ outbox, view, store, files, memberId, newId, now, onSaved }) {
  const lock = createLocks();
  const unsent = (id) => outbox.changes.get().filter((change) => change.id === id && !change.sent);
  const parked = (id, ...kinds) => unsent(id).find((change) => change.problem && kinds.includes(change.kind));

  // The queue outlives the cached records, so each change carries the name by which it is listed.
  function labelFor(resource, id, body) {
    const about =
      view.find(resource, id) ??
      view.find('customers', body.customerId) ??
      view.find('enquiries', body.enquiryId) ??
      view.find('jobs', body.jobId) ??
      body;
    return about.customerName ?? about.name ?? about.customerPhone ?? about.phone ?? null;
  }

  function add(kind, resource, id, fields, extra) {
    const at = toIso(now());
    const body = JSON.parse(JSON.stringify(stamped(kind, resource, fields, at)));
    const { revision } = store.state();
    return outbox.add({
      kind,
      resource,
      id,
      body,
      at,
      revision,
      label: labelFor(resource, id, body),
      ...extra,
    });
  }

  async function update(resource, record, fields) {
    const { id, version, ...body } = differing(record, fields);
    const refused = parked(record.id, 'create', 'update');
    if (refused) {
      const isLast = unsent(record.id).at(-1) === refused;
      const correction = stamped('update', resource, body, refused.body.at ?? toIso(now()));
      await outbox.retry(refused.slot, guarded(correction, refused.baseVersion));
      // Otherwise the edits that waited behind it would overwrite the correction, so it follows them too.
      if (isLast) return;
    }
    if (Object.keys(body).length === 0) return;
    await add('update', resource, record.id, guarded(body, record.version), { baseVersion: record.version });
  }

  const save = (task, result = () => {}) =>
    lock('save', async () => {
      await task();
      if (!view.isHeld()) onSaved();
      return result();
    });

  // A double tap, or a form saved again after a failure, names a record that already exists.
  function createRecord(resource, body, extra) {
    const id = body.id ?? newId();
    const held = () => view.find(resource, id);
    const again = () =>
      resource !== 'history' && resource !== 'comments' && update(resource, held(), known(body));
    const known = (fields) => Object.fromEntries(Object.entries(fields).filter(([name]) => name in held()));
    return save(() => (held() ? again() : add('create', resource, id, { ...body, id }, extra)), held);
  }

  return {
    createRecord,
    logActivity: (body) => createRecord('history', body),
    updateRecord: (resource, record, fields) =>
      save(
        () => update(resource, record, fields),
        () => view.find(resource, record.id),
      ),
    updateBusiness: (fields) => save(() => update('business', view.business(), fields), view.business),
    setStatus: (resource, id, body) =>
      save(
        async () => {
          const refused = parked(id, 'status');
          if (refused) await outbox.discard(refused.slot);
          await add('status', resource, id, body);
        },
        () => view.find(resource, id),
      ),
    removeRecord: (resource, id) =>
      save(async () => {
        const refused = parked(id, 'create', 'update', 'remove');
        if (refused) await outbox.discard(refused.slot);
        if (refused?.kind !== 'create') await add('remove', resource, id, {});
      }),
    async queueMedia({ uri, type }) {
      const key = newId();
      await files.keep(memberId, key, uri).catch(() => Promise.reject(storageFull()));
      await save(() => add('media', 'media', key, { type }));
      return key;
    },
    withdrawMedia: (key) => save(() => outbox.withdraw(key)),
  };
}
