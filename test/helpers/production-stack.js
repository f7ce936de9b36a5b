// The production entry point behind a TLS front, with an SMTP server that requires TLS.
import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { text as readText } from 'node:stream/consumers'
import tls from 'node:tls'
import { fileURLToPath } from 'node:url'

import selfsigned from 'selfsigned'
import { SMTPServer } from 'smtp-server'

import { createMemoryMailer } from '../../dev/lib/memory-mailer.js'
import { stopProcess } from './child-process.js'
import { createMemberFactory } from './member-factory.js'
import { reservePort } from './ports.js'
import { startTcpProxy } from './tcp-proxy.js'
import { createTestDatabase } from './test-database.js'
import { waitUntil } from './wait-until.js'

export const PRODUCTION_ENTRY = fileURLToPath(
  new URL('../../packages/backend/src/main.js', import.meta.url),
)

async function startSmtpServer({ credentials, mailer, port }) {
  const server = new SMTPServer({
    ...credentials,
    secure: true,
    authOptional: true,
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      await mailer.sendMail({
        to: session.envelope.rcptTo[0].address,
        text: await readText(stream),
      })
      callback()
    },
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return server
}

/** `publicUrl` is the TLS front, and `url` reaches the server directly. */
export async function startProductionStack(environment) {
  const database = await createTestDatabase({ shouldMigrate: false })
  const [port, tlsPort, smtpPort, unusedTurnPort] = await Promise.all([1, 2, 3, 4].map(reservePort))
  const { cert, private: key } = await selfsigned.generate(
    [{ name: 'commonName', value: 'localhost' }],
    { algorithm: 'sha256' },
  )
  const directory = await mkdtemp(join(tmpdir(), 'demitasse-'))
  await writeFile(join(directory, 'ca.pem'), cert)

  const mailer = createMemoryMailer()
  const smtpServer = await startSmtpServer({ credentials: { cert, key }, mailer, port: smtpPort })
  const tlsFront = await startTcpProxy({
    port: tlsPort,
    targetPort: port,
    server: tls.createServer({ cert, key }),
    event: 'secureConnection',
  })
  const publicUrl = `https://localhost:${tlsPort}`

  const child = spawn(process.execPath, [PRODUCTION_ENTRY], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      NODE_EXTRA_CA_CERTS: join(directory, 'ca.pem'),
      DATABASE_URL: database.url,
      PUBLIC_URL: publicUrl,
      PORT: port,
      SERVER_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: `smtps://localhost:${smtpPort}`,
      MAIL_FROM: 'Demitasse <hello@example.com>',
      TURN_URLS: `turn:127.0.0.1:${unusedTurnPort}`,
      TURN_SECRET: 'unused',
      ...environment,
    },
  })
  const logLines = []
  createInterface(child.stdout).on('line', (line) => logLines.push(line))
  await waitUntil(() => logLines.some((line) => line.includes('Server listening')), 60_000)

  const endpoint = { url: `http://127.0.0.1:${port}`, readCode: mailer.readCode }
  return {
    ...endpoint,
    ...createMemberFactory(endpoint),
    publicUrl,
    logLines,
    stopServer: () => stopProcess(child),
    async close() {
      tlsFront.close()
      await stopProcess(child)
      smtpServer.close()
      await Promise.all([database.drop(), rm(directory, { recursive: true })])
    },
  }
}
