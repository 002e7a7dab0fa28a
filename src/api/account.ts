import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import type { DeletionPreview, SetPayoutEmailRequest, UpdateUserRequest, User } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export const ME_KEY = ['account', 'user'];

export function useMeQuery(): UseQueryResult<User> {
  const client = useApiClient();
  return useQuery({ queryKey: ME_KEY, queryFn: () => client.get('/me') });
}

export function useUpdateMeMutation(): ApiMutation<User, UpdateUserRequest> {
  return useApiMutation({
    sendRequest: (client, body) => client.patch('/me', { body }),
    getQueryKey: () => ME_KEY,
    // The order of Discover and the withdrawal minimum depend on the profile's currency.
    invalidatedTopics: ['discover', 'earnings'],
    scope: { id: 'updateMe' },
  });
}

export function useRequestPayoutEmailCodeMutation(): ApiMutation<void> {
  return useApiMutation({ sendRequest: (client) => client.post('/me/payout-email/code') });
}

export function useSetPayoutEmailMutation(): ApiMutation<User, SetPayoutEmailRequest> {
  return useApiMutation({
    sendRequest: (client, body) => client.put('/me/payout-email', { body }),
    getQueryKey: () => ME_KEY,
    invalidatedTopics: ['earnings'],
  });
}

export function useDeletionPreviewQuery(): UseQueryResult<DeletionPreview> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['earnings', 'deletionPreview'],
    queryFn: () => client.get('/me/deletion-preview'),
    // An irreversible decision must not rest on cached amounts.
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useDeleteAccountMutation(): ApiMutation<User> {
  return useApiMutation({ sendRequest: (client) => client.delete('/me') });
}

export function useDeleteAllSessionsMutation(): ApiMutation<void> {
  return useApiMutation({ sendRequest: (client) => client.delete('/auth/sessions') });
}
