import { dayOf, yearOf } from '#domain/days.js';
import { DEFAULT_PREFIXES, documentNumber } from '#domain/numbering.js';
import { conflict } from '../core/errors.js';
import { runPrepared } from '../core/prepared.js';
import { rowsOf } from '../core/where.js';

const thisYear = (ctx) => yearOf(dayOf(ctx.now));

/** Moves a series' counter on by `count`, and returns the serial that comes next. */
export async function advanceCounter(tx, series, count) {
  const year = thisYear(tx);
  const values = { businessId: tx.business.id, series, year, next: 1 + count, step: count };
  const [{ next }] = await runPrepared(tx.db, 'advance counter', values, ({ step, ...counter }) =>
    tx.db
      .insertInto('counters')
      .values(counter)
      .onConflict((clash) =>
        clash
          .columns(['businessId', 'series', 'year'])
          .doUpdateSet((eb) => ({ next: eb('counters.next', '+', step) })),
      )
      .returning('next'),
  );
  tx.numbers.push({ series, year, next });
  return next;
}

/** The next `count` numbers of a series. They are gapless because a failed write gives them back. */
export async function takeNumbers(tx, series, count) {
  // Capturing an enquiry never waits for the owner: its number is on no paper.
  if (!tx.business.numbersConfirmed && series !== 'enq') {
    throw conflict(
      'The data was restored from a backup. The owner must confirm the next document numbers in Business profile',
      'confirm_numbers',
    );
  }
  const first = (await advanceCounter(tx, series, count)) - count;
  const year = thisYear(tx);
  return Array.from({ length: count }, (_, index) =>
    documentNumber(tx.business.prefixes[series], year, first + index),
  );
}

export const takeNumber = async (tx, series) => (await takeNumbers(tx, series, 1))[0];

export async function nextNumbers(ctx) {
  const counters = await rowsOf(ctx, 'counters')
    .select(['series', 'next'])
    .where('year', '=', thisYear(ctx))
    .execute();
  const next = (series) => counters.find((counter) => counter.series === series)?.next ?? 1;
  return Object.fromEntries(Object.keys(DEFAULT_PREFIXES).map((series) => [series, next(series)]));
}
