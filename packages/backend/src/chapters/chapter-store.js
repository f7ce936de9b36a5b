// SQL for chapters and their members.
import { PAGE_QUERY_LIMIT } from '../database/index.js'

const SUMMARY_COLUMNS = 'chapters.id, name, description, created_at AS "createdAt"'

export function lockChapter(transaction, chapterId) {
  return transaction.queryRows('SELECT FROM chapters WHERE id = $1 FOR NO KEY UPDATE', [chapterId])
}

/** `membership` is 'owner', 'member', 'pending' or null. */
export function selectChapter(client, { chapterId, userId }) {
  return client.queryRow(
    `SELECT ${SUMMARY_COLUMNS}, owner_id AS "ownerId", invite_code AS "inviteCode",
       CASE
         WHEN owner_id = $2 THEN 'owner'
         WHEN EXISTS (SELECT FROM chapter_members WHERE chapter_id = $1 AND user_id = $2)
           THEN 'member'
         WHEN EXISTS (
           SELECT FROM join_requests WHERE chapter_id = $1 AND user_id = $2 AND state = 'pending'
         ) THEN 'pending'
       END AS membership
     FROM chapters WHERE id = $1`,
    [chapterId, userId],
  )
}

export function selectChapterByInviteCode(transaction, inviteCode) {
  return transaction.queryRow('SELECT id FROM chapters WHERE invite_code = $1 FOR NO KEY UPDATE', [
    inviteCode,
  ])
}

export function selectChapterPage(client, userId, cursor) {
  const pageClauses = `user_id = $1 AND sort_key < $2 ORDER BY sort_key DESC LIMIT ${PAGE_QUERY_LIMIT}`
  return client.queryRows(
    `SELECT ${SUMMARY_COLUMNS}, sort_key AS cursor,
       CASE WHEN owner_id = $1 THEN 'owner' ELSE membership END AS membership
     FROM (
       (SELECT chapter_id, sort_key, 'member' AS membership FROM chapter_members WHERE ${pageClauses})
       UNION ALL
       (SELECT chapter_id, sort_key, state FROM join_requests WHERE state = 'pending' AND ${pageClauses})
     ) AS memberships
     JOIN chapters ON chapters.id = chapter_id
     ORDER BY sort_key DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, cursor],
  )
}

export function insertChapter(client, { name, description, ownerId, inviteCode }) {
  return client.queryRow(
    `INSERT INTO chapters (name, description, owner_id, invite_code) VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [name, description, ownerId, inviteCode],
  )
}

export function updateInviteCode(client, chapterId, inviteCode) {
  return client.queryRows('UPDATE chapters SET invite_code = $2 WHERE id = $1', [
    chapterId,
    inviteCode,
  ])
}

/** Picks the longest-standing member, active ones first. Returns null if there is no member. */
export function transferOwnership(client, chapterId) {
  return client.queryRow(
    `UPDATE chapters SET owner_id = successor.user_id
     FROM (
       SELECT user_id FROM chapter_members JOIN users ON users.id = user_id
       WHERE chapter_id = $1 ORDER BY status = 'active' DESC, sort_key LIMIT 1
     ) AS successor
     WHERE id = $1 RETURNING owner_id`,
    [chapterId],
  )
}

export function deleteChapter(client, chapterId) {
  return client.queryRows('DELETE FROM chapters WHERE id = $1', [chapterId])
}

export function insertMember(client, { chapterId, userId }) {
  return client.queryRows('INSERT INTO chapter_members (chapter_id, user_id) VALUES ($1, $2)', [
    chapterId,
    userId,
  ])
}

/** Also deletes the member's notifications about the chapter, which they can no longer open. */
export function deleteMember(client, { chapterId, userId }) {
  return client.queryRows(
    `WITH notification AS (DELETE FROM notifications WHERE chapter_id = $1 AND user_id = $2)
     DELETE FROM chapter_members WHERE chapter_id = $1 AND user_id = $2`,
    [chapterId, userId],
  )
}

export async function selectMemberIds(client, chapterId) {
  const { memberIds } = await client.queryRow(
    `SELECT to_json(ARRAY(
       SELECT user_id FROM chapter_members WHERE chapter_id = $1 ORDER BY sort_key
     )) AS "memberIds"`,
    [chapterId],
  )
  return memberIds
}

export function selectMemberPage(client, chapterId, cursor) {
  return client.queryRows(
    `SELECT user_id AS "userId", sort_key AS cursor,
       (SELECT card FROM member_cards WHERE user_id = chapter_members.user_id) AS member
     FROM chapter_members WHERE chapter_id = $1 AND sort_key > $2
     ORDER BY sort_key LIMIT ${PAGE_QUERY_LIMIT}`,
    [chapterId, cursor],
  )
}

export function selectMemberships(client, userId) {
  return client.queryRows(
    'SELECT chapter_id AS "chapterId", user_id AS "userId" FROM chapter_members WHERE user_id = $1',
    [userId],
  )
}
