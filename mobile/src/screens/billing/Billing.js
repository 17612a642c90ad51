import { addDays, dayOf } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { RESOURCES } from '@bilty/domain/resources.js';
import { BILLED_STATUSES, UNPAID_STATUSES } from '@bilty/domain/statuses.js';
import { useState } from 'react';
import { Chips, counted, List, Notice, RecordRow, Screen, SearchBox, Stack } from '../../components';
import { FigureGrid } from '../../components/FigureGrid';
import { useSession } from '../../context/SessionContext';
import { useUnconfirmedReceipt } from '../../services/online';
import { useList, useNow } from '../../services/reads';

const UNPAID = { status: UNPAID_STATUSES.join() };

/** Each chip's list. `summed` narrows it to what counts in a total; drafts and void invoices have none. */
const viewsOn = (today) => ({
  invoices: {
    label: 'Invoices',
    summed: { status: BILLED_STATUSES.join() },
    empty: 'No invoices yet. Add the first one.',
  },
  receipts: {
    label: 'Receipts',
    resource: 'receipts',
    summed: { status: 'issued' },
    empty: 'No receipts yet. Add one when a customer pays.',
  },
  unpaid: { label: 'Unpaid', filter: UNPAID, summed: {}, empty: 'No invoice is waiting for payment.' },
  overdue: {
    label: 'Overdue',
    filter: { ...UNPAID, dueTo: addDays(today, -1) },
    summed: {},
    empty: 'No invoice is overdue.',
  },
  paid: { label: 'Paid', filter: { status: 'paid' }, summed: {}, empty: 'No invoice is paid in full yet.' },
  draft: { label: 'Drafts', filter: { status: 'draft' }, empty: 'There are no drafts.' },
  void: { label: 'Void', filter: { status: 'void' }, empty: 'No invoice has been voided.' },
});

const SUMS = { invoices: { total: 'Billed', balance: 'Balance due' }, receipts: { amount: 'Received' } };

const ADDITIONS = {
  invoices: { title: 'Invoice', route: 'InvoiceEditor', icon: 'receipt-outline' },
  receipts: { title: 'Receipt', route: 'ReceiptForm', icon: 'cash-outline' },
};

function ListSums({ resource, query }) {
  const { sums } = useList(resource, { ...query, sums: true, limit: 1 });
  const figures = Object.entries(SUMS[resource]).map(([key, label]) => ({
    key,
    label,
    kind: 'money',
    value: sums?.[key] ?? null,
  }));
  return <FigureGrid figures={figures} />;
}

export function Billing({ navigation }) {
  const { isOwner } = useSession();
  const unconfirmed = useUnconfirmedReceipt();
  const [q, setQ] = useState('');
  const [chosen, setChosen] = useState('invoices');
  const views = viewsOn(dayOf(useNow()));
  const { resource = 'invoices', filter, summed, empty } = views[chosen];
  const list = useList(resource, { ...filter, q });
  const { noun } = RESOURCES[resource];
  const { title, route, icon } = ADDITIONS[resource];
  const add = () => navigation.navigate(route);
  const openReceiptForm = () => navigation.navigate('ReceiptForm');
  const filled = list.items.length > 0;

  return (
    <Screen
      title="Billing"
      subtitle={filled ? counted(list.total, noun) : undefined}
      actions={[{ icon: 'cash-outline', label: 'Record payment', onPress: openReceiptForm }]}
      search={<SearchBox placeholder="Name, phone or number" label="Search billing" onSearch={setQ} />}
      top={
        <Stack gap="xs">
          {unconfirmed && (
            <Notice action={{ title: 'Check', onPress: openReceiptForm }}>
              A receipt for {formatMoneyBrief(unconfirmed.amount)} is not confirmed.
            </Notice>
          )}
          <Chips scroll label="Show" options={views} value={chosen} onChange={setChosen} />
        </Stack>
      }
      scroll={false}
      fab={filled && { title, onPress: add }}
    >
      <List
        list={list}
        header={
          isOwner && filled && summed && <ListSums resource={resource} query={{ ...filter, ...summed, q }} />
        }
        renderItem={(record) => <RecordRow resource={resource} record={record} />}
        empty={{
          icon,
          message: q ? `No ${noun} matches “${q}”.` : empty,
          action: { title: `Add ${noun}`, onPress: add },
        }}
      />
    </Screen>
  );
}
