import { formatWhen } from '@bilty/domain/days.js';
import { useSync } from '../context/SyncContext';
import { useNow } from '../services/reads';
import { Notice } from './Notice';

/** Says how old the figures of a `useAnswer` result are, when newer ones cannot be had. `children` add to it. */
export function LastUpdated({ result: { data, error, refresh }, children }) {
  const { online } = useSync();
  const now = useNow();
  if (!data || (online && !error)) return null;
  return (
    <Notice tone="slate" icon="time-outline" action={online && { title: 'Retry', onPress: refresh }}>
      Figures last updated: {formatWhen(data.asOf, now)}
      {children}
    </Notice>
  );
}
