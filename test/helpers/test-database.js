import { randomBytes } from 'node:crypto'

import { createLogger, migrateDatabase } from '@demitasse/backend'
import pg from 'pg'

import { createDatabaseIfMissing, getDatabaseUrl, queryServer } from '../../dev/lib/database.js'

/** Creates a throw-away database, migrated unless `shouldMigrate` is false. */
export async function createTestDatabase({ shouldMigrate = true } = {}) {
  const name = `demitasse_test_${randomBytes(6).toString('hex')}`
  const url = getDatabaseUrl(name)
  await createDatabaseIfMissing(name)
  if (shouldMigrate) {
    await migrateDatabase({ databaseUrl: url, logger: createLogger({ level: 'error' }) })
  }

  const client = new pg.Client({ connectionString: url, pipeline: true })
  await client.connect()
  return {
    name,
    url,
    queryRows: async (text, values) => (await client.query(text, values)).rows,
    /** One statement, so that foreign keys are checked only when every table is empty. */
    async deleteAllRows() {
      const { rows } = await client.query(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
      )
      const deletions = rows.map(
        ({ tablename }) => `deleted_${tablename}_rows AS (DELETE FROM ${tablename})`,
      )
      await client.query(`WITH ${deletions} SELECT`)
    },
    async drop() {
      await client.end()
      await queryServer(`DROP DATABASE ${name} WITH (FORCE)`)
    },
  }
}
