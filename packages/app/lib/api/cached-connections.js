import { useApiList } from './hooks'

/** The Directory as the device last saw it. It fills in for requests that cannot be made offline. */
export function useCachedConnections() {
  return useApiList('listConnections', undefined, { enabled: false }).data ?? []
}
