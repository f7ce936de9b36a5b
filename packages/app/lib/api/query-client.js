// The server-state cache and its copy on the device.
import { deviceStorage } from '@demitasse/platform'
import { ROUTES } from '@demitasse/protocol'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import { removeOldestQuery } from '@tanstack/react-query-persist-client'

const TRANSIENT_TOPICS = ['watch', 'busyHours']

export const PERSIST_OPTIONS = {
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery({ queryKey: [topic, , input], state }) {
      if (TRANSIENT_TOPICS.includes(topic) || input.query?.q) return false
      // Data stays after a network failure, but not after the server has refused it.
      return state.data !== undefined && !isRefusal(state.error)
    },
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
}

export function isRefusal(error) {
  return error?.isRetryable === false
}

export function getQueryKey(routeName, input = {}) {
  return [ROUTES[routeName].topic, routeName, input]
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        networkMode: 'always',
        retry: (failureCount, error) => error.isRetryable && failureCount < 1,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}

export function createQueryPersister() {
  return createAsyncStoragePersister({
    storage: deviceStorage,
    key: 'demitasse.cache.v1',
    throttleTime: 300,
    retry: removeOldestQuery,
  })
}

/** Cancels first, because a request in progress may have been answered before the change. */
export async function invalidateTopics(queryClient, topics) {
  const filters = { predicate: (query) => topics.includes(query.queryKey[0]) }
  await queryClient.cancelQueries(filters)
  await queryClient.invalidateQueries(filters)
}
