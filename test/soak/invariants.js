const SEATS = `(
  SELECT id, unnest(ARRAY[user_a, user_b]) AS user_id, created_at, started_at, ended_at FROM calls
)`

/** Each query selects the rows that violate the named invariant. */
export function buildViolationQueries({ initialCreditsSql }) {
  return {
    'every entry reached an end state': "SELECT id FROM queue_entries WHERE state = 'waiting'",
    'every call reached an end state':
      'SELECT id FROM calls WHERE ended_at IS NULL OR due_at IS NOT NULL',
    'no member is left busy': 'SELECT user_id FROM activities WHERE is_busy',
    'every call has two matched entries from its pool': `SELECT calls.id FROM calls
      LEFT JOIN queue_entries AS entry ON call_id = calls.id AND entry.state = 'matched'
        AND entry.chapter_id IS NOT DISTINCT FROM calls.chapter_id
      GROUP BY calls.id HAVING count(entry.id) <> 2`,
    // `created_at` is truncated to milliseconds.
    'no member was in two calls at once': `SELECT later.id FROM ${SEATS} AS earlier
      JOIN ${SEATS} AS later USING (user_id)
      WHERE later.id <> earlier.id AND later.created_at >= earlier.created_at
        AND later.created_at < date_trunc('milliseconds', earlier.ended_at)`,
    'no pair was matched after a report': `SELECT calls.id FROM calls JOIN reports
      ON least(user_a, user_b) = least(reporter_id, reported_id)
        AND greatest(user_a, user_b) = greatest(reporter_id, reported_id)
      WHERE calls.created_at > reports.created_at`,
    'no pair was matched after meeting': `SELECT id FROM calls
      JOIN met_pairs ON (user_id, other_id) = (user_a, user_b)
      WHERE created_at > met_pairs.started_at`,
    'no outsider was matched in a chapter': `SELECT id FROM queue_entries
      WHERE chapter_id IS NOT NULL
        AND (chapter_id, user_id) NOT IN (SELECT chapter_id, user_id FROM chapter_members)`,
    'the ledger has one row per member per live call': `SELECT user_id
      FROM (SELECT id AS call_id, user_id, true AS is_live FROM ${SEATS} AS seats
        WHERE started_at IS NOT NULL) AS live_seats
      FULL JOIN credit_ledger USING (call_id, user_id)
      WHERE is_live IS NULL OR created_at IS NULL`,
    'every balance fell by its ledger rows and is not negative': `SELECT id FROM users
      WHERE credits < 0 OR credits <>
        ${initialCreditsSql} - (SELECT count(*) FROM credit_ledger WHERE user_id = users.id)`,
  }
}
