import { streamSSE } from 'hono/streaming';

import { requireUser } from '../access';
import type { Handlers } from '../http';
import type { Stream } from '../state';

export const eventHandlers: Handlers = {
  'GET /stream': (request) => {
    const { state, context, token } = request;
    const userId = requireUser(request).id;
    return streamSSE(
      context,
      (response) =>
        new Promise((resolve) => {
          const stream: Stream = {
            userId,
            token,
            send: (topic) => response.write(`data: ${JSON.stringify({ topic })}\n\n`),
            sendKeepAlive: () => response.write(': keep-alive\n\n'),
            close: () => {
              state.streams.delete(stream);
              resolve();
            },
          };
          state.streams.add(stream);
          response.onAbort(stream.close);
          // An in-process caller has no socket to close, only this signal.
          context.req.raw.signal.addEventListener('abort', stream.close);
          stream.send('resync');
        }),
    );
  },
};
