// Device registration, notification toggles and push delivery.
import { DEFAULT_NOTIFICATION_PREFS } from '@demitasse/protocol'

import { lockKey } from '../database/index.js'
import { createPushSender } from './push-sender.js'
import * as store from './store.js'

export function registerDevices(context) {
  const { database, router } = context

  router.addRoutes({
    async getNotificationPrefs({ session }) {
      const device = await store.selectDevice(database, session.id)
      return { notificationPrefs: device?.notificationPrefs ?? DEFAULT_NOTIFICATION_PREFS }
    },
    updateDevice: ({ session, body }) =>
      database.runTransaction(async (transaction) => {
        // A phone that changes hands must stop receiving the previous member's pushes.
        if (body.pushToken) {
          await lockKey(transaction, `push-token:${body.pushToken}`)
          await store.releasePushToken(transaction, body.pushToken)
        }
        return store.upsertDevice(transaction, session, body)
      }),
  })

  return createPushSender(context)
}
