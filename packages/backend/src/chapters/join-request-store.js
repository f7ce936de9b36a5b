// SQL for requests to join a chapter.
import { PAGE_QUERY_LIMIT } from '../database/index.js'

const JOIN_REQUEST_COLUMNS = 'chapter_id AS "chapterId", user_id AS "userId", state'

export function upsertJoinRequest(client, { chapterId, userId }) {
  return client.queryRow(
    `INSERT INTO join_requests (chapter_id, user_id) VALUES ($1, $2)
     ON CONFLICT (chapter_id, user_id) DO UPDATE SET state = 'pending', sort_key = excluded.sort_key
     RETURNING ${JOIN_REQUEST_COLUMNS}`,
    [chapterId, userId],
  )
}

/** Returns null unless the request was pending. */
export function updateJoinRequestState(client, { chapterId, userId, state }) {
  return client.queryRow(
    `UPDATE join_requests SET state = $3 WHERE chapter_id = $1 AND user_id = $2 AND state = 'pending'
     RETURNING ${JOIN_REQUEST_COLUMNS}`,
    [chapterId, userId, state],
  )
}

export function selectJoinRequestPage(client, { chapterId, ownerId, cursor }) {
  return client.queryRows(
    `SELECT ${JOIN_REQUEST_COLUMNS}, sort_key AS cursor,
       (SELECT card FROM member_cards WHERE user_id = join_requests.user_id) AS member
     FROM join_requests
     WHERE chapter_id = $1 AND state = 'pending' AND sort_key > $3
       AND user_id NOT IN (SELECT other_id FROM separated_pairs WHERE user_id = $2)
     ORDER BY sort_key LIMIT ${PAGE_QUERY_LIMIT}`,
    [chapterId, ownerId, cursor],
  )
}
