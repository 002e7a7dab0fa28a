import {
  useMutation,
  useQueryClient,
  type MutationScope,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import type { ApiClient } from './client';
import { invalidateTopics, type QueryTopic } from './topics';

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

interface ApiMutationOptions<Result, Variables> {
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Result>;
  /** The key of the query whose data the response replaces. */
  getQueryKey?: (result: Result, variables: Variables) => QueryKey;
  invalidatedTopics?: QueryTopic[];
  /** Mutations with the same scope are sent one at a time, in order. */
  scope?: MutationScope;
}

export function useApiMutation<Result, Variables = void>({
  sendRequest,
  getQueryKey,
  invalidatedTopics = [],
  scope,
}: ApiMutationOptions<Result, Variables>): ApiMutation<Result, Variables> {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    // Fail while offline. The default queues the write and sends it at some later time.
    networkMode: 'always',
    scope,
    mutationFn: (variables) => sendRequest(client, variables),
    onSuccess: async (result, variables) => {
      if (!getQueryKey) return;
      const queryKey = getQueryKey(result, variables);
      // A read that started before the write would replace its result with older data.
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, result);
    },
    // Also after an error: a timed-out write may have committed, and a conflict implies stale data.
    onSettled: () => void invalidateTopics(queryClient, invalidatedTopics),
  });
}
