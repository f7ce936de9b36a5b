// For `node:test` files: a server per test, on one database per file that is emptied in between.
import { after } from 'node:test'

import { createTestDatabase } from './test-database.js'
import { startTestServer } from './test-server.js'

const database = await createTestDatabase()
after(database.drop)

export async function setUpServer(context, options) {
  const server = await startTestServer(database, options)
  context.after(async () => {
    for (const line of server.listErrorLogs()) context.diagnostic(line)
    await server.close()
  })
  return server
}
