import { createHash } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import { atTime, dayOf } from '#domain/days.js';
import { FILE_TOO_LARGE, MAX_IMPORT_ROWS } from '#domain/import/columns.js';
import { monthFirstCell } from '#domain/import/dates.js';
import { readRow } from '#domain/import/rows.js';
import { findTable } from '#domain/import/table.js';
import { invalid, tooLarge } from '../core/errors.js';
import { refreshStatistics } from '../core/tables.js';
import { inChunks } from '../core/where.js';
import { loadBusiness } from './business.js';
import { importBatch, notYetImported } from './import-batch.js';
import { filledRowsOf } from './import-file.js';

const BATCH = 250;
const MEASURE_AFTER_ROWS = [BATCH, 8 * BATCH];

/** The matched columns with the user's corrections, given as `phone:1,source:none`, laid over. */
function chosenColumns(table, corrections) {
  const columns = { ...table.columns };
  for (const [field, index] of corrections?.split(',').map((pair) => pair.split(':')) ?? []) {
    if (index >= table.headings.length)
      throw invalid({ columns: `The file has only ${table.headings.length} columns` });
    for (const other in columns)
      if (other === field || columns[other] === Number(index)) delete columns[other];
    if (index !== 'none') columns[field] = Number(index);
  }
  return columns;
}

function refuseMonthFirst(rows, columns) {
  const cell = monthFirstCell(
    rows.flatMap(({ line, cells }) =>
      [columns.moveDate, columns.receivedDate].map((index) => ({ line, text: cells[index] ?? '' })),
    ),
  );
  if (!cell) return;
  throw invalid({
    dateOrder: `Line ${cell.line} has "${cell.text.slice(0, 30)}", with the month first. Dates are read day first: change them, or say which order the file uses`,
  });
}

/** Reads a CSV or .xlsx file and, unless it is a dry run, adds its new enquiries a batch at a time. */
export async function importEnquiries(ctx, bytes, query) {
  const today = dayOf(ctx.now);
  if (query.receivedDate > today)
    throw invalid({ receivedDate: 'The received date cannot be in the future' });
  const table = findTable(await filledRowsOf(bytes));
  if (table.rows.length > MAX_IMPORT_ROWS) throw tooLarge(FILE_TOO_LARGE);
  if (table.columns.phone === undefined && !query.columns) {
    throw invalid({ file: 'No column of mobile numbers was found. Give that column the heading "Mobile"' });
  }
  const columns = chosenColumns(table, query.columns);
  if (!query.dateOrder) refuseMonthFirst(table.rows, columns);

  const { sources } = await loadBusiness(ctx);
  const options = {
    columns,
    today,
    sources,
    source: query.source,
    monthFirst: query.dateOrder === 'month',
    receivedAt: query.receivedDate < today ? atTime(query.receivedDate, 0) : undefined,
  };
  const [all, repeats] = [[], new Set()];
  const firstLines = new Map();
  const repeat = ({ shown }, problem) => repeats.add(Object.assign(shown, { problem }));

  for (const chunk of inChunks(table.rows, BATCH)) {
    const sound = [];
    for (const row of chunk.map((cells) => readRow(cells, options))) {
      all.push(row.shown);
      if (row.shown.problem) continue;
      const importKey = createHash('sha256').update(row.identity).digest('base64url').slice(0, 27);
      if (firstLines.has(importKey)) {
        repeat(row, `Same as line ${firstLines.get(importKey)}`);
      } else {
        firstLines.set(importKey, row.shown.line);
        sound.push({ ...row, importKey });
      }
    }
    const take = query.dryRun === 'true' ? notYetImported : importBatch;
    const fresh = new Set(sound.length ? await take(ctx, sound) : []);
    for (const row of sound) if (!fresh.has(row)) repeat(row, 'Already imported');
    if (take === importBatch && MEASURE_AFTER_ROWS.includes(all.length)) {
      await refreshStatistics(ctx.db, ['customers', 'enquiries']);
    }
    await breathe();
  }

  const created = all.filter((row) => !row.problem);
  const faulty = all.filter((row) => row.problem && !repeats.has(row));
  return {
    created: created.length,
    skipped: all.length - created.length,
    repeated: repeats.size,
    headings: table.headings,
    columns,
    rows: query.limit ? [faulty, created].flatMap((rows) => rows.slice(0, query.limit)) : all,
  };
}
