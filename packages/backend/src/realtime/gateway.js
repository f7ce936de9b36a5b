// Authentication, rate limiting, validation and acknowledgements for one Socket.IO namespace.
import { ApiError, parseInput } from '@demitasse/protocol'

import { resolveApiError } from '../errors.js'
import { createLocalLimiter } from '../rate-limits.js'

/**
 * `authenticateSocket(handshake)` returns the `client` object that every handler receives.
 * A socket's `onConnect`, events and `onDisconnect` run one at a time, in arrival order.
 */
export function createGateway({ namespace, eventDefinitions, rateLimits, logger, ...lifecycle }) {
  const eventLimiter = createLocalLimiter(rateLimits.eventsPerSocket)
  const handlers = new Map()
  const lastTasks = new Map()

  function enqueueTask(socket, runTask) {
    const task = lastTasks.has(socket) ? lastTasks.get(socket).then(runTask, runTask) : runTask()
    const releaseTask = () => lastTasks.get(socket) === task && lastTasks.delete(socket)
    lastTasks.set(socket, task)
    task.then(releaseTask, releaseTask)
    return task
  }

  async function handleEvent(socket, name, payload) {
    try {
      await eventLimiter.consumePoint(socket.id)
      if (!handlers.has(name)) throw new ApiError('invalid_input')
      const input = parseInput(eventDefinitions[name].payload, payload ?? {})
      return (await enqueueTask(socket, async () => handlers.get(name)(socket.data, input))) ?? {}
    } catch (error) {
      return resolveApiError(error, logger).toResponse()
    }
  }

  namespace.use(async (socket, next) => {
    try {
      socket.data = {
        ...(await lifecycle.authenticateSocket(socket.handshake)),
        socketId: socket.id,
      }
      next()
    } catch (error) {
      const apiError = resolveApiError(error, logger)
      next(Object.assign(apiError, { data: apiError.toResponse() }))
    }
  })

  namespace.on('connection', (socket) => {
    enqueueTask(socket, () => lifecycle.onConnect(socket)).catch((error) => {
      logger.warn({ err: error }, 'Socket setup failed')
      // Unlike `disconnect`, closing the transport makes the client reconnect.
      socket.conn.close()
    })
    socket.onAny(async (name, ...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null
      const response = await handleEvent(socket, name, args[0])
      acknowledge?.(response)
    })
    if (lifecycle.onDisconnect) {
      socket.on('disconnect', () => enqueueTask(socket, () => lifecycle.onDisconnect(socket)))
    }
  })

  return {
    /** `eventHandlers` maps event names to functions of `(client, payload)`. */
    addEvents(eventHandlers) {
      for (const [name, handler] of Object.entries(eventHandlers)) handlers.set(name, handler)
    },
    waitForTasks: () => Promise.allSettled(lastTasks.values()),
  }
}
