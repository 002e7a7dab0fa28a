import type { QueryClient } from '@tanstack/react-query';

import { invalidateTopics, type QueryTopic } from './topics';

export const MIN_REFETCH_INTERVAL_MS = 300;

/**
 * Returns a function that refetches a topic at once, and merges the calls made during that refetch
 * into one more. Restarting the refetch on each call would never finish on a slow network.
 */
export function createRefetchScheduler(queryClient: QueryClient): (topic: QueryTopic) => void {
  const changedTopics = new Set<QueryTopic>();
  const refetchingTopics = new Set<QueryTopic>();

  function hasInitialFetch(topic: QueryTopic): boolean {
    return (
      queryClient.isFetching({
        queryKey: [topic],
        predicate: ({ state }) => state.data === undefined,
      }) > 0
    );
  }

  async function refetchTopic(topic: QueryTopic): Promise<void> {
    refetchingTopics.add(topic);
    while (changedTopics.delete(topic)) {
      // Invalidation does not restart a query's first fetch, whose response may predate the change.
      if (hasInitialFetch(topic)) changedTopics.add(topic);
      await Promise.all([
        invalidateTopics(queryClient, [topic]),
        new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS)),
      ]);
    }
    refetchingTopics.delete(topic);
  }

  return (topic) => {
    changedTopics.add(topic);
    if (!refetchingTopics.has(topic)) void refetchTopic(topic);
  };
}
