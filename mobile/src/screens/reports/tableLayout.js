import { sum } from '@bilty/domain/money.js';
import { formatCell, isNumeric } from '@bilty/domain/reports/cells.js';

const LETTER = 8;
const HEADING_LETTER = 6.6;
const PADDING = 10;
const NARROWEST = 44;
/** In letters: a document number stays on one line, and longer text may wrap. */
const UNBROKEN_TEXT = 13;
const LONGEST_WORD = 16;
const LONGEST_TEXT = 30;

const longest = (texts) => Math.max(...texts.map((text) => text.length));
const longestWord = (texts) => longest(texts.flatMap((text) => text.split(' ')));

/** Rows are drawn one by one, so their columns line up only on widths worked out beforehand. */
function measured(column, rows, fontScale) {
  const { key, kind, label } = column;
  const cells = rows.map((row) => formatCell(kind, row[key]));
  const heading = (longestWord([label]) + 1) * HEADING_LETTER;
  const widthOf = (letters) => Math.max(Math.max(letters * LETTER, heading) * fontScale + PADDING, NARROWEST);
  const whole = Math.min(longest(cells), LONGEST_TEXT);
  const wrapped = Math.min(whole, Math.max(Math.min(longestWord(cells), LONGEST_WORD), UNBROKEN_TEXT));
  return {
    ...column,
    right: isNumeric(kind),
    width: widthOf(whole),
    least: widthOf(kind === 'text' ? wrapped : whole),
  };
}

const leastOf = (columns) => sum(columns.map(({ least }) => least));

/** The first column and as many numbers as fit beside it: money first, then what the rows are sorted by. */
function numbersThatFit([first, ...others], room, sortKey) {
  const rank = ({ kind, key }) => (kind === 'money' ? 0 : key === sortKey ? 1 : 2);
  const kept = [first];
  for (const column of others.filter(({ right }) => right).sort((a, b) => rank(a) - rank(b))) {
    if (leastOf([...kept, column]) > room) break;
    kept.push(column);
  }
  return kept;
}

/**
 * How a table fits `room`: its `columns`, each with a `width`, and those that go `beneath` each row as a
 * line of words. Where all do not fit it shows the brief ones, or `everything` to scroll through.
 * No amount is ever wrapped or cut.
 */
export function layOutTable({ columns, rows, totals, sort }, { room, fontScale, everything }) {
  const all = columns.map((column) => measured(column, [...rows, totals], fontScale));
  const hasMore = leastOf(all) > room;
  const brief = all.filter((column, index) => column.brief || index === 0 || column.key === sort?.key);
  const wanted = hasMore && !everything ? brief : all;
  const kept = everything || leastOf(wanted) <= room ? wanted : numbersThatFit(wanted, room, sort?.key);
  const shown = wanted.filter((column) => kept.includes(column));

  // Spare room goes first to text that would wrap, and then to all alike.
  const spare = Math.max(room - leastOf(shown), 0);
  const wish = sum(shown.map(({ width, least }) => width - least));
  const granted = hasMore && everything ? 0.5 : Math.min(spare / (wish || 1), 1);
  const share = Math.max(spare - wish * granted, 0) / shown.length;
  const placed = shown.map(({ width, least, ...column }, index) => ({
    ...column,
    width: Math.min(least + (width - least) * granted + share, room),
    followsNumber: !column.right && Boolean(shown[index - 1]?.right),
  }));
  return {
    hasMore,
    columns: placed,
    width: sum(placed.map(({ width }) => width)),
    beneath: wanted.filter((column) => !kept.includes(column)),
  };
}
