// Locates the PostgreSQL server that development, tests and benchmarks use.
import { config } from 'dotenv'
import pg from 'pg'

import { SetupError } from './setup-error.js'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/demitasse'

export function getDatabaseUrl(databaseName) {
  config({ path: new URL('../../.env', import.meta.url), quiet: true })
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL)
  if (!url) throw new SetupError(`Set DATABASE_URL to a URL like ${DEFAULT_DATABASE_URL}.`)
  if (databaseName) url.pathname = databaseName
  return url.href
}

/** Runs one statement on the server's maintenance database and returns its rows. */
export async function queryServer(text, values) {
  const connectionString = getDatabaseUrl('postgres')
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 })
  try {
    await client.connect()
    return (await client.query(text, values)).rows
  } catch (error) {
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Set DATABASE_URL, in the environment or .env, to a running server and a role that can create databases.',
    )
  } finally {
    await client.end()
  }
}

export async function createDatabaseIfMissing(databaseName) {
  const rows = await queryServer('SELECT FROM pg_database WHERE datname = $1', [databaseName])
  if (rows.length > 0) return
  await queryServer(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  )
}
