// SQL for queue entries outside a pass.
import { DEADLINE_BATCH_SIZE } from '../sweep.js'

export const NEXT_DEADLINE_SQL = "SELECT min(due_at) FROM queue_entries WHERE state = 'waiting'"

/** A condition on `queue_entries`; `$1` is the chapter id or null. */
export const IS_WAITING_IN_POOL = "state = 'waiting' AND get_pool_id(chapter_id) = get_pool_id($1)"

/** The `queueEntryRecord` fields of `queue_entries`. */
export const ENTRY_COLUMNS = `queue_entries.user_id AS "userId", chapter_id AS "chapterId", state,
  enqueued_at AS "enqueuedAt", expires_at AS "expiresAt", prefer_fit_until AS "preferFitUntil"`

export function selectWaitingEntry(client, userId) {
  return client.queryRow(
    `SELECT id, ${ENTRY_COLUMNS}
     FROM activities JOIN queue_entries ON queue_entries.id = entry_id
     WHERE activities.user_id = $1 AND state = 'waiting'`,
    [userId],
  )
}

export function selectDuePools(client) {
  return client.queryRows(
    `SELECT DISTINCT chapter_id AS "chapterId" FROM queue_entries
     WHERE state = 'waiting' AND due_at <= now()`,
  )
}

/** Returns null if the entry is no longer waiting. */
export function cancelEntry(transaction, entryId) {
  return transaction.queryRow(
    `UPDATE queue_entries SET state = 'cancelled', closed_at = clock_timestamp(), due_at = NULL
     WHERE id = $1 AND state = 'waiting' RETURNING id`,
    [entryId],
  )
}

export function markEntryDue(transaction, entryId) {
  return transaction.queryRows(
    "UPDATE queue_entries SET due_at = enqueued_at WHERE id = $1 AND state = 'waiting'",
    [entryId],
  )
}

export function expireDueEntries(transaction, chapterId) {
  return transaction.queryRows(
    `UPDATE queue_entries SET state = 'expired', closed_at = clock_timestamp(), due_at = NULL
     WHERE id = ANY(ARRAY(
       SELECT id FROM queue_entries
       WHERE ${IS_WAITING_IN_POOL} AND due_at <= now() AND expires_at <= now()
       LIMIT ${DEADLINE_BATCH_SIZE}
     ))
     RETURNING id, user_id AS "userId"`,
    [chapterId],
  )
}
