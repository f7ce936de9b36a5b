/**
 * Returns a function that destroys every open connection of `httpServer`. Node's own
 * `closeAllConnections` skips WebSockets, whose dead peers would hold up a shutdown.
 */
export function trackConnections(httpServer) {
  const sockets = new Set()
  httpServer.on('connection', (socket) => {
    sockets.add(socket)
    socket.on('close', () => sockets.delete(socket))
  })
  return function destroyConnections() {
    for (const socket of sockets) socket.destroy()
  }
}
