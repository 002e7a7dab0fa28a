import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { useCachedListItem, useListQuery, type ListQuery } from './pagination';
import type { Link, LinksSummary } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const LINKS_KEY = ['links', 'list'];

function getLinkKey(id: string): string[] {
  return ['links', 'detail', id];
}

export function useLinksQuery(): ListQuery<Link> {
  const client = useApiClient();
  return useListQuery({
    queryKey: LINKS_KEY,
    fetchPage: (cursor) => client.get('/links', { query: { cursor } }),
  });
}

export function useLinksSummaryQuery(): UseQueryResult<LinksSummary> {
  const client = useApiClient();
  return useQuery({ queryKey: ['links', 'summary'], queryFn: () => client.get('/links/summary') });
}

export function useLinkQuery(id: string): UseQueryResult<Link> {
  const client = useApiClient();
  return useQuery({
    queryKey: getLinkKey(id),
    queryFn: () => client.get('/links/{id}', { path: { id } }),
    ...useCachedListItem<Link>([LINKS_KEY], id),
  });
}

export function useJoinCampaignMutation(campaignId: string): ApiMutation<Link> {
  return useApiMutation({
    sendRequest: (client) => client.post('/campaigns/{id}/join', { path: { id: campaignId } }),
    getQueryKey: (link) => getLinkKey(link.id),
    invalidatedTopics: ['links', 'campaigns', 'discover'],
  });
}
