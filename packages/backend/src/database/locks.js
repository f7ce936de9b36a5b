// Transaction-scoped advisory locks. The order is pairing, member, pair, then row locks.
import { createPairId } from '@demitasse/core'

export async function lockKey(transaction, key) {
  await transaction.queryRows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key])
}

/**
 * Serializes the pairing of one pool or event, and returns the database time after the wait.
 * Different keys pair concurrently.
 */
export async function lockPairing(transaction, key) {
  const { now } = await transaction.queryRow(
    `SELECT pg_advisory_xact_lock_shared(hashtextextended('pairing', 0)),
       pg_advisory_xact_lock(hashtextextended($1, 0)),
       clock_timestamp() AS now`,
    [key],
  )
  return now.getTime()
}

/** Excludes every `lockPairing` holder, so that no pair is made from eligibility read earlier. */
export function lockAllPairing(transaction) {
  return lockKey(transaction, 'pairing')
}

/** Excludes every `lockPair` holder that involves the member. */
export function lockMember(transaction, userId) {
  return lockKey(transaction, `member:${userId}`)
}

/** Serializes the requests, messages, blocks and reports between two members. */
export async function lockPair(transaction, firstUserId, secondUserId) {
  await transaction.queryRows(
    `SELECT pg_advisory_xact_lock_shared(hashtextextended($1, 0)),
       pg_advisory_xact_lock_shared(hashtextextended($2, 0)),
       pg_advisory_xact_lock(hashtextextended($3, 0))`,
    [
      `member:${firstUserId}`,
      `member:${secondUserId}`,
      `pair:${createPairId(firstUserId, secondUserId)}`,
    ],
  )
}
