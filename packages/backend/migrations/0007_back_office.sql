-- Up Migration

-- Reports keyed by the latest account that has the reported member's address.
CREATE VIEW attributed_reports AS
SELECT reports.*, coalesce(deleted_accounts.successor_id, reported_id) AS current_account_id
FROM reports
LEFT JOIN deleted_accounts ON deleted_accounts.user_id = reported_id;

CREATE VIEW open_reports AS
SELECT
  report.id,
  report.created_at,
  report.reason,
  report.text,
  report.call_id,
  report.reporter_id,
  reporter_profile.display_name AS reporter_name,
  reporter.email AS reporter_email,
  report.current_account_id AS reported_id,
  reported_profile.display_name AS reported_name,
  reported.email AS reported_email,
  reported.status AS reported_status,
  ARRAY(
    SELECT earlier.reason || ' on ' || earlier.created_at::date || ' by ' || earlier.reporter_id
    FROM attributed_reports AS earlier
    WHERE earlier.current_account_id = report.current_account_id
      AND earlier.created_at < report.created_at
    ORDER BY earlier.created_at
  ) AS earlier_reports
FROM attributed_reports AS report
JOIN users AS reporter ON reporter.id = report.reporter_id
JOIN users AS reported ON reported.id = report.current_account_id
LEFT JOIN profiles AS reporter_profile ON reporter_profile.user_id = reporter.id
LEFT JOIN profiles AS reported_profile ON reported_profile.user_id = reported.id
WHERE report.resolved_at IS NULL;

CREATE VIEW open_tickets AS
SELECT
  ticket.id,
  ticket.created_at,
  ticket.subject,
  ticket.body,
  ticket.user_id,
  profiles.display_name,
  users.email,
  users.status,
  users.credits
FROM support_tickets AS ticket
JOIN users ON users.id = ticket.user_id
LEFT JOIN profiles ON profiles.user_id = ticket.user_id
WHERE ticket.resolved_at IS NULL;

-- One row per UTC day. A call counts on the day of its older entry.
CREATE VIEW daily_queue_metrics AS
SELECT
  (entry.enqueued_at AT TIME ZONE 'UTC')::date AS day,
  count(*)::integer AS searches,
  round(
    avg((entry.state = 'expired')::integer) FILTER (WHERE entry.state <> 'waiting'), 3
  ) AS no_match_share,
  percentile_cont(0.5) WITHIN GROUP (
    ORDER BY extract(epoch FROM entry.closed_at - entry.enqueued_at)
  ) FILTER (WHERE entry.state = 'matched') AS median_wait_seconds,
  round(
    avg(calls.is_good_fit::integer) FILTER (WHERE calls.user_a = entry.user_id), 3
  ) AS good_fit_share,
  count(*) FILTER (
    WHERE calls.user_a = entry.user_id AND calls.state = 'failed'
  )::integer AS failed_calls,
  sum(alert_counts.sent_count)::integer AS alerts_sent,
  sum(alert_counts.call_count)::integer AS alerts_leading_to_call
FROM queue_entries AS entry
LEFT JOIN calls ON calls.id = entry.call_id
CROSS JOIN LATERAL (
  SELECT
    count(*) AS sent_count,
    count(*) FILTER (
      WHERE calls.started_at IS NOT NULL AND alerts.user_id IN (calls.user_a, calls.user_b)
    ) AS call_count
  FROM alerts
  WHERE alerts.entry_id = entry.id
) AS alert_counts
GROUP BY 1;
