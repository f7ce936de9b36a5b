// The Socket.IO namespace that room pages connect to.
import {
  parseInput,
  ROOM_CLIENT_EVENTS,
  ROOM_NAMESPACE,
  roomHandshakeInput,
} from '@demitasse/protocol'

import { getSeatRoom } from '../realtime/index.js'
import { createRoomService } from './service.js'

export function registerRooms(context, features) {
  const service = createRoomService(context, features)

  const gateway = context.realtime.addGateway(ROOM_NAMESPACE, {
    eventDefinitions: ROOM_CLIENT_EVENTS,
    async authenticateSocket({ auth }) {
      const { ticket, hasMedia } = parseInput(roomHandshakeInput, auth)
      return { ...(await service.authenticateSeat(ticket)), hasMedia }
    },
    async onConnect(socket) {
      socket.join(getSeatRoom(socket.data))
      await service.takeSeat(socket.data)
    },
  })
  gateway.addEvents({
    'room:connected': service.reportMediaConnected,
    'room:signal': service.forwardSignal,
    'room:restart': service.restartPeerConnection,
  })
}
