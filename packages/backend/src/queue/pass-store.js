// SQL for one pairing pass. Times cross this boundary as epoch milliseconds.
import { FOCUS_VALUES, getFittingFocuses } from '@demitasse/core'

import { IS_WAITING_IN_POOL, NEXT_DEADLINE_SQL } from './store.js'

const FITTING_FOCUSES_JSON = JSON.stringify(
  Object.fromEntries(FOCUS_VALUES.map((focus) => [focus, getFittingFocuses(focus)])),
)

const buildMillisecondsSql = (column) => `round(date_part('epoch', ${column}) * 1000)`

const IS_DUE = 'due_at <= statement_timestamp()'

/**
 * The pool's waiting entries, oldest first. It leaves out those that the pass cannot pair: paused
 * ones, and, while no entry is due, ones that require a fit that none of `joinUserIds` offers.
 */
export function selectWaitingEntries(transaction, chapterId, { joinUserIds, fitOverrideMs }) {
  return transaction.queryRows(
    `SELECT id, user_id AS "userId", focus, to_json(languages) AS languages,
       ${buildMillisecondsSql('expires_at')} AS "expiresAt",
       ${buildMillisecondsSql('prefer_fit_until')} AS "preferFitUntil",
       NOT ${IS_DUE} AS "isUnchanged"
     FROM queue_entries
     WHERE ${IS_WAITING_IN_POOL} AND (NOT is_paused OR ${IS_DUE}) AND (
       prefer_fit_until IS NULL OR prefer_fit_until <= statement_timestamp()
       OR expires_at <= statement_timestamp() + $3 * interval '1 millisecond'
       OR focus IN (
         SELECT jsonb_array_elements_text('${FITTING_FOCUSES_JSON}'::jsonb -> focus)
         FROM profiles WHERE user_id = ANY($2)
       )
       OR (${NEXT_DEADLINE_SQL}) <= statement_timestamp()
     )
     ORDER BY enqueued_at, id`,
    [chapterId, joinUserIds, fitOverrideMs],
  )
}

/** Prohibited partners of `joinUserIds` and of the members whose entries are due. */
export function selectProhibitions(transaction, chapterId, joinUserIds) {
  return transaction.queryRows(
    `SELECT changed.user_id AS "userId", prohibited.ids AS "otherIds"
     FROM (
       SELECT unnest($2::uuid[]) AS user_id
       UNION ALL
       SELECT user_id FROM queue_entries
       WHERE ${IS_WAITING_IN_POOL} AND ${IS_DUE}
     ) AS changed
     CROSS JOIN LATERAL (
       SELECT json_agg(other_id) AS ids FROM prohibited_pairs WHERE user_id = changed.user_id
     ) AS prohibited
     WHERE prohibited.ids IS NOT NULL`,
    [chapterId, joinUserIds],
  )
}

const SELECT_MEMBERS = `SELECT member.user_id AS "userId", status, credits, card,
    has_profile AS "hasProfile", coalesce(is_busy, false) AS "isBusy",
    event_id IS NOT NULL AS "isAttendingEvent",
    is_busy AND EXISTS (SELECT FROM connected_sockets WHERE id = socket_id) AS "isConnected",
    $1::uuid IS NULL OR EXISTS (
      SELECT FROM chapter_members WHERE chapter_id = $1 AND user_id = member.user_id
    ) AS "isPoolMember"
  FROM member_cards AS member
  LEFT JOIN activities ON activities.user_id = member.user_id`

/** What decides whether each member may search the pool, and their card. */
export async function selectMembers(client, chapterId, userIds) {
  if (userIds.length === 0) return []
  return client.queryRows(`${SELECT_MEMBERS} WHERE member.user_id = ANY($2)`, [chapterId, userIds])
}

/** As `selectMembers`, and adds the member of the oldest entry, who is the likeliest partner. */
export function selectInitialMembers(transaction, chapterId, joinUserIds) {
  return transaction.queryRows(
    `${SELECT_MEMBERS} WHERE member.user_id = ANY($2::uuid[] || ARRAY(
       SELECT user_id FROM queue_entries WHERE ${IS_WAITING_IN_POOL} ORDER BY enqueued_at, id LIMIT 1
     ))`,
    [chapterId, joinUserIds],
  )
}

export async function insertEntries(transaction, entries, { chapterId, now }) {
  if (entries.length === 0) return
  await transaction.queryRows(
    `INSERT INTO queue_entries (id, user_id, chapter_id, state, focus, languages, enqueued_at,
       expires_at, prefer_fit_until, due_at, call_id, closed_at)
     SELECT id, "userId", $2, state, focus, languages, $3, to_timestamp("expiresAt" / 1000),
       to_timestamp("preferFitUntil" / 1000), to_timestamp("dueAt" / 1000), "callId",
       CASE WHEN state <> 'waiting' THEN $3::timestamptz END
     FROM json_to_recordset($1) AS input(id uuid, "userId" uuid, state text, focus text,
       languages text[], "expiresAt" float8, "preferFitUntil" float8, "dueAt" float8, "callId" uuid)`,
    [JSON.stringify(entries), chapterId, new Date(now)],
  )
}

export async function updateEntries(transaction, entries, { now }) {
  if (entries.length === 0) return
  const changes = entries.map(({ id, state, dueAt, isPaused, callId }) => ({
    id,
    state,
    dueAt,
    isPaused,
    callId,
  }))
  await transaction.queryRows(
    `UPDATE queue_entries
     SET state = input.state, due_at = to_timestamp("dueAt" / 1000), is_paused = "isPaused",
       call_id = "callId", closed_at = CASE WHEN input.state <> 'waiting' THEN $2::timestamptz END
     FROM json_to_recordset($1)
       AS input(id uuid, state text, "dueAt" float8, "isPaused" boolean, "callId" uuid)
     WHERE queue_entries.id = input.id`,
    [JSON.stringify(changes), new Date(now)],
  )
}
