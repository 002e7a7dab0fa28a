import { useCallback, useEffect } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { createApiClient } from '@/api/client';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices, type Services } from '@/services';

async function enqueueToken({ tokenStore }: Services, token: string): Promise<void> {
  await tokenStore.saveRevocationQueue([...(await tokenStore.loadRevocationQueue()), token]);
}

/** Rejects, and leaves `token` in the queue, unless the server no longer accepts it. */
async function revokeToken(services: Services, token: string): Promise<void> {
  const { apiUrl, httpAdapter, tokenStore } = services;
  try {
    await createApiClient({ baseUrl: apiUrl, adapter: httpAdapter, token }).delete('/auth/session');
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
  const queuedTokens = await tokenStore.loadRevocationQueue();
  await tokenStore.saveRevocationQueue(queuedTokens.filter((queuedToken) => queuedToken !== token));
}

async function revokeQueuedTokens(services: Services): Promise<void> {
  for (const token of await services.tokenStore.loadRevocationQueue()) {
    await revokeToken(services, token);
  }
}

/**
 * Returns a function that revokes a token in the background. Until the server confirms, the token
 * stays in the keystore and is sent again at each launch, reconnect and return to the foreground.
 */
export function useRevocationQueue(): (token: string) => Promise<void> {
  const services = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) revokeQueuedTokens(services).catch(() => undefined);
  }, [isForeground, isOnline, services]);

  return useCallback(
    async (token) => {
      // A keystore error must not prevent the request.
      await enqueueToken(services, token).catch(() => undefined);
      revokeToken(services, token).catch(() => undefined);
    },
    [services],
  );
}
