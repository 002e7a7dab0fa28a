import { QueryClientProvider } from '@tanstack/react-query';
import { renderHookAsync } from '@testing-library/react-native';

import { ApiClientContext } from '@/api/ApiClientContext';
import type { ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';

/** Renders a hook of `src/api` on an empty query cache, with `client` as its API client. */
export async function renderApiHook<Result>(useHook: () => Result, client: object) {
  const queryClient = createQueryClient();
  const { result } = await renderHookAsync(useHook, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <ApiClientContext value={client as ApiClient}>{children}</ApiClientContext>
      </QueryClientProvider>
    ),
  });
  return { result, queryClient };
}
