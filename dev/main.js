// The development entry point: database, demo data, server, mail inbox and Metro.
import { spawn } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

import { createLogger, startServer } from '@demitasse/backend'
import { TIMINGS } from '@demitasse/core'
import getPort from 'get-port'

import { DEMO_MEMBERS } from './demo-members.js'
import { getDatabaseUrl } from './lib/database.js'
import { prepareDevelopmentDatabase } from './lib/development-database.js'
import { getDirectRtcConfiguration } from './lib/direct-connections.js'
import { startInboxServer } from './lib/inbox-server.js'
import { createMemoryMailer, extractCode } from './lib/memory-mailer.js'
import { API_PORT, API_URL, INBOX_PORT, INBOX_URL, WEB_PORT, WEB_URL } from './lib/ports.js'
import { exitOnSetupError, SetupError } from './lib/setup-error.js'
import { seedDemoData } from './seed.js'

async function requireFreePorts(portsByVariable) {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    if ((await getPort({ port, host: 'localhost' })) !== port) {
      throw new SetupError(`Port ${port} is in use. Stop what uses it, or set ${variable}.`)
    }
  }
}

async function startBackend() {
  await requireFreePorts({
    DEV_API_PORT: API_PORT,
    DEV_WEB_PORT: WEB_PORT,
    DEV_INBOX_PORT: INBOX_PORT,
  })
  const databaseUrl = getDatabaseUrl()
  const logger = createLogger({ level: 'warn' })
  const seedOnce = await prepareDevelopmentDatabase({ databaseUrl, logger })

  const mailer = createMemoryMailer()
  const server = await startServer({
    settings: {
      databaseUrl,
      publicUrl: API_URL,
      host: '127.0.0.1',
      port: API_PORT,
      serverSecret: 'development-only',
    },
    logger,
    mailer,
    timings: TIMINGS,
    getRtcConfiguration: getDirectRtcConfiguration,
    webClient: { url: WEB_URL },
  })
  await seedOnce((client) => seedDemoData({ url: API_URL, readCode: mailer.readCode }, client))

  mailer.messages.length = 0
  mailer.events.on('mail', ({ to, text }) => console.log(`Code for ${to}: ${extractCode(text)}`))
  await startInboxServer({ mailer, port: INBOX_PORT })
  return server
}

function startMetro() {
  const cliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'))
  return spawn(process.execPath, [cliPath, 'start', '--localhost', '--port', WEB_PORT], {
    cwd: new URL('app', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_METRO_LAZY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  })
}

async function waitForMetro() {
  while (!(await fetch(`${WEB_URL}/status`).catch(() => null))) await sleep(250)
}

const server = await startBackend().catch(exitOnSetupError)
const metro = startMetro()

for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.on(event, () => metro.kill())
metro.on('exit', async (exitCode) => {
  await server.close()
  process.exit(exitCode ?? 0)
})

await waitForMetro()
console.log(`
Demitasse is running. The first page load builds the app, which can take a minute.

  App          ${WEB_URL}
  Mail inbox   ${INBOX_URL} (codes also appear here)
  API          ${API_URL}

Sign in with any address, or as a demo member:
${DEMO_MEMBERS.map(({ email, displayName }) => `  ${email.padEnd(18)}${displayName}`).join('\n')}

For a call, sign in as someone else in a private window, or run "npm run dev:partner".
Ctrl-C stops everything.
`)
