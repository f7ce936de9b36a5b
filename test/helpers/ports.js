// Ports for servers that bind later, or again after a restart, while other test processes run.
import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import net from 'node:net'

import getPort from 'get-port'

const HOST = '127.0.0.1'

// Server ports and their lock ports both lie below the ephemeral range that client sockets use.
const FIRST_PORT = 11_000
const PORT_COUNT = 10_000

/** Binds the lock port of `port` until this process exits. Returns false if it is already bound. */
async function acquirePortLock(port) {
  try {
    await once(
      net
        .createServer()
        .unref()
        .listen(port + PORT_COUNT, HOST),
      'listening',
    )
    return true
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false
    throw error
  }
}

/** Returns a free port that no other call, in any process, returns while this process runs. */
export async function reservePort() {
  const port = FIRST_PORT + randomInt(PORT_COUNT)
  const isReserved = (await acquirePortLock(port)) && (await getPort({ host: HOST, port })) === port
  return isReserved ? port : reservePort()
}
