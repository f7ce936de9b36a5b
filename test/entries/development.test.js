import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { test } from 'node:test'

import { reservePort } from '../helpers/ports.js'
import { countRows } from '../helpers/queries.js'
import { createTestDatabase } from '../helpers/test-database.js'

async function runDevelopmentEntry(databaseUrl) {
  const env = {
    DATABASE_URL: databaseUrl,
    DEV_API_PORT: await reservePort(),
    DEV_WEB_PORT: await reservePort(),
    DEV_INBOX_PORT: await reservePort(),
  }
  return spawnSync(process.execPath, ['dev/main.js'], { env, encoding: 'utf8', timeout: 60_000 })
}

test('an unreachable database gets one line that says what to set', async () => {
  const { status, stderr } = await runDevelopmentEntry(
    `postgres://user@127.0.0.1:${await reservePort()}/demitasse`,
  )
  assert.equal(status, 1)
  assert.match(stderr, /^Cannot use PostgreSQL .* Set DATABASE_URL.*\n$/)
})

test('a populated database that it did not seed is refused and left unchanged', async (context) => {
  const database = await createTestDatabase({ shouldMigrate: false })
  context.after(database.drop)
  await database.queryRows('CREATE TABLE invoices AS SELECT 1 AS id')

  const { status, stderr } = await runDevelopmentEntry(database.url)

  assert.equal(status, 1)
  assert.match(stderr, /did not create/)
  assert.equal(await countRows(database, "pg_tables WHERE schemaname = 'public'"), 1)
})
