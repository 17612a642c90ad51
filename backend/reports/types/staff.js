import { sql } from 'kysely';
import { groupDigits } from '#domain/money.js';
import { percentOf } from '#domain/reports/cells.js';
import { sideBySide } from '../../core/snapshot.js';
import { list, receivedEnquiries } from '../parts/lists.js';
import { CONVERSION, conversionFigure, WON_VALUE } from '../parts/measures.js';
import { byValue, membersOf, nameIn, ranked, rankingChart, sliceTable } from '../parts/slices.js';
import { descending } from '../parts/tables.js';
import { counting, deriving, figureOf, medianSpan, rateOf, tallyAndCompare } from '../parts/tally.js';

export const counted =
  'Enquiries received in the range count for whoever held them when they closed, or holds them now. First response is the median time to the first call, message, survey or quotation; enquiries saved as already spoken to needed none and are left out. On time is surveys and follow-ups done by the end of their day ÷ those due.';

const ENQUIRY_MEASURES = {
  ...CONVERSION,
  booked: WON_VALUE,
  firstResponse: medianSpan('First response', sql`nullif("contactedAt" - "createdAt", 0)`),
};

const ON_TIME = counting('Done on time', { timing: 'on_time' });
const SCHEDULE_MEASURES = {
  onTime: ON_TIME,
  missed: counting('Late or missed', { timing: 'missed' }),
  due: deriving('Follow-ups due', 'count', ({ onTime, missed }) => onTime + missed),
  onTimePct: rateOf('On time', ON_TIME, ({ onTime, due }) => percentOf(onTime, due)),
};

export async function compute(ctx, scope) {
  const byMember = (whole, measures) => (side) =>
    tallyAndCompare(side, scope, whole, measures, {
      by: ['day', 'assigneeId'],
      compared: Object.keys(measures),
    });
  const [enquiries, schedule] = await sideBySide(
    ctx,
    byMember(receivedEnquiries(scope), ENQUIRY_MEASURES),
    byMember(list('scheduleItems', 'Schedule', scope.range), SCHEDULE_MEASURES),
  );

  const members = await membersOf(ctx);
  const ids = members.map(({ id }) => id);
  const followUps = byValue(schedule, 'assigneeId', String, ids);
  const people = byValue(enquiries, 'assigneeId', nameIn(members), ids)
    .map((slice, place) => ({ ...slice, values: { ...slice.values, ...followUps[place].values } }))
    .filter(({ values }, place) => members[place].active || values.received || values.due);
  const both = {
    measures: { ...ENQUIRY_MEASURES, ...SCHEDULE_MEASURES },
    values: { ...enquiries.values, ...schedule.values },
  };
  const { onTime, due } = schedule.values;
  return {
    figures: [
      figureOf(enquiries, 'firstResponse'),
      figureOf(schedule, 'onTimePct', { note: `${groupDigits(onTime)} of ${groupDigits(due)} due` }),
      conversionFigure(enquiries),
      figureOf(enquiries, 'booked'),
    ],
    chart: rankingChart('Conversion by person', enquiries, ranked(people, 'conversionPct'), [
      'conversionPct',
    ]),
    table: sliceTable(both, people, {
      title: 'People',
      heading: 'Name',
      show: ['received', 'firstResponse', 'due', 'onTimePct', 'won', 'conversionPct', 'booked'],
      brief: ['received', 'firstResponse', 'onTimePct', 'won', 'conversionPct'],
      sort: descending('won'),
    }),
  };
}
