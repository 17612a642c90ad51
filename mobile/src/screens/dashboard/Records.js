import { formatMoneyBrief } from '@bilty/domain/money.js';
import { RESOURCES } from '@bilty/domain/resources.js';
import { counted, dotted, Empty, List, Notice, RecordRow, Screen } from '../../components';
import { useSync } from '../../context/SyncContext';
import { useList } from '../../services/reads';

const PLURALS = {
  customers: 'customers',
  enquiries: 'enquiries',
  scheduleItems: 'schedule items',
  quotations: 'quotations',
  jobs: 'jobs',
  bilties: 'bilties',
  invoices: 'invoices',
  receipts: 'receipts',
};

const SUM_LABELS = {
  quotedTotal: 'quoted',
  agreedAmount: 'agreed',
  freight: 'freight',
  balance: 'due',
  paid: 'paid',
  taxable: 'before GST',
  cgst: 'CGST',
  sgst: 'SGST',
  igst: 'IGST',
};

function Listed({ resource, title = 'Records', sum = RESOURCES[resource].sums?.[0], ...filters }) {
  const list = useList(resource, { ...filters, sums: 'true' });
  const { online } = useSync();
  // Only an owner's list comes with sums.
  const amount = list.sums?.[sum];
  const summary = dotted(
    counted(list.total, RESOURCES[resource].noun, PLURALS[resource]),
    amount > 0 && `${formatMoneyBrief(amount)} ${SUM_LABELS[sum] ?? 'in all'}`,
  );
  return (
    <Screen title={title} subtitle={list.status === 'ready' ? summary : undefined} scroll={false}>
      <List
        list={list}
        header={
          !online && (
            <Notice tone="slate">Offline, this lists only the records that are on this phone.</Notice>
          )
        }
        renderItem={(record) => <RecordRow resource={resource} record={record} />}
        empty={{ message: `No ${PLURALS[resource]} count towards this figure.` }}
      />
    </Screen>
  );
}

/** The list behind a figure. Its params other than `resource`, `title` and `sum` are the list's filters. */
export function Records({ route: { params } }) {
  if (Object.hasOwn(PLURALS, params?.resource)) return <Listed {...params} />;
  return (
    <Screen title="Records">
      <Empty message="This link names no list. Go back and tap a figure." />
    </Screen>
  );
}
