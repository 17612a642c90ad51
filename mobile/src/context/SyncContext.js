import { createContext, useContext, useMemo } from 'react';
import { usePendingChanges } from '../services/reads.js';
import { session, syncNow } from '../services/runtime.js';
import { useAccount, useShown, useShownSignal } from '../services/watching.js';

const SyncContext = createContext(null);

/** Says how the phone stands with the server. Each screen has its own, so that those behind stay still. */
export function SyncProvider({ children }) {
  const online = useShownSignal(session.client.online);
  const changes = usePendingChanges();
  const pendingCount = changes.length;
  const parkedCount = changes.filter((change) => change.problem).length;
  const syncedAt = useShownSignal(useAccount()?.sync.syncedAt) ?? null;
  const cutShort = useShown(({ store }) => store.state().cutShort) ?? false;

  const value = useMemo(
    () => ({ online, pendingCount, parkedCount, syncedAt, cutShort, syncNow }),
    [online, pendingCount, parkedCount, syncedAt, cutShort],
  );
  return <SyncContext value={value}>{children}</SyncContext>;
}

/**
 * `{online, pendingCount, parkedCount, syncedAt, cutShort, syncNow}`. `pendingCount` includes the parked
 * changes; `syncedAt` is in epoch milliseconds, or null before the first sync.
 */
export const useSync = () => useContext(SyncContext);
