import { setImmediate } from 'node:timers/promises';
import { HOUR } from '#domain/days.js';
import { plainRupees } from '#domain/money.js';
import { BYTE_ORDER_MARK, csvLines } from '../core/csv.js';
import { inChunks } from '../core/where.js';

const UNITS = { percent: ' (%)', span: ' (hours)' };
const AS_NUMBER = { money: plainRupees, span: (ms) => (ms / HOUR).toFixed(2) };

const cellOf = ({ key, kind }, row) => (row[key] === null ? null : (AS_NUMBER[kind]?.(row[key]) ?? row[key]));

/** A table's text, a batch at a time. It has no totals line, so a spreadsheet can sort and sum it as it is. */
export async function* csvOf(ctx, { columns, fill }, picked) {
  yield BYTE_ORDER_MARK + csvLines([columns.map(({ label, kind }) => label + (UNITS[kind] ?? ''))]);
  for (const batch of inChunks(picked)) {
    const rows = await fill(ctx, batch);
    yield csvLines(rows.map((row) => columns.map((column) => cellOf(column, row))));
    await setImmediate();
  }
}
