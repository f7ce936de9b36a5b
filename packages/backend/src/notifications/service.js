import { createDataChangedMessage, createUserMessage } from '../realtime/index.js'
import * as store from './store.js'

export function createNotificationService({ realtime }, { devices }) {
  /** Each input is `{userId, type, refId}` with optional `actorId`, `chapterId`, `eventId`, `read`. */
  async function createNotifications(transaction, inputs) {
    if (inputs.length === 0) return
    const notifications = await store.upsertNotifications(transaction, inputs)
    realtime.publishOnCommit(
      transaction,
      notifications.map((notification) =>
        createUserMessage(notification.userId, 'notification:new', notification),
      ),
    )
    devices.pushOnCommit(
      transaction,
      notifications.filter((notification) => !notification.read),
    )
  }

  /** Marks a notification read because the member acted on what it refers to. */
  async function resolveNotification(transaction, reference) {
    await store.markReadByReference(transaction, reference)
    realtime.publishOnCommit(transaction, [
      createDataChangedMessage(reference.userId, ['notifications']),
    ])
  }

  return { createNotifications, resolveNotification }
}
