import { dayOf } from '@bilty/domain/days.js';
import { sum } from '@bilty/domain/money.js';
import { stagesNote, todoAttention } from '@bilty/domain/reports/attention.js';
import { useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { useSync } from '../../context/SyncContext';
import { heldMatches, openCounts } from '../../services/core/lists';
import { useHeld } from '../../services/reads';

function withHeldWork(answer, { enquiries, scheduleItems, assigneeId, now }) {
  const day = dayOf(now);
  const own = assigneeId ? { assigneeId } : {};
  const todayOpens = { ...answer.todayOpens, filters: { ...answer.todayOpens.filters, from: day, to: day } };
  const today = heldMatches('scheduleItems', scheduleItems, todayOpens.filters, now);
  const pipeline = answer.pipeline.map((stage) => {
    const held = heldMatches('enquiries', enquiries, stage.opens.filters, now);
    const quotedValue = 'quotedValue' in stage ? sum(held.map(({ quotedTotal }) => quotedTotal ?? 0)) : null;
    return { ...stage, count: held.length, quotedValue };
  });
  const recounted = {
    open: { value: sum(pipeline.map(({ count }) => count)), note: stagesNote(pipeline) },
    today: { value: today.length, opens: todayOpens },
  };
  return {
    ...answer,
    day,
    today,
    todayOpens,
    todayCount: today.length,
    pipeline,
    started: { ...answer.started, enquiries: answer.started.enquiries || enquiries.length > 0 },
    headline: answer.headline.map((figure) => ({ ...figure, ...recounted[figure.key] })),
    attention: [
      ...todoAttention(openCounts(enquiries, own, now).reasons, own),
      ...answer.attention.filter(({ opens }) => opens.kind !== 'todo'),
    ],
  };
}

/**
 * The dashboard with today's list, the open enquiries and their attention items counted from the phone's
 * own records, as the lists behind them are. They then follow unsent changes and the passing minutes.
 * A phone that does not hold all open work keeps the server's counts.
 */
export function useHeldWork(answer, now) {
  const { member, isOwner } = useSession();
  const { syncedAt, cutShort } = useSync();
  const enquiries = useHeld('enquiries');
  const scheduleItems = useHeld('scheduleItems');
  const holdsAll = syncedAt !== null && !cutShort;
  const assigneeId = isOwner ? null : member?.id;
  return useMemo(
    () => (holdsAll ? withHeldWork(answer, { enquiries, scheduleItems, assigneeId, now }) : answer),
    [holdsAll, answer, enquiries, scheduleItems, assigneeId, now],
  );
}
