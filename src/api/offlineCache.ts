import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

export const OFFLINE_CACHE_KEY = 'offlineCache';

/** In UTF-16 code units. At up to 3 bytes each, this stays under Android's limit of 2 MB a row. */
export const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGE_COUNT = 3;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

type SavedQuery = DehydratedState['queries'][number];

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and the data of a query whose last refetch failed. */
function trimQuery(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  const trimmedData = isPaginated(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** The account comes first, because no screen opens without it; then the most recent data. */
function getPriority({ queryKey, state }: SavedQuery): number {
  return queryKey[0] === 'account' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Serializes the queries of the highest priority that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(client: PersistedClient): string {
  const serializeWith = (queries: SavedQuery[]): string =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  const sortedQueries = client.clientState.queries
    .map(trimQuery)
    .sort((a, b) => getPriority(b) - getPriority(a));

  const savedQueries: SavedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH - serializeWith([]).length;
  for (const query of sortedQueries) {
    const length = `${JSON.stringify(query)},`.length;
    if (length <= remainingLength) {
      savedQueries.push(query);
      remainingLength -= length;
    }
  }
  return serializeWith(savedQueries);
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: OFFLINE_CACHE_KEY,
  serialize: serializeCache,
});

/** A cache that another account or another version of the app saved is discarded unread. */
export function createPersistOptions(
  userId: string,
  appVersion: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: `${userId}:${appVersion}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}

export async function clearOfflineCache(): Promise<void> {
  await persister.removeClient();
}
