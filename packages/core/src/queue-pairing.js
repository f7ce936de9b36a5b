// The queue's pairing rules. All times are epoch milliseconds.
import { isGoodFit } from './focus.js'

/**
 * @typedef {object} PairingEntry
 * @property {string} userId
 * @property {string | null} focus
 * @property {string[]} languages
 * @property {number} expiresAt
 * @property {number | null} preferFitUntil Until this time the entry accepts only good fits.
 * @property {boolean} [isUnchanged] The previous pass left the entry unpaired and nothing about it
 *   has changed since. Two such entries are not compared again.
 */

function isFitRequired(first, second, { now, fitOverrideMs }) {
  // A preference must not let an entry expire beside an otherwise eligible partner.
  if (Math.min(first.expiresAt, second.expiresAt) - now <= fitOverrideMs) return false
  return (first.preferFitUntil ?? 0) > now || (second.preferFitUntil ?? 0) > now
}

function isEligiblePair(first, second, options) {
  if (isFitRequired(first, second, options) && !isGoodFit(first, second)) return false
  return !options.isProhibited(first.userId, second.userId)
}

/**
 * Pairs the oldest entry that has an eligible partner with its oldest eligible partner, repeatedly.
 *
 * @param {PairingEntry[]} entries One pool's entries, oldest first.
 * @param {{now: number, fitOverrideMs: number, isProhibited: Function}} options
 * @returns {[PairingEntry, PairingEntry][]}
 */
export function pairQueueEntries(entries, options) {
  // Sets iterate in insertion order, so both stay oldest first.
  const remainingEntries = new Set(entries)
  const remainingChangedEntries = new Set(entries.filter((entry) => !entry.isUnchanged))
  const pairs = []

  function removeEntry(entry) {
    remainingEntries.delete(entry)
    remainingChangedEntries.delete(entry)
  }

  for (const entry of remainingEntries) {
    removeEntry(entry)
    for (const candidate of entry.isUnchanged ? remainingChangedEntries : remainingEntries) {
      if (isEligiblePair(entry, candidate, options)) {
        removeEntry(candidate)
        pairs.push([entry, candidate])
        break
      }
    }
  }
  return pairs
}

/** The first time after `now` at which the unexpired `entry` widens or expires. */
export function getNextDeadline(entry, { now, fitOverrideMs }) {
  const deadlines = [entry.preferFitUntil ?? 0, entry.expiresAt - fitOverrideMs, entry.expiresAt]
  return Math.min(...deadlines.filter((deadline) => deadline > now))
}
