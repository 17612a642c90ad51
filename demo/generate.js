import { addDays, asDay, calendar, dayOf, daysBetween, MINUTE, startOfDay } from '#domain/days.js';
import { setSpend } from '../backend/reports/source-spend.js';
import { foundBusiness, updateBusiness } from '../backend/services/business.js';
import { userFor } from '../backend/services/sign-in.js';
import { createInvite, joinBusiness } from '../backend/services/staff.js';
import { chanceFrom } from './chance.js';
import { enquiryStory } from './enquiry-story.js';
import { PAYMENT_DETAILS, PROFILE, SEASONS, SOURCES, STAFF } from './made-up.js';
import { workingTime } from './move-story.js';

const MONTHS = 18;

/** When each enquiry comes in: more in the moving season, and more as the business grows. */
function arrivals(chance, count, firstDay, now) {
  const days = daysBetween(firstDay, dayOf(now)) + 1;
  const times = [];
  while (times.length < count) {
    const age = chance.below(days);
    const time = workingTime(chance, startOfDay(firstDay), age) + chance.below(15) * MINUTE;
    const demand = SEASONS[calendar(addDays(firstDay, age)).month()] * (0.75 + (0.25 * age) / days);
    if (time <= now && chance.below(130) < demand * 100) times.push(time);
  }
  return times.sort((a, b) => a - b);
}

/** Runs stories side by side in the order of their times, and leaves each where `until` finds it. */
async function play(waiting, clock, until, onProgress) {
  const start = waiting[0].time;
  while (waiting.length && waiting[0].time <= until) {
    const { time, story } = waiting.shift();
    clock.time = Math.max(clock.time, time);
    const { done, value } = await story.next();
    if (!done)
      waiting.splice(waiting.findLastIndex((other) => other.time <= value) + 1, 0, { time: value, story });
    onProgress?.((clock.time - start) / (until - start));
  }
}

async function hire(base, ownerContext, chance) {
  const staff = [];
  for (const { name, identity, knack } of STAFF) {
    const id = await createInvite(ownerContext(), { id: chance.id(), name, identity });
    await joinBusiness({ ...base(), user: await userFor(base(), identity) }, id);
    staff.push({ member: { id, role: 'staff' }, knack });
  }
  return staff;
}

async function enterSpend(ctx, times) {
  const months = times.map((time) => dayOf(time).slice(0, 7));
  for (const month of new Set(months)) {
    const enquiries = months.filter((other) => other === month).length;
    for (const [{ name, cost }, share] of SOURCES.filter(([source]) => source.cost)) {
      const amount = Math.ceil((enquiries * share * cost) / 5_000_000) * 50_000;
      await setSpend(ctx, { source: name, month, amount });
    }
  }
}

/**
 * Adds a made-up business with `enquiries` enquiries over the 18 months up to `now`, and all the work
 * that came of them, through the real services. The same seed gives the same story.
 */
export async function generateBusiness(db, { enquiries, seed, now, onProgress }) {
  const chance = chanceFrom(seed);
  const firstDay = asDay(calendar(dayOf(now)).subtract(MONTHS, 'months'));
  const clock = { time: startOfDay(firstDay), now: () => clock.time };
  const base = () => ({ db, clock, now: clock.time });

  const { business, member: owner } = await foundBusiness(
    { ...base(), user: await userFor(base(), PROFILE.phone) },
    PROFILE,
  );
  const acting = (member) => () => ({ ...base(), business, member });
  const asOwner = acting(owner);
  await updateBusiness(asOwner(), PAYMENT_DETAILS);
  const staff = await hire(base, asOwner, chance);
  const team = [{ member: owner, knack: 1.1 }, ...staff, ...staff];

  const regulars = [];
  const times = arrivals(chance, enquiries, firstDay, now);
  const stories = times.map((time) => {
    const { member, knack } = chance.pick(team);
    return { time, story: enquiryStory({ chance, as: acting(member), asOwner, knack, regulars }) };
  });
  await play(stories, clock, now, onProgress);
  await enterSpend(asOwner(), times);
  return business.id;
}
