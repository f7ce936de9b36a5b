// Assembles the Socket.IO server: cluster adapter, presence, delivery and gateways.
import { LIMITS } from '@demitasse/core'
import { CLIENT_EVENTS, handshakeInput, parseInput } from '@demitasse/protocol'
import { Server } from 'socket.io'

import { createClusterAdapter } from './cluster-adapter.js'
import { createDelivery } from './delivery.js'
import { createGateway } from './gateway.js'
import { createDisconnectMessage } from './messages.js'
import { startPresence } from './presence.js'
import { selectSessionSockets } from './presence-store.js'

export * from './messages.js'

export async function startRealtime(dependencies) {
  const { httpServer, settings, timings, rateLimits, database, sweep, logger } = dependencies
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    pingInterval: timings.pingIntervalMs,
    pingTimeout: timings.pingTimeoutMs,
  })
  const onMessagesLost = () => io.emit('sync:required', {})
  const cluster = createClusterAdapter({
    databaseUrl: settings.databaseUrl,
    logger,
    onMessagesLost,
  })
  io.adapter(cluster.adapter)

  const delivery = createDelivery(io)
  const presence = await startPresence({ database, namespace: io.sockets, logger, onMessagesLost })
  sweep.addPeriodicJob({ name: 'presence', intervalMs: 1000, run: presence.sendHeartbeat })

  const gateways = []

  function addGateway(namespaceName, options) {
    const gateway = createGateway({
      namespace: io.of(namespaceName),
      rateLimits,
      logger,
      ...options,
    })
    gateways.push(gateway)
    return gateway
  }

  const appGateway = addGateway('/', {
    eventDefinitions: CLIENT_EVENTS,
    async authenticateSocket({ auth, headers }) {
      const { token, instanceId } = parseInput(handshakeInput, auth)
      const session = await dependencies.authenticateClient({ token, headers }, 'member')
      return { userId: session.userId, sessionId: session.id, instanceId }
    },
    async onConnect(socket) {
      socket.join(socket.data.userId)
      await presence.registerClients([socket.data])
    },
    onDisconnect: (socket) => presence.unregisterSocket(socket.id),
  })

  return {
    ...delivery,
    addGateway,
    addEvents: appGateway.addEvents,
    onClientsConnected: presence.onClientsConnected,
    hasLocalSocket: (socketId) => io.sockets.sockets.has(socketId),

    async disconnectSession(session) {
      const sockets = await selectSessionSockets(database, session)
      delivery.publishMessages(sockets.map(({ id }) => createDisconnectMessage(id)))
    },

    /** Closes transports without a disconnect packet, so that clients reconnect elsewhere. */
    async close() {
      await presence.stop()
      await io.close()
      await Promise.all(gateways.map((gateway) => gateway.waitForTasks()))
      await cluster.close()
    },
  }
}
