import { DAY, dayOf, daysBetween } from '#domain/days.js';
import { NONE } from '#domain/filters.js';
import { comparisonRange, formatRangeBrief, presetRange, rangeProblem, usualGroup } from '#domain/ranges.js';
import { AGES, FILTER_LABELS, REPORTS } from '#domain/reports/catalogue.js';
import { invalid, refuseIf } from '../core/errors.js';
import { loadRow } from '../services/storing.js';

const HALF_A_YEAR = 184;

/** The range before this one. `until` is the moment at which it was as old as this one is now. */
export function comparisonOf(range, preset, now) {
  const earlier = comparisonRange(range, preset);
  const needsYear = daysBetween(earlier.from, range.to) > HALF_A_YEAR;
  return {
    ...earlier,
    label: formatRangeBrief(earlier, needsYear ? range.to : earlier.to),
    until: now - daysBetween(earlier.from, range.from) * DAY,
  };
}

const NAMERS = {
  memberId: async (ctx, id) => (await loadRow(ctx, 'members', id)).name,
  async customerId(ctx, id) {
    const { name, phone } = await loadRow(ctx, 'customers', id);
    return name ?? phone;
  },
  source: (_ctx, source) => (source === NONE ? 'Not noted' : source),
  age: (_ctx, age) => AGES[age].label,
};

async function filtersOf(ctx, type, query) {
  const filters = { narrowedTo: [] };
  for (const [name, label] of Object.entries(FILTER_LABELS)) {
    if (!query[name]) continue;
    if (!REPORTS[type].filters.includes(name))
      throw invalid({ [name]: `This report cannot be filtered by ${label.toLowerCase()}` });
    filters[name] = query[name];
    filters.narrowedTo.push(`${label}: ${await NAMERS[name](ctx, query[name])}`);
  }
  return filters;
}

/**
 * What a report is asked about: `{today, range, preset, lastDay, comparison, group, narrowedTo}` and its
 * filters. `lastDay` is the day on which balances are taken, which is never in the future.
 */
export async function scopeOf(ctx, type, query) {
  const { range: usual, trend, asOfDay } = REPORTS[type];
  const today = dayOf(ctx.now);
  const preset = query.from || query.to ? null : (query.range ?? usual);
  const range = preset
    ? presetRange(preset, today)
    : { from: query.from ?? (asOfDay ? query.to : null), to: query.to };
  refuseIf(rangeProblem({ ...range, group: trend && query.group }));
  return {
    ...(await filtersOf(ctx, type, query)),
    today,
    range,
    preset,
    lastDay: range.to < today ? range.to : today,
    comparison: comparisonOf(range, preset, ctx.now),
    group: trend ? (query.group ?? usualGroup(range)) : null,
  };
}
