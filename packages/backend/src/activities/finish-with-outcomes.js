import { createSocketMessage } from '../realtime/index.js'
import { finishActivities } from './store.js'

/** Finishes each member's activity and sends `event` with their outcome to all their sockets. */
export async function finishWithOutcomes(transaction, { realtime, event, outcomesByUserId }) {
  const sockets = await finishActivities(transaction, [...outcomesByUserId.keys()])
  const messages = sockets.map(({ userId, socketId }) =>
    createSocketMessage(socketId, event, outcomesByUserId.get(userId)),
  )
  realtime.publishOnCommit(transaction, messages)
}
