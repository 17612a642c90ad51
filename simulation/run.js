import { DAY, HOUR, MINUTE } from '#domain/days.js';
import { AppError } from '../mobile/src/services/core/errors.js';
import { draftQuotation, issueInvoice } from '../backend/testing/work.js';
import { chanceFrom } from '../demo/chance.js';
import { checkPhone, checkServer } from './invariants.js';
import { createNetwork, FAULTS, turns } from './network.js';
import { createPhone } from './phone.js';
import { confirmReceipt, WORK } from './work.js';

const STEPS = 70;

async function foundBusiness(backend, withStaff) {
  const owner = await backend.newOwner();
  const [invoice] = [await issueInvoice(owner), await draftQuotation(owner)];
  const people = withStaff ? [owner, await backend.newStaff(owner)] : [owner];
  return people.map((person) => Object.assign(person, { invoiceId: invoice.id }));
}

/** What befalls a phone. */
const MISHAPS = {
  signal({ phone, chance }) {
    const patchy = () => (chance.oneIn(3) ? chance.pick([...FAULTS, 'lostReply', 'lostReply']) : null);
    phone.fault = chance.pick([() => null, () => 'outage', patchy, patchy]);
  },
  restart: ({ phone }) => phone.restart(),
  killSoon: ({ phone, chance }) => void (phone.stepsLeft = chance.below(25)),
  secondTab: ({ phone }) => phone.tabs.length === 1 && phone.openTab(),
  wrongClock: ({ phone, chance }) =>
    void (phone.clockError = chance.pick([0, -400 * DAY, -HOUR, 20 * MINUTE, 3 * DAY])),
  timePasses: ({ backend, chance }) => backend.clock.advance(chance.pick([20 * MINUTE, 9 * HOUR])),
  storageFills: ({ phone, chance }) =>
    void (phone.hasRoom = chance.oneIn(2) ? () => true : () => !chance.oneIn(5)),
  async swap({ phone, chance, people }) {
    const { account, delay } = phone;
    // One slow request is still on its way when the next person has signed in.
    phone.delay = () => 150;
    const sending = account?.sync.push().catch(unlessShown);
    await turns(1);
    phone.delay = delay;
    await phone.session.signOut();
    await phone.signIn(chance.pick(people));
    await sending;
  },
  async sessionEnds({ phone, backend }) {
    const { userId } = phone.session.state.get();
    if (userId) await backend.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  },
};

/** The app shows its own errors; any other is a fault. */
const unlessShown = (error) => {
  if (!(error instanceof AppError)) throw error;
};

async function live(world) {
  const { backend, chance, phones, people } = world;
  const underWay = [];
  const untilKilled = (phone, task) => Promise.race([Promise.resolve(task).catch(unlessShown), phone.killed]);

  for (let count = 0; count < STEPS; count += 1) {
    const phone = chance.pick(phones);
    const finish = (task) => untilKilled(phone, task);
    if (!phone.isRunning) await phone.restart();
    const tab = chance.pick(phone.tabs);
    // A browser tells a tab of the others' writes.
    if (phone.tabs.length > 1) await finish(tab.resume());
    const { account } = tab.state.get();
    backend.clock.advance(1000);

    if (!account) await finish(phone.signIn(chance.pick(people)));
    else if (chance.oneIn(5)) await finish(chance.pick(Object.values(MISHAPS))({ ...world, phone }));
    else {
      const { invoiceId } = people.find(({ member }) => member.id === account.memberId);
      const step = { ...world, phone, account, invoiceId, now: backend.clock.now() };
      const isStuck = account.outbox.changes.get().some(({ problem }) => problem) && chance.oneIn(4);
      await finish((isStuck ? WORK.settleParked : chance.pick(Object.values(WORK)))(step));
      // Left running, so that later steps, restarts and swaps fall in the middle of it.
      if (chance.oneIn(2)) underWay.push(finish(account.sync.run()).catch((error) => error));
      await turns(chance.below(12));
    }
  }
  const [fault] = (await Promise.all(underWay)).filter((outcome) => outcome instanceof Error);
  if (fault) throw fault;
}

/** With the faults over, everyone who left changes on a phone comes back to it. Gives what stays queued. */
async function drain(world) {
  const { phones, people, network } = world;
  const left = [];
  for (const phone of phones) {
    Object.assign(phone, { fault: () => null, delay: () => 0, hasRoom: () => true, clockError: 0 });
    await phone.restart();
  }
  await turns(10);
  await network.quiet();

  for (const phone of phones) {
    async function finishUp() {
      const { account } = phone;
      await Promise.resolve(confirmReceipt({ ...world, account })).catch(unlessShown);
      await account.sync.run();
      await checkPhone(
        phone,
        people.find(({ member }) => member.id === account.memberId),
      );
      left.push(...account.outbox.changes.get());
    }
    await phone.account?.sync.run().catch(unlessShown);
    const first = phone.account?.memberId;
    if (first) await finishUp();
    for (const person of people.filter(({ member }) => member.id !== first)) {
      if (![...phone.stored.keys()].some((key) => key.includes(person.member.id))) continue;
      await phone.session.signOut();
      await phone.signIn(person);
      await finishUp();
    }
  }
  return left;
}

/** Two businesses and three phones through one seed's work and mishaps. Throws if an invariant breaks. */
export async function simulate(backend, seed) {
  const chance = chanceFrom(seed);
  const network = createNetwork(backend);
  const people = [...(await foundBusiness(backend, true)), ...(await foundBusiness(backend, false))];
  const phones = [];
  for (const person of people) {
    const phone = createPhone(backend, network, chance.id);
    await phone.restart();
    await phone.signIn(person);
    await phone.account.sync.run();
    phone.delay = () => chance.below(4);
    phones.push(phone);
  }
  const ledger = {
    marks: new Map(),
    pictures: new Map(),
    numbers: [],
    givenUp: new Set(),
    corrections: new Set(),
    deleted: new Set(),
    refusedReceipts: new Set(),
  };
  const world = { backend, chance, network, people, phones, ledger };
  for (const phone of phones) MISHAPS.signal({ phone, chance });

  await live(world);
  return checkServer(world, await drain(world));
}
