// A Node.js client for the app and room sockets that records the events it receives.
import { ApiError, ROOM_NAMESPACE } from '@demitasse/protocol'
import { io } from 'socket.io-client'

const TIMEOUT_MS = 15_000

export async function connectSocket(url, options) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  })
  const unreadEvents = []
  socket.onAny((name, payload) => unreadEvents.push({ name, payload }))
  socket.on('disconnect', (reason) => unreadEvents.push({ name: 'disconnect', payload: reason }))

  /** Resolves with the acknowledgement, or rejects with its error as an ApiError. */
  async function sendEvent(name, payload = {}) {
    const response = await socket.timeout(TIMEOUT_MS).emitWithAck(name, payload)
    if (response.error) throw new ApiError(response.error.code, response.error.message)
    return response
  }

  /** Removes and returns the oldest unread payload of event `name`, waiting for one if needed. */
  async function takeEvent(name) {
    const findEventIndex = () => unreadEvents.findIndex((event) => event.name === name)
    if (findEventIndex() === -1) {
      await new Promise((resolve) => {
        const timer = setTimeout(resolve, TIMEOUT_MS)
        socket.once(name, () => resolve(clearTimeout(timer)))
      })
    }
    if (findEventIndex() === -1) throw new Error(`No "${name}" event within ${TIMEOUT_MS} ms`)
    return unreadEvents.splice(findEventIndex(), 1)[0].payload
  }

  function listEvents(name) {
    return unreadEvents.filter((event) => event.name === name).map((event) => event.payload)
  }

  await new Promise((resolve, reject) => {
    function handleRefusal({ data, message }) {
      socket.close()
      reject(data ? new ApiError(data.error.code, data.error.message) : new Error(message))
    }
    socket.once('connect_error', handleRefusal)
    // A transport lost during the handshake emits no `connect_error`. A refusal is a forced close.
    socket.io.once('close', (reason) => {
      if (reason !== 'forced close') reject(new Error(`Socket closed: ${reason}`))
    })
    socket.once('connect', () => resolve(socket.off('connect_error', handleRefusal)))
  })
  return { socket, sendEvent, takeEvent, listEvents }
}

export function connectRoom(serverUrl, roomUrl) {
  const ticket = new URL(roomUrl).hash.slice(1)
  return connectSocket(`${serverUrl}${ROOM_NAMESPACE}`, { auth: { ticket } })
}
