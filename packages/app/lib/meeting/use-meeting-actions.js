import { useMemo } from 'react'
import { useDispatch } from 'react-redux'

import { meetingActions } from './slice'

/** What a screen can ask of the meeting flow. */
export function useMeetingActions() {
  const dispatch = useDispatch()
  return useMemo(
    () => ({
      /** `target` is `{}` for the general pool, `{chapterId}` or `{eventId}`. */
      startMeeting: (target) => dispatch(meetingActions.startRequested({ ...target })),
      leaveMeeting: () => dispatch(meetingActions.meetingLeft()),
      endCall: () => dispatch(meetingActions.endRequested()),
      dismissCall: (callId) => dispatch(meetingActions.callDismissed(callId)),
    }),
    [dispatch],
  )
}
