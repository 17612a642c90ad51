import { dequal } from 'dequal';
import { KEYS } from './disk.js';
import { nextToSend, withDependants } from './queue-rules.js';
import { createSignal } from './signal.js';

const inOrder = (a, b) => a.order - b.order || (a.slot < b.slot ? -1 : 1);

/**
 * One member's unsent changes, each under a storage key of its own. Storage is the truth: every
 * edit starts from it under a lock, so that two tabs can share the queue.
 * `deliver(change)` sends one; `onGone(changes)` hears of those that have left the queue.
 */
export function createOutbox({ disk, lock, memberId, newId, deliver, onGone }) {
  const prefix = KEYS.queue(memberId);
  const changes = createSignal([]);

  function publish(list) {
    const next = [...list].sort(inOrder);
    if (!dequal(next, changes.get())) changes.set(next);
  }

  const edit = (task) =>
    lock(prefix, async () => {
      publish((await disk.readUnder(prefix)).map(([, change]) => change));
      return task(changes.get());
    });

  async function write(change) {
    await disk.keep(prefix + change.slot, change);
    publish([...changes.get().filter(({ slot }) => slot !== change.slot), change]);
  }

  // Last first, so that an interruption never leaves a change without the one it needs.
  async function drop(gone) {
    await disk.remove(gone.map(({ slot }) => prefix + slot).reverse());
    publish(changes.get().filter((change) => !gone.includes(change)));
    await onGone(gone);
  }

  const editOne = (slot, task) =>
    edit((list) => {
      const change = list.find((each) => each.slot === slot);
      return change && task(change, list);
    });

  // The server never applied a refused change, so it may go again, altered, under a new key.
  const revive = ({ problem, ...change }, body) => write({ ...change, body, key: newId() });

  async function sendNext() {
    const change = await edit(nextToSend);
    if (!change) return false;
    const outcome = await deliver(change).then(
      () => ({ sent: true }),
      (error) => {
        if (error.temporary !== false) throw error;
        return { problem: { code: error.code, message: error.message, fields: error.fields } };
      },
    );
    await editOne(change.slot, (stored) => stored.key === change.key && write({ ...stored, ...outcome }));
    return true;
  }

  return {
    changes,
    reload: () => edit(() => {}),

    /** Stores a change behind all others. Its place is a count, so a wrong clock cannot reorder the queue. */
    add: (change) =>
      edit((list) => write({ ...change, slot: newId(), key: newId(), order: (list.at(-1)?.order ?? 0) + 1 })),

    /** Sends all that can go, in order. Rejects at the first failure that is worth another try. */
    drain: () =>
      lock(`${prefix}sending`, async () => {
        while (await sendNext());
      }),

    /** Lets go of sent changes once the phone's records show them. */
    release: (slots) => edit((list) => drop(list.filter(({ slot }) => slots.includes(slot)))),

    /** Queues a parked change again, with `fields` corrected. */
    retry: (slot, fields) =>
      editOne(slot, (change) => change.problem && revive(change, { ...change.body, ...fields })),

    /** Settles a clash by writing this phone's edits over the other's. */
    keepMine: (slot) =>
      editOne(slot, async (change, list) => {
        if (!change.problem) return;
        for (const mine of withDependants(list, slot).reverse()) {
          const { version, ...body } = mine.body;
          await revive(mine, body);
        }
      }),

    /** Gives up a parked change, with what cannot stand without it. */
    discard: (slot) => editOne(slot, (change, list) => change.problem && drop(withDependants(list, slot))),
  };
}
