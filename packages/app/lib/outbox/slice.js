// Messages that the server has not stored yet, oldest first. One with `refusal` is not retried.
import { createSlice, nanoid } from '@reduxjs/toolkit'

import { sessionStarted, signedOut } from '@/lib/session/slice'

function removeMessage(outbox, { payload }) {
  return outbox.filter((message) => message.clientId !== payload.clientId)
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    messageQueued: {
      prepare: ({ threadId, senderId, body }) => ({
        payload: { clientId: nanoid(), threadId, senderId, body, refusal: null },
      }),
      reducer: (outbox, { payload }) => [...outbox, payload],
    },
    messageRefused: (outbox, { payload }) =>
      outbox.map((message) =>
        message.clientId === payload.clientId ? { ...message, ...payload } : message,
      ),
    messageDelivered: removeMessage,
    messageDiscarded: removeMessage,
  },
  extraReducers(builder) {
    builder.addCase(signedOut, () => [])
    // Messages survive an expired session, but only for the member who wrote them.
    builder.addCase(sessionStarted, (outbox, { payload }) =>
      outbox.filter((message) => message.senderId === payload.userId),
    )
  },
})

export const { messageQueued, messageRefused, messageDelivered, messageDiscarded } =
  outboxSlice.actions

export const selectOutbox = (state) => state.outbox
