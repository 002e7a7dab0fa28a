import type { Notification } from '@/api/types';

import { requireUser } from '../access';
import { listNotifications, publishTopics } from '../domain/notifications';
import { createPage, type BaseRequest, type Handlers } from '../http';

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
};
