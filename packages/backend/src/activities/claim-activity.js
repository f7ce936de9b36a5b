import { createSocketMessage } from '../realtime/index.js'
import { lockActivity, updateActivityOwner } from './store.js'

/** Moves the member's activity to `socketClient` and returns it, or null if there is none. */
export async function claimActivity(transaction, { realtime, socketClient }) {
  const activity = await lockActivity(transaction, socketClient.userId)
  if (activity && activity.socketId !== socketClient.socketId) {
    await updateActivityOwner(transaction, socketClient)
    realtime.publishOnCommit(transaction, [
      createSocketMessage(activity.socketId, 'activity:changed'),
    ])
  }
  return activity
}
