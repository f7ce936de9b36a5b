// SQL for events and for what each attendee sees of one.
import { PAGE_QUERY_LIMIT } from '../database/index.js'

const EVENT_COLUMNS = `events.id, chapter_id AS "chapterId", chapters.name AS "chapterName",
  owner_id AS "ownerId", title, starts_at AS "startsAt", rounds, state`

const EVENT_TABLES = 'events JOIN chapters ON chapters.id = chapter_id'

const ATTENDANCE_COLUMNS = `${EVENT_COLUMNS}, events.round, round_ends_at AS "roundEndsAt", seat,
  CASE WHEN events.round < rounds AND (events.round = 0 OR round_ends_at IS NOT NULL)
    THEN due_at END AS "nextRoundAt"`

const ATTENDANCE_TABLES = `${EVENT_TABLES}
  JOIN activities ON activities.event_id = events.id
  LEFT JOIN event_seats ON (event_seats.event_id, event_seats.user_id, event_seats.round)
    = (events.id, activities.user_id, events.round)`

export function selectEvent(client, eventId) {
  return client.queryRow(`SELECT ${EVENT_COLUMNS} FROM ${EVENT_TABLES} WHERE events.id = $1`, [
    eventId,
  ])
}

export function selectEventPage(client, { userId, chapterId, cursor: [startsAt, eventId] }) {
  return client.queryRows(
    `SELECT ${EVENT_COLUMNS}, json_build_array(starts_at, events.id) AS cursor
     FROM ${EVENT_TABLES}
     JOIN chapter_members USING (chapter_id)
     WHERE user_id = $1 AND ($2::uuid IS NULL OR chapter_id = $2)
       AND state IN ('scheduled', 'live') AND (starts_at, events.id) > ($3, $4)
     ORDER BY starts_at, events.id LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, chapterId, startsAt, eventId],
  )
}

export function insertEvent(client, { chapterId, title, startsAt, rounds, reminderMs }) {
  return client.queryRow(
    `INSERT INTO events (chapter_id, title, starts_at, rounds, due_at, reminder_at)
     VALUES ($1, $2, $3, $4, $3, $3::timestamptz - $5 * interval '1 millisecond')
     RETURNING id`,
    [chapterId, title, startsAt, rounds, reminderMs],
  )
}

/** `state` is 'finished' or 'cancelled'. Returns null if the event was already closed. */
export function closeEvent(client, eventId, state) {
  return client.queryRow(
    `UPDATE events SET state = $2, due_at = NULL, reminder_at = NULL
     WHERE id = $1 AND state IN ('scheduled', 'live') RETURNING id`,
    [eventId, state],
  )
}

export function selectAttendance(client, userId) {
  return client.queryRow(
    `SELECT ${ATTENDANCE_COLUMNS} FROM ${ATTENDANCE_TABLES} WHERE activities.user_id = $1`,
    [userId],
  )
}

export function selectAttendances(client, eventId) {
  return client.queryRows(
    `SELECT socket_id AS "socketId", ${ATTENDANCE_COLUMNS} FROM ${ATTENDANCE_TABLES}
     WHERE events.id = $1`,
    [eventId],
  )
}

export async function countAttendees(client, eventId) {
  const { count } = await client.queryRow(
    'SELECT count(*)::integer FROM activities WHERE event_id = $1',
    [eventId],
  )
  return count
}

/** Removes one attendee who is neither connected nor in a call, if there is one. */
export function evictDisconnectedAttendee(client, eventId) {
  return client.queryRow(
    `UPDATE activities SET event_id = NULL WHERE user_id = (
       SELECT user_id FROM activities
       WHERE event_id = $1 AND NOT is_busy
         AND NOT EXISTS (SELECT FROM connected_sockets WHERE id = socket_id)
       LIMIT 1
     )
     RETURNING user_id`,
    [eventId],
  )
}

export async function selectAttendedCallIds(client, { eventId, userId }) {
  const calls = await client.queryRows(
    `SELECT id FROM calls WHERE event_id = $1 AND $2 IN (user_a, user_b) AND started_at IS NOT NULL
       AND NOT EXISTS (SELECT FROM separated_pairs WHERE user_id = user_a AND other_id = user_b)`,
    [eventId, userId],
  )
  return calls.map((call) => call.id)
}
