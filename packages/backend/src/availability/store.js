// SQL for who is searching now and when members searched.
import { LIMITS } from '@demitasse/core'

/** A subquery of the waiting entries whose members could be matched now. */
export const AVAILABLE_ENTRIES_SQL = `(
  SELECT queue_entries.*
  FROM queue_entries
  JOIN connected_activities USING (user_id)
  JOIN users ON users.id = user_id
  WHERE state = 'waiting' AND status = 'active' AND credits > 0
)`

/** A condition that is true if the members with these two id expressions may be paired. */
export function buildCanMeetSql(userIdSql, otherIdSql) {
  return `${userIdSql} <> ${otherIdSql} AND NOT EXISTS (
    SELECT FROM prohibited_pairs AS pair
    WHERE pair.user_id = ${userIdSql} AND pair.other_id = ${otherIdSql}
  )`
}

/** Returns those of `userIds` who could meet someone waiting in the general pool. */
export function selectUsersWithPartner(client, userIds) {
  return client.queryRows(
    `WITH entry AS MATERIALIZED (
       SELECT user_id FROM ${AVAILABLE_ENTRIES_SQL} AS entries WHERE chapter_id IS NULL
     )
     SELECT viewer_id AS "userId"
     FROM unnest($1::uuid[]) AS viewer_id
     WHERE EXISTS (SELECT FROM entry WHERE ${buildCanMeetSql('viewer_id', 'entry.user_id')})`,
    [userIds],
  )
}

const OTHERS_SEARCHES_SQL = `queue_entries
  WHERE state <> 'waiting' AND get_pool_id(chapter_id) = get_pool_id($1) AND user_id <> $2
    AND enqueued_at > now() - interval '${LIMITS.busyHoursDays} days'`

/** Buckets are 15 minutes long, because every time zone's offset is a multiple of that. */
export function selectSearchBuckets(client, { chapterId, userId }) {
  return client.queryRows(
    `SELECT date_bin('15 minutes', enqueued_at, 'epoch') AS "startsAt",
       count(*)::integer AS "searchCount"
     FROM ${OTHERS_SEARCHES_SQL} GROUP BY 1`,
    [chapterId, userId],
  )
}

/** Stops counting at the minimum that the chart requires. */
export async function countSearchingMembers(client, { chapterId, userId }) {
  const members = await client.queryRows(
    `SELECT DISTINCT user_id FROM ${OTHERS_SEARCHES_SQL} LIMIT ${LIMITS.busyHoursMinimumMembers}`,
    [chapterId, userId],
  )
  return members.length
}
