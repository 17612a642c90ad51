import { sql } from 'kysely';
import { listConditions } from '#domain/resources.js';
import { ENQUIRY_STATUSES, OPEN_STATUSES } from '#domain/statuses.js';
import { urgencyOf, urgencyRules } from '#domain/urgency.js';
import { allOf } from '../core/where.js';
import { countRows, fromCursor, pageOf, recordsOfPage } from './lists.js';
import { rowsWhere } from './reading.js';

/** The domain's urgency rules as SQL: the value of the first rule that holds, or null. */
const byFirstRule = (rules, valueOf) => (eb) =>
  rules
    .reduce((cases, rule, rank) => cases.when(allOf(rule.when)(eb)).then(valueOf(rule, rank)), eb.case())
    .end();

/** Open enquiries that need attention, as `urgent(id, rank, since)`. */
function urgentEnquiries(ctx, rules, query) {
  const conditions = [['status', 'in', OPEN_STATUSES], ...listConditions('enquiries', query, ctx.now)];
  const ranked = rowsWhere(ctx, 'enquiries', conditions).select((eb) => [
    'id',
    byFirstRule(rules, (_rule, rank) => sql.lit(rank))(eb).as('rank'),
    byFirstRule(rules, (rule) => sql.ref(rule.since))(eb).as('since'),
  ]);
  const wanted = query.reason?.split(',');
  const ranks = rules.flatMap((rule, rank) => (!wanted || wanted.includes(rule.reason) ? [rank] : []));
  return ctx.db.selectFrom(ranked.as('urgent')).where(
    'rank',
    'in',
    ranks.map((rank) => sql.lit(rank)),
  );
}

export async function listTodo(ctx, query) {
  const rules = urgencyRules(ctx.now);
  const urgent = urgentEnquiries(ctx, rules, query);
  let page = urgent
    .selectAll()
    .orderBy('rank')
    .orderBy('since')
    .orderBy('id')
    .limit(sql.lit(query.limit + 1));
  if (query.cursor) {
    const place = fromCursor(query.cursor, 2);
    page = page.where((eb) => eb(eb.refTuple('rank', 'since', 'id'), '>', eb.tuple(...place)));
  }
  const records = await recordsOfPage(ctx, 'enquiries', page)
    .orderBy('page.rank')
    .orderBy('page.since')
    .orderBy('page.id')
    .execute();
  for (const record of records) record.reason = urgencyOf(record, rules).reason;
  return pageOf(records, query, {
    placeOf(record) {
      const { rank, since } = urgencyOf(record, rules);
      return [rank, since, record.id];
    },
    count: () => countRows(urgent),
  });
}

const countsBy = async (query, column) =>
  new Map(
    (
      await query
        .select((eb) => [column, eb.fn.countAll().as('count')])
        .groupBy(column)
        .execute()
    ).map((row) => [row[column], row.count]),
  );

/** How many enquiries are on To do for each reason, under the list's filters. */
export async function countReasons(ctx, query) {
  const rules = urgencyRules(ctx.now);
  const counts = await countsBy(urgentEnquiries(ctx, rules, query), 'rank');
  return Object.fromEntries(rules.map((rule, rank) => [rule.reason, counts.get(rank) ?? 0]));
}

export async function countEnquiries(ctx, query) {
  const reasons = await countReasons(ctx, query);
  const counts = await countsBy(
    rowsWhere(ctx, 'enquiries', listConditions('enquiries', query, ctx.now)),
    'status',
  );
  return {
    todo: Object.values(reasons).reduce((total, count) => total + count),
    ...Object.fromEntries(Object.keys(ENQUIRY_STATUSES).map((status) => [status, counts.get(status) ?? 0])),
    reasons,
  };
}
