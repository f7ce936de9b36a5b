// Stops `npm test` with one line if PostgreSQL or Chromium cannot be used.
import { getChromiumOptions } from '../dev/lib/chromium.js'
import { exitOnSetupError } from '../dev/lib/setup-error.js'
import { createTestDatabase } from './helpers/test-database.js'

try {
  getChromiumOptions()
  const database = await createTestDatabase({ shouldMigrate: false })
  await database.drop()
} catch (error) {
  exitOnSetupError(error)
}
