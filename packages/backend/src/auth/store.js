// SQL for sign-in codes, sessions and the signed-in user record.
const SESSION_TTL = "interval '30 days'"
const SIGN_UP_TTL = "interval '1 hour'"

const USER_COLUMNS = `id, email, to_char(birth_date, 'YYYY-MM-DD') AS "birthDate", status, credits,
  prefer_fit AS "preferFit", photo_path AS "photoPath", created_at AS "createdAt"`

export function selectUser(client, userId) {
  return client.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId])
}

export function selectUserByEmail(client, email) {
  return client.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email])
}

export function upsertCode(client, { emailHash, codeHash, attemptCount, ttlMs }) {
  return client.queryRows(
    `INSERT INTO sign_in_codes (email_hash, code_hash, remaining_attempts, expires_at)
     VALUES ($1, $2, $3, now() + $4 * interval '1 millisecond')
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = $2, remaining_attempts = $3, expires_at = excluded.expires_at`,
    [emailHash, codeHash, attemptCount, ttlMs],
  )
}

/** A wrong code uses one attempt and the right code uses them all. Returns true on a match. */
export async function consumeCodeAttempt(client, { emailHash, codeHash }) {
  const attempt = await client.queryRow(
    `UPDATE sign_in_codes
     SET remaining_attempts = CASE WHEN code_hash = $2 THEN 0 ELSE remaining_attempts - 1 END
     WHERE email_hash = $1 AND remaining_attempts > 0 AND expires_at > now()
     RETURNING code_hash = $2 AS "isMatch"`,
    [emailHash, codeHash],
  )
  return attempt?.isMatch ?? false
}

export function insertSession(client, { tokenHash, userId = null, signUpEmail = null }) {
  return client.queryRows(
    `INSERT INTO sessions (token_hash, user_id, sign_up_email, expires_at)
     VALUES ($1, $2, $3, now() + ${userId ? SESSION_TTL : SIGN_UP_TTL})`,
    [tokenHash, userId, signUpEmail],
  )
}

/** Also extends a member's session, at most once an hour. */
export function selectSession(client, tokenHash) {
  return client.queryRow(
    `WITH renewal AS (
       UPDATE sessions SET expires_at = now() + ${SESSION_TTL}
       WHERE token_hash = $1 AND user_id IS NOT NULL
         AND expires_at BETWEEN now() AND now() + ${SESSION_TTL} - interval '1 hour'
     )
     SELECT sessions.id, user_id AS "userId", sign_up_email AS "signUpEmail", users.status
     FROM sessions
     LEFT JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  )
}

export function deleteSession(client, sessionId) {
  return client.queryRows('DELETE FROM sessions WHERE id = $1', [sessionId])
}

export function deleteSignUpSessions(client, email) {
  return client.queryRows('DELETE FROM sessions WHERE sign_up_email = $1 RETURNING id', [email])
}
