import { findCity } from '#domain/cities.js';
import { addDays, dayOf, MINUTE, toIso } from '#domain/days.js';
import { createCustomer } from '../backend/services/customers.js';
import {
  createEnquiry,
  logActivity,
  setEnquiryStatus,
  updateEnquiry,
} from '../backend/services/enquiries.js';
import { createJob } from '../backend/services/jobs.js';
import {
  acceptQuotation,
  createQuotation,
  issueQuotation,
  rejectQuotation,
} from '../backend/services/quotations.js';
import { createScheduleItem, updateScheduleItem } from '../backend/services/schedule.js';
import * as madeUp from './made-up.js';
import { moveStory, workingTime } from './move-story.js';

const { weighted } = madeUp;

function priceOf(chance, { goods, km, hasVehicle }) {
  const rupees = (amount) => Math.round((amount * (90 + chance.below(25))) / 10_000) * 10_000;
  const items = [
    { desc: 'Transport', qty: 1, rate: rupees(goods.size * (3500 + km * 16)) },
    { desc: 'Packing material and labour', qty: 1, rate: rupees(goods.size * 3200) },
    { desc: 'Loading and unloading', qty: 2, rate: rupees(goods.size * 900) },
    ...(hasVehicle ? [{ desc: 'Vehicle carrier', qty: 1, rate: rupees(2500 + km * 6) }] : []),
  ];
  return { items, discount: chance.oneIn(3) ? rupees(goods.size * 800) : 0, taxPct: 18 };
}

async function customerFor({ chance, as, regulars }, { goods, fromCity }) {
  if (regulars.length && chance.oneIn(14)) return chance.pick(regulars);
  const { stateCode } = findCity(fromCity);
  const firm = goods.name === 'Office';
  return createCustomer(as(), {
    id: chance.id(),
    name: firm ? madeUp.firmName(chance) : madeUp.personName(chance),
    phone: madeUp.phoneNumber(chance),
    address: madeUp.addressIn(chance, fromCity),
    stateCode,
    gstin: firm ? `${stateCode}AAAAA${1000 + chance.below(9000)}A1Z5` : null,
  });
}

/** Plans a step, waits for it, and carries it out, now and then late. */
async function* step({ chance, as, knack }, enquiryId, type, days) {
  const id = chance.id();
  const at = workingTime(chance, as().now, days);
  await createScheduleItem(as(), { id, enquiryId, type, at: toIso(at) });
  yield chance.oneIn(Math.round(6 * knack))
    ? workingTime(chance, at, 1 + chance.below(2))
    : at + chance.below(45) * MINUTE;
  await updateScheduleItem(as(), id, { done: true });
}

async function quote({ chance, as }, enquiryId, priced) {
  const id = chance.id();
  await createQuotation(as(), { id, enquiryId, ...priced });
  return issueQuotation(as(), { id });
}

/** One enquiry from the first ring to its end. It yields each time at which it goes on. */
export async function* enquiryStory(world) {
  const { chance, as, knack } = world;
  const source = weighted(chance, madeUp.SOURCES);
  const drop = weighted(chance, madeUp.DROP_CITIES);
  const move = {
    goods: weighted(chance, madeUp.GOODS),
    km: drop.km,
    fromCity: weighted(chance, madeUp.PICKUP_CITIES),
    hasVehicle: chance.oneIn(6),
  };
  const customerId = await customerFor(world, move);
  const moveDate = addDays(dayOf(as().now), 8 + chance.below(24));
  const ends = {
    fromCity: move.fromCity,
    toCity: drop.name,
    pickupAddress: madeUp.addressIn(chance, move.fromCity),
    dropAddress: madeUp.addressIn(chance, drop.name),
  };
  let priced = priceOf(chance, move);

  const id = chance.id();
  const call = (outcome) => logActivity(as(), { id: chance.id(), enquiryId: id, kind: 'call', outcome });
  const lose = (lostReason) => setEnquiryStatus(as(), id, { status: 'lost', lostReason });
  const spokeAlready = source.calls && chance.oneIn(2);
  await createEnquiry(as(), {
    id,
    customerId,
    ...ends,
    moveDate,
    goodsType: move.goods.name,
    hasVehicle: move.hasVehicle,
    source: source.name,
    spokeAlready,
  });
  if (!spokeAlready) {
    yield as().now + Math.round((3 + chance.below(chance.oneIn(4) ? 1400 : 80)) / knack) * MINUTE;
    await call(chance.pick(['interested', 'interested', 'call_back', 'no_answer']));
  }
  if (chance.oneIn(source.junkOneIn)) return await lose('junk');

  if (chance.oneIn(6)) {
    yield* step(world, id, 'followup', 1 + chance.below(3));
    return await lose(weighted(chance, madeUp.LOST_EARLY));
  }
  if (move.goods.size > 1 && !chance.oneIn(4)) {
    yield* step(world, id, 'survey', 1 + chance.below(3));
    await updateEnquiry(as(), id, {
      inventory: madeUp.INVENTORY,
      pickupFloor: String(chance.below(9)),
      pickupLift: !chance.oneIn(3),
    });
  }
  yield workingTime(chance, as().now, 1);
  let quotationId = await quote(world, id, priced);
  yield* step(world, id, 'followup', 1 + chance.below(4));
  await call('call_back');
  if (chance.oneIn(8)) {
    priced = { ...priced, discount: priced.discount + 150_000 };
    quotationId = await quote(world, id, priced);
  }

  if (chance.below(100) >= 42 * source.worth * knack) {
    yield workingTime(chance, as().now, 1 + chance.below(12));
    if (chance.oneIn(2)) await rejectQuotation(as(), quotationId);
    return await lose(weighted(chance, madeUp.LOST_AFTER_QUOTING));
  }
  const jobId = await acceptQuotation(as(), quotationId, {});
  world.regulars.push(customerId);
  yield* moveStory(world, jobId, { ...move, priced });

  // Now and then the customer comes straight back with a second load, which needs no enquiry.
  if (chance.oneIn(15)) {
    const again = {
      id: chance.id(),
      customerId,
      ...ends,
      pickupDate: addDays(dayOf(as().now), 3),
      agreedAmount: priced.items[0].rate,
    };
    const freightOnly = { items: priced.items.slice(0, 1), discount: 0, taxPct: 5, reverseCharge: true };
    yield* moveStory(world, await createJob(as(), again), { ...move, priced: freightOnly });
  }
}
