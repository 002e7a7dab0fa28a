import { streamSSE } from 'hono/streaming';

import type { Notification } from '@/api/types';

import { requireUser } from '../access';
import { listNotifications, publishTopics } from '../domain/notifications';
import { createPage, type BaseRequest, type Handlers } from '../http';
import type { Stream } from '../state';

const MAX_UNREAD_COUNT = 100;

function listUnread(request: BaseRequest): Notification[] {
  return listNotifications(request.state, requireUser(request).id).filter(({ readAt }) => !readAt);
}

export const notificationHandlers: Handlers = {
  'GET /notifications': (request) => {
    const notifications = listNotifications(request.state, requireUser(request).id);
    return createPage(notifications, request.query, (notification) => notification);
  },

  'GET /notifications/unread-count': (request) => ({
    unreadCount: Math.min(listUnread(request).length, MAX_UNREAD_COUNT),
  }),

  'POST /notifications/read': (request) => {
    const { state, body } = request;
    for (const notification of listUnread(request)) {
      if (!body.ids || body.ids.includes(notification.id)) notification.readAt = state.now;
    }
    publishTopics(state, requireUser(request).id, ['notifications']);
  },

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
