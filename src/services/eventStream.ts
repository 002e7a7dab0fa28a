import { createParser, type EventSourceMessage } from 'eventsource-parser';

export interface StreamRequest {
  url: string;
  token: string;
  signal: AbortSignal;
  onEvent: (event: EventSourceMessage) => void;
  onKeepAlive: () => void;
}

export interface EventStream {
  /**
   * Reads server-sent events until the response ends, then resolves to its HTTP status. Rejects
   * when the connection fails or `signal` aborts.
   */
  read: (request: StreamRequest) => Promise<number>;
}

/** A `fetch` that exposes the body while it is still arriving, such as that of `expo/fetch`. */
type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

export function createEventStream(fetch: StreamingFetch): EventStream {
  return {
    read: async ({ url, token, signal, onEvent, onKeepAlive }) => {
      const { status, body } = await fetch(url, {
        headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
        signal,
      });
      if (status !== 200 || !body) return status;

      const parser = createParser({ onEvent, onComment: onKeepAlive });
      const decoder = new TextDecoder();
      const reader = body.getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
      return status;
    },
  };
}
