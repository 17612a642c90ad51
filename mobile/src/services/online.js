import { RESOURCES } from '@bilty/domain/resources.js';
import { answersOf, currentAccount, saveReadsSoon, session } from './runtime.js';
import { fileRequest } from './core/account.js';
import { TIMEOUTS } from './core/client.js';
import { blobDataUri } from './host/blobDataUri.js';
import { filePart, keptFiles } from './host/keptFiles';
import { useAccount, useSignal } from './watching.js';

/** These need a connection. They reject with an error that has `code`, `message` and perhaps `fields`. */

const ISSUED = { quotation: 'quotations', bilty: 'bilties', invoice: 'invoices', receipt: 'receipts' };

// The write has succeeded by now, so a failed pull is left to the next check.
async function afterWrite(account, resource, record) {
  if (resource) account.take(resource, record);
  await account.sync.pull().catch(() => {});
  return record;
}

/**
 * Issues a `quotation`, `bilty`, `invoice` or `receipt` after sending pending changes, and resolves with it.
 * A receipt that gets no answer rejects with code `not_confirmed`; see `useUnconfirmedReceipt`.
 */
export async function issueDocument(type, body) {
  const account = currentAccount();
  return afterWrite(account, ISSUED[type], await account.issuing.issue(type, body));
}

/** The body of the receipt that was sent but never answered, or null. No other can be issued meanwhile. */
export const useUnconfirmedReceipt = () => useSignal(useAccount()?.issuing.unconfirmed) ?? null;

/** Asks again about that receipt: resolves with it, or rejects as `issueDocument` does. A refusal clears it. */
export async function confirmReceipt() {
  const account = currentAccount();
  const receipt = await account.issuing.confirmReceipt();
  return receipt && afterWrite(account, 'receipts', receipt);
}

function subjectOf(path) {
  const [, first, id] = path.split(/[/?]/);
  return { resource: Object.keys(RESOURCES).find((name) => RESOURCES[name].path === `/${first}`), id };
}

/** Any other call; resolves with the answer. `/auth/` paths work signed out. For a GET, `body` is the query. */
export async function send(method, path, body) {
  const verb = method.toUpperCase();
  const config = { method: verb, url: path, [verb === 'GET' ? 'params' : 'data']: body };
  if (path.startsWith('/auth/')) return (await session.client.requestPublic(config)).data;
  const { account } = session.state.get();
  if (!account) return (await session.client.request(config)).data;
  if (verb === 'GET') return account.call(config);

  await account.sync.push();
  const answer = await account.call(config);
  const { resource, id = answer?.id } = subjectOf(path);
  if (verb === 'DELETE' && resource) account.store.forget(resource, id);
  const isSubject = verb !== 'DELETE' && answer?.id === id && answer?.revision !== undefined;
  return afterWrite(account, isSubject && resource, answer);
}

/** Posts a picked file `{uri, name, type}` as multipart. `onProgress` hears the share sent, from 0 to 1. */
export async function upload(path, file, { params, onProgress } = {}) {
  const account = currentAccount();
  const answer = await account.call({
    ...fileRequest(path, await filePart(file), params),
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return afterWrite(account, null, answer);
}

/** Fetches a file, as `{bytes, type}` with `bytes` a Uint8Array. */
export async function download(path, params) {
  const config = { url: path, params, responseType: 'arraybuffer', timeout: TIMEOUTS.file };
  const { data, headers } = await currentAccount().request(config);
  return { bytes: new Uint8Array(data), type: headers['content-type'] };
}

/** A picture as a data URI, from the queue while it waits there and otherwise from the server. */
export async function mediaDataUri(key) {
  const account = currentAccount();
  const queued = account.outbox.changes.get().find(({ id }) => id === key);
  const read = async () =>
    queued
      ? keptFiles.dataUri(account.memberId, key, queued.body.type)
      : blobDataUri(
          await account.call({ url: `/media/${key}`, responseType: 'blob', timeout: TIMEOUTS.file }),
        );
  const isLogo = key === account.view.business().logoKey;
  const uri = await answersOf(account).client.fetchQuery({
    queryKey: [isLogo ? 'logo' : 'picture', key],
    queryFn: read,
    staleTime: Infinity,
    ...(!isLogo && { gcTime: 5 * 60_000 }),
  });
  saveReadsSoon();
  return uri;
}
