import { LOST_REASONS } from '@bilty/domain/statuses.js';
import { useAction } from '../../hooks/useAction';
import { setStatus } from '../../services/changes';
import { askReason } from '../Dialog';
import { Sheet } from '../Sheet';
import { Loading } from '../States';
import { toast } from '../Toast';
import { counted } from '../words';
import { Choices } from './Choices';

/** Asks why, and marks these enquiries lost. */
export function LostSheet({ enquiryIds, subtitle, onClose, onLost = onClose }) {
  const [lose, busy] = useAction(async (body) => {
    for (const id of enquiryIds) await setStatus('enquiries', id, { status: 'lost', ...body });
    toast.success(
      `${enquiryIds.length > 1 ? counted(enquiryIds.length, 'enquiry', 'enquiries') : 'Enquiry'} marked lost`,
    );
    onLost();
  });

  async function choose(lostReason) {
    if (lostReason !== 'other') return lose({ lostReason });
    const lostNote = await askReason({ title: 'What happened?', action: 'Mark lost', danger: true });
    return lostNote && lose({ lostReason, lostNote });
  }

  return (
    <Sheet title="Why was it lost?" subtitle={subtitle} onClose={onClose}>
      {busy && enquiryIds.length > 1 ? (
        <Loading />
      ) : (
        <Choices
          choices={Object.entries(LOST_REASONS).map(([reason, title]) => ({
            title,
            onPress: () => choose(reason),
          }))}
        />
      )}
    </Sheet>
  );
}
