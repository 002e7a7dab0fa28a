import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { useListQuery, type ListQuery, type Page } from './pagination';
import type { Earnings, Withdrawal } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useEarningsQuery(): UseQueryResult<Earnings> {
  const client = useApiClient();
  return useQuery({ queryKey: ['earnings', 'balances'], queryFn: () => client.get('/earnings') });
}

export function useWithdrawalsQuery(): ListQuery<Withdrawal> {
  const client = useApiClient();
  return useListQuery({
    queryKey: ['earnings', 'withdrawals'],
    fetchPage: (cursor) => client.get('/withdrawals', { query: { cursor } }),
  });
}

export function useCreateWithdrawalsMutation(): ApiMutation<Page<Withdrawal>> {
  return useApiMutation({
    sendRequest: (client) => client.post('/withdrawals'),
    invalidatedTopics: ['earnings', 'conversions'],
  });
}
