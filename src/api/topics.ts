import type { QueryClient } from '@tanstack/react-query';

import type { StreamEvent } from './types';

export type StreamTopic = Exclude<StreamEvent['topic'], 'resync'>;

/**
 * The first element of every query key: the stream topic that invalidates the query, or
 * `discover` for public data, which no event covers.
 */
export type QueryTopic = StreamTopic | 'discover';

/** Marks the queries of `topics` stale, and resolves when the active ones are refetched. */
export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly QueryTopic[],
): Promise<void> {
  await Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));
}
