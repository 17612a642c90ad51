import { sql } from 'kysely';
import { sum } from '#domain/money.js';
import { documentNumber } from '#domain/numbering.js';
import { stateFor } from '#domain/states.js';
import { BILLED_STATUSES } from '#domain/statuses.js';
import { sideBySide } from '../../core/snapshot.js';
import { billedInvoices, narrowed, rowsOfList } from '../parts/lists.js';
import { byValue, groupedBy, rankingChart, sliceOf, sliceTable } from '../parts/slices.js';
import { column, recordTable, rowsTable } from '../parts/tables.js';
import { adding, counting, figureOf, tallyAndCompare } from '../parts/tally.js';

export const counted =
  'Issued invoices by their day of issue, with the name and GSTIN printed on each. B2B means the customer had a GSTIN. Void invoices show only among the numbers used. Under reverse charge the customer pays the tax, so none is counted here.';

const MEASURES = {
  count: counting('Invoices'),
  taxable: adding('Taxable value', 'taxable'),
  cgst: adding('CGST', 'cgst'),
  sgst: adding('SGST/UTGST', 'sgst'),
  igst: adding('IGST', 'igst'),
  roundOff: adding('Round-off', 'roundOff'),
  total: adding('Total', 'total'),
};
const AMOUNTS = Object.keys(MEASURES).slice(1);
const TAXES = ['cgst', 'sgst', 'igst'];

const KIND = sql`case when r."customerGstin" is null then 'B2C' else 'B2B' end`;

const columns = [
  column('number', 'Invoice', 'text', { brief: true }),
  column('date', 'Date', 'day'),
  column('customer', 'Customer', 'text', {
    from: sql`json(r."frozen") -> 'customer' ->> 'name'`,
    brief: true,
  }),
  column('customerGstin', 'GSTIN', 'text'),
  column('kind', 'Type', 'text', { from: KIND }),
  column('placeOfSupply', 'Place of supply', 'text', { show: (code) => `${code}-${stateFor(code).name}` }),
  column('sac', 'SAC', 'text'),
  column('taxPct', 'Rate', 'percent'),
  column('reverse', 'Reverse charge', 'text', {
    from: sql`case r."reverseCharge" when 1 then 'Yes' else 'No' end`,
  }),
  ...AMOUNTS.map((key) =>
    column(key, MEASURES[key].label, 'money', { brief: key === 'taxable' || key === 'total' }),
  ),
];

function byKind(invoices) {
  return byValue(invoices, 'kind', String, ['B2B', 'B2C']).map((slice) => ({
    ...slice,
    list: narrowed(invoices.list, { b2b: slice.id === 'B2B' }, slice.list.title),
  }));
}

function byRate(invoices) {
  const inOrder = invoices.groups.toSorted(
    (a, b) => a.reverseCharge - b.reverseCharge || a.taxPct - b.taxPct,
  );
  const nameOf = ({ taxPct, reverseCharge }) => `${taxPct}%${reverseCharge ? ', reverse charge' : ''}`;
  return [...groupedBy(inOrder, nameOf)].map(([label, groups]) => {
    const [{ taxPct, reverseCharge }] = groups;
    return sliceOf(invoices, groups, { id: label, label, filters: { taxPct, reverseCharge } });
  });
}

async function numbersUsed(ctx, billed) {
  const numbered = narrowed(billed, { status: [...BILLED_STATUSES, 'void'] });
  const start = sql`rtrim(r."number", '0123456789')`;
  const serial = sql`cast(substr(r."number", length(${start}) + 1) as integer)`;
  const found = await rowsOfList(ctx, numbered)
    .select([
      start.as('start'),
      sql`min(${serial})`.as('first'),
      sql`max(${serial})`.as('last'),
      sql`count(*)`.as('used'),
      sql`count(*) filter (where r."status" = 'void')`.as('voided'),
    ])
    .groupBy(start)
    .orderBy(start)
    .execute();
  const rows = found.map(({ start: text, first, last, used, voided }) => {
    const [prefix, year] = text.split('-');
    const series = `${prefix}-${year}`;
    return {
      id: series,
      first: documentNumber(prefix, year, first),
      last: documentNumber(prefix, year, last),
      used,
      voided,
      net: used - voided,
      opens: narrowed(numbered, { series }, `Invoices · ${series}`),
    };
  });
  const counts = { used: 'Used', voided: 'Void', net: 'Net issued' };
  return rowsTable({
    key: 'numbers',
    title: 'Numbers used',
    columns: [
      column('first', 'From', 'text', { brief: true }),
      column('last', 'To', 'text', { brief: true }),
      ...Object.entries(counts).map(([key, label]) => column(key, label, 'count', { brief: key !== 'net' })),
    ],
    rows,
    totals: Object.fromEntries(Object.keys(counts).map((key) => [key, sum(rows.map((row) => row[key]))])),
  });
}

export async function compute(ctx, scope) {
  const billed = billedInvoices(scope);
  const [invoices, numbers] = await sideBySide(
    ctx,
    (side) =>
      tallyAndCompare(side, scope, billed, MEASURES, {
        by: ['day', 'taxPct', 'reverseCharge', { key: 'kind', expression: KIND }],
        compared: ['taxable', ...TAXES],
      }),
    (side) => numbersUsed(side, billed),
  );
  const rates = byRate(invoices);
  const summary = { show: Object.keys(MEASURES), brief: ['count', 'taxable', 'total'] };
  return {
    figures: ['taxable', ...TAXES].map((key) => figureOf(invoices, key)),
    chart: rankingChart('Taxable value by rate', invoices, rates, ['taxable']),
    table: recordTable(invoices, { title: 'Invoices', columns, sort: { key: 'date', direction: 'asc' } }),
    tables: [
      sliceTable(invoices, byKind(invoices), {
        key: 'kinds',
        title: 'B2B and B2C',
        heading: 'Type',
        ...summary,
      }),
      sliceTable(invoices, rates, { key: 'rates', title: 'By rate', heading: 'Rate', ...summary }),
      numbers,
    ],
  };
}
