import { isOwner } from '../core/guard.js';

/**
 * The one place that keeps money from staff. Figures, charts and columns pass through `permitted`, and
 * rows and totals are then rebuilt from the columns that are left.
 */
export const permitted = (ctx, parts) => parts.filter(({ kind }) => kind !== 'money' || isOwner(ctx));

export function cellsOf(columns, values) {
  const cells = {};
  for (const { key } of columns) if (key in values) cells[key] = values[key];
  return cells;
}
