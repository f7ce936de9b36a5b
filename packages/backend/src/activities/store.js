// SQL for activities. A `socketClient` is `{userId, sessionId, instanceId, socketId}`.
const SELECT_ACTIVITY = `SELECT is_busy AS "isBusy", entry_id AS "entryId", call_id AS "callId",
    event_id AS "eventId", socket_id AS "socketId"
  FROM activities WHERE user_id = $1`

export function selectActivity(client, userId) {
  return client.queryRow(SELECT_ACTIVITY, [userId])
}

export function lockActivity(transaction, userId) {
  return transaction.queryRow(`${SELECT_ACTIVITY} FOR UPDATE`, [userId])
}

/** Each item is a `socketClient` with `entryId` or `callId`. A busy member causes a retry. */
export async function startActivities(transaction, activities) {
  if (activities.length === 0) return
  await transaction.queryRows(
    `WITH started AS (
       INSERT INTO activities (user_id, is_busy, entry_id, call_id, session_id, instance_id, socket_id)
       SELECT "userId", true, "entryId", "callId", "sessionId", "instanceId", "socketId"
       FROM json_to_recordset($1) AS input("userId" uuid, "entryId" uuid, "callId" uuid,
         "sessionId" uuid, "instanceId" text, "socketId" text)
       ON CONFLICT (user_id) DO UPDATE
       SET is_busy = true, entry_id = excluded.entry_id, call_id = excluded.call_id,
         event_id = NULL, session_id = excluded.session_id, instance_id = excluded.instance_id,
         socket_id = excluded.socket_id
       WHERE NOT activities.is_busy
       RETURNING 1
     )
     SELECT raise_conflict('A joining member is already busy') FROM started HAVING count(*) < $2`,
    [JSON.stringify(activities), activities.length],
  )
}

/** Moves members (`{userId, callId}`) into calls and returns their `{userId, socketId}`. */
export async function assignCalls(transaction, assignments) {
  if (assignments.length === 0) return []
  return transaction.queryRows(
    `UPDATE activities SET is_busy = true, entry_id = NULL, call_id = "callId"
     FROM json_to_recordset($1) AS input("userId" uuid, "callId" uuid)
     WHERE user_id = "userId"
     RETURNING "userId", socket_id AS "socketId"`,
    [JSON.stringify(assignments)],
  )
}

/** Returns `{userId, socketId}` for every open socket of these members. */
export async function finishActivities(transaction, userIds) {
  if (userIds.length === 0) return []
  return transaction.queryRows(
    `WITH finished AS (UPDATE activities SET is_busy = false WHERE user_id = ANY($1))
     SELECT user_id AS "userId", id AS "socketId" FROM connected_sockets WHERE user_id = ANY($1)`,
    [userIds],
  )
}

export async function dismissOutcome(client, userId) {
  await client.queryRows(
    'UPDATE activities SET entry_id = NULL, call_id = NULL WHERE user_id = $1 AND NOT is_busy',
    [userId],
  )
}

export function updateActivityOwner(client, { userId, sessionId, instanceId, socketId }) {
  return client.queryRows(
    'UPDATE activities SET session_id = $2, instance_id = $3, socket_id = $4 WHERE user_id = $1',
    [userId, sessionId, instanceId, socketId],
  )
}

/**
 * Gives each client its own session's activity if the same app instance owned it or the owning
 * socket is gone. Returns the `userId` of those whose activity is in progress.
 */
export function reattachActivities(client, socketClients) {
  return client.queryRows(
    `WITH reattached AS (
       UPDATE activities SET instance_id = "instanceId", socket_id = "socketId"
       FROM json_to_recordset($1)
         AS input("userId" uuid, "sessionId" uuid, "instanceId" text, "socketId" text)
       WHERE user_id = "userId" AND session_id = "sessionId" AND (
         instance_id = "instanceId" OR socket_id = "socketId"
         OR NOT EXISTS (SELECT FROM connected_sockets WHERE id = socket_id)
       )
       RETURNING "userId", is_busy, event_id
     )
     SELECT "userId" FROM reattached WHERE is_busy OR event_id IS NOT NULL`,
    [JSON.stringify(socketClients)],
  )
}

/** Returns null if the member is busy with a search or with a call outside the event. */
export function attendEvent(client, { userId, sessionId, instanceId, socketId }, eventId) {
  return client.queryRow(
    `INSERT INTO activities (user_id, is_busy, event_id, session_id, instance_id, socket_id)
     VALUES ($1, false, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE
     SET event_id = $2, entry_id = NULL,
       call_id = CASE WHEN activities.event_id = $2 THEN activities.call_id END
     WHERE NOT activities.is_busy OR activities.event_id = $2
     RETURNING user_id`,
    [userId, eventId, sessionId, instanceId, socketId],
  )
}

export function clearAttendedEvent(client, userId) {
  return client.queryRows('UPDATE activities SET event_id = NULL WHERE user_id = $1', [userId])
}
