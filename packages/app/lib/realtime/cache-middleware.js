// Keeps the query cache in step with server events and the session.
import { invalidateTopics } from '@/lib/api/query-client'
import { messageDelivered } from '@/lib/outbox/slice'
import { isSessionEnd } from '@/lib/session/slice'

import { cacheMessage, cacheReadReceipt } from './message-cache'
import { getServerEventType, resyncRequested } from './slice'

const TOPICS_BY_NOTIFICATION_TYPE = {
  request: ['connections'],
  accepted: ['connections'],
  join_request: ['chapters'],
}

export function createCacheMiddleware({ persister, queryClient }) {
  const handlers = {
    [getServerEventType('data:changed')]: ({ topics }) => invalidateTopics(queryClient, topics),
    [getServerEventType('call:ended')]: () =>
      invalidateTopics(queryClient, ['account', 'connections']),
    [getServerEventType('watch:alert')]: () => invalidateTopics(queryClient, ['watch']),
    [getServerEventType('notification:new')]: ({ type }) =>
      invalidateTopics(queryClient, [
        'notifications',
        ...(TOPICS_BY_NOTIFICATION_TYPE[type] ?? []),
      ]),
    [getServerEventType('chat:read')]: (receipt) => cacheReadReceipt(queryClient, receipt),
    [getServerEventType('chat:message')]: (message) => cacheMessage(queryClient, message),
    [messageDelivered.type]: (message) => cacheMessage(queryClient, message),
    [resyncRequested.type]: () => queryClient.invalidateQueries(),
  }

  return () => (next) => (action) => {
    const result = next(action)
    handlers[action.type]?.(action.payload)
    if (isSessionEnd(action)) {
      queryClient.clear()
      persister.removeClient()
    }
    return result
  }
}
