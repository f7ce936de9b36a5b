// The search-and-call flow as one pure reducer. `entry`, `call` and `event` mirror the server.
import { createSlice } from '@reduxjs/toolkit'

import { getServerEventType, socketClosed, socketConnected } from '@/lib/realtime/slice'

const IDLE_FIELDS = {
  // 'permission', 'preview', then 'joining', between the tap on Start and the server's answer.
  // Waiting for the preview keeps a member whose camera fails out of the queue.
  startStep: null,
  // `{kind, message}` when capture or the server prevents a search.
  problem: null,
  entry: null,
  call: null,
  event: null,
  isOnOtherDevice: false,
}

const initialState = {
  ...IDLE_FIELDS,
  // `{chapterId}` or `{eventId}`: what Retry starts again.
  target: {},
  // Socket events for exits that are applied locally and not acknowledged yet.
  pendingExits: [],
}

export function isCallOpen(call) {
  return call?.state === 'pending' || call?.state === 'live'
}

function queueExit(state, name, payload = {}) {
  state.pendingExits.push({ name, payload, isDelayed: false })
}

function leaveMeeting(state) {
  const isEvent = state.event || (state.startStep === 'joining' && state.target.eventId)
  const isSearching =
    state.startStep === 'joining' || (state.entry && state.entry.state !== 'expired')
  if (isEvent) queueExit(state, 'event:leave')
  else if (isSearching) queueExit(state, 'queue:cancel')
  else queueExit(state, 'activity:dismiss')
  Object.assign(state, IDLE_FIELDS)
}

// A handler that leaves the state unchanged makes the middleware ask the server for a snapshot.
const SERVER_EVENT_HANDLERS = {
  'queue:matched'(state, match) {
    const isExpected = state.startStep === 'joining' || state.entry || state.event
    if (!isExpected || state.call?.callId === match.callId) return
    state.call = { ...match, state: 'pending', startedAt: null, isPartnerAbsent: false }
    state.entry = null
    state.startStep = null
  },
  'queue:expired'(state, { entryId }) {
    if (state.entry?.id === entryId) state.entry.state = 'expired'
  },
  'call:live'(state, changes) {
    if (state.call?.callId !== changes.callId || state.call.state !== 'pending') return
    state.call = { ...state.call, ...changes, state: 'live' }
  },
  'call:ended'(state, changes) {
    if (state.call?.callId === changes.callId) state.call = { ...state.call, ...changes }
  },
  'event:updated'(state, event) {
    if (state.event?.id === event.id && state.event.round <= event.round) state.event = event
  },
}

export const MEETING_EVENT_TYPES = [...Object.keys(SERVER_EVENT_HANDLERS), 'activity:changed'].map(
  getServerEventType,
)

export const meetingSlice = createSlice({
  name: 'meeting',
  initialState,
  reducers: {
    startRequested(state, { payload: target }) {
      Object.assign(state, IDLE_FIELDS, { target, startStep: 'permission' })
    },
    permissionGranted(state) {
      state.startStep = 'preview'
    },
    previewStarted(state) {
      state.startStep = 'joining'
    },
    joinAccepted(state, { payload }) {
      if (state.startStep === 'joining') Object.assign(state, payload, { startStep: null })
    },
    problemOccurred(state, { payload: problem }) {
      leaveMeeting(state)
      state.problem = problem
    },
    joinRefused(state, { payload: message }) {
      Object.assign(state, IDLE_FIELDS, { problem: { kind: 'refused', message } })
    },
    meetingLeft: leaveMeeting,
    endRequested(state) {
      if (!isCallOpen(state.call)) return
      queueExit(state, 'call:end', { callId: state.call.callId })
      state.call = state.call.state === 'live' ? { ...state.call, state: 'ended' } : null
    },
    callDismissed(state, { payload: callId }) {
      if (state.call?.callId !== callId) return
      queueExit(state, 'activity:dismiss')
      state.call = null
    },
    exitAcknowledged(state) {
      state.pendingExits.shift()
    },
    deadlinePassed(state) {
      if (state.call?.state === 'live') state.call.state = 'ended'
      else if (state.call?.state === 'pending') state.call.state = 'failed'
      else if (state.entry) state.entry.state = 'expired'
    },
    snapshotReceived(state, { payload: { entry, call, event, isOnOtherDevice } }) {
      if (state.startStep) return
      Object.assign(state, { entry, call, event, isOnOtherDevice })
      if (event) state.target = { eventId: event.id }
      else if (entry || call) state.target = { chapterId: (entry ?? call).chapterId }
    },
  },
  extraReducers(builder) {
    for (const [name, handleEvent] of Object.entries(SERVER_EVENT_HANDLERS)) {
      builder.addCase(getServerEventType(name), (state, action) =>
        handleEvent(state, action.payload),
      )
    }
    builder.addCase(socketConnected, (state) => {
      for (const exit of state.pendingExits) exit.isDelayed = true
    })
    builder.addCase(socketClosed, () => initialState)
  },
})

export const meetingActions = meetingSlice.actions
