import { findCity } from './cities.js';
import { anyOf } from './conditions.js';
import { partialPhone } from './phone.js';

// Dashes are dropped on both sides, so "98765-43210" and "2027-0031" need no special case.
const fold = (text) => text.normalize('NFC').toLowerCase().replace(/-/g, '').replace(/[‘’]/g, "'");

const withUsualName = (city) => [city, city && findCity(city)?.name];

const SEARCHED = {
  customers: (r) => [r.name, r.phone, r.altPhone],
  enquiries: (r) => [
    r.customerName,
    r.customerPhone,
    r.customerAltPhone,
    r.number,
    ...withUsualName(r.fromCity),
    ...withUsualName(r.toCity),
  ],
  quotations: (r) => [r.customerName, r.customerPhone, r.number],
  jobs: (r) => [r.customerName, r.customerPhone, ...withUsualName(r.fromCity), ...withUsualName(r.toCity)],
  bilties: (r) => [r.customerName, r.customerPhone, r.number, r.vehicleNo?.replace(/ /g, '')],
  invoices: (r) => [r.customerName, r.customerPhone, r.number],
  receipts: (r) => [r.customerName, r.customerPhone, r.number, r.reference],
};

export const SEARCHABLE = Object.keys(SEARCHED);

/** The one lower-cased line that a search of this record reads. */
export const searchText = (resource, record) =>
  fold([...new Set(SEARCHED[resource](record).filter(Boolean))].join(' '));

/** Every word must occur, literally. A city also matches under its usual name. */
export function searchConditions(query) {
  const contains = (text) => ['search', 'contains', fold(text)];
  const digits = partialPhone(query);
  if (digits !== null) return [contains(digits)];
  return query
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => {
      const city = findCity(word)?.name;
      return city && fold(city) !== fold(word) ? anyOf([contains(word)], [contains(city)]) : contains(word);
    });
}
