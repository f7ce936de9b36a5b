// The Socket.IO connection. It turns socket events into Redux actions.
import { getInstanceId, subscribeToForeground, subscribeToNetwork } from '@demitasse/platform'
import { ApiError } from '@demitasse/protocol'
import { io } from 'socket.io-client'

import {
  getServerEventType,
  resyncRequested,
  socketClosed,
  socketConnected,
  socketLost,
} from './slice'

const ACK_TIMEOUT_MS = 10_000
const REFUSAL_RETRY_MS = 2000

export function createSocketLink({ apiUrl, dispatch, onRefusal }) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelay: 300,
    reconnectionDelayMax: 3000,
    timeout: 8000,
  })
  let retryTimer

  socket.onAny((name, payload) => dispatch({ type: getServerEventType(name), payload }))
  socket.on('sync:required', () => dispatch(resyncRequested()))
  socket.on('connect', () => {
    dispatch(socketConnected())
    dispatch(resyncRequested())
  })
  socket.on('disconnect', (reason) => {
    dispatch(socketLost())
    // The refusal of the next handshake says why the server closed the socket.
    if (reason === 'io server disconnect') retryTimer = setTimeout(() => socket.connect())
  })
  socket.on('connect_error', ({ data }) => {
    dispatch(socketLost())
    if (!data) return
    // Socket.IO does not retry a handshake that the server refused.
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_MS)
    onRefusal(data.error, socket.auth.token)
  })

  /** Connects with `token` and returns a function that closes the connection. */
  function openConnection(token) {
    socket.auth = { token, instanceId: getInstanceId() }
    socket.connect()

    const reconnectNow = () => socket.disconnect().connect()
    const unsubscribeFromNetwork = subscribeToNetwork((isNetworkUp) => {
      // The heartbeat would take seconds to notice the loss.
      if (!isNetworkUp) reconnectNow()
    })
    const unsubscribeFromForeground = subscribeToForeground((isForeground) => {
      if (!isForeground) return
      if (socket.connected) dispatch(resyncRequested())
      else reconnectNow()
    })

    return function closeConnection() {
      unsubscribeFromNetwork()
      unsubscribeFromForeground()
      clearTimeout(retryTimer)
      socket.disconnect()
      dispatch(socketClosed())
    }
  }

  /** Rejects at once when offline, because Socket.IO would buffer the event and send it later. */
  async function sendEvent(name, payload = {}) {
    const response =
      socket.connected &&
      (await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(name, payload)
        .catch(() => null))
    if (!response) throw new ApiError('service_unavailable')
    if (response.error) throw new ApiError(response.error.code, response.error.message)
    return response
  }

  function subscribeToEvent(name, listener) {
    socket.on(name, listener)
    return () => socket.off(name, listener)
  }

  return { openConnection, sendEvent, subscribeToEvent }
}
