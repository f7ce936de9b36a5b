// The socket's status and the measured offset to the server's clock.
import { createAction, createSlice } from '@reduxjs/toolkit'

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: () => ({ status: 'connecting', clockOffset: Date.now() - performance.now() }),
  reducers: {
    socketConnected: (state) => ({ ...state, status: 'online' }),
    socketLost: (state) => ({ ...state, status: 'offline' }),
    socketClosed: (state) => ({ ...state, status: 'connecting' }),
    clockMeasured: (state, { payload }) => ({ ...state, clockOffset: payload }),
  },
})

export const { socketConnected, socketLost, socketClosed, clockMeasured } = connectionSlice.actions

/** Dispatched when events may have been missed: on connect and on return to the foreground. */
export const resyncRequested = createAction('connection/resyncRequested')

/** The type of the action that carries the payload of the server event `name`. */
export function getServerEventType(name) {
  return `server/${name}`
}

export const selectIsOnline = (state) => state.connection.status === 'online'
export const selectIsOffline = (state) => state.connection.status === 'offline'

/** Server time in epoch milliseconds, counted on the monotonic clock. */
export function getServerTime(state) {
  return performance.now() + state.connection.clockOffset
}
