// Restores a client's search, call or event after a reconnect, and moves it between devices.
import { claimActivity, dismissOutcome, reattachActivities } from '../activities/index.js'
import { createUserMessage } from '../realtime/index.js'
import { createSnapshotReader } from './snapshot.js'

export function registerSync(context, { calls, queue }) {
  const { database, realtime } = context
  const readSnapshot = createSnapshotReader(context, { calls })

  function syncActivity(socketClient) {
    return database.runTransaction((transaction) => readSnapshot(transaction, socketClient))
  }

  realtime.onClientsConnected(async (socketClients) => {
    const members = await reattachActivities(database, socketClients)
    // The previous owner can still be connected, as after duplicating a browser tab.
    realtime.publishMessages(
      members.map(({ userId }) => createUserMessage(userId, 'activity:changed')),
    )
    await Promise.all(members.map(({ userId }) => queue.recheckSearch(userId)))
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
