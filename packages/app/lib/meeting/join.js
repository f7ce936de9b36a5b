// The asynchronous steps between a tap on Start and a queue entry or event attendance.
import { requestMediaAccess } from '@demitasse/platform'

import { getQueryKey, invalidateTopics } from '@/lib/api/query-client'

import { meetingActions } from './slice'

/** Returns a predicate that turns false once the member cancels or starts again. */
function trackAttempt(getState) {
  const { target } = getState().meeting
  return () => getState().meeting.startStep !== null && getState().meeting.target === target
}

export async function requestPermission({ dispatch, getState }) {
  const isCurrentAttempt = trackAttempt(getState)
  const access = await requestMediaAccess()
  if (!isCurrentAttempt()) return
  if (access === 'granted') dispatch(meetingActions.permissionGranted())
  else dispatch(meetingActions.problemOccurred({ kind: access }))
}

async function sendJoin({ chapterId, eventId }, { queryClient, socketLink }) {
  if (eventId) return { event: await socketLink.sendEvent('event:join', { eventId }) }
  const { preferFit } = queryClient.getQueryData(getQueryKey('getAccount')).user
  return { entry: await socketLink.sendEvent('queue:join', { chapterId, preferFit }) }
}

export async function joinMeeting({ dispatch, getState }, services) {
  const isCurrentAttempt = trackAttempt(getState)
  // An earlier cancel must reach the server before this join.
  if (getState().meeting.pendingExits.length > 0) await services.synchronizeMeeting()
  if (!isCurrentAttempt()) return

  try {
    const activity = await sendJoin(getState().meeting.target, services)
    if (isCurrentAttempt()) dispatch(meetingActions.joinAccepted(activity))
  } catch ({ isRetryable, message }) {
    if (!isCurrentAttempt()) return
    // Without an answer the join may have been stored, so `problemOccurred` also cancels it.
    if (isRetryable) dispatch(meetingActions.problemOccurred({ kind: 'refused', message }))
    else dispatch(meetingActions.joinRefused(message))
    invalidateTopics(services.queryClient, ['account'])
  }
}
