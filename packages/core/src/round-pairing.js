// Pairing for one event round. It has its own export path to keep the solver out of app bundles.
import findMaximumWeightMatching from 'edmonds-blossom-fixed'

const REQUIRE_MAXIMUM_CARDINALITY = true

/**
 * Returns a maximum matching of `attendees` (`{userId, sitOutCount}`). Among maximum matchings it
 * prefers attendees with a higher `sitOutCount`, then pairs for which `hasFailedCall` is false.
 *
 * `sittingOut` are unpaired attendees who have an allowed partner; `withoutPartner` have none.
 */
export function pairEventRound(attendees, { isProhibited, hasFailedCall }) {
  // One sit-out outweighs the sum of all first-attempt bonuses.
  const sitOutWeight = attendees.length
  const edges = []
  const indexesWithEdge = new Set()

  for (let firstIndex = 0; firstIndex < attendees.length; firstIndex++) {
    for (let secondIndex = firstIndex + 1; secondIndex < attendees.length; secondIndex++) {
      const first = attendees[firstIndex]
      const second = attendees[secondIndex]
      if (isProhibited(first.userId, second.userId)) continue
      const firstAttemptBonus = hasFailedCall(first.userId, second.userId) ? 0 : 1
      const weight = 1 + firstAttemptBonus + sitOutWeight * (first.sitOutCount + second.sitOutCount)
      edges.push([firstIndex, secondIndex, weight])
      indexesWithEdge.add(firstIndex).add(secondIndex)
    }
  }

  const partnerIndexes = findMaximumWeightMatching(edges, REQUIRE_MAXIMUM_CARDINALITY)
  const round = { pairs: [], sittingOut: [], withoutPartner: [] }
  attendees.forEach((attendee, index) => {
    const partnerIndex = partnerIndexes[index]
    if (!indexesWithEdge.has(index)) round.withoutPartner.push(attendee)
    else if (partnerIndex === -1) round.sittingOut.push(attendee)
    else if (index < partnerIndex) round.pairs.push([attendee, attendees[partnerIndex]])
  })
  return round
}
