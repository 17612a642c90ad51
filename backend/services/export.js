import { Readable } from 'node:stream';
import yazl from 'yazl';
import { BYTE_ORDER_MARK, csvLines } from '../core/csv.js';
import { businessTables, inBatches } from '../core/tables.js';
import { rowsOf } from '../core/where.js';
import { loadBusiness } from './business.js';

const words = (text) => new Set(text.split(/\s+/));

/** The server's own bookkeeping, which means nothing outside it. */
const LEFT_OUT = words(`idempotencyKeys removals businessId revision search authUserId importKey wonPrice
  invoiceDay invoiceDueDate`);
const AMOUNTS = words(`rate discount subtotal taxable tax cgst sgst igst roundOff total paid balance amount
  quotedTotal agreedAmount billed declaredValue freight invoiceTotal balanceAfter`);

/** Rows are read while the ones before them are being compressed. */
const READ_AHEAD = { objectMode: false, highWaterMark: 512 * 1024 };

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

const ABOUT = `Everything that Bilty holds for this business.

Each CSV file is one table. Rows refer to each other by id.
Amounts are in rupees. Days are in IST, and times that end in Z are in UTC.
A cell that holds a list, such as a document's lines, is JSON.
"frozen" is a document's parties and details as they stood when it was issued.
The media folder holds logos, photos and signatures, each named by its key.
`;

const inRupees = (name, value) => (typeof value === 'number' && AMOUNTS.has(name) ? value / 100 : value);

const cell = (name, value) =>
  value && typeof value === 'object' ? JSON.stringify(value, inRupees) : inRupees(name, value);

/** What identifies a row comes first, and long lists last. */
const PLACES = { id: -3, number: -2, name: -2, status: -1, items: 1, inventory: 1, frozen: 2 };
const inReadingOrder = (columns) =>
  columns.filter((name) => !LEFT_OUT.has(name)).sort((a, b) => (PLACES[a] ?? 0) - (PLACES[b] ?? 0));

async function* csvOf(columns, batches) {
  yield BYTE_ORDER_MARK + csvLines([columns]);
  for await (const rows of batches)
    yield csvLines(rows.map((row) => columns.map((name) => cell(name, row[name]))));
}

async function* pictureOf(ctx, key) {
  yield await ctx.media.get(ctx, key);
}

/** A zip of every table and picture of the business, as a stream. Each part is read when its turn comes. */
export async function exportBusiness(ctx) {
  const business = await loadBusiness(ctx);
  const pictures = await rowsOf(ctx, 'media').select(['key', 'type']).execute();
  const tables = (await businessTables()).filter(({ name }) => !LEFT_OUT.has(name));

  const zip = new yazl.ZipFile();
  // A failure cuts the download off, so that half an export never passes for a whole one.
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail);
  const add = (path, chunks, compressionLevel = 2) =>
    zip.addReadStreamLazy(path, { mtime: new Date(ctx.now), compressionLevel }, (give) =>
      give(null, Readable.from(chunks, READ_AHEAD).on('error', fail)),
    );

  add('README.txt', [ABOUT]);
  add('business.csv', csvOf(inReadingOrder(Object.keys(business)), [[business]]));
  for (const { name, columns, key } of tables) {
    const shown = inReadingOrder(columns);
    add(`${name}.csv`, csvOf(shown, inBatches(rowsOf(ctx, name).select(shown), key.slice(1))));
  }
  for (const { key, type } of pictures) add(`media/${key}.${EXTENSIONS[type]}`, pictureOf(ctx, key), 0);
  zip.end();
  return zip.outputStream;
}
