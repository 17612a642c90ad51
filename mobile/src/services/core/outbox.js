import { MINUTE } from '@bilty/domain/days.js';
import { dequal } from 'dequal';
import { KEYS } from './disk.js';
import { nextToSend, refersTo, withDependants } from './queue-rules.js';
import { createSignal } from './signal.js';

/** A change that the server fails on this often is parked, so that the rest can go, and tried each minute. */
const MOST_FAULTS = 3;
const SERVER_FAULT = {
  code: 'server_fault',
  message: 'The server keeps failing on this change. It is tried again every minute.',
};

const inOrder = (a, b) => a.order - b.order || (a.slot < b.slot ? -1 : 1);

/**
 * One member's unsent changes, each under a storage key of its own. Storage is the truth: every
 * edit starts from it under a lock, so that two tabs can share the queue.
 * `deliver(change)` sends one; `onGone(changes)` hears of those that have left the queue.
 */
export function createOutbox({ disk, lock, memberId, newId, now, deliver, onGone }) {
  const prefix = KEYS.queue(memberId);
  const changes = createSignal([]);
  const faults = new Map();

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
  // One that it failed on may have been applied, and keeps its key while it is the same.
  function revive({ problem, ...change }, body) {
    const isRepeat = problem?.code === SERVER_FAULT.code && dequal(body, change.body);
    return write({ ...change, body, key: isRepeat ? change.key : newId() });
  }

  const isDueAgain = ({ key, problem }) =>
    problem?.code === SERVER_FAULT.code && Math.abs(now() - (faults.get(key)?.at ?? 0)) >= MINUTE;

  // Only a 500 can be about one change: the other 5xx say that the whole server is down or full.
  function problemWith({ key, problem }, error) {
    if (error.temporary === false) return { code: error.code, message: error.message, fields: error.fields };
    if (error.status !== 500) throw error;
    const count = (faults.get(key)?.count ?? 0) + 1;
    faults.set(key, { count, at: now() });
    if (!problem && count < MOST_FAULTS) throw error;
    return SERVER_FAULT;
  }

  async function sendNext() {
    const change = await edit((list) => list.find(isDueAgain) ?? nextToSend(list));
    if (!change) return false;
    const outcome = await deliver(change).then(
      () => ({ sent: true }),
      (error) => ({ problem: problemWith(change, error) }),
    );
    await editOne(
      change.slot,
      ({ problem, ...stored }) => stored.key === change.key && write({ ...stored, ...outcome }),
    );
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

    /** Drops the upload of a picture that nothing shows. */
    withdraw: (id) =>
      edit(
        (list) =>
          list.some((change) => refersTo(change, id)) ||
          drop(list.filter((change) => change.id === id && !change.sent)),
      ),

    /**
     * Turns a new customer into `gains` for the one known by `id`, who takes over what refers to them.
     * Not after an edit of the new one, which may have made them someone else. Says whether it did.
     */
    redirect: (slot, { id, gains }) =>
      editOne(slot, async (change, list) => {
        if (list.some((other) => other !== change && other.id === change.id)) return false;
        // The customer goes last, so that after an interruption the whole step is taken again.
        for (const other of list.filter((each) => refersTo(each, change.id)))
          await write({ ...other, body: { ...other.body, customerId: id } });
        const { caller, problem, ...rest } = change;
        if (Object.keys(gains).length === 0) await drop([change]);
        else await write({ ...rest, kind: 'update', id, body: gains, key: newId() });
        return true;
      }),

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
