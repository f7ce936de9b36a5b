import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { FOCUS_VALUES, getNextDeadline, pairQueueEntries } from '../src/index.js'

const now = 1_000_000
const fitOverrideMs = 5000
const FITS = [
  'hiring job_seeking',
  'learning mentoring',
  'job_seeking mentoring',
  'fundraising mentoring',
  'partnerships partnerships',
  'fundraising partnerships',
]

const entryArbitrary = fc.record({
  focus: fc.constantFrom(null, ...FOCUS_VALUES),
  languages: fc.subarray(['en', 'de', 'ja']),
  expiresAt: fc.constantFrom(now + 1, now + 5000, now + 5001, now + 60_000, now + 120_000),
  preferFitUntil: fc.constantFrom(null, now, now + 1, now + 30_000),
})

const poolArbitrary = fc
  .tuple(
    fc.array(entryArbitrary, { maxLength: 12, size: 'max' }),
    fc.array(fc.tuple(fc.nat(11), fc.nat(11)), { maxLength: 50, size: 'max' }),
  )
  .map(([entries, prohibitedPairs]) => ({
    entries: entries.map((entry, userId) => ({ ...entry, userId })),
    isProhibited: (first, second) =>
      prohibitedPairs.some((pair) => pair.includes(first) && pair.includes(second)),
  }))

/** The eligibility rule, written independently of the implementation. */
function isEligible(first, second, { isProhibited }) {
  if (first === second || isProhibited(first.userId, second.userId)) return false
  const both = [first, second]
  if (both.some((entry) => entry.expiresAt - now <= fitOverrideMs)) return true
  if (both.every((entry) => entry.preferFitUntil === null || entry.preferFitUntil <= now)) {
    return true
  }
  const canTalk =
    both.some((entry) => entry.languages.length === 0) ||
    first.languages.some((code) => second.languages.includes(code))
  return canTalk && FITS.includes([first.focus, second.focus].sort().join(' '))
}

function pairByReference(entries, pool) {
  for (const oldest of entries) {
    const partner = entries.find((other) => isEligible(oldest, other, pool))
    if (!partner) continue
    const remainingEntries = entries.filter((entry) => entry !== oldest && entry !== partner)
    return [[oldest, partner], ...pairByReference(remainingEntries, pool)]
  }
  return []
}

const pairPool = ({ entries, isProhibited }) =>
  pairQueueEntries(entries, { now, fitOverrideMs, isProhibited })
const listUnpaired = (entries, pairs) => entries.filter((entry) => !pairs.flat().includes(entry))

function checkProperty(assertProperty) {
  fc.assert(
    fc.property(poolArbitrary, (pool) => assertProperty(pairPool(pool), pool)),
    { seed: 20_270_108, numRuns: 1000 },
  )
}

test('pairs and their order equal the reference', () => {
  checkProperty((pairs, pool) => assert.deepEqual(pairs, pairByReference(pool.entries, pool)))
})

test('no pair is forbidden', () => {
  checkProperty((pairs, pool) => assert.ok(pairs.every((pair) => isEligible(...pair, pool))))
})

test('nobody is paired twice', () => {
  checkProperty((pairs) => assert.equal(new Set(pairs.flat()).size, 2 * pairs.length))
})

test('no eligible pair is left waiting', () => {
  checkProperty((pairs, pool) => {
    const unpairedEntries = listUnpaired(pool.entries, pairs)
    for (const entry of unpairedEntries) {
      assert.ok(!unpairedEntries.some((other) => isEligible(entry, other, pool)))
    }
  })
})

test('marking the leftovers of a pass as unchanged does not alter the next pass', () => {
  checkProperty((pairs, pool) => {
    const earlierEntries = pool.entries.filter((entry) => entry.userId % 3 !== 0)
    const earlierPairs = pairPool({ ...pool, entries: earlierEntries })
    const entries = listUnpaired(pool.entries, earlierPairs).map((entry) => ({
      ...entry,
      isUnchanged: earlierEntries.includes(entry),
    }))
    assert.deepEqual(pairPool({ ...pool, entries }), pairByReference(entries, pool))
  })
})

test('deadlines are the widening, the last five seconds and the expiry', () => {
  const entry = { preferFitUntil: 30_000, expiresAt: 120_000 }
  const deadlines = [0, 30_000, 115_000].map((time) =>
    getNextDeadline(entry, { now: time, fitOverrideMs }),
  )
  assert.deepEqual(deadlines, [30_000, 115_000, 120_000])
})
