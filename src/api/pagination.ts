import {
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

const TRANSIENT_GC_TIME_MS = 60_000;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** An infinite query whose `data` is the items of all loaded pages. */
export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface ListQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the previous key's items on screen while those of `queryKey` load. */
  keepsPreviousItems?: boolean;
  /** Keeps the items out of the offline cache, and discards them soon after their last use. */
  isTransient?: boolean;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Offline, nothing would replace the previous key's data, so it would pass for the new key's. */
export function keepPreviousDataOnline<Data>(previousData: Data | undefined): Data | undefined {
  return onlineManager.isOnline() ? previousData : undefined;
}

export function useListQuery<Item>(options: ListQueryOptions<Item>): ListQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.fetchPage(pageParam),
    enabled: options.enabled,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: options.keepsPreviousItems ? keepPreviousDataOnline : undefined,
    ...(options.isTransient && { gcTime: TRANSIENT_GC_TIME_MS, meta: { persist: false } }),
  });
}

/**
 * Returns options that start a detail query from the item with `id` in a cached list, so that
 * its screen opens without a skeleton, and offline. The item counts as stale and is refetched.
 */
export function useCachedListItem<Item extends { id: string }>(
  listKeys: QueryKey[],
  id: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: number } {
  const queryClient = useQueryClient();
  return {
    initialData: () =>
      listKeys
        .flatMap((queryKey) => queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey }))
        .flatMap(([, data]) => (data ? flattenPages(data) : []))
        .find((item) => item.id === id),
    initialDataUpdatedAt: 0,
  };
}
