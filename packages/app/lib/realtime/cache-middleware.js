// Keeps the query cache in step with server events and the session.
import { buildListOptions } from '@/lib/api/hooks'
import { invalidateTopics } from '@/lib/api/query-client'
import { messageDelivered } from '@/lib/outbox/slice'
import { isSessionEnd } from '@/lib/session/slice'

import { cacheMessage, cacheReadReceipt } from './message-cache'
import { getServerEventType, resyncRequested } from './slice'

// Loaded before their tabs are opened, so that they can be read offline.
const OFFLINE_LISTS = [
  'listConnections',
  'listConnectionRequests',
  'listThreads',
  'listNotifications',
]

const TOPICS_BY_NOTIFICATION_TYPE = {
  request: ['connections'],
  accepted: ['connections'],
  join_request: ['chapters'],
}

export function createCacheMiddleware({ api, persister, queryClient }) {
  const handlers = {
    [getServerEventType('data:changed')]: ({ topics }) => invalidateTopics(queryClient, topics),
    [getServerEventType('call:ended')]: () => invalidateTopics(queryClient, ['account']),
    [getServerEventType('watch:alert')]: () => invalidateTopics(queryClient, ['watch']),
    [getServerEventType('notification:new')]: ({ type }) =>
      invalidateTopics(queryClient, [
        'notifications',
        ...(TOPICS_BY_NOTIFICATION_TYPE[type] ?? []),
      ]),
    [getServerEventType('chat:read')]: (receipt) => cacheReadReceipt(queryClient, receipt),
    [getServerEventType('chat:message')]: (message) => cacheMessage(queryClient, message),
    [messageDelivered.type]: (message) => cacheMessage(queryClient, message),
    [resyncRequested.type]() {
      queryClient.invalidateQueries()
      for (const routeName of OFFLINE_LISTS)
        queryClient.prefetchInfiniteQuery(buildListOptions(api, routeName))
    },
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
