// The one path for server events: emit to local sockets, then forward once to other processes.
import { createSendQueue } from './send-queue.js'

const FORWARD_EVENT = 'deliver'

export function createDelivery(io) {
  const enqueueSend = createSendQueue()
  const messagesByTransaction = new WeakMap()

  function sendToSocket(socket, { event, payload, shouldDisconnect }) {
    if (event) socket.emit(event, payload)
    if (shouldDisconnect) socket.disconnect()
  }

  /** Returns true if this process has a socket in the message's room. */
  function deliverLocally(message) {
    const namespace = io.of(message.namespace)
    const socketIds = namespace.adapter.rooms.get(message.room)
    if (!socketIds) return false
    for (const socketId of socketIds) {
      const socket = namespace.sockets.get(socketId)
      if (socket && socketId !== message.exceptSocketId) {
        enqueueSend(() => sendToSocket(socket, message))
      }
    }
    return true
  }

  function publishMessages(messages) {
    const forwardedMessages = []
    for (const message of messages) {
      const isDelivered = deliverLocally(message)
      if (!isDelivered || !message.isUnicast) forwardedMessages.push(message)
    }
    if (forwardedMessages.length > 0) io.serverSideEmit(FORWARD_EVENT, forwardedMessages)
  }

  function publishOnCommit(transaction, messages) {
    if (!messagesByTransaction.has(transaction)) {
      const batches = []
      messagesByTransaction.set(transaction, batches)
      // setImmediate lets the acknowledgements of the transaction's requests go out first.
      transaction.onCommit(() => setImmediate(publishMessages, batches.flat()))
    }
    messagesByTransaction.get(transaction).push(messages)
  }

  io.on(FORWARD_EVENT, (messages) => messages.forEach(deliverLocally))

  return { enqueueSend, publishMessages, publishOnCommit }
}
