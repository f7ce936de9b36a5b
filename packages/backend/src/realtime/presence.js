// Mirrors this process's app sockets into the database, where all processes can read them.
import { randomUUID } from 'node:crypto'

import * as store from './presence-store.js'

export async function startPresence({ database, namespace, logger, onMessagesLost }) {
  const processId = randomUUID()
  const connectListeners = []
  let isReconcileRequired = false
  let isStopped = false

  async function registerClients(clients) {
    await store.insertSockets(database, processId, clients)
    for (const listener of connectListeners) await listener(clients)
  }

  async function unregisterSocket(socketId) {
    if (isStopped) return
    try {
      await store.deleteSocket(database, socketId)
    } catch (error) {
      logger.warn({ err: error }, 'Deleting a socket row failed')
      isReconcileRequired = true
    }
  }

  async function reconcileSockets() {
    await registerClients([...namespace.sockets.values()].map((socket) => socket.data))
    const storedSockets = await store.selectProcessSockets(database, processId)
    isReconcileRequired = false
    for (const { id } of storedSockets) {
      if (!namespace.sockets.has(id)) await unregisterSocket(id)
    }
  }

  async function sendHeartbeat() {
    if (!(await store.renewLease(database, processId))) {
      isReconcileRequired = true
      await store.insertLease(database, processId)
    }
    if (isReconcileRequired) await reconcileSockets()
    // A killed process may have committed changes without forwarding their events.
    const expiredLeases = await store.deleteExpiredLeases(database)
    if (expiredLeases.length > 0) onMessagesLost()
  }

  async function stop() {
    isStopped = true
    await store
      .deleteLease(database, processId)
      .catch((error) => logger.warn({ err: error }, 'Deleting the process lease failed'))
  }

  await store.insertLease(database, processId)

  return {
    registerClients,
    unregisterSocket,
    sendHeartbeat,
    stop,
    /** Listeners run in registration order, after the clients' socket rows are committed. */
    onClientsConnected: (listener) => connectListeners.push(listener),
  }
}
