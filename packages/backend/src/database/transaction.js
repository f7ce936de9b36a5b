// One attempt at a transaction on a pipelined connection.
import { createClient, throwDatabaseError } from './client.js'

function createTransaction(connection, onCommit) {
  let firstError
  let commitPromise

  // After one statement fails, the rest of its round trip reports only "transaction is aborted".
  function throwFirstError(error) {
    firstError ??= error
    throw firstError
  }

  const client = createClient((statement) => {
    if (commitPromise) throw new Error(`Statement issued after COMMIT: ${statement.text}`)
    return connection.query(statement).catch(throwFirstError)
  })

  /** Optional. Called together with the last statements, it shares their round trip. */
  function commitStatements() {
    commitPromise ??= client.queryRows('COMMIT')
    return commitPromise
  }

  return { ...client, commitStatements, onCommit }
}

export async function attemptTransaction(pool, runStatements) {
  const connection = await pool.connect().catch(throwDatabaseError)
  const commitCallbacks = []
  const transaction = createTransaction(connection, (callback) => commitCallbacks.push(callback))
  let result
  let rollbackError
  try {
    // Not awaited, to share the first round trip. If it fails, so does every later statement.
    transaction.queryRows('BEGIN').catch(() => {})
    result = await runStatements(transaction)
    await transaction.commitStatements()
  } catch (error) {
    await connection.query('ROLLBACK').catch((reason) => (rollbackError = reason))
    throw error
  } finally {
    connection.release(rollbackError)
  }
  for (const callback of commitCallbacks) callback()
  return result
}
