// The steps between a tap on Start and a place in the queue or the event's lobby.
import { requestMediaAccess } from '@demitasse/platform'

import { getQueryKey, invalidateTopics } from '@/lib/api/query-client'

import { meetingActions } from './slice'

async function sendJoin({ chapterId, eventId }, { queryClient, socketLink }) {
  if (eventId) return { event: await socketLink.sendEvent('event:join', { eventId }) }
  const { preferFit } = queryClient.getQueryData(getQueryKey('getAccount')).user
  return { entry: await socketLink.sendEvent('queue:join', { chapterId, preferFit }) }
}

export async function joinMeeting({ dispatch, getState }, services) {
  const { target } = getState().meeting
  // False once the member has cancelled or started again.
  const isCurrentAttempt = () =>
    getState().meeting.startStep !== null && getState().meeting.target === target

  const access = await requestMediaAccess()
  // An earlier cancel must reach the server before this join.
  if (getState().meeting.pendingExits.length > 0) await services.synchronizeMeeting()
  if (!isCurrentAttempt()) return
  if (access !== 'granted') {
    dispatch(meetingActions.problemOccurred({ kind: access }))
    return
  }

  dispatch(meetingActions.permissionGranted())
  try {
    const activity = await sendJoin(target, services)
    if (isCurrentAttempt()) dispatch(meetingActions.joinAccepted(activity))
  } catch ({ isRetryable, message }) {
    if (!isCurrentAttempt()) return
    // Without an answer the join may have been stored, so `problemOccurred` also cancels it.
    dispatch(
      isRetryable
        ? meetingActions.problemOccurred({ kind: 'refused', message })
        : meetingActions.joinRefused(message),
    )
    invalidateTopics(services.queryClient, ['account'])
  }
}
