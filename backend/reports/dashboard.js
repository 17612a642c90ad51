import { dayOf, toIso } from '#domain/days.js';
import { formatMoneyBrief } from '#domain/money.js';
import { presetRange, rangeAround } from '#domain/ranges.js';
import { attentionTo, stagesNote, todoAttention } from '#domain/reports/attention.js';
import { AGES } from '#domain/reports/catalogue.js';
import { listConditions } from '#domain/resources.js';
import { ENQUIRY_STATUSES, OPEN_STATUSES } from '#domain/statuses.js';
import { inSharedSnapshot, sideBySide } from '../core/snapshot.js';
import { isOwner } from '../core/guard.js';
import { rowsOf } from '../core/where.js';
import { countRows, firstRecords } from '../services/lists.js';
import { countReasons } from '../services/todo.js';
import { cellsOf, permitted } from './audience.js';
import { monthsChart } from './dashboard-chart.js';
import { dueFilters, overdueFilters } from './parts/dues.js';
import * as lists from './parts/lists.js';
import {
  BOOKED,
  COLLECTED,
  CONVERSION,
  conversionFigure,
  REVENUE,
  revenueNote,
  TO_INVOICE,
} from './parts/measures.js';
import { byValue, rankingOf } from './parts/slices.js';
import { adding, counting, figureOf, tally, tallyAndCompare } from './parts/tally.js';
import { comparisonOf } from './scope.js';

const TODAY_SHOWN = 50;

const countIn = (ctx, list) => countRows(lists.rowsOfList(ctx, list));

async function dayPlan(ctx, { today, memberId }) {
  const filters = { from: today, to: today, done: false, assigneeId: memberId };
  const opens = lists.list('scheduleItems', 'Today', filters);
  const conditions = listConditions('scheduleItems', opens.filters, ctx.now);
  const items = await firstRecords(ctx, 'scheduleItems', conditions, { limit: TODAY_SHOWN });
  const todayCount = items.length < TODAY_SHOWN ? items.length : await countIn(ctx, opens);
  return { today: items, todayCount, todayOpens: opens };
}

const STAGE_MEASURES = {
  count: counting('Open enquiries'),
  quotedValue: adding('Quoted value', 'quotedTotal'),
};

async function pipelineOf(ctx, { memberId }) {
  const everyones = lists.list('enquiries', 'Enquiries', { status: OPEN_STATUSES });
  const own = lists.narrowed(everyones, { assigneeId: memberId });
  const open = await tally(ctx, own, STAGE_MEASURES, { by: ['status'] });
  const stages = byValue(open, 'status', (status) => ENQUIRY_STATUSES[status].label, OPEN_STATUSES);
  const shown = permitted(
    ctx,
    Object.entries(STAGE_MEASURES).map(([key, { kind }]) => ({ key, kind })),
  );
  const note = stagesNote(stages.map(({ id, values }) => ({ key: id, count: values.count })));
  return {
    openEnquiries: memberId ? await countIn(ctx, everyones) : open.values.count,
    figure: figureOf(open, 'count', { key: 'open', note, ...(memberId && { label: 'My open enquiries' }) }),
    stages: stages.map(({ id, label, values, list }) => ({
      key: id,
      label,
      ...cellsOf(shown, values),
      opens: list,
    })),
  };
}

async function duesOf(ctx, { today }) {
  const ages = Object.keys(AGES);
  const unpaid = await tally(ctx, lists.unpaidInvoices({}), {
    unpaid: adding('Unpaid invoices', 'balance'),
    overdue: adding('Overdue', 'balance', overdueFilters(today)),
    overdueCount: counting('Overdue invoices', overdueFilters(today)),
    ...Object.fromEntries(
      ages.map((age) => [age, adding(AGES[age].label, 'balance', dueFilters(age, today))]),
    ),
  });
  const { overdue } = unpaid.values;
  const note = overdue ? `${formatMoneyBrief(overdue)} overdue` : 'Nothing overdue';
  return {
    figure: figureOf(unpaid, 'unpaid', { note, warning: overdue > 0 }),
    overdue: figureOf(unpaid, 'overdueCount'),
    chart: rankingOf(
      'Dues by age',
      unpaid.measures.unpaid,
      ages.map((age) => figureOf(unpaid, age)),
    ),
  };
}

