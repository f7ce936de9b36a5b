// SQL for calls, credits and feedback. Each state change is conditional, so it happens once.
import { DEADLINE_BATCH_SIZE } from '../sweep.js'

const CALL_COLUMNS = `id, user_a AS "userA", user_b AS "userB", event_id AS "eventId", state, epoch,
  joined_user_ids AS "joinedUserIds", connected_user_ids AS "connectedUserIds",
  started_at AS "startedAt", ends_at AS "endsAt",
  date_part('epoch', due_at - clock_timestamp()) * 1000 AS "remainingMs"`

const CLOSED_CALL_COLUMNS = `id, user_a AS "userA", user_b AS "userB", state,
  to_json(joined_user_ids) AS "joinedUserIds"`

export const NEXT_DEADLINE_SQL = 'SELECT min(due_at) FROM calls'

export function insertCalls(
  client,
  calls,
  { chapterId, eventId, round, createdAt, connectDeadline },
) {
  return client.queryRows(
    `INSERT INTO calls (id, user_a, user_b, is_good_fit, chapter_id, event_id, round, created_at, due_at)
     SELECT id, "userA", "userB", "isGoodFit", $2, $3, $4, $5, $6
     FROM json_to_recordset($1) AS input(id uuid, "userA" uuid, "userB" uuid, "isGoodFit" boolean)`,
    [JSON.stringify(calls), chapterId, eventId, round, createdAt, connectDeadline],
  )
}

/** Returns null unless `userId` is a participant. */
export function selectOwnCall(client, { callId, userId }) {
  return client.queryRow(
    `SELECT id, state, due_at IS NOT NULL AS "isRoomOpen",
       state = 'ended' OR ends_at <= clock_timestamp() AS "isOver",
       CASE WHEN user_a = $2 THEN user_b ELSE user_a END AS "partnerId"
     FROM calls WHERE id = $1 AND $2 IN (user_a, user_b)`,
    [callId, userId],
  )
}

/** Records that the seat needs a new peer connection. `epoch` advances once both have joined. */
export function markSeatJoined(client, { callId, userId }) {
  return client.queryRow(
    `UPDATE calls
     SET joined_user_ids = array_append(array_remove(joined_user_ids, $2), $2),
       connected_user_ids = array_remove(connected_user_ids, $2),
       epoch = CASE WHEN array_remove(joined_user_ids, $2) = '{}' THEN 0 ELSE epoch + 1 END
     WHERE id = $1 AND state IN ('pending', 'live')
     RETURNING ${CALL_COLUMNS}`,
    [callId, userId],
  )
}

export function markSeatConnected(client, { callId, userId }) {
  return client.queryRow(
    `UPDATE calls SET connected_user_ids = array_append(array_remove(connected_user_ids, $2), $2)
     WHERE id = $1 AND state = 'pending' AND due_at > clock_timestamp()
     RETURNING ${CALL_COLUMNS}`,
    [callId, userId],
  )
}

export function selectOpenCall(client, callId) {
  return client.queryRow(
    `SELECT ${CALL_COLUMNS} FROM calls WHERE id = $1 AND state IN ('pending', 'live')`,
    [callId],
  )
}

export function lockParticipants(transaction, userIds) {
  return transaction.queryRows(
    'SELECT status, credits FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds],
  )
}

export function chargeCredits(transaction, callId, userIds) {
  return transaction.queryRows(
    `WITH charged AS (UPDATE users SET credits = credits - 1 WHERE id = ANY($2) RETURNING id)
     INSERT INTO credit_ledger (user_id, call_id) SELECT id, $1 FROM charged`,
    [callId, userIds],
  )
}

export function markCallLive(transaction, callId, durationMs) {
  return transaction.queryRow(
    `UPDATE calls
     SET state = 'live', started_at = statement_timestamp(),
       ends_at = statement_timestamp() + $2 * interval '1 millisecond',
       due_at = statement_timestamp() + $2 * interval '1 millisecond'
     WHERE id = $1
     RETURNING ${CALL_COLUMNS}`,
    [callId, durationMs],
  )
}

/** Ends or fails a call and closes its room. `leavingUserId` no longer counts as joined. */
export function closeCall(transaction, callId, leavingUserId) {
  return transaction.queryRow(
    `UPDATE calls
     SET state = CASE state WHEN 'live' THEN 'ended' ELSE 'failed' END,
       ended_at = clock_timestamp(), due_at = NULL,
       joined_user_ids = array_remove(joined_user_ids, $2)
     WHERE id = $1 AND state IN ('pending', 'live')
     RETURNING ${CLOSED_CALL_COLUMNS}`,
    [callId, leavingUserId],
  )
}

export function closeDueCalls(transaction, roomCloseDelayMs) {
  return transaction.queryRows(
    `UPDATE calls
     SET state = CASE state WHEN 'live' THEN 'ended' ELSE 'failed' END,
       ended_at = clock_timestamp(), due_at = ends_at + $1 * interval '1 millisecond'
     WHERE id = ANY(ARRAY(
       SELECT id FROM calls WHERE due_at <= now() AND state IN ('pending', 'live')
       ORDER BY due_at LIMIT ${DEADLINE_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
     ))
     RETURNING ${CLOSED_CALL_COLUMNS}`,
    [roomCloseDelayMs],
  )
}

export function closeDueRooms(client) {
  return client.queryRows(
    `UPDATE calls SET due_at = NULL WHERE due_at <= now() AND state = 'ended'
     RETURNING ${CLOSED_CALL_COLUMNS}`,
  )
}

export async function upsertFeedback(client, { callId, userId, rating, tags }) {
  await client.queryRows(
    `INSERT INTO feedback (call_id, from_user, rating, tags) VALUES ($1, $2, $3, $4)
     ON CONFLICT (call_id, from_user) DO UPDATE SET rating = $3, tags = $4`,
    [callId, userId, rating, tags],
  )
}
