import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { openLiveConnection } from '@/api/liveConnection';
import { createRefetchScheduler } from '@/api/refetchScheduler';
import type { StreamTopic } from '@/api/topics';
import type { StreamEvent } from '@/api/types';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';

import { IsLiveContext } from './IsLiveContext';

export const POLL_INTERVAL_MS = 10_000;

const STREAM_TOPICS: StreamTopic[] = [
  'account',
  'campaigns',
  'conversions',
  'earnings',
  'funding',
  'links',
  'notifications',
];

/** Refetches what the stream reports as changed, and polls everything while the stream is down. */
export function LiveUpdatesProvider({
  token,
  children,
}: PropsWithChildren<{ token: string }>): ReactElement {
  const { apiUrl, eventStream } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isActive = useIsForeground() && isOnline;
  const [isLive, setIsLive] = useState(false);
  const [scheduleRefetch] = useState(() => createRefetchScheduler(queryClient));

  useEffect(() => {
    if (!isActive) return undefined;

    const closeConnection = openLiveConnection({
      eventStream,
      url: `${apiUrl}/stream`,
      token,
      onEvent: ({ data }) => {
        // Live from the first event, not from the response's headers: a proxy may buffer the body.
        setIsLive(true);
        const { topic }: StreamEvent = JSON.parse(data);
        (topic === 'resync' ? STREAM_TOPICS : [topic]).forEach(scheduleRefetch);
      },
      onDisconnect: (status) => {
        setIsLive(false);
        // That request gets the same 401, upon which the API client ends the session.
        if (status === 401) scheduleRefetch('account');
      },
    });
    return (): void => {
      closeConnection();
      setIsLive(false);
    };
  }, [apiUrl, eventStream, isActive, scheduleRefetch, token]);

  useEffect(() => {
    if (!isActive || isLive) return undefined;
    const interval = setInterval(() => STREAM_TOPICS.forEach(scheduleRefetch), POLL_INTERVAL_MS);
    return (): void => clearInterval(interval);
  }, [isActive, isLive, scheduleRefetch]);

  return <IsLiveContext value={isLive}>{children}</IsLiveContext>;
}
