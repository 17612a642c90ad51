import { sum } from '@bilty/domain/money.js';
import { ENQUIRY_STATUSES, OPEN_STATUSES } from '@bilty/domain/statuses.js';
import { URGENCY_LABELS } from '@bilty/domain/urgency.js';
import { useState } from 'react';
import { useEnquiryCounts, useList, useTodo } from '../../services/reads';

export const TO_DO = 'todo';
export const ALL = 'all';
const OPEN = OPEN_STATUSES.join(',');

/** The values of a comma-separated parameter that the table knows, in the table's order. */
const known = (table, text) =>
  Object.keys(table)
    .filter((key) => text?.split(',').includes(key))
    .join(',');

function tabsFor(counts, arrivedAt) {
  const statuses = Object.keys(ENQUIRY_STATUSES);
  const tab = (value, label, of) => ({
    value,
    label,
    count: of.some((key) => counts[key] === null) ? undefined : sum(of.map((key) => counts[key])),
  });
  const several = arrivedAt.split(',');
  const severalLabel =
    arrivedAt === OPEN ? 'Open' : several.map((key) => ENQUIRY_STATUSES[key]?.label).join(', ');
  return [
    tab(TO_DO, 'To do', [TO_DO]),
    ...(several.length > 1 ? [tab(arrivedAt, severalLabel, several)] : []),
    ...statuses.map((status) => tab(status, ENQUIRY_STATUSES[status].label, [status])),
    tab(ALL, 'All', statuses),
  ];
}

/** What the Enquiries tab shows. A search looks through everything, and clearing it goes back. */
export function useEnquiryView(params) {
  const arrivedAt = known(ENQUIRY_STATUSES, params?.status) || TO_DO;
  const [browsed, setBrowsed] = useState(arrivedAt);
  const [searched, setSearched] = useState(ALL);
  const [reason, setReason] = useState(known(URGENCY_LABELS, params?.reason));
  const [filters, setFilters] = useState(params?.assigneeId ? { assigneeId: params.assigneeId } : {});
  const [q, setQ] = useState('');

  const tab = q ? searched : browsed;
  const query = { ...filters, q };
  const todo = useTodo({ ...query, reason }, { enabled: tab === TO_DO });
  const others = useList(
    'enquiries',
    { ...query, status: tab === ALL ? null : tab },
    { enabled: tab !== TO_DO },
  );
  const counts = useEnquiryCounts(query);
  const tabs = tabsFor(counts, arrivedAt);

  return {
    list: tab === TO_DO ? todo : others,
    counts,
    tab,
    // All leads during a search, or the chosen chip would be out of sight.
    tabs: q ? [tabs.at(-1), ...tabs.slice(0, -1)] : tabs,
    showTab(next) {
      (q ? setSearched : setBrowsed)(next);
      setReason('');
    },
    reasons: tab === TO_DO && reason ? reason.split(',') : [],
    filters,
    setFilters,
    q,
    search(text) {
      setQ(text);
      if (!text) setSearched(ALL);
    },
  };
}
