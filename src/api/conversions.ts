import { useApiClient } from './ApiClientContext';
import { useListQuery, type ListQuery } from './pagination';
import type { QueryTopic } from './topics';
import type { Conversion, ConversionStatus } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export const BRAND_CONVERSION_TOPICS: QueryTopic[] = ['conversions', 'campaigns', 'funding'];

/** Lists the conversions credited to the signed-in promoter. */
export function useOwnConversionsQuery(
  filters: { status?: ConversionStatus; linkId?: string } = {},
): ListQuery<Conversion> {
  const client = useApiClient();
  return useListQuery({
    queryKey: ['conversions', 'own', filters],
    fetchPage: (cursor) => client.get('/conversions', { query: { ...filters, cursor } }),
  });
}

export function useCampaignConversionsQuery(
  campaignId: string,
  status?: ConversionStatus,
  { enabled = true } = {},
): ListQuery<Conversion> {
  const client = useApiClient();
  const path = { id: campaignId };
  return useListQuery({
    queryKey: ['conversions', 'campaign', campaignId, { status }],
    fetchPage: (cursor) =>
      client.get('/campaigns/{id}/conversions', { path, query: { status, cursor } }),
    enabled,
  });
}

export function useApproveConversionMutation(): ApiMutation<Conversion, { id: string }> {
  return useApiMutation({
    sendRequest: (client, { id }) => client.post('/conversions/{id}/approve', { path: { id } }),
    invalidatedTopics: BRAND_CONVERSION_TOPICS,
  });
}

export function useRejectConversionMutation(): ApiMutation<
  Conversion,
  { id: string; reason: string }
> {
  return useApiMutation({
    sendRequest: (client, { id, reason }) =>
      client.post('/conversions/{id}/reject', { path: { id }, body: { reason } }),
    invalidatedTopics: BRAND_CONVERSION_TOPICS,
  });
}
