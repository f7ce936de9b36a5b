// The real, assembled server in the test's own process, on an emptied test database.
import { createLogger, startServer } from '@demitasse/backend'

import { createMemoryMailer } from '../../dev/lib/memory-mailer.js'
import { createMemberFactory } from './member-factory.js'
import { reservePort } from './ports.js'
import { buildServerDependencies } from './server-dependencies.js'

const ERROR_LEVEL = 50

export async function startTestServer(database, { pushChannel, ...options } = {}) {
  await database.deleteAllRows()
  const port = await reservePort()
  const mailer = createMemoryMailer()
  const logLines = []
  const dependencies = {
    ...buildServerDependencies({ ...options, databaseUrl: database.url, port }),
    logger: createLogger({ destination: { write: (line) => logLines.push(line) } }),
    mailer,
    pushChannel,
  }
  let server = await startServer(dependencies)
  const endpoint = { url: `http://127.0.0.1:${port}`, readCode: mailer.readCode }

  return {
    ...endpoint,
    ...createMemberFactory(endpoint),
    port,
    mailer,
    logLines,
    queryRows: database.queryRows,
    listErrorLogs: () => logLines.filter((line) => JSON.parse(line).level >= ERROR_LEVEL),
    async restart() {
      await server.close()
      server = await startServer(dependencies)
    },
    close: () => server.close(),
  }
}
