import { useServices, type WebAuthnJson } from '@/services';

import { useApiClient } from './ApiClientContext';
import { useListQuery, type ListQuery } from './pagination';
import type { Passkey } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function usePasskeysQuery(): ListQuery<Passkey> {
  const client = useApiClient();
  return useListQuery({
    queryKey: ['account', 'passkeys'],
    fetchPage: (cursor) => client.get('/me/passkeys', { query: { cursor } }),
  });
}

/** Runs the whole registration ceremony. The result is null when the user cancels it. */
export function useRegisterPasskeyMutation(): ApiMutation<Passkey | null> {
  const { passkeys } = useServices();
  return useApiMutation({
    sendRequest: async (client) => {
      const { challengeId, options } = await client.post('/auth/passkeys/registration/options');
      const credential = await passkeys.createCredential(options as WebAuthnJson);
      return (
        credential &&
        client.post('/auth/passkeys/registration', { body: { challengeId, credential } })
      );
    },
    invalidatedTopics: ['account'],
  });
}

export function useDeletePasskeyMutation(id: string): ApiMutation<void> {
  return useApiMutation({
    sendRequest: (client) => client.delete('/me/passkeys/{id}', { path: { id } }),
    invalidatedTopics: ['account'],
  });
}
