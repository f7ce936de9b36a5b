// SQL for watches and their alerts.
import { LIMITS } from '@demitasse/core'

import { AVAILABLE_ENTRIES_SQL, buildCanMeetSql } from '../availability/index.js'

const WATCH_COLUMNS = 'chapter_id AS "chapterId", expires_at AS "expiresAt", alert_id AS "alertId"'

// True if the member of `watches` could start a search and be paired with `entry`.
const CAN_ANSWER_ALERT_SQL = `
  EXISTS (SELECT FROM users WHERE id = watches.user_id AND status = 'active' AND credits > 0)
  AND NOT EXISTS (
    SELECT FROM activities WHERE user_id = watches.user_id AND (is_busy OR event_id IS NOT NULL)
  )
  AND ${buildCanMeetSql('watches.user_id', 'entry.user_id')}`

export async function hasWatches(client) {
  return (await client.queryRow('SELECT FROM watches LIMIT 1')) !== null
}

export function selectWatch(client, userId) {
  return client.queryRow(
    `SELECT ${WATCH_COLUMNS} FROM watches WHERE user_id = $1 AND expires_at > now()`,
    [userId],
  )
}

export function upsertWatch(client, { userId, chapterId, durationMs }) {
  return client.queryRow(
    `INSERT INTO watches (user_id, chapter_id, expires_at)
     VALUES ($1, $2, now() + $3 * interval '1 millisecond')
     ON CONFLICT (user_id) DO UPDATE
     SET chapter_id = $2, alert_id = NULL, created_at = now(), expires_at = excluded.expires_at
     RETURNING ${WATCH_COLUMNS}`,
    [userId, chapterId, durationMs],
  )
}

export function deleteWatches(client, userIds) {
  return client.queryRows(
    'DELETE FROM watches WHERE user_id = ANY($1) RETURNING user_id AS "userId"',
    [userIds],
  )
}

export function deleteExpiredWatches(client) {
  return client.queryRows(
    'DELETE FROM watches WHERE expires_at <= now() RETURNING user_id AS "userId"',
  )
}

export function withdrawStaleAlerts(client) {
  return client.queryRows(
    `UPDATE watches SET alert_id = NULL
     WHERE alert_id IS NOT NULL AND NOT EXISTS (
       SELECT FROM alerts
       JOIN ${AVAILABLE_ENTRIES_SQL} AS entry ON entry.id = alerts.entry_id
       WHERE alerts.id = watches.alert_id AND ${CAN_ANSWER_ALERT_SQL}
     )
     RETURNING user_id AS "userId"`,
  )
}

/**
 * Alerts the longest-standing reachable watchers of the oldest entry that has waited `delayMs` and
 * has both unused alerts and such a watcher. Returns no rows when there is no such entry.
 */
export function insertNextAlerts(transaction, { delayMs, canPush }) {
  return transaction.queryRows(
    `WITH target AS (
       SELECT entry.id, recipients.user_ids
       FROM (
         SELECT * FROM ${AVAILABLE_ENTRIES_SQL} AS entries
         WHERE enqueued_at <= now() - $1 * interval '1 millisecond'
         ORDER BY enqueued_at
       ) AS entry
       CROSS JOIN LATERAL (
         SELECT array_agg(user_id) AS user_ids FROM (
           SELECT watches.user_id FROM watches
           WHERE get_pool_id(watches.chapter_id) = get_pool_id(entry.chapter_id)
             AND alert_id IS NULL AND ${CAN_ANSWER_ALERT_SQL}
             AND NOT EXISTS (SELECT FROM alerts WHERE entry_id = entry.id AND user_id = watches.user_id)
             AND (
               EXISTS (SELECT FROM connected_sockets WHERE user_id = watches.user_id)
               OR $2 AND EXISTS (
                 SELECT FROM devices WHERE user_id = watches.user_id AND push_token IS NOT NULL
                   AND (notification_prefs->'match')::boolean
               )
             )
           ORDER BY watches.created_at
           LIMIT ${LIMITS.alertsPerSearch} - (SELECT count(*) FROM alerts WHERE entry_id = entry.id)
         ) AS watchers
       ) AS recipients
       WHERE recipients.user_ids IS NOT NULL
       ORDER BY entry.enqueued_at LIMIT 1
     ), alert AS (
       INSERT INTO alerts (entry_id, user_id) SELECT id, unnest(user_ids) FROM target
       RETURNING id, user_id
     )
     UPDATE watches SET alert_id = alert.id FROM alert WHERE watches.user_id = alert.user_id
     RETURNING alert.id, alert.user_id AS "userId", chapter_id AS "chapterId"`,
    [delayMs, canPush],
  )
}
