import {
  afterContact,
  afterLoss,
  afterReopening,
  afterSurvey,
  nextStep,
} from '@bilty/domain/enquiry-progress.js';
import { derivedFields, newRecord } from '@bilty/domain/new-records.js';
import { isOpen } from '@bilty/domain/statuses.js';
import { joined, JOINS } from './joins.js';
import { historyOf } from './pending-history.js';
import { blockedIn } from './queue-rules.js';
import { BLANKS } from './stored-records.js';

/** What a new record takes from the one it belongs to. */
function inherited(resource, body, layer) {
  const fields = {};
  for (const [parentResource, joins] of Object.entries(JOINS)) {
    const [, link, copied] = joins.find(([child]) => child === resource) ?? [];
    const parent = body[link] && layer.find(parentResource, body[link]);
    if (parent) Object.assign(fields, joined(copied, parent));
  }
  if (resource !== 'invoices') return fields;
  const customer = layer.find('customers', fields.customerId);
  return { ...fields, placeOfSupply: body.placeOfSupply ?? customer?.stateCode ?? null };
}

function rejoin({ kind, resource, id }, layer) {
  const parent = kind === 'update' && layer.find(resource, id);
  for (const [child, link, copied] of (parent && JOINS[resource]) || []) {
    for (const record of layer.where(child, link, id)) layer.amend(child, record.id, joined(copied, parent));
  }
}

const isLocked = (record) => Boolean(record.issuedAt || record.signatureKey);

/** What a change does to its own record. Each can be applied to a record that already shows it. */
const OWN = {
  media() {},
  create({ resource, id, body, at }, held, layer, context) {
    if (held || resource === 'history') return;
    const made = newRecord(
      resource,
      { ...body, ...inherited(resource, body, layer) },
      { ...context, now: at },
    );
    layer.set(resource, id, { ...BLANKS[resource], businessId: context.business.id, revision: 0, ...made });
  },
  update({ resource, id, body, baseVersion, sent }, held, layer, context) {
    // An edit that came too late must never alter how an issued document reads.
    if (!held || isLocked(held)) return;
    const { at, version, ...fields } = body;
    const next = { ...held, ...fields, ...(resource === 'scheduleItems' && at && { at }) };
    if (baseVersion && !sent) next.version = baseVersion + 1;
    layer.set(resource, id, { ...next, ...derivedFields(resource, next, context.business) });
  },
  status({ resource, id, body, at }, held, layer) {
    if (!held) return;
    if (resource === 'jobs') layer.amend(resource, id, { status: body.status });
    else if (body.status === 'lost' && isOpen(held)) layer.amend(resource, id, afterLoss(body, at));
    else if (body.status !== 'lost' && held.status === 'lost')
      layer.amend(resource, id, afterReopening(held));
  },
  remove({ resource, id }, held, layer) {
    if (held && !isLocked(held)) layer.set(resource, id, null);
  },
};

const itemsOf = (layer, enquiryId) => layer.where('scheduleItems', 'enquiryId', enquiryId);

function replan(layer, enquiryId) {
  layer.amend('enquiries', enquiryId, nextStep(itemsOf(layer, enquiryId)));
}

/** What a change does to other records, as the server will do it. */
const KNOCK_ON = {
  enquiries({ kind, id, at }, _before, layer) {
    if (kind !== 'status' || layer.find('enquiries', id)?.status !== 'lost') return;
    for (const item of itemsOf(layer, id)) {
      if (!item.done) layer.amend('scheduleItems', item.id, { done: true, dropped: true, doneAt: at });
    }
    replan(layer, id);
  },
  scheduleItems({ id, body, at }, before, layer) {
    const item = layer.find('scheduleItems', id) ?? before;
    const enquiry = item && layer.find('enquiries', item.enquiryId);
    if (!enquiry) return;
    if (body.done && item.type === 'survey')
      layer.amend('enquiries', enquiry.id, afterSurvey(enquiry, body.doneAt ?? at));
    replan(layer, enquiry.id);
  },
  history({ body, at }, _before, layer) {
    const enquiry = layer.find('enquiries', body.enquiryId);
    if (enquiry && body.kind !== 'note')
      layer.amend('enquiries', enquiry.id, afterContact(enquiry, body.at ?? at));
  },
};

function createLayer(store) {
  const tables = new Map();
  const find = (resource, id) =>
    tables.get(resource)?.has(id) ? tables.get(resource).get(id) : (store.table(resource).get(id) ?? null);
  const set = (resource, id, record) =>
    tables.set(resource, (tables.get(resource) ?? new Map()).set(id, record));

  // A long queue asks for many records' children, so each table is gone through once.
  const indexes = {};
  function storedBy(resource, field) {
    const name = `${resource}.${field}`;
    if (indexes[name]) return indexes[name];
    const index = new Map();
    for (const [id, { [field]: value }] of store.table(resource))
      index.set(value, [...(index.get(value) ?? []), id]);
    return (indexes[name] = index);
  }

  return {
    tables,
    find,
    set,
    amend(resource, id, fields) {
      const record = find(resource, id);
      if (record) set(resource, id, { ...record, ...fields });
    },
    where(resource, field, value) {
      const ids = new Set(storedBy(resource, field).get(value));
      for (const [id, record] of tables.get(resource) ?? []) if (record?.[field] === value) ids.add(id);
      return [...ids].map((id) => find(resource, id)).filter(Boolean);
    },
  };
}

/**
 * The records that the queued changes make, alter or (as null) remove: resource → id → record.
 * A parked or waiting change shows its own content, so that it can be edited, and affects nothing else.
 */
export function layOver(store, changes, context) {
  const layer = createLayer(store);
  const blocked = new Set(blockedIn(changes));
  for (const change of changes) {
    const { kind, resource, id, sent, problem } = change;
    if (resource === 'business' || (problem && kind !== 'create' && kind !== 'update')) continue;
    const before = layer.find(resource, id);
    const stageBefore = layer.find('enquiries', before?.enquiryId ?? change.body.enquiryId)?.status;
    OWN[kind](change, before, layer, context);
    if (!blocked.has(change)) {
      rejoin(change, layer);
      KNOCK_ON[resource]?.(change, before, layer);
    }
    for (const entry of historyOf(change, { before, stageBefore }, layer, context.memberId))
      layer.set('history', entry.id, entry);
    if (sent) continue;
    const enquiryId = resource === 'history' ? change.body.enquiryId : null;
    layer.amend(resource, id, { pending: true, ...(problem && { parked: true }) });
    if (enquiryId) layer.amend('enquiries', enquiryId, { pending: true });
  }
  return layer.tables;
}

/** The business with its queued edits. */
export const businessWith = (business, changes) =>
  changes
    .filter(({ resource }) => resource === 'business')
    .reduce(
      (shown, { body }) => ({
        ...shown,
        ...body,
        prefixes: { ...shown.prefixes, ...body.prefixes },
        nextNumbers: { ...shown.nextNumbers, ...body.nextNumbers },
      }),
      business,
    );
