import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { ME_KEY } from '@/api/account';
import { ApiClientContext } from '@/api/ApiClientContext';
import { createApiClient } from '@/api/client';
import { clearOfflineCache, createPersistOptions } from '@/api/offlineCache';
import { createQueryClient } from '@/api/queryClient';
import type { User } from '@/api/types';
import { getLanguage } from '@/i18n';
import { useServices, type Credentials } from '@/services';

interface ApiProviderProps extends PropsWithChildren {
  credentials: Credentials | null;
  /** The user from the sign-in response, which saves the first screen a request. */
  initialUser: User | undefined;
  onUnauthorized: () => void;
}

/**
 * Provides the API client and the query cache of one session. Render it with the token as its
 * `key`: a response that arrives after sign-out then cannot reach the next session.
 */
export function ApiProvider({
  credentials,
  initialUser,
  onUnauthorized,
  children,
}: ApiProviderProps): ReactElement {
  const { apiUrl, appVersion, httpAdapter } = useServices();
  const [isUnauthorized, setIsUnauthorized] = useState(false);
  const [apiClient] = useState(() =>
    createApiClient({
      baseUrl: apiUrl,
      adapter: httpAdapter,
      token: credentials?.token,
      getLanguage,
      onUnauthorized: () => setIsUnauthorized(true),
    }),
  );
  const [queryClient] = useState(() => {
    const client = createQueryClient();
    client.setQueryData(ME_KEY, initialUser);
    return client;
  });

  useEffect(() => {
    if (isUnauthorized) onUnauthorized();
  }, [isUnauthorized, onUnauthorized]);

  // In an effect, because the previous session's provider keeps saving until it has unmounted.
  useEffect(() => {
    if (!credentials) void clearOfflineCache();
  }, [credentials]);

  const content = <ApiClientContext value={apiClient}>{children}</ApiClientContext>;
  return credentials ? (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={createPersistOptions(credentials.userId, appVersion)}
    >
      {content}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
  );
}
