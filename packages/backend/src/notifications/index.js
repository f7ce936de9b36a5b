// The Notifications tab and the unread badge.
import { buildPage, decodeCursor, descendingCursor } from '../database/index.js'
import { requireFound } from '../errors.js'
import { createDataChangedMessage } from '../realtime/index.js'
import { createNotificationService } from './service.js'
import * as store from './store.js'

export { deleteNotificationsBetween } from './store.js'

export function registerNotifications(context, features) {
  const { database, realtime, router } = context

  function publishChange(userId) {
    realtime.publishMessages([createDataChangedMessage(userId, ['notifications'])])
  }

  router.addRoutes({
    async listNotifications({ userId, query }) {
      const cursor = decodeCursor(descendingCursor, query.cursor)
      return buildPage(await store.selectNotificationPage(database, userId, cursor))
    },
    async markNotificationRead({ userId, params }) {
      requireFound(await store.markRead(database, userId, params.id))
      publishChange(userId)
    },
    async markAllNotificationsRead({ userId }) {
      await store.markAllRead(database, userId)
      publishChange(userId)
    },
    async getUnreadCounts({ userId }) {
      const counts = await store.selectUnreadCounts(database, userId)
      return { ...counts, total: counts.requests + counts.messages + counts.otherNotifications }
    },
  })

  return createNotificationService(context, features)
}
