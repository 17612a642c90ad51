import { dequal } from 'dequal';
import { KEYS } from './disk.js';
import { AppError } from './errors.js';
import { createSignal } from './signal.js';

const notConfirmed = (message) => new AppError({ code: 'not_confirmed', message, temporary: true });

/** Issues numbered documents. `post(path, body)` sends one; `flush()` sends the queue. */
export function createIssuing({ disk, lock, memberId, changes, flush, post }) {
  const key = KEYS.receipt(memberId);
  const unconfirmed = createSignal(null);
  const unsent = (id) => changes.get().filter((change) => change.id === id && !change.sent);

  async function reload() {
    const stored = await disk.read(key);
    if (!dequal(stored, unconfirmed.get())) unconfirmed.set(stored);
  }

  // The receipt is written down before it is sent: if no answer comes, the same one is sent again
  // until the server says yes or no, so the money is never entered twice.
  async function settle(receipt) {
    await disk.keep(key, receipt);
    try {
      const issued = await post('/documents/receipt/issue', receipt);
      await disk.remove([key]);
      return issued;
    } catch (error) {
      if (error.temporary === false) {
        await disk.remove([key]);
        throw error;
      }
      throw notConfirmed(
        'Not confirmed: the server did not answer. Check again before taking another receipt.',
      );
    } finally {
      await reload();
    }
  }

  const issueReceipt = (receipt) =>
    lock(key, async () => {
      await reload();
      if (unconfirmed.get() && JSON.stringify(unconfirmed.get()) !== JSON.stringify(receipt)) {
        throw notConfirmed('An earlier receipt is not confirmed. Check it before taking another.');
      }
      return settle(receipt);
    });

  async function issueDraft(type, body) {
    // The document freezes the customer's and the business's details, so their edits go first too.
    await flush();
    const waiting = unsent(body.id);
    if (waiting.length === 0) return post(`/documents/${type}/issue`, body);
    throw new AppError(
      waiting.find((change) => change.problem)?.problem ?? {
        code: 'waiting',
        message: 'This waits for a change that was refused. Open Pending changes to settle it.',
      },
    );
  }

  return {
    unconfirmed,
    reload,
    issue: (type, body) => (type === 'receipt' ? issueReceipt(body) : issueDraft(type, body)),
    confirmReceipt: () =>
      lock(key, async () => {
        await reload();
        return unconfirmed.get() && settle(unconfirmed.get());
      }),
  };
}
