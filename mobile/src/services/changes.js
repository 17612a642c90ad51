import { currentAccount, syncNow } from './runtime.js';

/** These work with no signal. Each resolves once the change is stored on the phone, and rejects if it cannot be. */

export { newId } from './runtime.js';

/** Creates a record from its create body (`id` is made if missing), and resolves with it as it now shows. */
export const createRecord = async (resource, body) => currentAccount().createRecord(resource, body);

/** Creates the customer of a new enquiry, unless the server turns out to know them. `caller` is what was typed. */
export const createCaller = async (body, caller) =>
  currentAccount().createRecord('customers', body, { caller });

/** Runs several saves, and what follows from them, before any is drawn or sent. */
export const together = async (task) => currentAccount().together(task);

/**
 * Sends the `fields` that differ from `record`: pass the record as the form opened it, so that a
 * colleague's edits survive and a clash of lines is seen. Resolves with the record to pass next time.
 */
export const updateRecord = async (resource, record, fields) =>
  currentAccount().updateRecord(resource, record, fields);

/** Deletes a record. */
export const removeRecord = async (resource, id) => currentAccount().removeRecord(resource, id);

/** Marks an enquiry lost or reopens it, or moves a job on. `body` is `{status, ...}`. */
export const setStatus = async (resource, id, body) => currentAccount().setStatus(resource, id, body);

/** Logs a call, message or note: `{enquiryId, kind, outcome?, note?}`. */
export const logActivity = async (body) => currentAccount().logActivity(body);

/** Changes the business's profile or settings. */
export const updateBusiness = async (fields) => currentAccount().updateBusiness(fields);

/** Copies a picture (a file or data URI) out of the cache and queues its upload. Resolves with its key. */
export const queueMedia = async ({ uri, type }) => currentAccount().queueMedia({ uri, type });

/** Takes back a queued picture, unless it has been sent or a queued change shows it. */
export const withdrawMedia = async (key) => currentAccount().withdrawMedia(key);

async function settle(task) {
  await task(currentAccount().outbox);
  syncNow();
}

/** Sends a parked change again, with any corrected `fields`. */
export const retryChange = (change, fields) => settle((outbox) => outbox.retry(change.slot, fields));

/** Settles a clash in this phone's favour. */
export const keepMine = (change) => settle((outbox) => outbox.keepMine(change.slot));

/** Gives up a parked change and those that depend on it. */
export const discardChange = (change) => settle((outbox) => outbox.discard(change.slot));
