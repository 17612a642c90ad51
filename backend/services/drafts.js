import { dayOf, toIso } from '#domain/days.js';
import { RESOURCES } from '#domain/resources.js';
import { invalid, locked } from '../core/errors.js';
import { addHistory } from './history.js';
import { takeNumber } from './numbering.js';
import { ALREADY_DONE, changeRow, checkVersion, deleteRow, updateRow, updateVersioned } from './storing.js';

/** What quotations, bilties and invoices share: a draft can change, and issuing numbers and freezes it. */

function requireDraft(resource, row) {
  if (row.status !== 'draft')
    throw locked(`This ${RESOURCES[resource].noun} is issued and cannot be changed`);
}

export function requireLines({ items }) {
  if (!items.length) throw invalid({ items: 'Add at least one line' });
}

/** `check` sees the draft as it would stand, and may refuse. */
export const draftUpdater = (resource, check) => (ctx, id, fields) =>
  changeRow(ctx, resource, id, async (tx, draft) => {
    requireDraft(resource, draft);
    checkVersion(resource, draft, fields.version);
    check?.({ ...draft, ...fields });
    await updateVersioned(tx, resource, draft, fields);
  });

export const draftDeleter = (resource) => (ctx, id) =>
  changeRow(ctx, resource, id, (tx, draft) => {
    requireDraft(resource, draft);
    return deleteRow(tx, resource, id);
  });

/**
 * `prepare(tx, draft)` refuses, or returns the fields that issuing sets; `after(tx, document)`
 * updates what depends on the document. Issuing again changes nothing.
 */
export const draftIssuer =
  ({ resource, series, prepare, after }) =>
  (ctx, { id, version }) =>
    changeRow(ctx, resource, id, async (tx, draft) => {
      if (draft.status === 'void') throw locked('This invoice is void');
      if (draft.number) return ALREADY_DONE;
      checkVersion(resource, draft, version);
      const fields = await prepare(tx, draft);
      const number = await takeNumber(tx, series);
      const document = await updateRow(tx, resource, draft, {
        ...fields,
        number,
        issuedAt: toIso(tx.now),
        issuedDay: dayOf(tx.now),
      });
      await addHistory(tx, resource, document, { kind: 'issued', to: number });
      await after?.(tx, document);
    });
