import { z } from 'zod';
import { GROUPS, RANGE_PRESETS } from '../ranges.js';
import { AGES, MAX_ROWS, REPORTS, USUAL_ROWS } from '../reports/catalogue.js';
import { KINDS } from '../reports/cells.js';
import { RESOURCES } from '../resources.js';
import * as f from './fields.js';
import { RECORDS } from './records.js';

const { string, int, number, boolean, array, object, literal } = z;

const wholeNumber = (min, max) => z.coerce.number('Enter a whole number').pipe(f.count(min, max));

/** `from` and `to` make a custom range. Without them it is the preset `range`, or the report's usual one. */
export const reportQuery = object({
  range: f.optional(f.choice(RANGE_PRESETS, 'Choose a range')),
  from: f.optional(f.day),
  to: f.optional(f.day),
  group: f.optional(f.choice(GROUPS, 'Group by day, week, month or year')),
  memberId: f.optional(f.id),
  source: f.text(40),
  customerId: f.optional(f.id),
  age: f.optional(f.choice(AGES, 'Choose an age')),
  /** A `sortable` column of the main table. */
  sort: f.text(40),
  direction: f.optional(z.enum(['asc', 'desc'], 'Use asc or desc')),
  limit: wholeNumber(1, MAX_ROWS).default(USUAL_ROWS),
  offset: wholeNumber(0, 100_000_000).default(0),
  /** A CSV holds every row of the main table, or of the one of `tables` whose key is `table`. */
  format: z.enum(['json', 'csv'], 'Use json or csv').default('json'),
  table: f.text(40),
});

const kind = z.enum(KINDS);
const resource = z.enum(Object.keys(RESOURCES));
const parameters = z.record(string(), string());
const range = object({ from: string(), to: string(), label: string() });

/**
 * Where a tap leads; null where there is nothing to list. A list's count equals the figure, or, when
 * `sum` names a field, that one of its `sums` does. A rate or an average opens the records above its line.
 */
const opens = z
  .discriminatedUnion('kind', [
    object({
      kind: literal('list'),
      resource,
      title: string(),
      filters: parameters,
      sum: string().optional(),
    }),
    /** `GET /enquiries/todo`; the filters hold `reason`, and for staff `assigneeId`. */
    object({ kind: literal('todo'), title: string(), filters: parameters }),
    object({ kind: literal('record'), resource, id: string() }),
    object({ kind: literal('report'), type: z.enum(Object.keys(REPORTS)), query: parameters }),
  ])
  .nullable();

/** Show `value` with `formatCell`, and its movement with `describeChange`. */
const figure = object({
  key: string(),
  label: string(),
  kind,
  value: number().nullable(),
  /** A line under the value, ready to show. With `warning`, it is bad news. */
  note: string().optional(),
  warning: boolean().optional(),
  earlier: object({ value: number().nullable(), label: string() }).optional(),
  lowerIsBetter: boolean().optional(),
  opens,
});

/**
 * A `trend` has upright bars over periods, empty ones included; a `ranking` has named bars lying down.
 * Each point has one bar for each of `series`, in that order. There may be no points, or one.
 */
const chart = object({
  shape: z.enum(['trend', 'ranking']),
  title: string(),
  kind,
  series: array(string()),
  points: array(
    object({
      label: string(),
      /** The long name, for a tap: "Dec 2026" where the label is "Dec". */
      title: string(),
      bars: array(object({ value: number().nullable(), opens })),
    }),
  ),
});

const cell = z.union([string(), number()]).nullable();

const table = {
  title: string(),
  /** The first column names the row. A narrow screen has room for the `brief` ones. */
  columns: array(object({ key: string(), label: string(), kind, brief: boolean(), sortable: boolean() })),
  /** A cell for each column's key. Rows of `outstanding` have a `phone` column, to call or remind. */
  rows: array(object({ id: string(), opens }).catchall(cell)),
  /** By column key, over all rows and not just this page. It may hold more keys, such as `count`. */
  totals: z.record(string(), number().nullable()),
};

const keyedTable = object({ key: string(), ...table });

/** For staff, whatever is of the kind `money` is left out. */
export const reportAnswer = object({
  ...table,
  type: z.enum(Object.keys(REPORTS)),
  /** `title` names the report; this names its main table. */
  tableTitle: string(),
  asOf: string(),
  range: range.extend({ preset: string().nullable() }),
  comparison: range.nullable(),
  /** Null in a report without a trend. */
  group: z.enum(Object.keys(GROUPS)).nullable(),
  /** The filters in force, ready to print: "Staff: Imran". */
  narrowedTo: array(string()),
  /** How it is counted, in a sentence or three. */
  counted: string(),
  figures: array(figure),
  chart: chart.nullable(),
  /** Short summaries that come whole. */
  tables: array(keyedTable),
  rowCount: int(),
  offset: int(),
  nextOffset: int().nullable(),
  /** Null while the rows are in an order of their own, such as a funnel's stages. */
  sort: object({ key: string(), direction: z.enum(['asc', 'desc']) }).nullable(),
});

const ownersOnly = (schema) => schema.optional();

/** For staff, the day, the attention counts and the enquiry figures are their own. */
export const dashboardAnswer = object({
  asOf: string(),
  day: string(),
  /** Today's surveys and follow-ups that are still to do, earliest first: the first 50 of `todayCount`. */
  today: array(RECORDS.scheduleItems),
  todayCount: int(),
  todayOpens: opens,
  /** The whole business's, for everyone. */
  openEnquiries: int(),
  unpaidTotal: ownersOnly(int()),
  monthRevenue: ownersOnly(int()),
  monthCollected: ownersOnly(int()),
  /** What the business has ever had. With no enquiry and no job it is new, and gets first steps. */
  started: object({
    enquiries: boolean(),
    quotations: boolean(),
    jobs: boolean(),
    invoices: boolean(),
    staff: boolean(),
  }),
  /** Only what is above zero, most pressing first. `text` is whole: "3 follow-ups overdue". */
  attention: array(object({ key: string(), count: int(), text: string(), opens })),
  /** The top tiles. Owners: revenue, unpaid, open, collected. Staff: open, today. */
  headline: array(figure),
  /** This month against the same days of the last: booked (owners), enquiries, won, conversion. */
  month: array(figure),
  /** New, surveyed and quoted. */
  pipeline: array(
    object({ key: string(), label: string(), count: int(), quotedValue: ownersOnly(int()), opens }),
  ),
  /** Six months: revenue and collections for owners, enquiries and wins for staff. */
  chart,
  /** Unpaid balances by age, as a ranking. */
  dues: ownersOnly(chart),
  /** Counts of pickups: `today` and `week`. */
  moves: array(figure),
});

/** `GET /source-spend?from=&to=` (months) lists these; `PUT /source-spend` sets one, and 0 clears it. */
export const sourceSpendRecord = object({ source: string(), month: string(), amount: int() });
