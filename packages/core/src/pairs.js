/** The id of a connection and of its message thread. */
export function createPairId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join('_')
}

/** Returns a symmetric predicate on two user ids, from `{userId, otherIds}` adjacency lists. */
export function createPairLookup(adjacencyLists) {
  const otherIdsByUserId = new Map(
    adjacencyLists.map(({ userId, otherIds }) => [userId, new Set(otherIds)]),
  )
  const hasEdge = (userId, otherId) => otherIdsByUserId.get(userId)?.has(otherId) ?? false
  return (firstId, secondId) => hasEdge(firstId, secondId) || hasEdge(secondId, firstId)
}
