import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './ApiError';

/** The stream invalidates what changes, so age alone rarely needs to cause a refetch. */
const STALE_TIME_MS = 30_000;

/** Retries a dropped connection once. A refusal would repeat, and a timeout has waited enough. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount === 0 && error instanceof ApiError && error.kind === 'unreachable';
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A garbage-collected query would also leave the offline cache, which has its own size limit.
      queries: { gcTime: Infinity, staleTime: STALE_TIME_MS, retry: shouldRetry },
      mutations: { gcTime: 0 },
    },
  });
}
