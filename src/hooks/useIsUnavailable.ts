import { useIsOnline } from './useIsOnline';

/** Whether `query` has no data and none is on its way: it has failed, or the device is offline. */
export function useIsUnavailable(query: { data: unknown; error: unknown }): boolean {
  const isOnline = useIsOnline();
  return query.data === undefined && (!isOnline || Boolean(query.error));
}
