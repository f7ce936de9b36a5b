// Restores a client's search, call or event after a reconnect, and moves it between devices.
import { claimActivity, dismissOutcome, reattachActivities } from '../activities/index.js'
import { createSnapshotReader } from './snapshot.js'

export function registerSync(context, { calls, queue }) {
  const { database, realtime } = context
  const readSnapshot = createSnapshotReader(context, { calls })

  function syncActivity(socketClient) {
    return database.runTransaction((transaction) => readSnapshot(transaction, socketClient))
  }

  realtime.onClientsConnected(async (socketClients) => {
    const searchingMembers = await reattachActivities(database, socketClients)
    await Promise.all(searchingMembers.map(({ userId }) => queue.recheckSearch(userId)))
  })
  realtime.addEvents({
    'activity:sync': syncActivity,
    async 'activity:claim'(socketClient) {
      await database.runTransaction((transaction) =>
        claimActivity(transaction, { realtime, socketClient }),
      )
      await queue.recheckSearch(socketClient.userId)
      return syncActivity(socketClient)
    },
    'activity:dismiss': ({ userId }) => dismissOutcome(database, userId),
  })
}
