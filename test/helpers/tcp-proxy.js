import { once } from 'node:events'
import net from 'node:net'

/** Forwards connections of `server` (a net or tls server) from `port` to `targetPort` on loopback. */
export async function startTcpProxy({
  port,
  targetPort,
  server = net.createServer(),
  event = 'connection',
}) {
  const sockets = new Set()
  let isDroppingTraffic = false

  function forwardTraffic(source, destination) {
    sockets.add(source)
    source.on('data', (chunk) => isDroppingTraffic || destination.write(chunk))
    source.on('error', () => source.destroy())
    source.on('close', () => isDroppingTraffic || destination.end())
  }

  server.on(event, (client) => {
    const upstream = net.connect(targetPort, '127.0.0.1')
    forwardTraffic(client, upstream)
    forwardTraffic(upstream, client)
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')

  return {
    /** Discards all bytes and close signals, like a network that died silently. */
    dropTraffic() {
      isDroppingTraffic = true
    },
    close() {
      for (const socket of sockets) socket.destroy()
      server.close()
    },
  }
}
