import { ENQUIRY_STATUSES, OPEN_STATUSES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  confirm,
  customerLabel,
  dotted,
  Loading,
  Notice,
  routeLabel,
  Row,
  SearchBox,
  Sheet,
  StatusPill,
  Text,
  toast,
} from '../../components';
import { useSync } from '../../context/SyncContext';
import { useAction } from '../../hooks';
import { send } from '../../services/online';
import { useList } from '../../services/reads';
import { numberOf } from './wording';

const MOST_SHOWN = 20;

/** The other open enquiries that a search finds; with no search, those on the same number. */
export function useDuplicates(enquiry, q) {
  const query = { status: OPEN_STATUSES.join(','), q: q || enquiry.customerPhone };
  const { items } = useList('enquiries', query, { enabled: OPEN_STATUSES.includes(enquiry.status) });
  return items.filter((other) => other.id !== enquiry.id);
}

export function MergeSheet({ enquiry, onClose }) {
  const navigation = useNavigation();
  const { online } = useSync();
  const [q, setQ] = useState('');
  const others = useDuplicates(enquiry, q).slice(0, MOST_SHOWN);

  const [merge, busy] = useAction(
    async (other) => {
      const agreed = await confirm({
        title: `Merge with ${customerLabel(other)}?`,
        message:
          'The earlier enquiry is kept, with the history, sources, quotations and next steps of both. The later one is closed as a duplicate. This cannot be undone.',
        action: 'Merge',
      });
      if (!agreed) return;
      const kept = await send('POST', `/enquiries/${enquiry.id}/merge`, { otherId: other.id });
      toast.success(`Merged into ${kept.number}`);
      onClose();
      navigation.setParams({ id: kept.id });
    },
    { failed: 'The enquiries were not merged' },
  );

  return (
    <Sheet
      tall
      title="Merge with a duplicate"
      onClose={onClose}
      top={<SearchBox placeholder="Name, phone, city or number" onSearch={setQ} />}
    >
      {!online && <Notice icon="cloud-offline-outline">Merging needs a connection.</Notice>}
      {others.map((other) => (
        <Row
          key={other.id}
          title={customerLabel(other)}
          subtitle={dotted(numberOf(other), routeLabel(other), other.source)}
          trailing={<StatusPill table={ENQUIRY_STATUSES} status={other.status} />}
          onPress={online ? () => merge(other) : undefined}
        />
      ))}
      {others.length === 0 && (
        <Text variant="caption">
          {q
            ? `No other open enquiry matches “${q}”.`
            : 'No other open enquiry has this number. Search for the duplicate.'}
        </Text>
      )}
      {busy && <Loading />}
    </Sheet>
  );
}
