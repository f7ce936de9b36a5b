// Runs a test server as a child process. Mail, readiness and memory use travel over IPC.
import { createLogger, startServer } from '@demitasse/backend'
import closeWithGrace from 'close-with-grace'

import { buildServerDependencies } from './server-dependencies.js'
import { announceReady } from './child-process.js'

const { logLevel = 'silent', ...options } = JSON.parse(process.argv[2])
const server = await startServer({
  ...buildServerDependencies(options),
  logger: createLogger({ level: logLevel }),
  mailer: { sendMail: (mail) => new Promise((resolve) => process.send({ mail }, resolve)) },
})

// As in production, a shutdown that takes over 10 seconds exits with code 1.
closeWithGrace(async () => server.close())
announceReady()
