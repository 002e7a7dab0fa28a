import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Plan, useServices } from '@/services';

/** The store's plans. The list is empty where store purchases are unavailable. */
export function usePlansQuery(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    // A saved price could differ from the one that the store charges.
    meta: { persist: false },
  });
}
