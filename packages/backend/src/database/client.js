// Runs SQL as prepared statements.
import { ApiError } from '@demitasse/protocol'
import pg from 'pg'

// SQLSTATE: connection exception, insufficient resources, operator intervention, not accepting.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57|55000)/

const statementNames = new Map()

function getStatementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`)
  return statementNames.get(text)
}

export function throwDatabaseError(error) {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_CODE_PATTERN.test(error.code)) throw error
  throw Object.assign(new ApiError('service_unavailable'), { cause: error })
}

/** `runStatement` takes and returns what `pg`'s `query` does. */
export function createClient(runStatement) {
  async function queryRows(text, values) {
    const statement = { name: getStatementName(text), text, values }
    const { rows } = await runStatement(statement).catch(throwDatabaseError)
    return rows
  }
  async function queryRow(text, values) {
    const [row] = await queryRows(text, values)
    return row ?? null
  }
  return { queryRows, queryRow }
}
