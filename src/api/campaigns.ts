import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import type { ApiClient } from './client';
import { useCachedListItem, useListQuery, type ListQuery } from './pagination';
import type {
  BrandChecklist,
  Campaign,
  CampaignFilters,
  CreateCampaignRequest,
  UpdateCampaignRequest,
} from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export type CampaignTransition = 'publish' | 'pause' | 'archive';

const DISCOVER_KEY = ['discover', 'campaigns'];
const OWN_CAMPAIGNS_KEY = ['campaigns', 'list'];

function getCampaignKey(id: string): string[] {
  return ['campaigns', 'detail', id];
}

/** Lists the active campaigns of all brands, or of `filters.brandId`. */
export function useDiscoverQuery(filters: CampaignFilters = {}): ListQuery<Campaign> {
  const client = useApiClient();
  return useListQuery({
    queryKey: [...DISCOVER_KEY, filters],
    fetchPage: (cursor) => client.get('/campaigns', { query: { ...filters, cursor } }),
    keepsPreviousItems: true,
    // Each pause in typing is a query of its own.
    isTransient: Boolean(filters.query),
  });
}

export function useOwnCampaignsQuery(): ListQuery<Campaign> {
  const client = useApiClient();
  return useListQuery({
    queryKey: OWN_CAMPAIGNS_KEY,
    fetchPage: (cursor) => client.get('/me/campaigns', { query: { cursor } }),
  });
}

export function useCampaignQuery(id: string): UseQueryResult<Campaign> {
  const client = useApiClient();
  return useQuery({
    queryKey: getCampaignKey(id),
    queryFn: () => client.get('/campaigns/{id}', { path: { id } }),
    ...useCachedListItem<Campaign>([OWN_CAMPAIGNS_KEY, DISCOVER_KEY], id),
  });
}

export function useBrandChecklistQuery(): UseQueryResult<BrandChecklist> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['campaigns', 'checklist'],
    queryFn: () => client.get('/me/brand-checklist'),
  });
}

function useCampaignMutation<Variables>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Campaign>,
): ApiMutation<Campaign, Variables> {
  return useApiMutation({
    sendRequest,
    getQueryKey: (campaign) => getCampaignKey(campaign.id),
    invalidatedTopics: ['campaigns', 'discover', 'links'],
  });
}

export function useCreateCampaignMutation(): ApiMutation<Campaign, CreateCampaignRequest> {
  return useCampaignMutation((client, body) => client.post('/campaigns', { body }));
}

export function useUpdateCampaignMutation(): ApiMutation<
  Campaign,
  UpdateCampaignRequest & { id: string }
> {
  return useCampaignMutation((client, { id, ...body }) =>
    client.patch('/campaigns/{id}', { path: { id }, body }),
  );
}

export function useTransitionCampaignMutation(): ApiMutation<
  Campaign,
  { id: string; transition: CampaignTransition }
> {
  return useCampaignMutation((client, { id, transition }) =>
    client.post(`/campaigns/{id}/${transition}`, { path: { id } }),
  );
}
