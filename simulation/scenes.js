import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { startBackend } from '../backend/testing/harness.js';
import { createNetwork } from './network.js';
import { createPhone } from './phone.js';

/** A backend for a test file, with `phoneOf(person)`: a phone that is signed in and has synced. */
export function stage() {
  const backend = {
    async phoneOf(person) {
      const phone = createPhone(backend, backend.network);
      await phone.restart();
      await phone.signIn(person);
      await phone.account.sync.run();
      return phone;
    },
    /** A new owner and their phone, which already holds the `record` that `seed(owner)` makes. */
    async start(seed = () => {}) {
      const owner = await backend.newOwner();
      const record = await seed(owner);
      const phone = await backend.phoneOf(owner);
      return { owner, record, phone, account: phone.account };
    },
  };
  before(async () => {
    Object.assign(backend, await startBackend({ logger: { level: 'error' } }), {
      network: createNetwork(backend),
    });
  });
  after(() => backend.close());
  return backend;
}

/** Lets the next `count` requests to `url` meet a fault. */
export function faultOn(phone, url, fault, count = 1) {
  phone.fault = (config) => (config.url === url && count-- > 0 ? fault : null);
}

export const queueOf = (phone) => phone.account.outbox.changes.get();

export const saveCustomer = ({ account }, fields) =>
  account.createRecord('customers', {
    id: randomUUID(),
    name: 'Kavita Nair',
    phone: '9000000201',
    ...fields,
  });

export const saveEnquiry = async (phone, fields) =>
  phone.account.createRecord('enquiries', {
    customerId: (await saveCustomer(phone)).id,
    fromCity: 'Pune',
    ...fields,
  });

export const line = (desc, rate = 100_000) => [{ desc, qty: 1, rate }];
