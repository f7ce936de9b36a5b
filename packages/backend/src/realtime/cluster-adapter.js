// The Socket.IO adapter that links server processes through LISTEN/NOTIFY.
import { createAdapter } from '@socket.io/postgres-adapter'

import { createPool } from '../database/index.js'

// The adapter waits 1 to 3 seconds before it listens again.
const LISTENER_RECONNECT_MS = 3500

/** Calls `onMessagesLost` once the adapter has had time to replace a lost connection. */
export function createClusterAdapter({ databaseUrl, logger, onMessagesLost }) {
  // One connection listens and one publishes, which keeps this process's messages in order.
  const pool = createPool({ databaseUrl, logger, max: 2 })
  const acquiredConnections = new Set()
  let isListenerLost = false
  let recoveryTimer

  function scheduleRecovery() {
    recoveryTimer ??= setTimeout(() => {
      recoveryTimer = undefined
      onMessagesLost()
    }, LISTENER_RECONNECT_MS).unref()
  }

  pool.on('acquire', (connection) => acquiredConnections.add(connection))
  pool.on('release', (error, connection) => acquiredConnections.delete(connection))
  pool.on('connect', (connection) => {
    if (isListenerLost) scheduleRecovery()
    isListenerLost = false
    connection.on('end', () => {
      if (!acquiredConnections.has(connection)) return
      // The adapter never releases a lost listener, which would exhaust the pool.
      connection.release(true)
      isListenerLost = true
    })
  })

  const adapter = createAdapter(pool, {
    // NOTIFY rejects payloads of 8,000 bytes, which the adapter's default threshold admits.
    payloadThreshold: 7000,
    errorHandler(error) {
      if (!pool.ending) logger.warn({ err: error }, 'Cluster message failed')
    },
  })

  async function close() {
    clearTimeout(recoveryTimer)
    await pool.end()
  }

  return { adapter, close }
}
