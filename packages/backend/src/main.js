// The production entry point: reads settings, migrates, then serves.
import { existsSync } from 'node:fs'

import { TIMINGS } from '@demitasse/core'
import closeWithGrace from 'close-with-grace'

import { migrateDatabase } from './database/index.js'
import { ROOM_DIRECTORY, WEB_CLIENT_DIRECTORY } from './http/index.js'
import { createLogger } from './logger.js'
import { startServer } from './server.js'
import { parseSettings } from './settings.js'
import { createSmtpMailer } from './smtp-mailer.js'
import { createRelayConfigurationProvider } from './turn-credentials.js'

const logger = createLogger()

try {
  const settings = parseSettings(process.env)
  logger.level = settings.logLevel
  for (const directory of [ROOM_DIRECTORY, WEB_CLIENT_DIRECTORY]) {
    if (!existsSync(directory)) throw new Error(`${directory} is missing; run "npm run build"`)
  }
  await migrateDatabase({ databaseUrl: settings.databaseUrl, logger }).catch((error) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`)
  })
  const server = await startServer({
    settings,
    logger,
    timings: TIMINGS,
    mailer: createSmtpMailer(settings),
    getRtcConfiguration: createRelayConfigurationProvider(settings),
    webClient: { url: `${settings.publicUrl}/app`, directory: WEB_CLIENT_DIRECTORY },
  })
  closeWithGrace({ logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Shutting down after an uncaught error')
    else logger.info({ signal }, 'Shutting down')
    await server.close()
  })
} catch (error) {
  logger.fatal(`Start-up failed: ${error.message}`)
  process.exit(1)
}
