import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { Session, User } from '@/api/types';
import { i18n } from '@/i18n';
import { useServices, type Credentials } from '@/services';
import { showToast } from '@/utils/toast';

import { ApiProvider } from './ApiProvider';
import { useRevocationQueue } from './useRevocationQueue';

interface SessionContextValue {
  /** Null while signed out. */
  token: string | null;
  startSession: (session: Session) => Promise<void>;
  /** Removes the token and the cached data from this device, without calling the server. */
  clearSession: () => Promise<void>;
  /** Clears the session at once, and revokes its token as soon as the server can be reached. */
  signOut: () => Promise<void>;
}

interface SessionState {
  credentials: Credentials | null;
  initialUser?: User;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders nothing until the stored token is read, and remounts `children` when it changes. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { tokenStore } = useServices();
  const queueRevocation = useRevocationQueue();
  const [state, setState] = useState<SessionState>();
  const token = state?.credentials?.token ?? null;

  useEffect(() => {
    // An unreadable keystore must lead to Welcome, not keep the splash screen up.
    void tokenStore
      .load()
      .catch(() => null)
      .then((credentials) => setState({ credentials }));
  }, [tokenStore]);

  const startSession = useCallback(
    async (session: Session) => {
      const credentials = { token: session.token, userId: session.user.id };
      await tokenStore.save(credentials);
      setState({ credentials, initialUser: session.user });
    },
    [tokenStore],
  );

  const clearSession = useCallback(async () => {
    setState({ credentials: null });
    // A token that the keystore fails to delete is revoked, so the next launch gets a 401.
    await tokenStore.clear().catch(() => undefined);
  }, [tokenStore]);

  const signOut = useCallback(async () => {
    if (token) await queueRevocation(token);
    await clearSession();
  }, [clearSession, queueRevocation, token]);

  const handleUnauthorized = useCallback(() => {
    showToast({ message: i18n.t('app.sessionEnded'), tone: 'primary' });
    void clearSession();
  }, [clearSession]);

  const value = useMemo(
    () => ({ token, startSession, clearSession, signOut }),
    [token, startSession, clearSession, signOut],
  );

  if (!state) return null;

  return (
    <SessionContext value={value}>
      <ApiProvider
        key={token}
        credentials={state.credentials}
        initialUser={state.initialUser}
        onUnauthorized={handleUnauthorized}
      >
        {children}
      </ApiProvider>
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionProvider');
  return session;
}
