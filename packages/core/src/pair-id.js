/** The id of a connection and of its message thread. */
export function createPairId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join('_')
}
