import { dayOf, formatDay, formatTime } from '@bilty/domain/days.js';
import { Notice, toast } from '../../components';
import { useAction } from '../../hooks';
import { send } from '../../services/online';
import { useAnswer } from '../../services/reads';

export const DELETION_REQUESTS = '/deletion-requests';

/** The owner's request that is still waiting out its days of grace, if there is one. */
export function usePendingDeletion() {
  const { data, refresh } = useAnswer(DELETION_REQUESTS);
  return { request: data?.items.find((request) => request.status === 'pending'), refresh };
}

export function DeletionNotice() {
  const { request, refresh } = usePendingDeletion();
  const [cancel, busy] = useAction(async () => {
    await send('DELETE', `${DELETION_REQUESTS}/${request.id}`);
    await refresh();
    toast.success('Nothing will be deleted');
  });
  if (!request) return null;
  return (
    <Notice tone="red" action={{ title: 'Cancel deletion', busy, onPress: cancel }}>
      This business will be deleted for good on {formatDay(dayOf(request.purgeAt))} at{' '}
      {formatTime(request.purgeAt)}.
    </Notice>
  );
}
