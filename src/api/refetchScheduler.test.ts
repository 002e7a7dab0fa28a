import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';
import { createRefetchScheduler } from './refetchScheduler';

/** Observes a click count whose requests read the server's value, then take `latencyMs`. */
function observeClickCount(latencyMs: number) {
  const queryClient = createQueryClient();
  const scheduleRefetch = createRefetchScheduler(queryClient);
  let clickCount = 0;
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, latencyMs, clickCount)),
  );
  new QueryObserver(queryClient, { queryKey: ['links'], queryFn }).subscribe(() => {});

  return {
    queryFn,
    getShownCount: () => queryClient.getQueryData(['links']),
    async sendClicks(count: number, intervalMs: number) {
      for (let index = 0; index < count; index++) {
        clickCount += 1;
        scheduleRefetch('links');
        await jest.advanceTimersByTimeAsync(intervalMs);
      }
    },
  };
}

beforeEach(() => jest.useFakeTimers());

test('refetches a single change without delay', async () => {
  const { sendClicks, getShownCount } = observeClickCount(20);
  await jest.runAllTimersAsync();

  await sendClicks(1, 20);

  expect(getShownCount()).toBe(1);
});

test('shows a burst of 1,000 clicks in one second with five refetches', async () => {
  const { sendClicks, getShownCount, queryFn } = observeClickCount(20);
  await jest.runAllTimersAsync();
  queryFn.mockClear();

  await sendClicks(1000, 1);
  await jest.runAllTimersAsync();

  expect(getShownCount()).toBe(1000);
  expect(queryFn).toHaveBeenCalledTimes(5);
});

test('keeps updating when events arrive faster than responses', async () => {
  const { sendClicks, getShownCount } = observeClickCount(2000);
  await jest.runAllTimersAsync();

  await sendClicks(50, 100);

  expect(getShownCount()).toBeGreaterThan(1);
});

test('shows a change that happens during the first fetch', async () => {
  const { sendClicks, getShownCount } = observeClickCount(500);
  await jest.advanceTimersByTimeAsync(100);

  await sendClicks(1, 0);
  await jest.runAllTimersAsync();

  expect(getShownCount()).toBe(1);
});

describe('in a paginated list', () => {
  /** Each page holds the value that `server.version` had when it was requested. */
  async function observeList() {
    const queryClient = createQueryClient();
    const server = { version: 1 };
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: ['links'],
      queryFn: () => new Promise((resolve) => setTimeout(resolve, 500, server.version)),
      initialPageParam: 0,
      getNextPageParam: (_, pages) => pages.length,
    });
    observer.subscribe(() => {});
    await jest.runAllTimersAsync();
    return { server, observer, scheduleRefetch: createRefetchScheduler(queryClient) };
  }

  test('a change does not cancel the loading of the next page', async () => {
    const { observer, scheduleRefetch } = await observeList();
    void observer.fetchNextPage();

    scheduleRefetch('links');
    await jest.runAllTimersAsync();

    expect(observer.getCurrentResult().data?.pages).toHaveLength(2);
  });

  test('loading the next page does not lose a change', async () => {
    const { server, observer, scheduleRefetch } = await observeList();
    server.version = 2;
    scheduleRefetch('links');

    void observer.fetchNextPage();
    await jest.runAllTimersAsync();

    expect(observer.getCurrentResult().data?.pages).toEqual([2, 2]);
  });
});
