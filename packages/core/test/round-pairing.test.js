import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { pairEventRound } from '../src/round-pairing.js'

const createLookup = (pairs) => (first, second) =>
  pairs.some((pair) => pair.includes(first) && pair.includes(second))

function pairRound(sitOutCounts, { prohibitedPairs = [], failedPairs = [] } = {}) {
  const attendees = sitOutCounts.map((sitOutCount, userId) => ({ userId, sitOutCount }))
  return pairEventRound(attendees, {
    isProhibited: createLookup(prohibitedPairs),
    hasFailedCall: createLookup(failedPairs),
  })
}

function countMaximumPairs([first, ...others], isProhibited) {
  if (others.length === 0) return 0
  const countsWithFirst = others
    .filter((partner) => !isProhibited(first, partner))
    .map(
      (partner) =>
        1 +
        countMaximumPairs(
          others.filter((other) => other !== partner),
          isProhibited,
        ),
    )
  return Math.max(countMaximumPairs(others, isProhibited), ...countsWithFirst)
}

test('a round seats as many allowed pairs as exhaustive search finds', () => {
  const pairList = fc.array(fc.tuple(fc.nat(7), fc.nat(7)), { maxLength: 40, size: 'max' })
  const property = fc.property(
    fc.array(fc.nat(3), { maxLength: 8 }),
    pairList,
    pairList,
    (sitOutCounts, prohibitedPairs, failedPairs) => {
      const isProhibited = createLookup(prohibitedPairs)
      const { pairs } = pairRound(sitOutCounts, { prohibitedPairs, failedPairs })
      assert.ok(pairs.every(([first, second]) => !isProhibited(first.userId, second.userId)))
      assert.equal(pairs.length, countMaximumPairs([...sitOutCounts.keys()], isProhibited))
    },
  )
  fc.assert(property, { seed: 20_270_108, numRuns: 500 })
})

test('the attendee who has sat out least sits out', () => {
  assert.deepEqual(pairRound([1, 1, 0, 1, 1]).sittingOut, [{ userId: 2, sitOutCount: 0 }])
})

test('a pair whose call failed is not repeated while other partners exist', () => {
  const { pairs } = pairRound([0, 0, 0, 0], {
    failedPairs: [
      [0, 1],
      [0, 3],
    ],
  })
  assert.deepEqual(
    pairs.flat().map((attendee) => attendee.userId),
    [0, 2, 1, 3],
  )
})
