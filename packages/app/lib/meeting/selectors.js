import { createSelector } from '@reduxjs/toolkit'

import { isCallOpen } from './slice'

// How long past a server deadline the app waits for the event before it acts alone.
const EVENT_GRACE_MS = 2000

export const selectMeeting = createSelector(
  [(state) => state.meeting, selectPhase],
  (meeting, phase) => ({ ...meeting, phase }),
)

export function isEventClosed(event) {
  return event.state === 'finished' || event.state === 'cancelled'
}

function getEventPhase({ event, call }) {
  const hasNextRound = !isEventClosed(event) && event.round < event.rounds
  if (call?.state === 'ended' && !hasNextRound) return 'feedback'
  return isEventClosed(event) ? 'event_summary' : 'event_lobby'
}

/** The meeting screen to show, or 'idle' for none. */
export function selectPhase({ meeting }) {
  const { problem, startStep, entry, call, event } = meeting
  if (isCallOpen(call)) return 'call'
  if (problem) return 'problem'
  if (startStep) return 'preparing'
  if (event) return getEventPhase(meeting)
  if (call) return call.state === 'ended' ? 'feedback' : 'no_show'
  if (entry) return entry.state === 'expired' ? 'no_match' : 'searching'
  return 'idle'
}

export function isCameraPhase(phase) {
  return ['preparing', 'searching', 'call', 'event_lobby'].includes(phase)
}

/** The server time at which the current phase is over even if no event says so, or null. */
export function selectDeadline({ meeting: { entry, call, event } }) {
  if (call?.state === 'live') return Date.parse(call.endsAt)
  if (call?.state === 'pending') return Date.parse(call.connectDeadline) + EVENT_GRACE_MS
  if (entry && entry.state !== 'expired') return Date.parse(entry.expiresAt) + EVENT_GRACE_MS
  const nextStepAt = event && !isEventClosed(event) && (event.nextRoundAt ?? event.roundEndsAt)
  return nextStepAt ? Date.parse(nextStepAt) + EVENT_GRACE_MS : null
}
