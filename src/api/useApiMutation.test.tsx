import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';

import { ME_KEY, useUpdateMeMutation } from './account';
import { ApiClientContext } from './ApiClientContext';
import { createQueryClient } from './queryClient';

test('a read that started before a write does not replace its result', async () => {
  const queryClient = createQueryClient();
  const client = { patch: async () => ({ displayName: 'New' }) };
  const { result } = await renderHookAsync(useUpdateMeMutation, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <ApiClientContext value={client}>{children}</ApiClientContext>
      </QueryClientProvider>
    ),
  });
  let resolveRead;
  const read = queryClient.prefetchQuery({
    queryKey: ME_KEY,
    queryFn: () => new Promise((resolve) => (resolveRead = resolve)),
  });

  await act(() => result.current.mutateAsync({ displayName: 'New' }));
  resolveRead({ displayName: 'Old' });
  await read;

  expect(queryClient.getQueryData(ME_KEY)).toEqual({ displayName: 'New' });
});
