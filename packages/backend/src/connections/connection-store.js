// SQL for connections and the Directory.
import { PAGE_QUERY_LIMIT } from '../database/index.js'

export async function insertConnection(transaction, pairId, [firstUserId, secondUserId]) {
  await transaction.queryRows('INSERT INTO connections (pair_id) VALUES ($1)', [pairId])
  await transaction.queryRows(
    `INSERT INTO contacts (user_id, other_id, pair_id, sort_name, search_text)
     SELECT CASE WHEN user_id = $2 THEN $3::uuid ELSE $2 END, user_id, $1, sort_name, search_text
     FROM profiles WHERE user_id IN ($2, $3) FOR SHARE`,
    [pairId, firstUserId, secondUserId],
  )
}

/** `isAvailable`: `otherId` is active and neither member has blocked or reported the other. */
export function selectPairStatus(client, userId, otherId) {
  return client.queryRow(
    `SELECT EXISTS (SELECT FROM contacts WHERE user_id = $1 AND other_id = $2) AS "isConnected",
       EXISTS (SELECT FROM users WHERE id = $2 AND status = 'active')
       AND NOT EXISTS (SELECT FROM separated_pairs WHERE user_id = $1 AND other_id = $2)
         AS "isAvailable"`,
    [userId, otherId],
  )
}

/** A connection matches if its folded profile text contains every one of `searchTerms`. */
export function selectConnectionPage(client, userId, { searchTerms, cursor: [sortName, otherId] }) {
  const patterns = searchTerms.map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`)
  return client.queryRows(
    `SELECT pair_id AS "pairId", string_to_array(pair_id, '_') AS users,
       json_build_array(sort_name, other_id) AS cursor,
       (SELECT created_at FROM connections WHERE pair_id = contacts.pair_id) AS "createdAt",
       (SELECT card FROM member_cards WHERE user_id = other_id) AS member
     FROM contacts
     WHERE user_id = $1 AND (sort_name, other_id) > ($2, $3) AND search_text LIKE ALL($4)
       AND other_id NOT IN (SELECT other_id FROM separated_pairs WHERE user_id = $1)
     ORDER BY sort_name, other_id LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, sortName, otherId, patterns],
  )
}
