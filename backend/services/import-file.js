import { setImmediate as breathe } from 'node:timers/promises';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { FILE_TOO_LARGE, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '#domain/import/columns.js';
import { headingCount, TOP_ROWS } from '#domain/import/table.js';
import { invalid, Refusal, tooLarge } from '../core/errors.js';

const ZIP = '504b0304';
const OLD_EXCEL = 'd0cf11e0';
const SEPARATORS = [',', ';', '\t', '|'];
const MAX_FILLED_ROWS = MAX_IMPORT_ROWS + TOP_ROWS;
const MAX_LINES = 4 * MAX_IMPORT_ROWS;
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const MAX_SHEET_CELLS = 5_000_000;
const EXCEL_LAST_ROW = 1_048_576;
// Deflate grows a thousandfold at most, so one step stays small.
const UNPACK_STEP = 8192;

const unreadable = (reason) =>
  invalid({ file: `${reason}. Save it as .xlsx or as "CSV UTF-8" and try again` });

/** A workbook's dates have no zone; the reader puts their wall-clock time in UTC. */
const cellText = (cell) =>
  cell instanceof Date
    ? cell.toISOString().slice(0, 16)
    : String(cell ?? '')
        .replace(/[^\S\n]+/g, ' ')
        .trim();

function addIfFilled(rows, line, cells) {
  const row = { line, cells: cells.slice(0, MAX_IMPORT_COLUMNS).map(cellText) };
  if (row.cells.some(Boolean) && rows.push(row) > MAX_FILLED_ROWS) throw tooLarge(FILE_TOO_LARGE);
}

/** The separator that shows the most known headings, since a title above them misleads a count of fields. */
function separatorOf(text) {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, 100_000), { delimiter, preview: 2 * TOP_ROWS });
    const top = data.map((cells) => ({ cells: cells.slice(0, MAX_IMPORT_COLUMNS) }));
    return Math.max(0, ...top.map((row) => headingCount(row) + row.cells.length / (MAX_IMPORT_COLUMNS + 1)));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

function textOf(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable('This file is not readable as UTF-8 text');
  }
}

function csvRows(bytes) {
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      line += 1;
      if (line > MAX_LINES) throw tooLarge(FILE_TOO_LARGE);
      // A stray quote swallows the rows after it.
      if (errors.length)
        throw invalid({
          file: `Line ${line} has a quotation mark (") that is not closed. Remove it and try again`,
        });
      addIfFilled(rows, line, data);
    },
  });
  return rows;
}

/** A workbook's XML parts. Bytes are counted as they unpack, because the sizes that a zip states can lie. */
async function unpack(bytes) {
  const parts = new Map();
  let size = 0;
  let failure;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      failure ??= error;
      if (error) return;
      chunks.push(chunk);
      size += chunk.length;
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += UNPACK_STEP) {
    unzip.push(bytes.subarray(at, at + UNPACK_STEP), at + UNPACK_STEP >= bytes.length);
    if (size > MAX_UNPACKED_BYTES) throw tooLarge(FILE_TOO_LARGE);
    if (failure) throw failure;
    await breathe();
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The cells up to a sheet's furthest value. The reader fills them all in, however few hold anything. */
function sheetArea(xml) {
  let [row, rows, columns] = [0, 0, 0];
  for (const [, tag, attributes] of xml.matchAll(/<(?:\w{1,20}:)?(row|c)\s([^<>]*)>/g)) {
    const [, letters, digits] = /(?:^|\s)r\s*=\s*["']([A-Z]*)([^"']*)/.exec(attributes) ?? ['', '', '0'];
    if (!(Number(digits) <= EXCEL_LAST_ROW)) return Infinity;
    if (tag === 'row') row = Number(digits);
    if (tag === 'row' || attributes.endsWith('/')) continue;
    rows = Math.max(rows, row, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
    if (rows > 2 * MAX_IMPORT_ROWS) return Infinity;
  }
  return rows * columns;
}

/** The rows of the sheet with the most known headings, so that a cover sheet is passed over. */
async function workbookRows(bytes) {
  const parts = await unpack(bytes);
  const area = Object.values(parts).reduce((sum, xml) => sum + sheetArea(xml.toString()), 0);
  if (area > MAX_SHEET_CELLS) throw tooLarge(FILE_TOO_LARGE);
  // Packed again, so that the reader sees only what was measured.
  const sheets = await readWorkbook(Buffer.from(zipSync(parts, { level: 0 })));
  const scores = sheets.map(({ data }) =>
    Math.max(
      0,
      ...data
        .slice(0, 2 * TOP_ROWS)
        .map((cells) => headingCount({ cells: cells.slice(0, MAX_IMPORT_COLUMNS).map(cellText) })),
    ),
  );
  const rows = [];
  sheets[scores.indexOf(Math.max(...scores))].data.forEach((cells, index) =>
    addIfFilled(rows, index + 1, cells),
  );
  return rows;
}

/** The filled rows of a CSV or .xlsx file as `{line, cells}`, numbered as a spreadsheet shows them. */
export async function filledRowsOf(bytes) {
  try {
    const signature = bytes.toString('hex', 0, 4);
    if (signature === OLD_EXCEL) throw unreadable('This is an old .xls file, or one locked with a password');
    return signature === ZIP ? await workbookRows(bytes) : csvRows(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable('This file could not be read as a spreadsheet');
  }
}
