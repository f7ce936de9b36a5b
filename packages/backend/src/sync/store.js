// SQL for the search or call of an activity. Outcomes that are answered or old are left out.
import { ENTRY_COLUMNS } from '../queue/index.js'

const OUTCOME_TTL = "interval '30 minutes'"
const FEEDBACK_TTL = "interval '7 days'"

export function selectVisibleEntry(client, entryId) {
  return client.queryRow(
    `SELECT id, ${ENTRY_COLUMNS} FROM queue_entries
     WHERE id = $1 AND (state = 'waiting' OR closed_at > now() - ${OUTCOME_TTL})`,
    [entryId],
  )
}

export function selectVisibleCall(client, { callId, userId }) {
  return client.queryRow(
    `SELECT id AS "callId", state, chapter_id AS "chapterId", event_id AS "eventId", round,
       created_at AS "createdAt", started_at AS "startedAt", ends_at AS "endsAt",
       partner.card AS partner, partner.user_id <> ALL(joined_user_ids) AS "isPartnerAbsent"
     FROM calls
     JOIN member_cards AS partner
       ON partner.user_id = CASE WHEN user_a = $2 THEN user_b ELSE user_a END
     WHERE id = $1 AND CASE state
       WHEN 'failed' THEN ended_at > now() - ${OUTCOME_TTL}
       WHEN 'ended' THEN ended_at > now() - ${FEEDBACK_TTL}
         AND NOT EXISTS (SELECT FROM feedback WHERE call_id = $1 AND from_user = $2)
       ELSE true
     END
     AND NOT EXISTS (SELECT FROM separations WHERE owner_id = $2 AND target_id = partner.user_id)`,
    [callId, userId],
  )
}

export async function selectServerTime(client) {
  const { now } = await client.queryRow('SELECT clock_timestamp() AS now')
  return now
}
