import { RESOURCES } from '@bilty/domain/resources.js';
import { askReason } from '../../components';
import { useSync } from '../../context/SyncContext';
import { useAction } from '../../hooks';
import { send } from '../../services/online';

const WAYS = {
  invoices: {
    verb: 'void',
    title: 'Void invoice',
    message: 'It keeps its number and counts nowhere. This cannot be undone.',
    failed: 'The invoice was not voided',
  },
  receipts: {
    verb: 'cancel',
    title: 'Cancel receipt',
    message: 'It keeps its number, and its amount becomes due again. This cannot be undone.',
    failed: 'The receipt was not cancelled',
  },
};

/** The menu row that voids an invoice or cancels a receipt with a reason, unless an `obstacle` says why not. */
export function useWithdrawal(resource, record, obstacle) {
  const { verb, title, message, failed } = WAYS[resource];
  const { online } = useSync();
  const hindrance = obstacle || (!online && 'This needs a connection.');
  const [withdraw] = useAction(
    async () => {
      if (hindrance) throw new Error(hindrance);
      const question = { title: `${title} ${record.number}?`, message, action: title, cancel: 'Keep it' };
      const reason = await askReason({ ...question, danger: true });
      if (reason) await send('POST', `${RESOURCES[resource].path}/${record.id}/${verb}`, { reason });
    },
    { failed },
  );
  return { icon: 'ban-outline', tone: 'red', title, subtitle: hindrance, onPress: withdraw };
}
