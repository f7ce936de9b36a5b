// SQL for reports and for the separations that reports and blocks create.
import { PAGE_QUERY_LIMIT } from '../database/index.js'

export function insertReport(client, reporterId, { reportedId, callId, reason, text }) {
  return client.queryRow(
    `INSERT INTO reports (reporter_id, reported_id, call_id, reason, text)
     VALUES ($1, $2, $3, $4, $5) RETURNING id, created_at AS "createdAt"`,
    [reporterId, reportedId, callId, reason, text],
  )
}

/** If `targetId` is a deleted account, the separation also covers its successor. */
export function insertSeparation(client, { ownerId, targetId, kind }) {
  return client.queryRows(
    `INSERT INTO separations (owner_id, target_id, original_target_id, kind)
     SELECT $1, target_id, $2, $3 FROM (
       SELECT $2::uuid AS target_id
       UNION ALL
       SELECT successor_id FROM deleted_accounts WHERE user_id = $2 AND successor_id IS NOT NULL
     ) AS targets
     ON CONFLICT DO NOTHING`,
    [ownerId, targetId, kind],
  )
}

export function deleteBlock(client, { ownerId, targetId }) {
  return client.queryRows(
    "DELETE FROM separations WHERE owner_id = $1 AND original_target_id = $2 AND kind = 'block'",
    [ownerId, targetId],
  )
}

/** Inherited rows are left out, because they would reveal a deleted member's new account. */
export function selectBlockPage(client, ownerId, cursor) {
  return client.queryRows(
    `SELECT target_id AS "userId", sort_key AS cursor,
       (SELECT redact_card(card) FROM member_cards WHERE user_id = target_id) AS member
     FROM separations
     WHERE owner_id = $1 AND kind = 'block' AND target_id = original_target_id AND sort_key < $2
     ORDER BY sort_key DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [ownerId, cursor],
  )
}

/** Moves the separations by `predecessorIds` to their new account, and copies those against them. */
export function inheritSeparations(client, { userId, predecessorIds }) {
  return client.queryRows(
    `WITH moved AS (UPDATE separations SET owner_id = $1 WHERE owner_id = ANY($2))
     INSERT INTO separations (owner_id, target_id, original_target_id, kind)
     SELECT DISTINCT owner_id, $1::uuid, original_target_id, kind
     FROM separations WHERE target_id = ANY($2)`,
    [userId, predecessorIds],
  )
}

export async function hasUser(client, userId) {
  return (await client.queryRow('SELECT FROM users WHERE id = $1', [userId])) !== null
}
