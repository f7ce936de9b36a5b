// Prepares the development database, and refuses one that belongs to anything else.
import { migrateDatabase } from '@demitasse/backend'
import pg from 'pg'

import { createDatabaseIfMissing } from './database.js'
import { SetupError } from './setup-error.js'

const MARKER_TABLE = 'development_seed'

async function claimDatabase(client) {
  const { rows } = await client.query(
    "SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
  )
  if (rows.some((row) => row.tablename === MARKER_TABLE)) return
  if (rows.length > 0) {
    throw new SetupError(
      `Database "${client.database}" has tables that "npm run dev" did not create. Set DATABASE_URL to a new or empty database.`,
    )
  }
  await client.query(`CREATE TABLE ${MARKER_TABLE} (seeded_at timestamptz NOT NULL)`)
}

/** Creates and migrates the database. Returns `seedOnce(seed)`, which calls `seed(client)` if needed. */
export async function prepareDevelopmentDatabase({ databaseUrl, logger }) {
  const client = new pg.Client({ connectionString: databaseUrl })
  await createDatabaseIfMissing(client.database)
  await client.connect()
  await claimDatabase(client)
  await migrateDatabase({ databaseUrl, logger })

  const isSeeded = (await client.query(`SELECT FROM ${MARKER_TABLE}`)).rowCount > 0
  // Discards whatever an interrupted seed left behind.
  if (!isSeeded) await client.query('TRUNCATE users CASCADE')

  return async function seedOnce(seed) {
    if (!isSeeded) {
      await seed(client)
      await client.query(`INSERT INTO ${MARKER_TABLE} VALUES (now())`)
    }
    await client.end()
  }
}