async function attentionOf(ctx, { memberId }, overdueInvoices) {
  const own = lists.asParameters({ assigneeId: memberId });
  const reasons = await countReasons(ctx, own);
  const toInvoice = lists.list('jobs', 'Delivered, not invoiced', TO_INVOICE);
  return [
    ...todoAttention(reasons, own),
    ...attentionTo('not_invoiced', await countIn(ctx, toInvoice), toInvoice),
    ...attentionTo('overdue_invoices', overdueInvoices.value, overdueInvoices.opens),
  ];
}

async function movesOf(ctx, { today }) {
  const { from, to } = rangeAround(today, 'week');
  const jobs = lists.list('jobs', 'Moves', {
    status: lists.LIVE_JOB_STATUSES,
    pickupFrom: from,
    pickupTo: to,
  });
  const moves = await tally(ctx, jobs, {
    today: counting('Moves today', { pickupFrom: today, pickupTo: today }),
    week: counting('Moves this week'),
  });
  return [figureOf(moves, 'today'), figureOf(moves, 'week')];
}

const thisMonth = (ctx, scope, listOf, measures) =>
  tallyAndCompare(ctx, scope, listOf(scope), measures, { compared: Object.keys(measures) });

async function moneyOf(ctx, scope, dues) {
  const revenue = await thisMonth(ctx, scope, lists.billedInvoices, REVENUE);
  const collected = await thisMonth(ctx, scope, lists.collectedReceipts, COLLECTED);
  return {
    totals: {
      unpaidTotal: dues.figure.value,
      monthRevenue: revenue.values.total,
      monthCollected: collected.values.total,
      dues: dues.chart,
    },
    revenue: figureOf(revenue, 'total', {
      key: 'revenue',
      label: 'Revenue this month',
      note: revenueNote(revenue.values),
    }),
    collected: figureOf(collected, 'total', { key: 'collected', label: 'Collected this month' }),
    booked: figureOf(await thisMonth(ctx, scope, lists.bookedJobs, BOOKED), 'booked'),
  };
}

function startedBy(ctx) {
  const any = (table) => rowsOf(ctx, table).select('id');
  const tests = {
    enquiries: any('enquiries'),
    quotations: any('quotations'),
    jobs: any('jobs'),
    invoices: any('invoices'),
    staff: any('members').where('id', '!=', ctx.member.id),
  };
  return ctx.db
    .selectNoFrom((eb) => Object.entries(tests).map(([key, query]) => eb.exists(query).as(key)))
    .executeTakeFirst()
    .then((found) => Object.fromEntries(Object.keys(tests).map((key) => [key, Boolean(found[key])])));
}

async function figuresOf(ctx, scope) {
  const plan = await dayPlan(ctx, scope);
  const pipeline = await pipelineOf(ctx, scope);
  const dues = await duesOf(ctx, scope);
  const enquiries = await thisMonth(ctx, scope, lists.receivedEnquiries, CONVERSION);
  const money = isOwner(ctx) ? await moneyOf(ctx, scope, dues) : null;
  const toDo = {
    key: 'today',
    label: 'To do today',
    kind: 'count',
    value: plan.todayCount,
    opens: plan.todayOpens,
  };
  return {
    asOf: toIso(ctx.now),
    day: scope.today,
    ...plan,
    openEnquiries: pipeline.openEnquiries,
    ...money?.totals,
    started: await startedBy(ctx),
    attention: await attentionOf(ctx, scope, dues.overdue),
    headline: money
      ? [money.revenue, dues.figure, pipeline.figure, money.collected]
      : [pipeline.figure, toDo],
    month: [
      ...(money ? [money.booked] : []),
      figureOf(enquiries, 'received'),
      figureOf(enquiries, 'won'),
      conversionFigure(enquiries),
    ],
    pipeline: pipeline.stages,
    moves: await movesOf(ctx, scope),
  };
}

export const dashboard = (request) =>
  inSharedSnapshot(request, async (ctx) => {
    const today = dayOf(ctx.now);
    const range = presetRange('this_month', today);
    const comparison = comparisonOf(range, 'this_month', ctx.now);
    const scope = { today, range, comparison, memberId: isOwner(ctx) ? null : ctx.member.id };
    const [figures, chart] = await sideBySide(
      ctx,
      (side) => figuresOf(side, scope),
      (side) => monthsChart(side, scope),
    );
    return { ...figures, chart };
  });
