import { normalizePhone } from '../phone.js';
import { matchColumns } from './columns.js';

/** How far down a title and its notes may push the headings. */
export const TOP_ROWS = 30;

/** The mobile numbers in a cell, which may hold two, or one that a spreadsheet saved as a number. */
export function phonesIn(cell) {
  const text = cell
    .slice(0, 100)
    .normalize('NFKC')
    .replace(/^(?:[a-z]{1,7}[.: ]+|'|=")|"$|[.,]0{1,2}$/g, '');
  // With fewer decimals than these, the spreadsheet has rounded digits away.
  const digits = /^\d\.(?:\d{9}e\+?0?9|\d{11}e\+?11)$/i.test(text) ? String(Number(text)) : text;
  const whole = normalizePhone(digits.replace(/,/g, ''));
  if (whole) return [whole];
  const parts = text.split(/[,;/|&\n]|\bor\b|\band\b|(?<=\d{10}) /i);
  return [...new Set(parts.map(normalizePhone).filter(Boolean))];
}

const phoneColumn = ({ cells }) => cells.findIndex((cell) => phonesIn(cell).length);

export const headingCount = ({ cells }) => Object.keys(matchColumns(cells)).length;

/**
 * Splits filled rows (`{line, cells}`) into `{headings, columns, rows}`, passing over any title. Where no
 * heading names the mobile column, the first column that holds a mobile number is taken.
 */
export function findTable(filled) {
  const top = filled.slice(0, TOP_ROWS);
  const counts = top.map((row) => (phoneColumn(row) < 0 ? headingCount(row) : 0));
  const most = Math.max(0, ...counts);
  const at = most ? counts.indexOf(most) : top.findIndex((row) => phoneColumn(row) >= 0) - 1;
  const titles = top[at]?.cells ?? [];
  const rows = filled.slice(Math.max(0, at + 1));
  const sample = rows.slice(0, TOP_ROWS);
  const width = Math.max(titles.length, ...sample.map((row) => row.cells.length));
  const columns = matchColumns(titles);
  const byContent = sample.map(phoneColumn).find((index) => index >= 0);
  return {
    headings: Array.from(
      { length: width },
      (_, index) => titles[index]?.slice(0, 60) || `Column ${index + 1}`,
    ),
    columns: byContent === undefined ? columns : { phone: byContent, ...columns },
    // Exports repeat their headings on each page.
    rows: rows.filter(({ cells }) => !cells.every((cell, index) => cell === titles[index])),
  };
}
