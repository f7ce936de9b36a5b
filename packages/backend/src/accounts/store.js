// SQL for creating, suspending and erasing accounts.
export const STATUS_CHANGE_DEADLINE_SQL =
  'SELECT now() FROM users WHERE status <> enforced_status ORDER BY id LIMIT 1'

// Rows that exist only for the deleted member's own use. Devices cascade from sessions.
const ERASE_STATEMENTS = [
  'DELETE FROM profiles WHERE user_id = $1',
  'DELETE FROM photos WHERE user_id = $1',
  'DELETE FROM sessions WHERE user_id = $1',
  'DELETE FROM activities WHERE user_id = $1',
  'DELETE FROM watches WHERE user_id = $1',
  'DELETE FROM contacts WHERE user_id = $1',
  'DELETE FROM join_requests WHERE user_id = $1',
  'DELETE FROM connection_requests WHERE from_user = $1 OR to_user = $1',
  'DELETE FROM notifications WHERE user_id = $1 OR actor_id = $1',
]

/** Returns null if `email` already has an account. */
export function insertUser(client, { email, birthDate, credits, emailHash }) {
  return client.queryRow(
    `INSERT INTO users (email, birth_date, credits, status)
     SELECT $1, $2, $3, CASE
       WHEN EXISTS (SELECT FROM deleted_accounts WHERE email_hash = $4 AND is_suspended)
       THEN 'suspended' ELSE 'active'
     END
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [email, birthDate, credits, emailHash],
  )
}

/** Points the address's deleted accounts at `userId`, which now carries any suspension. */
export async function linkPredecessors(client, { userId, emailHash }) {
  const predecessors = await client.queryRows(
    `UPDATE deleted_accounts SET successor_id = $1, is_suspended = false WHERE email_hash = $2
     RETURNING user_id AS "userId"`,
    [userId, emailHash],
  )
  return predecessors.map((predecessor) => predecessor.userId)
}

export async function updatePreferences(client, userId, { preferFit }) {
  await client.queryRows('UPDATE users SET prefer_fit = $2 WHERE id = $1', [userId, preferFit])
}

export function selectCredits(client, userId) {
  return client.queryRow(
    `SELECT credits, (SELECT count(*)::integer FROM credit_ledger WHERE user_id = $1) AS "usedCredits"
     FROM users WHERE id = $1`,
    [userId],
  )
}

export function claimStatusChanges(transaction) {
  return transaction.queryRows(
    'UPDATE users SET enforced_status = status WHERE status <> enforced_status RETURNING id, status',
  )
}

export function lockUndeletedUser(transaction, userId) {
  return transaction.queryRow(
    "SELECT email, status FROM users WHERE id = $1 AND status <> 'deleted' FOR NO KEY UPDATE",
    [userId],
  )
}

/** The members with a connection, request or join request that the deletion changes. */
export function selectAffectedMembers(client, userId) {
  return client.queryRows(
    `SELECT user_id AS id FROM contacts WHERE other_id = $1
     UNION SELECT to_user FROM connection_requests WHERE from_user = $1 AND state = 'pending'
     UNION SELECT owner_id FROM join_requests JOIN chapters ON chapters.id = chapter_id
       WHERE user_id = $1 AND state = 'pending'`,
    [userId],
  )
}

export async function eraseUser(transaction, { userId, emailHash, isSuspended }) {
  await Promise.all([
    ...ERASE_STATEMENTS.map((statement) => transaction.queryRows(statement, [userId])),
    transaction.queryRows(
      `UPDATE users
       SET status = 'deleted', enforced_status = 'deleted', email = NULL, birth_date = NULL,
         photo_path = NULL
       WHERE id = $1`,
      [userId],
    ),
    transaction.queryRows(
      'INSERT INTO deleted_accounts (user_id, email_hash, is_suspended) VALUES ($1, $2, $3)',
      [userId, emailHash, isSuspended],
    ),
  ])
}
