import { FROM_CUSTOMER } from '@bilty/domain/resources.js';
import { RECORDS } from '@bilty/domain/schemas/records.js';

/**
 * The server fills some fields from a record's customer or enquiry as it reads, without marking the
 * record as changed. The phone makes the same joins. Each is `[resource, link, {its field: the parent's}]`.
 */

const same = (...fields) => Object.fromEntries(fields.map((field) => [field, field]));
const having = (resource, fields) =>
  Object.fromEntries(Object.entries(fields).filter(([field]) => field in RECORDS[resource].shape));

const OF_CUSTOMER = same('customerId', 'customerName', 'customerPhone');

const linkedBy = (link, fields) =>
  Object.keys(RECORDS)
    .filter((resource) => link in RECORDS[resource].shape && 'customerId' in RECORDS[resource].shape)
    .map((resource) => [resource, link, having(resource, fields)]);

/** By parent resource, parents before their children. */
export const JOINS = {
  customers: linkedBy('customerId', FROM_CUSTOMER),
  enquiries: [
    ['scheduleItems', 'enquiryId', { ...OF_CUSTOMER, ...same('fromCity', 'toCity', 'goodsType') }],
    ['quotations', 'enquiryId', OF_CUSTOMER],
  ],
  jobs: linkedBy('jobId', OF_CUSTOMER),
};

export const joined = (fields, parent) =>
  Object.fromEntries(Object.entries(fields).map(([field, source]) => [field, parent[source]]));
