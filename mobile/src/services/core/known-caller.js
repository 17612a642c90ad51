import { customerGains, customerMeant } from '@bilty/domain/enquiry-capture.js';
import { RESOURCES } from '@bilty/domain/resources.js';

/**
 * A phone holds only some customers, and an enquiry is often saved before the server can say who has its
 * number. So a new customer who came from that form (a change with `caller`) is looked up before it is sent.
 * Resolves to `{id, gains}` when the business already knows this person, else to null.
 */
export async function findKnownCaller({ call, store }, { id, body, caller }) {
  const { revision } = store.state();
  const { items } = await call({ url: RESOURCES.customers.path, params: { phone: body.phone } });
  // An earlier try has arrived, though its reply did not.
  if (items.some((customer) => customer.id === id)) return null;
  const known = customerMeant(body.name, items);
  if (!known) return null;
  store.put('customers', [known], revision);
  return { id: known.id, gains: customerGains(known, caller) };
}
