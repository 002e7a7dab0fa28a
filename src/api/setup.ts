import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { useListQuery, type ListQuery } from './pagination';
import type { PostbackLogEntry, Setup } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

function getSetupKey(campaignId: string): string[] {
  return ['campaigns', 'setup', campaignId];
}

export function useSetupQuery(campaignId: string): UseQueryResult<Setup> {
  const client = useApiClient();
  return useQuery({
    queryKey: getSetupKey(campaignId),
    queryFn: () => client.get('/campaigns/{id}/setup', { path: { id: campaignId } }),
    // The response holds the campaign's secret, and AsyncStorage is not encrypted.
    meta: { persist: false },
  });
}

export function usePostbacksQuery(
  campaignId: string,
  { enabled = true } = {},
): ListQuery<PostbackLogEntry> {
  const client = useApiClient();
  return useListQuery({
    queryKey: ['campaigns', 'postbacks', campaignId],
    fetchPage: (cursor) =>
      client.get('/campaigns/{id}/postbacks', { path: { id: campaignId }, query: { cursor } }),
    enabled,
  });
}

export function useRotateSecretMutation(
  campaignId: string,
): ApiMutation<Setup, { revokePrevious: boolean }> {
  return useApiMutation({
    sendRequest: (client, body) =>
      client.post('/campaigns/{id}/secret', { path: { id: campaignId }, body }),
    getQueryKey: () => getSetupKey(campaignId),
    invalidatedTopics: ['campaigns'],
  });
}

export function useRevokePreviousSecretMutation(campaignId: string): ApiMutation<Setup> {
  return useApiMutation({
    sendRequest: (client) =>
      client.delete('/campaigns/{id}/previous-secret', { path: { id: campaignId } }),
    getQueryKey: () => getSetupKey(campaignId),
  });
}
