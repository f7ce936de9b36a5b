// SQL for an event's schedule and rounds.
export const NEXT_STEP_SQL = 'SELECT min(due_at) FROM events'
export const NEXT_REMINDER_SQL = 'SELECT min(reminder_at) FROM events'

export function selectDueEvents(client) {
  return client.queryRows('SELECT id FROM events WHERE due_at <= now() ORDER BY due_at')
}

/** Returns null if another process has already taken the step. */
export function selectDueEvent(transaction, eventId) {
  return transaction.queryRow(
    `SELECT id, chapter_id AS "chapterId", state, round, rounds, due_at AS "dueAt",
       round_started_at AS "roundStartedAt", round_ends_at AS "roundEndsAt"
     FROM events WHERE id = $1 AND due_at <= clock_timestamp()`,
    [eventId],
  )
}

export function claimDueReminders(transaction) {
  return transaction.queryRows(
    `UPDATE events SET reminder_at = NULL WHERE reminder_at <= now()
     RETURNING id, chapter_id AS "chapterId"`,
  )
}

export function updateSchedule(client, eventId, { round, roundStartedAt, roundEndsAt, dueAt }) {
  return client.queryRows(
    `UPDATE events
     SET state = 'live', round = $2, round_started_at = $3, round_ends_at = $4, due_at = $5
     WHERE id = $1`,
    [eventId, round, roundStartedAt, roundEndsAt, dueAt],
  )
}

export function updateDeadline(client, eventId, dueAt) {
  return client.queryRows('UPDATE events SET due_at = $2 WHERE id = $1', [eventId, dueAt])
}

export function selectRoundProgress(client, { id, round }) {
  return client.queryRow(
    `SELECT bool_or(state = 'pending') AS "hasPendingCall", bool_or(state = 'live') AS "hasLiveCall",
       max(ends_at) AS "lastEndsAt"
     FROM calls WHERE event_id = $1 AND round = $2`,
    [id, round],
  )
}

/** Locks and returns the attendees who can be seated now. */
export function lockPresentAttendees(transaction, eventId) {
  return transaction.queryRows(
    `SELECT activity.user_id AS "userId", card, coalesce(sit_out_count, 0) AS "sitOutCount",
       to_json(ARRAY(
         SELECT other_id FROM prohibited_pairs WHERE user_id = activity.user_id
       )) AS "prohibitedIds"
     FROM activities AS activity
     JOIN connected_sockets ON connected_sockets.id = socket_id
     JOIN member_cards ON member_cards.user_id = activity.user_id
     LEFT JOIN event_seats ON (event_seats.event_id, event_seats.user_id) = ($1, activity.user_id)
     WHERE activity.event_id = $1 AND NOT is_busy AND status = 'active'
     ORDER BY activity.user_id
     FOR UPDATE OF activity`,
    [eventId],
  )
}

export function selectFailedPairs(client, eventId) {
  return client.queryRows(
    `SELECT user_a AS "userId", json_agg(user_b) AS "otherIds"
     FROM calls WHERE event_id = $1 AND state = 'failed' GROUP BY user_a`,
    [eventId],
  )
}

export function upsertSeats(client, { eventId, round }, seats) {
  return client.queryRows(
    `INSERT INTO event_seats (event_id, user_id, round, seat, sit_out_count)
     SELECT $1, "userId", $2, seat, (seat <> 'paired')::integer
     FROM json_to_recordset($3) AS input("userId" uuid, seat text)
     ON CONFLICT (event_id, user_id) DO UPDATE
     SET round = $2, seat = excluded.seat,
       sit_out_count = event_seats.sit_out_count + excluded.sit_out_count`,
    [eventId, round, JSON.stringify(seats)],
  )
}
