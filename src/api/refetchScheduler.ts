import type { QueryClient } from '@tanstack/react-query';

import type { QueryTopic } from './topics';

const MIN_REFETCH_INTERVAL_MS = 300;

/**
 * Returns a function that refetches a topic at once, and merges the calls made during that refetch
 * into one more. Restarting the refetch on each call would never finish on a slow network.
 */
export function createRefetchScheduler(queryClient: QueryClient): (topic: QueryTopic) => void {
  const changedTopics = new Set<QueryTopic>();
  const refetchingTopics = new Set<QueryTopic>();

  async function refetchTopic(topic: QueryTopic): Promise<void> {
    const filters = { queryKey: [topic] };
    refetchingTopics.add(topic);
    while (changedTopics.delete(topic)) {
      // A fetch in progress is left to finish, since it may be loading the next page of a list.
      // Its response may predate the change.
      if (queryClient.isFetching(filters) > 0) changedTopics.add(topic);
      await Promise.all([
        queryClient.invalidateQueries(filters, { cancelRefetch: false }),
        new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS)),
      ]);
      // Loading the next page of a list cancels the refetch of its earlier pages.
      const queries = queryClient.getQueryCache().findAll({ ...filters, type: 'active' });
      if (queries.some(({ state }) => state.fetchMeta?.fetchMore)) changedTopics.add(topic);
    }
    refetchingTopics.delete(topic);
  }

  return (topic) => {
    changedTopics.add(topic);
    if (!refetchingTopics.has(topic)) void refetchTopic(topic);
  };
}
