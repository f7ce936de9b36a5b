// SQL for notifications. Rows hold ids only; names are joined when they are read.
import { LIMITS } from '@demitasse/core'

import { PAGE_QUERY_LIMIT } from '../database/index.js'

const NOTIFICATION_COLUMNS = `id, user_id AS "userId", type, ref_id AS "refId", read,
  created_at AS "createdAt",
  (SELECT card FROM member_cards WHERE member_cards.user_id = actor_id) AS actor,
  (SELECT name FROM chapters WHERE chapters.id = notifications.chapter_id) AS "chapterName",
  (SELECT title FROM events WHERE events.id = event_id) AS "eventTitle",
  (SELECT state FROM events WHERE events.id = event_id) AS "eventState"`

/** A repeat of an existing notification moves it to the top instead of adding a row. */
export function upsertNotifications(client, notifications) {
  return client.queryRows(
    `INSERT INTO notifications (user_id, type, ref_id, actor_id, chapter_id, event_id, read)
     SELECT "userId", type, "refId", "actorId", "chapterId", "eventId", coalesce(read, false)
     FROM json_to_recordset($1) AS input("userId" uuid, type text, "refId" text, "actorId" uuid,
       "chapterId" uuid, "eventId" uuid, read boolean)
     ON CONFLICT (user_id, type, ref_id, actor_id) DO UPDATE
     SET read = excluded.read, sort_key = excluded.sort_key, created_at = excluded.created_at
     RETURNING ${NOTIFICATION_COLUMNS}`,
    [JSON.stringify(notifications)],
  )
}

export function selectNotificationPage(client, userId, cursor) {
  return client.queryRows(
    `SELECT ${NOTIFICATION_COLUMNS}, sort_key AS cursor
     FROM notifications
     WHERE user_id = $1 AND sort_key < $2
     ORDER BY sort_key DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, cursor],
  )
}

export function markRead(client, userId, notificationId) {
  return client.queryRow(
    'UPDATE notifications SET read = true WHERE user_id = $1 AND id = $2 RETURNING id',
    [userId, notificationId],
  )
}

export function markAllRead(client, userId) {
  return client.queryRows('UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read', [
    userId,
  ])
}

export function markReadByReference(client, { userId, type, refId, actorId = null }) {
  return client.queryRows(
    `UPDATE notifications SET read = true
     WHERE user_id = $1 AND type = $2 AND ref_id = $3 AND actor_id IS NOT DISTINCT FROM $4`,
    [userId, type, refId, actorId],
  )
}

export function deleteNotificationsBetween(client, firstUserId, secondUserId) {
  return client.queryRows(
    'DELETE FROM notifications WHERE (user_id, actor_id) IN (($1, $2), ($2, $1))',
    [firstUserId, secondUserId],
  )
}

/** `otherNotifications` excludes those that announce a request or a message. */
export function selectUnreadCounts(client, userId) {
  const buildCountSql = (source) =>
    `(SELECT count(*)::integer FROM (SELECT FROM ${source} LIMIT ${LIMITS.badgeCount + 1}) AS rows)`
  return client.queryRow(
    `SELECT
       ${buildCountSql("connection_requests WHERE to_user = $1 AND state = 'pending'")} AS requests,
       ${buildCountSql(`messages WHERE recipient_id = $1 AND read_at IS NULL
         AND sender_id NOT IN (SELECT other_id FROM separated_pairs WHERE user_id = $1)`)} AS messages,
       ${buildCountSql('notifications WHERE user_id = $1 AND NOT read')} AS notifications,
       ${buildCountSql(`notifications WHERE user_id = $1 AND NOT read
         AND type IN ('match', 'accepted', 'event_reminder', 'join_request')`)} AS "otherNotifications"`,
    [userId],
  )
}
