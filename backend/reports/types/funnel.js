import { sql } from 'kysely';
import { percentOf } from '#domain/reports/cells.js';
import { sideBySide } from '../../core/snapshot.js';
import { receivedEnquiries } from '../parts/lists.js';
import { CONVERSION, conversionFigure, STILL_OPEN } from '../parts/measures.js';
import { byPeriod, periodTable, rankingOf } from '../parts/slices.js';
import { column, rowsTable } from '../parts/tables.js';
import { counting, deriving, figureOf, medianSpan, only, tally, tallyAndCompare } from '../parts/tally.js';

export const counted =
  'Of the enquiries received in the range, how many ever reached each stage; a skipped survey is not counted as one. Conversion is won ÷ received, leaving out junk and duplicates. Time in a stage is the median over those that left it.';

/** Work done offline can be noted out of order; a stage that ended before it began has no length. */
const stay = (since, until) => medianSpan('Time in stage', sql`${until} - ${sql.ref(since)}`);
const PAST_SURVEY = sql`coalesce("quotedAt", "closedAt")`;
const PAST_NEW = sql`case when "surveyedAt" > ${PAST_SURVEY} then ${PAST_SURVEY} else coalesce("surveyedAt", "quotedAt", "closedAt") end`;

const MEASURES = {
  ...CONVERSION,
  surveyed: counting('Surveyed', { surveyed: true }),
  quoted: counting('Quoted', { quoted: true }),
  lost: counting('Lost', { status: 'lost' }, { settled: 'closedAt', lowerIsBetter: true }),
  receivedOpen: counting('New', { status: 'new' }),
  surveyedOpen: counting('Surveyed', { status: 'surveyed' }),
  quotedOpen: counting('Quoted', { status: 'quoted' }),
  open: { ...STILL_OPEN, derive: (values) => values.received - values.won - values.lost },
  surveyedLost: counting('Lost after the survey', { status: 'lost', surveyed: true, quoted: false }),
  quotedLost: counting('Lost after the quotation', { status: 'lost', quoted: true }),
  receivedLost: deriving(
    'Lost when new',
    'count',
    ({ lost, surveyedLost, quotedLost }) => lost - surveyedLost - quotedLost,
  ),
};

const STAYS = {
  received: stay('createdAt', PAST_NEW),
  surveyed: stay('surveyedAt', PAST_SURVEY),
  quoted: stay('quotedAt', sql.ref('closedAt')),
};

const STAGES = { received: 'Received', surveyed: 'Surveyed', quoted: 'Quoted', won: 'Won' };

const columns = [
  column('stage', 'Stage', 'text', { brief: true }),
  column('reached', 'Reached', 'count', { brief: true }),
  column('reachedPct', 'Of received', 'percent', { brief: true }),
  column('lost', 'Lost here', 'count', { brief: true }),
  column('open', 'Still here', 'count'),
  column('stay', 'Time in stage', 'span', { brief: true }),
];

export async function compute(ctx, scope) {
  const received = receivedEnquiries(scope);
  const [stays, enquiries] = await sideBySide(
    ctx,
    (side) => tally(side, received, STAYS),
    (side) =>
      tallyAndCompare(side, scope, received, MEASURES, {
        by: ['day'],
        compared: [...Object.keys(CONVERSION), 'lost'],
      }),
  );
  const { values } = enquiries;
  const stages = Object.entries(STAGES).map(([key, label]) => figureOf(enquiries, key, { label }));
  const rows = stages.map(({ key, label, value, opens }) => ({
    id: key,
    stage: label,
    reached: value,
    reachedPct: percentOf(value, values.received),
    lost: values[`${key}Lost`] ?? null,
    open: values[`${key}Open`] ?? null,
    stay: stays.values[key] ?? null,
    opens,
  }));
  const show = [...Object.keys(STAGES), 'lost', 'open', 'conversionPct'];
  const trend = { ...enquiries, measures: only(MEASURES, ['junk', ...show]) };
  return {
    figures: [
      figureOf(enquiries, 'received'),
      conversionFigure(enquiries),
      figureOf(enquiries, 'open'),
      figureOf(enquiries, 'lost'),
    ],
    chart: rankingOf('How far they got', MEASURES.received, stages),
    table: rowsTable({ title: 'Stages', columns, rows, totals: values, counts: only(values, show) }),
    tables: [
      periodTable(trend, byPeriod(trend, scope), scope, {
        show,
        brief: ['received', 'won', 'conversionPct'],
      }),
    ],
  };
}
