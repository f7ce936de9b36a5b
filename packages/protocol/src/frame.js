// Messages between the app and the room page in its frame. Each carries the sender's full state.
// This module has its own export path and uses zod/mini to keep the room page small.
import * as z from 'zod/mini'

/** App to page. `isPaused` cuts audio and video in both directions. */
export const frameControlsMessage = z.object({
  roomUrl: z.nullable(z.string()),
  isCapturing: z.boolean(),
  isMicrophoneOn: z.boolean(),
  isCameraOn: z.boolean(),
  isPaused: z.boolean(),
  previewBottomOffset: z.number(),
})

/** Page to app. `pageId` changes with each page load, which then needs the controls again. */
export const frameStatusMessage = z.object({
  pageId: z.number(),
  capture: z.enum(['idle', 'starting', 'ready', 'denied', 'missing', 'busy']),
  isMicrophoneDetected: z.boolean(),
  isConnected: z.boolean(),
  isPartnerMicrophoneOn: z.boolean(),
  isPartnerCameraOn: z.boolean(),
})

/** Returns the JSON `text` parsed by `schema`, or null if it is any other message. */
export function parseFrameMessage(schema, text) {
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    return null
  }
}

/** Maps a `getUserMedia` rejection to a `capture` value. */
export function classifyCaptureError(error) {
  if (error.name === 'NotAllowedError' || error.name === 'SecurityError') return 'denied'
  if (error.name === 'NotReadableError' || error.name === 'AbortError') return 'busy'
  return 'missing'
}
