const CLEANUP_STATEMENTS = [
  'DELETE FROM sign_in_codes WHERE expires_at < now()',
  'DELETE FROM sessions WHERE expires_at < now()',
  "DELETE FROM rate_limits WHERE expire < date_part('epoch', now()) * 1000",
  "DELETE FROM queue_entries WHERE closed_at < now() - interval '90 days'",
  `DELETE FROM alerts WHERE created_at < now() - interval '90 days'
     AND NOT EXISTS (SELECT FROM watches WHERE alert_id = alerts.id)`,
  `DELETE FROM deleted_accounts
   WHERE deleted_at < now() - interval '30 days' AND NOT is_suspended
     AND NOT EXISTS (SELECT FROM separated_pairs WHERE user_id = deleted_accounts.user_id)`,
]

export async function deleteExpiredRows(client) {
  for (const statement of CLEANUP_STATEMENTS) await client.queryRows(statement)
}
