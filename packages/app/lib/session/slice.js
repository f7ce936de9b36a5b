import { createSlice, isAnyOf } from '@reduxjs/toolkit'

// A token without `userId` serves only sign-up. `pendingInviteCode` waits for a finished sign-in.
const initialState = { token: null, userId: null, pendingInviteCode: null }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload: { token, userId } }) => ({ ...state, token, userId }),
    sessionExpired: (state) => ({ ...state, token: null, userId: null }),
    signedOut: () => initialState,
    pendingInviteChanged: (state, { payload }) => ({ ...state, pendingInviteCode: payload }),
  },
})

export const { sessionStarted, sessionExpired, signedOut, pendingInviteChanged } =
  sessionSlice.actions

export const isSessionEnd = isAnyOf(sessionExpired, signedOut)

export const selectSession = (state) => state.session
