// React Query hooks keyed by protocol route name. `input` is `{params, query, body}`.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'

import { useRuntime } from '@/lib/runtime-context'

import { getQueryKey, invalidateTopics, isRefusal } from './query-client'

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items)
}

export function useApiQuery(routeName, input, options) {
  const { api } = useRuntime()
  return useQuery({
    queryKey: getQueryKey(routeName, input),
    queryFn: ({ signal }) => api[routeName]({ ...input, signal }),
    ...options,
  })
}

/** A paginated list whose `data` is the items of all loaded pages. */
export function useApiList(routeName, input, options) {
  const { api } = useRuntime()
  return useInfiniteQuery({
    queryKey: getQueryKey(routeName, input),
    queryFn: ({ pageParam, signal }) =>
      api[routeName]({ ...input, query: { ...input?.query, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  })
}

/** Stays pending until the topics in `invalidates` have been refetched. */
export function useApiMutation(routeName, { invalidates = [], onSuccess, onError } = {}) {
  const { api, queryClient } = useRuntime()
  return useMutation({
    mutationFn: (input) => api[routeName](input),
    onError(error) {
      // A refusal often means that the screen was out of date.
      if (isRefusal(error)) invalidateTopics(queryClient, invalidates)
      onError?.(error)
    },
    onSuccess: (data) =>
      Promise.all([onSuccess?.(data), invalidateTopics(queryClient, invalidates)]),
  })
}
