// Builds a server from what its entry point passes in, and wires the features together.
import { registerAccounts } from './accounts/index.js'
import { createAuthenticator, registerAuth } from './auth/index.js'
import { registerAvailability } from './availability/index.js'
import { registerCalls } from './calls/index.js'
import { registerChapters } from './chapters/index.js'
import { registerChat } from './chat/index.js'
import { registerConnections } from './connections/index.js'
import { createDatabase } from './database/index.js'
import { registerDevices } from './devices/index.js'
import { registerEvents } from './events/index.js'
import { createHttpApp, createRouter, serveStaticFiles, trackConnections } from './http/index.js'
import { registerMedia } from './media/index.js'
import { registerNotifications } from './notifications/index.js'
import { registerProfiles } from './profiles/index.js'
import { registerQueue } from './queue/index.js'
import { RATE_LIMITS } from './rate-limits.js'
import { startRealtime } from './realtime/index.js'
import { registerRetention } from './retention/index.js'
import { registerRooms } from './rooms/index.js'
import { registerSafety } from './safety/index.js'
import { registerSupport } from './support/index.js'
import { createSweep } from './sweep.js'
import { registerSync } from './sync/index.js'
import { registerWatches } from './watches/index.js'

// How long shutdown waits for requests in progress and for sockets to close.
const DRAIN_TIMEOUT_MS = 5000

function registerFeatures(context) {
  const devices = registerDevices(context)
  const notifications = registerNotifications(context, { devices })
  const chapters = registerChapters(context, { notifications })
  const calls = registerCalls(context, { devices, notifications })
  const queue = registerQueue(context, { calls, chapters })
  const events = registerEvents(context, { calls, chapters, notifications })

  registerAccounts(context, { calls, chapters, events, queue })
  registerAuth(context)
  registerAvailability(context)
  registerChat(context, { notifications })
  registerConnections(context, { notifications })
  registerMedia(context)
  registerProfiles(context)
  registerRetention(context)
  registerRooms(context, { calls })
  registerSafety(context, { calls, queue })
  registerSupport(context)
  registerSync(context, { calls, queue })
  registerWatches(context, { calls, devices })

  context.router.addRoutes({ getHealth: () => context.database.queryRow("SELECT 'ok' AS status") })
}

/**
 * @param {object} dependencies
 * @param {object} dependencies.settings `databaseUrl`, `publicUrl`, `host`, `port`, `serverSecret`
 *   and optionally `trustProxy`.
 * @param {object} dependencies.timings Durations, shaped like `TIMINGS`.
 * @param {object} dependencies.logger
 * @param {{sendMail: Function}} dependencies.mailer
 * @param {(callId: string) => RTCConfiguration} dependencies.getRtcConfiguration
 * @param {{url: string, directory?: string}} dependencies.webClient `directory` is served at /app.
 * @param {PushChannel} [dependencies.pushChannel]
 * @param {object} [dependencies.rateLimits] Defaults to `RATE_LIMITS`.
 */
export async function startServer(dependencies) {
  const { settings, logger } = dependencies
  const database = createDatabase({ databaseUrl: settings.databaseUrl, logger })
  const sweep = createSweep({ database, logger })
  const authenticateClient = createAuthenticator(database)
  const base = { rateLimits: RATE_LIMITS, ...dependencies, database, sweep, authenticateClient }

  const app = await createHttpApp(base)
  const destroyConnections = trackConnections(app.server)
  const realtime = await startRealtime({ ...base, httpServer: app.server })
  await serveStaticFiles(app, base)
  registerFeatures({ ...base, realtime, router: createRouter({ ...base, app }) })

  await app.listen({ host: settings.host, port: settings.port })
  sweep.start()

  return {
    async close() {
      const drainTimer = setTimeout(destroyConnections, DRAIN_TIMEOUT_MS)
      await sweep.stop()
      await realtime.close()
      await app.close()
      clearTimeout(drainTimer)
      await database.close()
    },
  }
}
