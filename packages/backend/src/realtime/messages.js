// Builders for the messages that `delivery` sends. `room` is a Socket.IO room; `isUnicast` marks a
// room with at most one socket, which needs no forwarding once it is delivered locally.
import { ROOM_NAMESPACE } from '@demitasse/protocol'

/** Addresses every app socket of a member. */
export function createUserMessage(userId, event, payload = {}) {
  return { namespace: '/', room: userId, event, payload }
}

export function createSocketMessage(socketId, event, payload = {}) {
  return { namespace: '/', room: socketId, event, payload, isUnicast: true }
}

export function createDataChangedMessage(userId, topics) {
  return createUserMessage(userId, 'data:changed', { topics })
}

/** Makes `userId` reload everything that shows other members, after one was hidden or restored. */
export function createMemberChangedMessage(userId) {
  return createDataChangedMessage(userId, ['connections', 'threads', 'notifications', 'chapters'])
}

/** `room` is a user id or a socket id. */
export function createDisconnectMessage(room) {
  return { namespace: '/', room, shouldDisconnect: true }
}

export function getSeatRoom({ callId, userId }) {
  return `${callId}:${userId}`
}

/** Addresses the room page in `seat` (`{callId, userId}`). */
export function createSeatMessage(seat, event, payload = {}) {
  return { namespace: ROOM_NAMESPACE, room: getSeatRoom(seat), event, payload, isUnicast: true }
}

export function createSeatCloseMessage(seat, exceptSocketId) {
  const message = createSeatMessage(seat, 'room:closed')
  return { ...message, exceptSocketId, isUnicast: false, shouldDisconnect: true }
}
