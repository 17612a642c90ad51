import { SYNCED } from '@bilty/domain/resources.js';
import { TIMEOUTS } from './client.js';
import { createIssuing } from './issuing.js';
import { findKnownCaller } from './known-caller.js';
import { createOutbox } from './outbox.js';
import { requestFor } from './queue-rules.js';
import { createSaving } from './saving.js';
import { createSignal } from './signal.js';
import { openStoredRecords } from './stored-records.js';
import { createSync } from './sync.js';
import { createView } from './view.js';

/** A multipart request with one `file`. */
export function fileRequest(url, file, params) {
  const data = new FormData();
  data.append('file', file);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return { method: 'POST', url, params, data, headers, timeout: TIMEOUTS.file };
}

/** Everything that the phone holds for one member: records, queue and files. */
export async function openAccount({ client, memberId, profile: known, onProfile, ...host }) {
  const { disk, lock, files, newId, now, onSaved, onPulled } = host;
  const owned = { disk, lock, files, newId, now, memberId };
  const profile = createSignal(known);
  const { store, save } = await openStoredRecords(owned);

  const request = (config) => client.request(config, memberId);
  const call = async (config) => (await request(config)).data;

  /** Takes the record that a write answered with, unless a sync has already gone past it. */
  function take(resource, record) {
    const { revision } = store.state();
    const passed =
      SYNCED.includes(resource) && record.revision <= revision && !store.table(resource).has(record.id);
    if (!passed) store.put(resource, [record], revision);
  }

  async function deliver(change) {
    const { kind, resource, id, key, body } = change;
    if (kind === 'media')
      return call(fileRequest('/media', await files.part(memberId, id, body.type), { key: id }));
    const known = change.caller && (await findKnownCaller({ call, store }, change));
    // The enquiry that is saved together with the customer must be in the queue, to be redirected too.
    if (known && (await lock('together', () => outbox.redirect(change.slot, known)))) return;
    try {
      const answer = await call({ ...requestFor(change), headers: { 'Idempotency-Key': key } });
      if (kind === 'remove') store.forget(resource, id);
      else if (resource !== 'business') take(resource, answer);
    } catch (error) {
      if (error.code !== 'deleted_since' && (kind !== 'remove' || error.code !== 'not_found')) throw error;
      store.forget(resource, id);
    }
  }

  const onGone = (gone) =>
    Promise.all(gone.filter(({ kind }) => kind === 'media').map(({ id }) => files.remove(memberId, id)));

  async function onSet({ business }) {
    const member = store.table('members').get(memberId) ?? profile.get().member;
    const next = { ...profile.get(), member, business: business ?? profile.get().business };
    profile.set(next);
    if (await disk.isSignedIn(memberId)) await onProfile(next);
  }

  const outbox = createOutbox({ ...owned, deliver, onGone });
  const view = createView({ store, changes: outbox.changes, profile, memberId, now });
  const sync = createSync({ call, store, outbox, now, save, onSet, onPulled });
  const issuing = createIssuing({
    ...owned,
    changes: outbox.changes,
    flush: sync.push,
    post: (url, data) => call({ method: 'POST', url, data }),
  });
  const reload = () => Promise.all([outbox.reload(), issuing.reload()]);
  await reload();

  return {
    ...createSaving({ ...owned, outbox, view, store, onSaved }),
    together: (task) => lock('together', () => view.hold(task)).finally(onSaved),
    memberId,
    profile,
    store,
    view,
    outbox,
    sync,
    issuing,
    request,
    call,
    take,
    save,
    reload,
  };
}
