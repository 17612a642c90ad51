import { groupDigits, sum } from './money.js';
import { quotationTotals } from './totals.js';

/** How much a packing slip lists. Several lines may share a box. */
export const packedCounts = (items) => ({
  boxes: new Set(items.map((item) => item.boxNo)).size,
  pieces: sum(items.map((item) => item.qty)),
});

/** A car report's location stamp, "18.52043, 73.85674" (about a metre), or null without one. */
export const formatStamp = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng) ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : null;

/** A car report's reading, "1,24,500 km", or null without one. */
export const formatOdometer = ({ odometer }) =>
  Number.isInteger(odometer) ? `${groupDigits(odometer)} km` : null;

export const ROOMS = ['Living room', 'Bedroom', 'Kitchen', 'Bathroom', 'Balcony', 'Store', 'Office', 'Other'];

export const CONDITIONS = ['Good', 'Fragile', 'Scratched', 'Damaged'];

/** The blank line after the last one packed: a new box, from the same room. */
export const nextPackedItem = (items) => ({
  boxNo: Math.max(0, ...items.map((item) => item.boxNo)) + 1,
  contents: '',
  room: items.at(-1)?.room ?? null,
  qty: 1,
  condition: null,
});

// In the order of a walk around the car.
const PANELS = [
  'Front bumper',
  'Bonnet',
  'Windscreen',
  'Right fenders',
  'Right doors',
  'Rear bumper',
  'Boot',
  'Left doors',
  'Left fenders',
  'Roof',
  'Lights and mirrors',
  'Wheels',
  'Interior',
];

/** Every panel of a car with what was noted for it, then whatever else the report names. */
export const damageChecklist = (damages) => [
  ...PANELS.flatMap((panel) => {
    const noted = damages.filter((damage) => damage.panel === panel);
    return noted.length > 0 ? noted : [{ panel, kind: 'none', note: null }];
  }),
  ...damages.filter((damage) => !PANELS.includes(damage.panel)),
];

/**
 * Freight is before GST, which a quoted job's agreed amount is not. Such a job is paid against its invoice,
 * so "to pay" would have the driver collect it a second time.
 */
const freightOf = (job, quotation) =>
  job.quotationId
    ? { freight: quotation ? quotationTotals(quotation).taxable : null, payBasis: 'billed' }
    : { freight: job.agreedAmount, payBasis: 'to_pay' };

/** What a new bilty takes from its job. A GSTIN holds for one state, so only the consignor gets it. */
export function biltyFromJob(job, { gstin, goodsType, quotation }) {
  const party = (...lines) => [job.customerName, ...lines].filter(Boolean).join('\n');
  return {
    consignor: party(job.pickupAddress, gstin && `GSTIN ${gstin}`),
    consignee: party(job.dropAddress),
    fromCity: job.fromCity,
    toCity: job.toCity,
    goods: goodsType,
    ...freightOf(job, quotation),
  };
}
