import { LIMITS } from '@demitasse/core'
import * as z from 'zod'

import { createLineSchema, idSchema, pairIdSchema } from '../fields.js'
import {
  connectionRecord,
  connectionRequestRecord,
  memberCardRecord,
  messageRecord,
  notificationRecord,
} from '../records.js'
import { defineListRoute, defineRoute, idParams } from './define-route.js'

const threadParams = z.object({ id: pairIdSchema })
const threadRecord = z.object({ id: pairIdSchema, member: memberCardRecord })
const requestAnswer = { params: idParams, response: connectionRequestRecord }

export const INBOX_ROUTES = {
  createConnectionRequest: defineRoute(
    'POST /connection-requests',
    'Ask a call partner to connect',
    {
      body: z.object({ callId: idSchema }),
      response: connectionRequestRecord,
    },
  ),
  listConnectionRequests: defineListRoute(
    '/connection-requests',
    'List received pending requests',
    {
      topic: 'connections',
      item: connectionRequestRecord.extend({ member: memberCardRecord }),
    },
  ),
  acceptConnectionRequest: defineRoute(
    'POST /connection-requests/:id/accept',
    'Accept a request',
    requestAnswer,
  ),
  declineConnectionRequest: defineRoute(
    'POST /connection-requests/:id/decline',
    'Decline a request',
    requestAnswer,
  ),
  listConnections: defineListRoute('/connections', 'List or search connections, by name', {
    topic: 'connections',
    filters: { q: createLineSchema({ maxLength: LIMITS.searchQueryLength }) },
    item: connectionRecord,
  }),

  listThreads: defineListRoute('/threads', 'List threads, most recent first', {
    topic: 'threads',
    item: threadRecord.extend({ lastMessage: messageRecord, unreadCount: z.int() }),
  }),
  getThread: defineRoute('GET /threads/:id', 'Read a thread', {
    topic: 'connections',
    params: threadParams,
    response: threadRecord.extend({ canSend: z.boolean() }),
  }),
  listMessages: defineListRoute('/threads/:id/messages', 'List messages, newest first', {
    topic: 'messages',
    params: threadParams,
    item: messageRecord,
  }),
  markThreadRead: defineRoute('POST /threads/:id/read', 'Mark messages read up to `sequence`', {
    params: threadParams,
    body: z.object({ sequence: z.int32().min(1) }),
  }),

  listNotifications: defineListRoute('/notifications', 'List notifications, newest first', {
    topic: 'notifications',
    item: notificationRecord,
  }),
  markNotificationRead: defineRoute('POST /notifications/:id/read', 'Mark one notification read', {
    params: idParams,
  }),
  markAllNotificationsRead: defineRoute('POST /notifications/read', 'Mark all notifications read'),
  getUnreadCounts: defineRoute('GET /unread-counts', 'Count unread items, up to 100 of each kind', {
    topic: 'notifications',
    response: z.object({
      requests: z.int(),
      messages: z.int(),
      notifications: z.int(),
      total: z.int().describe('Counts a request or message once, not again for its notification.'),
    }),
  }),
}
