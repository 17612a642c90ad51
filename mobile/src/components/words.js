import { formatPhone } from '@bilty/domain/phone.js';

export { countOf as counted } from '@bilty/domain/reports/cells.js';

/** The parts that are known, with a dot between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Who a record is about: the customer's name, or the number while no name is known. */
export const customerLabel = ({ customerName, customerPhone }) =>
  customerName || formatPhone(customerPhone) || 'Deleted customer';

/** The same for a customer's own record. */
export const customerName = ({ name, phone }) => customerLabel({ customerName: name, customerPhone: phone });

/** "Pune → Kochi", or the one end that is known; null when neither is. */
export function routeLabel({ fromCity, toCity }) {
  if (fromCity && toCity) return `${fromCity} → ${toCity}`;
  if (fromCity) return `From ${fromCity}`;
  return toCity ? `To ${toCity}` : null;
}

/** "3 · No lift". */
export const accessLabel = (floor, lift) => dotted(floor, lift && 'Lift', lift === false && 'No lift');
