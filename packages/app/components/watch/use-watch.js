import { useMutation } from '@tanstack/react-query'

import { useApiQuery } from '@/lib/api/hooks'
import { invalidateTopics } from '@/lib/api/query-client'
import { useRuntime } from '@/lib/runtime-context'

/** The member's watch. `change.mutate({chapterId})` starts one and `change.mutate(null)` stops it. */
export function useWatch() {
  const { api, queryClient } = useRuntime()
  const watch = useApiQuery('getWatch').data?.watch ?? null
  const change = useMutation({
    mutationFn: (pool) => (pool ? api.startWatch({ body: pool }) : api.stopWatch()),
    onSuccess: () => invalidateTopics(queryClient, ['watch']),
  })
  return { watch, change }
}
