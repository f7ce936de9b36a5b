// One RTCPeerConnection attempt. It sends no media until `sendTracks` attaches tracks.
const KINDS = ['audio', 'video']
const BASE_CONFIGURATION = { bundlePolicy: 'max-bundle' }

export function createPeerConnection() {
  return new RTCPeerConnection(BASE_CONFIGURATION)
}

/** Makes the browser enumerate its codecs, which would otherwise delay the first offer or answer. */
export async function warmUpNegotiation() {
  const connection = createPeerConnection()
  for (const kind of KINDS) connection.addTransceiver(kind)
  await connection.setLocalDescription()
  connection.close()
}

export function createPeerLink({ connection, rtcConfiguration, isOfferer, sendSignal, onChange }) {
  connection.setConfiguration({ ...BASE_CONFIGURATION, ...rtcConfiguration })
  const channel = connection.createDataChannel('enabled-kinds', { negotiated: true, id: 0 })
  const outgoingStream = new MediaStream()
  const remoteTracks = { audio: null, video: null }
  const remoteEnabledKinds = { audio: true, video: true }
  const earlyCandidates = []
  let announcedKinds = null

  connection.onconnectionstatechange = onChange
  connection.onicecandidate = ({ candidate }) => {
    if (candidate) sendSignal({ candidate: candidate.toJSON() })
  }
  connection.ontrack = ({ track }) => {
    remoteTracks[track.kind] = track
    onChange()
  }
  channel.onopen = onChange
  channel.onmessage = ({ data }) => {
    for (const kind of KINDS) remoteEnabledKinds[kind] = String(data).includes(kind)
    onChange()
  }

  async function sendDescription() {
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv'
      // A shared stream id makes the receiver synchronize audio with video.
      transceiver.sender.setStreams(outgoingStream)
    }
    await connection.setLocalDescription()
    sendSignal({ description: connection.localDescription.toJSON() })
  }

  async function receiveSignal({ description, candidate }) {
    if (candidate) earlyCandidates.push(candidate)
    if (description) await connection.setRemoteDescription(description)
    if (description?.type === 'offer') await sendDescription()
    if (!connection.remoteDescription) return
    await Promise.all(earlyCandidates.splice(0).map((each) => connection.addIceCandidate(each)))
  }

  function sendTracks(tracks) {
    for (const { sender, receiver } of connection.getTransceivers()) {
      const track = tracks[receiver.track.kind]
      if (sender.track !== track) sender.replaceTrack(track)
    }
    const enabledKinds = KINDS.filter((kind) => tracks[kind]?.enabled).join()
    if (channel.readyState !== 'open' || enabledKinds === announcedKinds) return
    announcedKinds = enabledKinds
    channel.send(enabledKinds)
  }

  if (isOfferer) {
    for (const kind of KINDS) connection.addTransceiver(kind)
    sendDescription()
  }

  return {
    remoteTracks,
    remoteEnabledKinds,
    receiveSignal,
    sendTracks,
    isConnected: () => connection.connectionState === 'connected',
    close: () => connection.close(),
  }
}
