// Functions that run in the browser, and the readers for what they record.

/** An init script that records every peer connection and captured track of a frame. */
export function installMediaProbes() {
  window.peerConnections = []
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration)
      window.peerConnections.push(this)
    }
  }

  if (!navigator.mediaDevices) return
  window.capturedTracks = []
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (window.top.captureErrorName) throw new DOMException('Injected', window.top.captureErrorName)
    const stream = await getUserMedia(constraints)
    window.top.capturedTracks.push(...stream.getTracks())
    return stream
  }
}

export function getRoomFrame(page) {
  return page.frames().find((frame) => frame.url().includes('/room'))
}

/** The RTCStats of the room page's latest peer connection. */
export async function readRtcStats(page) {
  const stats = await getRoomFrame(page)?.evaluate(async () => {
    const report = await window.peerConnections.at(-1)?.getStats()
    return report && [...report.values()]
  })
  return stats ?? []
}

export async function readReceivedMedia(page) {
  const streams = (await readRtcStats(page)).filter((stat) => stat.type === 'inbound-rtp')
  return {
    framesDecoded: streams.find((stream) => stream.kind === 'video')?.framesDecoded ?? 0,
    audioEnergy: streams.find((stream) => stream.kind === 'audio')?.totalAudioEnergy ?? 0,
  }
}

/** The kinds of the enabled tracks that the room page is sending. */
export function listSentKinds(page) {
  return getRoomFrame(page).evaluate(() => {
    const senders = window.peerConnections.at(-1).getSenders()
    return senders.filter(({ track }) => track?.enabled).map(({ track }) => track.kind)
  })
}

export function countOpenTracks(page) {
  return page.evaluate(
    () => window.capturedTracks.filter((track) => track.readyState === 'live').length,
  )
}

/** Makes `getUserMedia` fail with `errorName`, or succeed again when it is null. */
export function setCaptureError(page, errorName) {
  return page.evaluate((name) => (window.captureErrorName = name), errorName)
}

/** Ends the camera track the way the system does when another app takes it. */
export function revokeCamera(page) {
  return page.evaluate(() => {
    const track = window.capturedTracks.findLast(({ kind }) => kind === 'video')
    track.stop()
    track.dispatchEvent(new Event('ended'))
  })
}
