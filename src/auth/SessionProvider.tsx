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

import { useApiClient } from '@/api/ApiClientContext';
import type { Session, User } from '@/api/types';
import { i18n } from '@/i18n';
import { useServices, type Credentials } from '@/services';
import { showToast } from '@/utils/toast';

import { ApiProvider } from './ApiProvider';

interface SessionContextValue {
  /** Null while signed out. */
  token: string | null;
  startSession: (session: Session) => Promise<void>;
  /** Removes the token and the cached data from this device, without calling the server. */
  clearSession: () => Promise<void>;
}

interface SessionControls extends SessionContextValue {
  /** Revokes the token, then clears the session, also when the server cannot be reached. */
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
    await tokenStore.clear();
  }, [tokenStore]);

  const handleUnauthorized = useCallback(() => {
    showToast({ message: i18n.t('app.sessionEnded'), tone: 'primary' });
    void clearSession();
  }, [clearSession]);

  const value = useMemo(
    () => ({ token, startSession, clearSession }),
    [token, startSession, clearSession],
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

export function useSession(): SessionControls {
  const session = use(SessionContext);
  const client = useApiClient();
  if (!session) throw new Error('useSession must be called inside SessionProvider');

  const signOut = async (): Promise<void> => {
    await client.delete('/auth/session').catch(() => undefined);
    await session.clearSession();
  };
  return { ...session, signOut };
}
