import { sum } from '@bilty/domain/money.js';
import { formatCell, isNumeric } from '@bilty/domain/reports/cells.js';

const LETTER = 8.2;
const HEADING_LETTER = 6.6;
const PADDING = 10;
const NARROWEST = 44;
const LONGEST_TEXT = 24;

const longest = (texts) => Math.max(...texts.map((text) => text.length));

/** Rows are drawn one by one, so their columns line up only on widths worked out beforehand. */
function widthOf({ key, kind, label }, rows, fontScale) {
  const letters = Math.min(longest(rows.map((row) => formatCell(kind, row[key]))), LONGEST_TEXT);
  const heading = (longest(label.split(' ')) + 1) * HEADING_LETTER;
  return Math.max(Math.max(letters * LETTER, heading) * fontScale + PADDING, NARROWEST);
}

const widthOfAll = (columns) => sum(columns.map(({ width }) => width));

/**
 * The columns to show in `room`, each with its `flex` style: the brief ones and as many more as fit,
 * or `everything`. Words wrap so that no amount does.
 */
export function layOutTable({ columns, rows, totals }, { room, fontScale, everything }) {
  const sized = columns.map((column) => ({
    ...column,
    width: widthOf(column, [...rows, totals], fontScale),
  }));
  const needed = widthOfAll(sized);
  const kept = new Set(sized.filter(({ brief }, index) => brief || index === 0));
  for (const column of sized) {
    if (kept.has(column)) continue;
    if (widthOfAll([...kept, column]) > room) break;
    kept.add(column);
  }
  const shown = sized.filter((column) => everything || kept.has(column));
  return {
    hasMore: kept.size < sized.length,
    width: everything ? Math.max(needed, room) : room,
    columns: shown.map(({ width, ...column }) => ({
      ...column,
      right: isNumeric(column.kind),
      flex: { flexBasis: width, flexGrow: 1, flexShrink: column.kind === 'text' ? 1 : 0, minWidth: 0 },
    })),
  };
}
