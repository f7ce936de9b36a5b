// SQL for connection requests.
import { PAGE_QUERY_LIMIT } from '../database/index.js'

const REQUEST_COLUMNS = `id, from_user AS "fromUser", to_user AS "toUser", call_id AS "callId",
  state, created_at AS "createdAt"`

/** The request made for `callId`, or else a pending one between the two members. */
export function selectConflictingRequest(client, { callId, userId, partnerId }) {
  return client.queryRow(
    `SELECT ${REQUEST_COLUMNS} FROM connection_requests
     WHERE (from_user, to_user) IN (($2, $3), ($3, $2)) AND (call_id = $1 OR state = 'pending')
     ORDER BY call_id = $1 DESC LIMIT 1`,
    [callId, userId, partnerId],
  )
}

export function selectReceivedRequest(client, { requestId, userId }) {
  return client.queryRow(
    `SELECT ${REQUEST_COLUMNS} FROM connection_requests WHERE id = $1 AND to_user = $2`,
    [requestId, userId],
  )
}

export function insertRequest(client, { callId, userId, partnerId }) {
  return client.queryRow(
    `INSERT INTO connection_requests (call_id, from_user, to_user) VALUES ($1, $2, $3)
     RETURNING ${REQUEST_COLUMNS}`,
    [callId, userId, partnerId],
  )
}

export function updateRequestState(client, requestId, state) {
  return client.queryRow(
    `UPDATE connection_requests SET state = $2 WHERE id = $1 RETURNING ${REQUEST_COLUMNS}`,
    [requestId, state],
  )
}

export function declineRequestsBetween(client, firstUserId, secondUserId) {
  return client.queryRows(
    `UPDATE connection_requests SET state = 'declined'
     WHERE (from_user, to_user) IN (($1, $2), ($2, $1)) AND state = 'pending'`,
    [firstUserId, secondUserId],
  )
}

export function selectRequestPage(client, userId, cursor) {
  return client.queryRows(
    `SELECT ${REQUEST_COLUMNS}, sort_key AS cursor,
       (SELECT card FROM member_cards WHERE user_id = from_user) AS member
     FROM connection_requests
     WHERE to_user = $1 AND state = 'pending' AND sort_key < $2
     ORDER BY sort_key DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, cursor],
  )
}

/** A declined request still reads as `requested` to its sender, which keeps declines private. */
export function selectMetMembers(client, userId, callIds) {
  return client.queryRows(
    `SELECT calls.id AS "callId", partner.card AS partner,
       CASE
         WHEN partner.status <> 'active' OR EXISTS (
           SELECT FROM separated_pairs WHERE user_id = $1 AND other_id = partner.user_id
         ) THEN 'unavailable'
         WHEN EXISTS (SELECT FROM contacts WHERE user_id = $1 AND other_id = partner.user_id)
           THEN 'connected'
         WHEN EXISTS (
           SELECT FROM connection_requests AS request
           WHERE from_user = $1 AND to_user = partner.user_id AND call_id = calls.id
         ) THEN 'requested'
         ELSE 'none'
       END AS "connectionState"
     FROM calls
     JOIN member_cards AS partner
       ON partner.user_id = CASE WHEN user_a = $1 THEN user_b ELSE user_a END
     WHERE calls.id = ANY($2) AND $1 IN (user_a, user_b)
     ORDER BY calls.created_at`,
    [userId, callIds],
  )
}
