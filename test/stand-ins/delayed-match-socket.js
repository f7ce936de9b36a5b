// A stand-in for the Socket.IO client that answers a join with a match after a delay.
import { EventEmitter } from 'node:events'

import { CLIENT_EVENTS, SERVER_EVENTS } from '@demitasse/protocol'

const MATCH_DELAY_MS = 300

/** `responses` maps client events to acknowledgements. Without `match`, a search keeps waiting. */
export function createDelayedMatchSocket({ responses, match }) {
  const socket = new EventEmitter()
  return Object.assign(socket, {
    connected: false,
    sentEventNames: [],
    onAny: (listener) => socket.on('any', listener),
    timeout: () => socket,
    connect() {
      socket.connected = true
      socket.emit('connect')
    },
    disconnect: () => Object.assign(socket, { connected: false }),
    receiveEvent(name, payload) {
      socket.emit('any', name, SERVER_EVENTS[name].payload.parse(payload))
      socket.emit(name, payload)
    },
    async emitWithAck(name, payload) {
      CLIENT_EVENTS[name].payload.parse(payload)
      socket.sentEventNames.push(name)
      if (name === 'queue:join' && match) {
        setTimeout(() => socket.receiveEvent('queue:matched', match), MATCH_DELAY_MS)
      }
      return CLIENT_EVENTS[name].response.parse(responses[name] ?? {})
    },
  })
}
