import { LIMITS } from './limits.js'

/**
 * Sums `buckets` (`{startsAt, searchCount}`) by hour of day in `timeZone`.
 * Returns null when the sample is too small to be useful or anonymous.
 */
export function summarizeBusyHours({ buckets, memberCount, timeZone }) {
  const totalCount = buckets.reduce((sum, bucket) => sum + bucket.searchCount, 0)
  if (totalCount < LIMITS.busyHoursMinimumSearches) return null
  if (memberCount < LIMITS.busyHoursMinimumMembers) return null

  const hourFormat = new Intl.DateTimeFormat('en', { hour: 'numeric', hourCycle: 'h23', timeZone })
  const searchCounts = new Array(24).fill(0)
  for (const bucket of buckets) {
    searchCounts[Number(hourFormat.format(bucket.startsAt))] += bucket.searchCount
  }
  return { searchCounts, peakHour: searchCounts.indexOf(Math.max(...searchCounts)) }
}
