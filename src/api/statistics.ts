import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { keepPreviousDataOnline, useListQuery, type ListQuery } from './pagination';
import type { CampaignStats, LinkStats, PromoterSort, PromoterStats } from './types';

export function useLinkStatsQuery(linkId: string, days: number): UseQueryResult<LinkStats> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['links', 'stats', linkId, days],
    queryFn: () => client.get('/links/{id}/stats', { path: { id: linkId }, query: { days } }),
    placeholderData: keepPreviousDataOnline,
  });
}

export function useCampaignStatsQuery(
  campaignId: string,
  days: number,
): UseQueryResult<CampaignStats> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['campaigns', 'stats', campaignId, days],
    queryFn: () =>
      client.get('/campaigns/{id}/stats', { path: { id: campaignId }, query: { days } }),
    placeholderData: keepPreviousDataOnline,
  });
}

export function useCampaignPromotersQuery(
  campaignId: string,
  sort: PromoterSort,
  { enabled = true } = {},
): ListQuery<PromoterStats> {
  const client = useApiClient();
  return useListQuery({
    queryKey: ['campaigns', 'promoters', campaignId, sort],
    fetchPage: (cursor) =>
      client.get('/campaigns/{id}/promoters', {
        path: { id: campaignId },
        query: { sort, cursor },
      }),
    enabled,
    keepsPreviousItems: true,
  });
}
