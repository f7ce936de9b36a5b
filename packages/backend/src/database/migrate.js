import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'

/** Applies pending migrations. Processes that start together wait for each other. */
export async function migrateDatabase({ databaseUrl, logger }) {
  // The runner also throws every error that it logs.
  const logDebug = (message) => logger.debug(message)
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    logger: { info: logDebug, warn: logDebug, error: logDebug },
  })
  for (const { name } of migrations) logger.info({ name }, 'Applied migration')
}
