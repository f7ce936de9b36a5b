// Sends the outbox one message at a time, which keeps the order.
import { isAnyOf } from '@reduxjs/toolkit'

import { resyncRequested, selectIsOnline } from '@/lib/realtime/slice'

import { messageDelivered, messageQueued, messageRefused } from './slice'

const RETRY_DELAY_MS = 2000

const shouldFlush = isAnyOf(messageQueued, resyncRequested)

function selectNextMessage(state) {
  if (!selectIsOnline(state)) return undefined
  return state.outbox.find(
    (message) => !message.refusal && message.senderId === state.session.userId,
  )
}

export function createOutboxMiddleware({ socketLink }) {
  return ({ dispatch, getState }) => {
    let isFlushing = false

    async function sendMessage({ clientId, threadId, body }) {
      try {
        dispatch(
          messageDelivered(await socketLink.sendEvent('chat:send', { clientId, threadId, body })),
        )
      } catch (error) {
        if (error.isRetryable) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
        else dispatch(messageRefused({ clientId, refusal: error.message }))
      }
    }

    async function flushOutbox() {
      isFlushing = true
      while (selectNextMessage(getState())) await sendMessage(selectNextMessage(getState()))
      isFlushing = false
    }

    return (next) => (action) => {
      const result = next(action)
      if (shouldFlush(action) && !isFlushing) flushOutbox()
      return result
    }
  }
}
