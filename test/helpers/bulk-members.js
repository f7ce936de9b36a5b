import { FOCUS_VALUES } from '@demitasse/core'

/**
 * Inserts signed-in members with full profiles directly, because sign-up is too slow at this scale.
 * Returns `{id, token, focus}` for each. Every fourth member is hiring.
 */
export async function insertMembers(database, memberCount) {
  return database.queryRows(
    `WITH member AS MATERIALIZED (
       SELECT gen_random_uuid() AS id, gen_random_uuid()::text AS token,
         'Member ' || left(md5(index::text), 8) AS name,
         CASE WHEN index % 4 = 0 THEN 'hiring' ELSE ($2::text[])[2 + index % 5] END AS focus
       FROM generate_series(1, $1) AS index
     ), new_users AS (
       INSERT INTO users (id, email, birth_date, credits)
       SELECT id, id || '@example.com', '1990-01-01', 10 FROM member
     ), new_profiles AS (
       INSERT INTO profiles (user_id, display_name, role, company, intro, focus, interests,
         languages, sort_name, search_text)
       SELECT id, name, 'Product lead', 'Northwind Labs', repeat('Hello. ', 20), focus,
         '{Climate,Hardware,Design}', '{en,de}', lower(name),
         lower(name) || E'\\nproduct lead\\nnorthwind labs\\nclimate\\nhardware\\ndesign'
       FROM member
     ), new_sessions AS (
       INSERT INTO sessions (token_hash, user_id, expires_at)
       SELECT encode(sha256(token::bytea), 'hex'), id, now() + interval '30 days' FROM member
     )
     SELECT id, token, focus FROM member`,
    [memberCount, FOCUS_VALUES],
  )
}
