import { renderApiHook } from '@test/renderApiHook';
import { act } from '@testing-library/react-native';

import { ME_KEY, useUpdateMeMutation } from './account';

test('a read that started before a write does not replace its result', async () => {
  const { result, queryClient } = await renderApiHook(useUpdateMeMutation, {
    patch: async () => ({ displayName: 'New' }),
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
