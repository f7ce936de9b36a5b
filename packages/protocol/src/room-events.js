// Socket.IO events between the server and the room page.
import * as z from 'zod'

import { emptyRecord } from './records.js'

/** `hasMedia` marks a signaling reconnect whose peer connection is still working. */
export const roomHandshakeInput = z.object({
  ticket: z.string().max(200),
  hasMedia: z.boolean().default(false),
})

// `epoch` identifies one peer connection attempt. The server increments it to force a rebuild.
const signalSchema = z.object({
  epoch: z.int().min(0),
  description: z
    .object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(32_000) })
    .optional(),
  candidate: z
    .object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(32).nullish(),
      sdpMLineIndex: z.int().nullish(),
    })
    .optional(),
})

export const ROOM_CLIENT_EVENTS = {
  'room:connected': { summary: 'Media connected', payload: emptyRecord, response: emptyRecord },
  'room:signal': {
    summary: 'Forward a description or ICE candidate to the other seat',
    payload: signalSchema,
    response: emptyRecord,
  },
  'room:restart': {
    summary: 'Make both seats rebuild the peer connection',
    payload: emptyRecord,
    response: emptyRecord,
  },
}

export const ROOM_SERVER_EVENTS = {
  'room:state': {
    summary: 'The call state; `epoch` is 0 until both seats have joined',
    payload: z.object({
      epoch: z.int(),
      isOfferer: z.boolean(),
      isLive: z.boolean(),
      remainingMs: z.number(),
      rtcConfiguration: z.looseObject({}),
    }),
  },
  'room:signal': { summary: 'A signal from the other seat', payload: signalSchema },
  'room:closed': {
    summary: 'The room closed, or another page took the seat',
    payload: emptyRecord,
  },
}
