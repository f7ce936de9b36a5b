import { classifyCaptureError } from '@demitasse/protocol/frame'

/** Null because a page cannot open the browser's settings. */
export const openPermissionSettings = null

export const PERMISSION_INSTRUCTIONS =
  'Open the site settings beside the address bar and allow Camera and Microphone.'

/** Asks for the camera and microphone. Returns 'granted', 'denied', 'missing' or 'busy'. */
export async function requestMediaAccess() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: true })
    for (const track of stream.getTracks()) track.stop()
    return 'granted'
  } catch (error) {
    return classifyCaptureError(error)
  }
}
