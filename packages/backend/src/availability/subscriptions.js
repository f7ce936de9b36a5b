// Tells this process's subscribed sockets when "someone is searching" changes for them.
import { createSocketMessage } from '../realtime/index.js'
import { selectUsersWithPartner } from './store.js'

export function createAvailabilitySubscriptions({ database, realtime }) {
  const subscriptionsBySocketId = new Map()

  async function addSubscription({ socketId, userId }) {
    const isSomeoneSearching = (await selectUsersWithPartner(database, [userId])).length > 0
    subscriptionsBySocketId.set(socketId, { socketId, userId, isSomeoneSearching })
    return { isSomeoneSearching }
  }

  function removeSubscription({ socketId }) {
    subscriptionsBySocketId.delete(socketId)
  }

  async function publishChanges() {
    for (const subscription of subscriptionsBySocketId.values()) {
      if (!realtime.hasLocalSocket(subscription.socketId)) removeSubscription(subscription)
    }
    const subscriptions = [...subscriptionsBySocketId.values()]
    if (subscriptions.length === 0) return

    const rows = await selectUsersWithPartner(
      database,
      subscriptions.map(({ userId }) => userId),
    )
    const userIdsWithPartner = new Set(rows.map((row) => row.userId))
    const messages = []
    for (const subscription of subscriptions) {
      const isSomeoneSearching = userIdsWithPartner.has(subscription.userId)
      if (isSomeoneSearching === subscription.isSomeoneSearching) continue
      subscription.isSomeoneSearching = isSomeoneSearching
      messages.push(
        createSocketMessage(subscription.socketId, 'availability:changed', { isSomeoneSearching }),
      )
    }
    realtime.publishMessages(messages)
  }

  return { addSubscription, removeSubscription, publishChanges }
}
