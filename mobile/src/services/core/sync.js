import { MINUTE } from '@bilty/domain/days.js';
import { TIMEOUTS } from './client.js';
import { createSignal } from './signal.js';
import { coalesce } from './turns.js';

/** Keeps one member's store level with the server: `push` sends the queue, `pull` fetches what changed. */
export function createSync({ call, store, outbox, now, save, onSet, onPulled }) {
  const syncedAt = createSignal(store.state().syncedAt);

  async function fetchSet(since) {
    const set = await call({ url: '/working-set', params: { since }, timeout: TIMEOUTS.file });
    // A revision that has gone down means that the server was restored from a backup.
    if (!set.full && set.revision < since) return fetchSet(0);
    store.applySet(set, now());
    await onSet(set);
  }

  const pull = coalesce(async () => {
    // Only what was acknowledged before asking is sure to be in the answer.
    const sent = outbox.changes.get().flatMap((change) => (change.sent ? [change.slot] : []));
    const { revision } = store.state();
    const behind =
      sent.length > 0 ||
      revision === 0 ||
      (await call({ url: '/revision', timeout: TIMEOUTS.check })).revision !== revision;
    if (behind) await fetchSet(store.wantsFullSet() ? 0 : revision);
    else store.confirm(now());
    if (behind || Math.abs(now() - syncedAt.get()) >= MINUTE) {
      syncedAt.set(store.state().syncedAt);
      await save();
    }
    await onPulled(sent.length > 0);
    if (sent.length > 0) await outbox.release(sent);
  });

  const push = coalesce(outbox.drain);

  return {
    syncedAt,
    pull,
    push,
    /** One change that the server keeps failing on does not stop the phone hearing of colleagues' work. */
    async run() {
      const failure = await push().catch((error) => error);
      if (failure?.code !== 'offline') await pull();
      if (failure) throw failure;
    },
  };
}
