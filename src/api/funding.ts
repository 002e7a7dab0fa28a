import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { useListQuery, type ListQuery } from './pagination';
import type { BrandBalances, CreateFundingRequest, Funding } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useBrandBalancesQuery(): UseQueryResult<BrandBalances> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['funding', 'balances'],
    queryFn: () => client.get('/me/brand-balances'),
  });
}

export function useFundingsQuery(): ListQuery<Funding> {
  const client = useApiClient();
  return useListQuery({
    queryKey: ['funding', 'list'],
    fetchPage: (cursor) => client.get('/fundings', { query: { cursor } }),
  });
}

export function useCreateFundingMutation(): ApiMutation<Funding, CreateFundingRequest> {
  return useApiMutation({
    sendRequest: (client, body) => client.post('/fundings', { body }),
    invalidatedTopics: ['funding'],
  });
}
