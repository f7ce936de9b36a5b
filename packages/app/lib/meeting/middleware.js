// The side effects of the meeting reducer: joining, syncing, local deadlines and haptics.
import { signalCountdownEnd, signalMatch } from '@demitasse/platform'
import { isAnyOf } from '@reduxjs/toolkit'

import { getServerTime, resyncRequested } from '@/lib/realtime/slice'

import { joinMeeting, requestPermission } from './join'
import { selectDeadline } from './selectors'
import { MEETING_EVENT_TYPES, meetingActions } from './slice'
import { createSynchronizer } from './synchronizer'

// `call:ended` can arrive just before the local countdown reaches zero.
const COUNTDOWN_TOLERANCE_MS = 1000
// setTimeout fires at once for a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1

const alwaysRequiresSync = isAnyOf(resyncRequested, meetingActions.joinRefused)

function requiresSync(action, previous, current) {
  if (alwaysRequiresSync(action)) return true
  if (MEETING_EVENT_TYPES.includes(action.type)) return current === previous
  if (meetingActions.deadlinePassed.match(action)) return previous.call?.state !== 'live'
  return current.pendingExits.length > previous.pendingExits.length
}

function signalCallChange(previousCall, state) {
  const { call } = state.meeting
  if (call?.state === 'pending' && call.callId !== previousCall?.callId) signalMatch()
  if (previousCall?.state !== 'live' || call?.state !== 'ended') return
  if (Date.parse(call.endsAt) - getServerTime(state) < COUNTDOWN_TOLERANCE_MS) signalCountdownEnd()
}

export function createMeetingMiddleware(services) {
  return (store) => {
    const synchronizeMeeting = createSynchronizer(store, services.socketLink)
    let deadlineTimer

    function scheduleDeadline(previousState, state) {
      const deadline = selectDeadline(state)
      const delayMs = deadline - getServerTime(state)
      const hasClockChanged = state.connection.clockOffset !== previousState.connection.clockOffset
      if (deadline === selectDeadline(previousState) && !(hasClockChanged && delayMs > 0)) return

      clearTimeout(deadlineTimer)
      if (deadline === null || delayMs > MAX_TIMER_DELAY_MS) return
      deadlineTimer = setTimeout(() => store.dispatch(meetingActions.deadlinePassed()), delayMs)
    }

    return (next) => (action) => {
      const previousState = store.getState()
      const result = next(action)
      const state = store.getState()

      signalCallChange(previousState.meeting.call, state)
      scheduleDeadline(previousState, state)
      if (requiresSync(action, previousState.meeting, state.meeting)) synchronizeMeeting()
      if (meetingActions.startRequested.match(action)) requestPermission(store)
      if (meetingActions.previewStarted.match(action)) {
        joinMeeting(store, { ...services, synchronizeMeeting })
      }
      return result
    }
  }
}
