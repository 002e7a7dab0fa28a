import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ME_KEY } from './account';
import { createPersistOptions, MAX_CACHE_LENGTH, OFFLINE_CACHE_KEY } from './offlineCache';
import { createQueryClient } from './queryClient';

async function saveAndRestore(queryClient: QueryClient, nextAppVersion = '1.0.0') {
  const restoredClient = createQueryClient();
  await persistQueryClientSave({ queryClient, ...createPersistOptions('user-1', '1.0.0') });
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions('user-1', nextAppVersion),
  });
  return restoredClient;
}

test('drops the least recently updated query to stay within the size limit', async () => {
  const queryClient = createQueryClient();
  const largeText = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(['older'], largeText, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], largeText, { updatedAt: 2 });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueriesData({}).map(([key]) => key)).toEqual([['newer']]);
  expect((await AsyncStorage.getItem(OFFLINE_CACHE_KEY))?.length).toBeLessThan(MAX_CACHE_LENGTH);
});

test('keeps the account when newer data fills the cache', async () => {
  const queryClient = createQueryClient();
  const largeText = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  queryClient.setQueryData(ME_KEY, largeText, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], largeText, { updatedAt: 2 });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueriesData({}).map(([key]) => key)).toEqual([ME_KEY]);
});

test('saves only the first three pages of a list', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['list'], { pages: ['a', 'b', 'c', 'd'], pageParams: [0, 1, 2, 3] });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['list'])).toEqual({
    pages: ['a', 'b', 'c'],
    pageParams: [0, 1, 2],
  });
});

test('keeps the data of a query whose last refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['balance'], '25.00', { updatedAt: 1 });
  await queryClient.prefetchQuery({
    queryKey: ['balance'],
    queryFn: () => Promise.reject(new Error('network error')),
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(['balance'])).toMatchObject({ data: '25.00', error: null });
});

test('discards what another version of the app saved', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['balance'], '25.00');

  const restoredClient = await saveAndRestore(queryClient, '1.1.0');

  expect(restoredClient.getQueryData(['balance'])).toBeUndefined();
});
