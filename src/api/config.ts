import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import type { Config } from './types';

export function useConfigQuery(): UseQueryResult<Config> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['config'],
    queryFn: () => client.get('/config'),
    // A saved `minVersion` would block the app offline, where it cannot be updated.
    meta: { persist: false },
  });
}
