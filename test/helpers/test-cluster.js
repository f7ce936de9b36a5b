// Server processes that share one throw-away database and can be killed and restarted.
import { createMemoryMailer } from '../../dev/lib/memory-mailer.js'
import { forkServer, readMemoryUsage, stopProcess } from './child-process.js'
import { createMemberFactory } from './member-factory.js'
import { reservePort } from './ports.js'
import { createTestDatabase } from './test-database.js'
import { waitUntil } from './wait-until.js'

const ENTRY_URL = new URL('server-process-entry.js', import.meta.url)

export async function startServerProcess(options) {
  const port = await reservePort()
  const mailer = createMemoryMailer()
  let child

  async function start() {
    child = await forkServer(ENTRY_URL, { ...options, port })
    child.on('message', ({ mail }) => mail && mailer.sendMail(mail))
  }

  async function readCode(email) {
    await waitUntil(() => mailer.messages.some((message) => message.to === email))
    return mailer.readCode(email)
  }

  await start()
  const endpoint = { url: `http://127.0.0.1:${port}`, readCode }
  return {
    ...endpoint,
    ...createMemberFactory(endpoint),
    start,
    stop: (signal) => stopProcess(child, signal),
    readMemoryUsage: () => readMemoryUsage(child),
  }
}

/** Starts two server processes that live as long as the `node:test` context. */
export async function setUpCluster(context, options) {
  const database = await createTestDatabase()
  const startProcess = () => startServerProcess({ ...options, databaseUrl: database.url })
  const servers = await Promise.all([startProcess(), startProcess()])
  context.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')))
    await database.drop()
  })
  return { database, servers }
}
