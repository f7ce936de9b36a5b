import { randomBytes } from 'node:crypto'

import { createLogger, migrateDatabase } from '@demitasse/backend'
import pg from 'pg'

import { createDatabaseIfMissing, getDatabaseUrl, queryServer } from '../../dev/lib/database.js'

/** Creates a throw-away database, migrated unless `shouldMigrate` is false. */
export async function createTestDatabase({ shouldMigrate = true } = {}) {
  const name = `demitasse_test_${randomBytes(6).toString('hex')}`
  const url = getDatabaseUrl(name)
  await createDatabaseIfMissing(name)
  if (shouldMigrate)
    await migrateDatabase({ databaseUrl: url, logger: createLogger({ level: 'error' }) })

  const client = new pg.Client({ connectionString: url, pipeline: true })
  await client.connect()
  return {
    name,
    url,
    queryRows: async (text, values) => (await client.query(text, values)).rows,
    async drop() {
      await client.end()
      await queryServer(`DROP DATABASE ${name} WITH (FORCE)`)
    },
  }
}
