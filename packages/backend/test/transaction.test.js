import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'

import { createTestDatabase } from '../../../test/helpers/test-database.js'
import { createDatabase } from '../src/database/index.js'
import { createLogger } from '../src/logger.js'

const testDatabase = await createTestDatabase()
await testDatabase.queryRows('CREATE TABLE items (id integer PRIMARY KEY)')
const database = createDatabase({
  databaseUrl: testDatabase.url,
  logger: createLogger({ level: 'error' }),
})

const insertItem = (client, id) => client.queryRows('INSERT INTO items VALUES ($1)', [id])
const selectItems = () => database.queryRows('SELECT id FROM items')

beforeEach(testDatabase.deleteAllRows)
after(async () => {
  await database.close()
  await testDatabase.drop()
})

test('a conflict in the round trip of COMMIT rolls back and retries', async () => {
  let attemptCount = 0

  await database.runTransaction((transaction) => {
    attemptCount++
    return Promise.all([
      insertItem(transaction, attemptCount),
      transaction.queryRows("SELECT raise_conflict('Injected') WHERE $1 = 1", [attemptCount]),
      transaction.commitStatements(),
    ])
  })

  assert.deepEqual(await selectItems(), [{ id: 2 }])
})

test('a statement after a failed one reports the first error', async () => {
  const result = database.runTransaction(async (transaction) => {
    await Promise.allSettled([transaction.queryRows('SELECT 1 / 0')])
    await insertItem(transaction, 1)
  })
  await assert.rejects(result, /division by zero/)
})

test('a statement after COMMIT is refused', async () => {
  const result = database.runTransaction(async (transaction) => {
    await transaction.commitStatements()
    await insertItem(transaction, 1)
  })
  await assert.rejects(result, /after COMMIT/)
})
