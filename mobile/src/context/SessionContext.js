import { createContext, useContext, useEffect, useMemo } from 'react';
import { session, start } from '../services/runtime.js';
import { useShown, useSignal } from '../services/watching.js';

const SessionContext = createContext(null);

/** Opens the stored session, with or without a signal, and keeps it in step with the server. */
export function SessionProvider({ children }) {
  useEffect(start, []);
  const { status, invites } = useSignal(session.state);
  const serverUrl = useSignal(session.serverUrl);
  const member = useShown(({ profile }) => profile.get().member) ?? null;
  const business = useShown(({ view }) => view.business()) ?? null;

  const value = useMemo(() => {
    const { setServerUrl, adoptTokens, signOut, identify } = session;
    const isOwner = member?.role === 'owner';
    return {
      status,
      member,
      business,
      invites,
      isOwner,
      serverUrl,
      setServerUrl,
      adoptTokens,
      signOut,
      identify,
    };
  }, [status, member, business, invites, serverUrl]);

  return <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * `{status, member, business, invites, isOwner, serverUrl, setServerUrl, adoptTokens, signOut, identify}`.
 * `status` is `loading`, `signedOut`, `noBusiness` or `ready`; `identify()` looks again for invites.
 */
export const useSession = () => useContext(SessionContext);
