// One seat in one call: signaling, rebuilding the peer connection, and stopping at the deadline.
import { ROOM_NAMESPACE } from '@demitasse/protocol'
import { Manager } from 'socket.io-client'

import { createPeerConnection, createPeerLink, warmUpNegotiation } from './peer-link.js'

// How long a peer connection may stay unconnected before both seats rebuild it.
const RESTART_TIMEOUT_MS = 7000
export const REJOIN_DELAY_MS = 1000

/** Opens the WebSocket and starts the browser's WebRTC threads for one session, before its match. */
export function prepareTransports() {
  warmUpNegotiation()
  return {
    manager: new Manager({ transports: ['websocket'], reconnectionDelayMax: 2000 }),
    firstConnection: createPeerConnection(),
  }
}

export function createCallSession({ manager, firstConnection, ticket, onChange, onEvicted }) {
  const signalsByEpoch = new Map()
  let link = null
  let epoch = 0
  let isLive = false
  let isClosed = false
  let wasConnected = false
  let restartTimer
  let deadlineTimer

  const socket = manager.socket(ROOM_NAMESPACE, {
    auth: (sendAuth) => sendAuth({ ticket, hasMedia: wasConnected }),
  })

  // Socket.IO would buffer an offline emit and replay it against a later epoch.
  function emitIfConnected(event, payload = {}) {
    if (socket.connected) socket.emit(event, payload)
  }

  function scheduleRestart() {
    clearInterval(restartTimer)
    restartTimer = setInterval(() => emitIfConnected('room:restart'), RESTART_TIMEOUT_MS)
  }

  function handleLinkChange() {
    if (isClosed) return
    if (link.isConnected() !== wasConnected) {
      wasConnected = link.isConnected()
      clearInterval(restartTimer)
      if (wasConnected) emitIfConnected('room:connected')
      else scheduleRestart()
    }
    onChange()
  }

  // Signals from another server process can arrive before the state that announces their epoch.
  function applySignals() {
    for (const signal of signalsByEpoch.get(epoch) ?? []) link?.receiveSignal(signal)
    signalsByEpoch.delete(epoch)
  }

  function rebuildLink(state) {
    link?.close()
    epoch = state.epoch
    wasConnected = false
    link = createPeerLink({
      connection: link ? createPeerConnection() : firstConnection,
      rtcConfiguration: state.rtcConfiguration,
      isOfferer: state.isOfferer,
      sendSignal: (signal) => emitIfConnected('room:signal', { ...signal, epoch: state.epoch }),
      onChange: handleLinkChange,
    })
    scheduleRestart()
    applySignals()
  }

  function close() {
    if (isClosed) return
    isClosed = true
    clearInterval(restartTimer)
    clearTimeout(deadlineTimer)
    link?.close()
    link = null
    socket.off().disconnect()
    onChange()
  }

  socket.on('room:state', (state) => {
    if (state.epoch > epoch) rebuildLink(state)
    if (state.isLive) {
      isLive = true
      // The server cannot cut peer-to-peer media, so the page enforces the end itself.
      deadlineTimer ??= setTimeout(close, state.remainingMs)
    }
    onChange()
  })
  socket.on('room:signal', (signal) => {
    signalsByEpoch.set(signal.epoch, [...(signalsByEpoch.get(signal.epoch) ?? []), signal])
    applySignals()
  })
  socket.on('room:closed', () => {
    close()
    onEvicted()
  })
  socket.on('connect', () => {
    if (wasConnected) emitIfConnected('room:connected')
  })
  socket.on('connect_error', (error) => {
    if (error.data?.error.code === 'invalid_ticket') close()
    // Socket.IO does not retry a handshake that the server refused.
    else if (!socket.active) setTimeout(() => isClosed || socket.connect(), REJOIN_DELAY_MS)
  })
  scheduleRestart()

  return {
    getLink: () => link,
    isConnected: () => wasConnected && !isClosed,
    isClosed: () => isClosed,
    isLive: () => isLive,
    close,
  }
}
