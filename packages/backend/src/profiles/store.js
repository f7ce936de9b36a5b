// SQL for profiles and the relationships that make one visible.

/** Returns the user's status and holds it until commit, which excludes a concurrent deletion. */
export async function lockUserStatus(transaction, userId) {
  const user = await transaction.queryRow('SELECT status FROM users WHERE id = $1 FOR SHARE', [
    userId,
  ])
  return user.status
}

export async function selectProfile(client, userId) {
  const row = await client.queryRow(
    'SELECT card, intro, links FROM profiles JOIN member_cards USING (user_id) WHERE user_id = $1',
    [userId],
  )
  return row && { ...row.card, intro: row.intro, links: row.links }
}

export function upsertProfile(client, userId, profile) {
  return client.queryRows(
    `INSERT INTO profiles (user_id, display_name, role, company, intro, focus, interests,
       languages, links, sort_name, search_text)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (user_id) DO UPDATE
     SET display_name = $2, role = $3, company = $4, intro = $5, focus = $6, interests = $7,
       languages = $8, links = $9, sort_name = $10, search_text = $11`,
    [
      userId,
      profile.displayName,
      profile.role,
      profile.company,
      profile.intro,
      profile.focus,
      profile.interests,
      profile.languages,
      profile.links,
      profile.sortName,
      profile.searchText,
    ],
  )
}

/** `isAcquainted`: they have met, share a chapter, or `viewerId` decides a join request. */
export function selectRelationship(client, viewerId, memberId) {
  return client.queryRow(
    `SELECT
       (SELECT pair_id FROM contacts WHERE user_id = $1 AND other_id = $2) AS "threadId",
       EXISTS (SELECT FROM separated_pairs WHERE user_id = $1 AND other_id = $2) AS "isSeparated",
       EXISTS (SELECT FROM contacts WHERE user_id = $1 AND other_id = $2)
       OR EXISTS (SELECT FROM met_pairs WHERE user_id = $1 AND other_id = $2)
       OR EXISTS (
         SELECT FROM chapter_members AS viewer
         JOIN chapter_members AS member USING (chapter_id)
         WHERE viewer.user_id = $1 AND member.user_id = $2
       )
       OR EXISTS (
         SELECT FROM join_requests
         JOIN chapters ON chapters.id = chapter_id
         WHERE owner_id = $1 AND user_id = $2 AND state = 'pending'
       ) AS "isAcquainted"`,
    [viewerId, memberId],
  )
}
