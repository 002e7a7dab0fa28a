import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { useListQuery, type ListQuery } from './pagination';
import type { MarkReadRequest, Notification } from './types';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useNotificationsQuery(): ListQuery<Notification> {
  const client = useApiClient();
  return useListQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => client.get('/notifications', { query: { cursor } }),
  });
}

export function useUnreadCountQuery(): UseQueryResult<number> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: async () => (await client.get('/notifications/unread-count')).unreadCount,
  });
}

/** Marks the notifications in `ids` as read, or all of them when `ids` is absent. */
export function useMarkReadMutation(): ApiMutation<void, MarkReadRequest> {
  return useApiMutation({
    sendRequest: (client, body) => client.post('/notifications/read', { body }),
    invalidatedTopics: ['notifications'],
  });
}
