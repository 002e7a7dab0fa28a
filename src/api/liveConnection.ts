import type { EventSourceMessage } from 'eventsource-parser';

import type { EventStream } from '@/services';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Over two of the server's keep-alive intervals. A dead socket reports no error of its own. */
export const IDLE_TIMEOUT_MS = 40_000;

interface LiveConnectionOptions {
  eventStream: EventStream;
  url: string;
  token: string;
  onEvent: (event: EventSourceMessage) => void;
  /** `status` is the response's HTTP status, or undefined when the connection failed. */
  onDisconnect: (status: number | undefined) => void;
}

/** Exponential back-off with jitter, so that clients do not return together after an outage. */
function calculateRetryDelay(retryCount: number): number {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps the event stream open, reconnecting as needed, until the returned function is called. */
export function openLiveConnection({
  eventStream,
  url,
  token,
  onEvent,
  onDisconnect,
}: LiveConnectionOptions): () => void {
  let isClosed = false;
  let retryCount = 0;
  let controller: AbortController;
  // The idle timeout while connected, and the retry delay while disconnected.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isClosed) timer = setTimeout(callback, delayMs);
  }

  function resetIdleTimeout(): void {
    restartTimer(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  function handleEvent(event: EventSourceMessage): void {
    if (isClosed) return;
    retryCount = 0;
    resetIdleTimeout();
    onEvent(event);
  }

  async function readStream(): Promise<void> {
    controller = new AbortController();
    resetIdleTimeout();
    const status = await eventStream
      .read({
        url,
        token,
        signal: controller.signal,
        onEvent: handleEvent,
        onKeepAlive: resetIdleTimeout,
      })
      .catch(() => undefined);
    if (isClosed) return;

    // The response is still open if `onEvent` threw.
    controller.abort();
    onDisconnect(status);
    restartTimer(readStream, calculateRetryDelay(retryCount));
    retryCount += 1;
  }

  void readStream();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    controller.abort();
  };
}
