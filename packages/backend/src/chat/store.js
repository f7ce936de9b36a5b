// SQL for threads and messages. Members who blocked or reported each other see no thread.
import { LIMITS } from '@demitasse/core'

import { PAGE_QUERY_LIMIT } from '../database/index.js'

const MESSAGE_COLUMNS = `id, client_id AS "clientId", thread_id AS "threadId",
  sender_id AS "senderId", sequence, body, sent_at AS "sentAt", read_at AS "readAt"`

const IS_VISIBLE_CONTACT = `contacts.user_id = $1
  AND other_id NOT IN (SELECT other_id FROM separated_pairs WHERE user_id = $1)`

export function selectThread(client, { userId, threadId }) {
  return client.queryRow(
    `SELECT pair_id AS id, card AS member, status = 'active' AS "canSend"
     FROM contacts JOIN member_cards ON member_cards.user_id = other_id
     WHERE pair_id = $2 AND ${IS_VISIBLE_CONTACT}`,
    [userId, threadId],
  )
}

export async function selectThreadPage(client, userId, cursor) {
  const rows = await client.queryRows(
    `SELECT last_message.*, thread_sort_key AS cursor,
       (SELECT card FROM member_cards WHERE user_id = other_id) AS member,
       (
         SELECT count(*)::integer FROM (
           SELECT FROM messages WHERE recipient_id = $1 AND sender_id = other_id AND read_at IS NULL
           LIMIT ${LIMITS.badgeCount + 1}
         ) AS unread
       ) AS "unreadCount"
     FROM (
       SELECT * FROM contacts WHERE thread_sort_key < $2 AND ${IS_VISIBLE_CONTACT}
       ORDER BY thread_sort_key DESC LIMIT ${PAGE_QUERY_LIMIT}
     ) AS thread
     CROSS JOIN LATERAL (
       SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = pair_id
       ORDER BY sequence DESC LIMIT 1
     ) AS last_message
     ORDER BY thread_sort_key DESC`,
    [userId, cursor],
  )
  return rows.map(({ cursor, member, unreadCount, ...lastMessage }) => ({
    id: lastMessage.threadId,
    cursor,
    member,
    unreadCount,
    lastMessage,
  }))
}

export function selectMessagePage(client, threadId, cursor) {
  return client.queryRows(
    `SELECT ${MESSAGE_COLUMNS}, sequence AS cursor FROM messages
     WHERE thread_id = $1 AND sequence < $2::bigint
     ORDER BY sequence DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [threadId, cursor],
  )
}

export function selectMessageByClientId(client, { clientId, senderId, threadId }) {
  return client.queryRow(
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE client_id = $1 AND sender_id = $2 AND thread_id = $3`,
    [clientId, senderId, threadId],
  )
}

export function insertMessage(client, { threadId, senderId, recipientId, clientId, body }) {
  return client.queryRow(
    `WITH thread AS (
       UPDATE connections SET last_sequence = last_sequence + 1 WHERE pair_id = $1
       RETURNING last_sequence
     ), reordered AS (
       UPDATE contacts SET thread_sort_key = nextval('sort_keys') WHERE pair_id = $1
     )
     INSERT INTO messages (thread_id, sequence, sender_id, recipient_id, client_id, body)
     SELECT $1, last_sequence, $2, $3, $4, $5 FROM thread
     RETURNING ${MESSAGE_COLUMNS}`,
    [threadId, senderId, recipientId, clientId, body],
  )
}

/** `readAt` is null if nothing was unread. `hasNewerMessages` reports unread ones after `sequence`. */
export function markMessagesRead(client, { recipientId, senderId, sequence }) {
  return client.queryRow(
    `WITH marked AS (
       UPDATE messages SET read_at = now()
       WHERE recipient_id = $1 AND sender_id = $2 AND read_at IS NULL AND sequence <= $3
       RETURNING read_at
     )
     SELECT (SELECT max(read_at) FROM marked) AS "readAt", EXISTS (
       SELECT FROM messages
       WHERE recipient_id = $1 AND sender_id = $2 AND read_at IS NULL AND sequence > $3
     ) AS "hasNewerMessages"`,
    [recipientId, senderId, sequence],
  )
}
