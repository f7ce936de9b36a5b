// Owns the camera and microphone, and reopens either one when the system takes it away.
import { classifyCaptureError } from '@demitasse/protocol/frame'

import { detectSound } from './microphone-check.js'

const RETRY_DELAY_MS = 2000
const CONSTRAINTS = {
  audio: { echoCancellation: true, noiseSuppression: true },
  video: { facingMode: 'user', width: 640, height: 480, frameRate: 30 },
}

export function createLocalMedia({ onChange }) {
  const tracks = { audio: null, video: null }
  const status = { capture: 'idle', isMicrophoneDetected: false }
  // Incremented to discard the result of a `getUserMedia` call in progress.
  let requestId = 0
  let retryTimer

  function updateStatus(changes) {
    Object.assign(status, changes)
    onChange()
  }

  function handleFailure(capture) {
    clearTimeout(retryTimer)
    // Retrying after a denial would show the permission prompt again.
    if (capture !== 'denied') retryTimer = setTimeout(openMissingTracks, RETRY_DELAY_MS)
    updateStatus({ capture })
  }

  function addTrack(track) {
    tracks[track.kind] = track
    track.addEventListener('ended', () => {
      tracks[track.kind] = null
      handleFailure('busy')
    })
    if (track.kind === 'audio') {
      detectSound(track, () => updateStatus({ isMicrophoneDetected: true }))
    }
  }

  async function openMissingTracks() {
    const ownRequestId = ++requestId
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: !tracks.audio && CONSTRAINTS.audio,
        video: !tracks.video && CONSTRAINTS.video,
      })
      if (ownRequestId !== requestId) {
        for (const track of stream.getTracks()) track.stop()
        return
      }
      stream.getTracks().forEach(addTrack)
      updateStatus({ capture: 'ready' })
    } catch (error) {
      if (ownRequestId === requestId) handleFailure(classifyCaptureError(error))
    }
  }

  function startCapture() {
    if (status.capture !== 'idle') return
    updateStatus({ capture: 'starting' })
    openMissingTracks()
  }

  function stopCapture() {
    if (status.capture === 'idle') return
    requestId++
    clearTimeout(retryTimer)
    for (const kind of Object.keys(tracks)) {
      tracks[kind]?.stop()
      tracks[kind] = null
    }
    updateStatus({ capture: 'idle', isMicrophoneDetected: false })
  }

  return { tracks, status, startCapture, stopCapture }
}
