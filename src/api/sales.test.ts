import { renderApiHook } from '@test/renderApiHook';
import { act } from '@testing-library/react-native';

import { SALE_RETRY_WINDOW_MS, usePreviewSaleMutation, useRecordSaleMutation } from './sales';

const SALE = { linkCode: 'K7M2QX9A', saleAmount: '50.00' };

function useAttemptSale() {
  const preview = usePreviewSaleMutation('campaign');
  const recording = useRecordSaleMutation('campaign');
  return () =>
    preview
      .mutateAsync(SALE)
      .then(recording.mutateAsync)
      .catch(() => undefined);
}

test.each([
  { delayMs: SALE_RETRY_WINDOW_MS - 1000, expectedIdCount: 1 },
  { delayMs: SALE_RETRY_WINDOW_MS, expectedIdCount: 2 },
])(
  'a failed sale entered again after $delayMs ms uses $expectedIdCount request ids in all',
  async ({ delayMs, expectedIdCount }) => {
    jest.useFakeTimers();
    const requestIds = new Set();
    const { result } = await renderApiHook(useAttemptSale, {
      post: async (path, { body }) => {
        if (path.endsWith('/preview')) return SALE;
        requestIds.add(body.requestId);
        throw new Error('response lost');
      },
    });
    await act(() => result.current());

    jest.setSystemTime(Date.now() + delayMs);
    await act(() => result.current());

    expect(requestIds.size).toBe(expectedIdCount);
  },
);
