import { getQueryKey } from '@/lib/api/query-client'

import { sessionStarted } from './slice'

/** Loads the account before it switches the session, so the next screen opens without a spinner. */
export function startSession({ token, user }) {
  return async (dispatch, getState, { api, queryClient }) => {
    if (user) {
      await queryClient.prefetchQuery({
        queryKey: getQueryKey('getAccount'),
        queryFn: () => api.getAccount({ token }),
      })
    }
    dispatch(sessionStarted({ token, userId: user?.id ?? null }))
  }
}
