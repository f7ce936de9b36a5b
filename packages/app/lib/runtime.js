// Creates and connects the app's long-lived objects: API client, query cache, socket and store.
import { configureStore } from '@reduxjs/toolkit'

import { createApiClient } from '@/lib/api/client'
import { createQueryClient, createQueryPersister, invalidateTopics } from '@/lib/api/query-client'
import { createMeetingMiddleware } from '@/lib/meeting/middleware'
import { meetingSlice } from '@/lib/meeting/slice'
import { createCacheMiddleware } from '@/lib/realtime/cache-middleware'
import { connectionSlice } from '@/lib/realtime/slice'
import { createSocketLink } from '@/lib/realtime/socket-link'
import { draftsSlice } from '@/lib/outbox/drafts-slice'
import { createOutboxMiddleware } from '@/lib/outbox/middleware'
import { outboxSlice } from '@/lib/outbox/slice'
import { loadPersistedState, persistStateChanges } from '@/lib/persistence'
import { sessionExpired, sessionSlice } from '@/lib/session/slice'

export function createRuntime({ apiUrl, pushChannel }) {
  const queryClient = createQueryClient()
  const persister = createQueryPersister()
  const getToken = () => store.getState().session.token

  function handleRefusal(error, token) {
    if (token !== getToken()) return
    if (error.code === 'unauthenticated') store.dispatch(sessionExpired())
    if (error.code === 'account_suspended') invalidateTopics(queryClient, ['account'])
  }

  const api = createApiClient({ apiUrl, getToken, onRefusal: handleRefusal })
  const socketLink = createSocketLink({
    apiUrl,
    dispatch: (action) => store.dispatch(action),
    onRefusal: handleRefusal,
  })
  const services = { api, apiUrl, persister, pushChannel, queryClient, socketLink }

  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      connection: connectionSlice.reducer,
      meeting: meetingSlice.reducer,
      outbox: outboxSlice.reducer,
      drafts: draftsSlice.reducer,
    },
    preloadedState: loadPersistedState(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(
        persistStateChanges,
        createCacheMiddleware(services),
        createMeetingMiddleware(services),
        createOutboxMiddleware(services),
      ),
  })

  return { ...services, store }
}
