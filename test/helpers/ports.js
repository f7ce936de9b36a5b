import { randomInt } from 'node:crypto'

import getPort, { portNumbers } from 'get-port'

/** Returns a free port below the ephemeral range, so no client socket takes it during a restart. */
export function findFreePort() {
  const firstPort = randomInt(11_000, 31_000)
  return getPort({ host: '127.0.0.1', port: portNumbers(firstPort, firstPort + 500) })
}
