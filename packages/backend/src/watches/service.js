import { WATCH_ALERT_TYPE } from '@demitasse/protocol'

import { lockKey } from '../database/index.js'
import { requireAdmission } from '../queue/index.js'
import { createDataChangedMessage, createUserMessage } from '../realtime/index.js'
import * as store from './store.js'

export function createWatchService({ database, pushChannel, realtime, timings }, { devices }) {
  function publishChanges(transaction, watchers) {
    realtime.publishOnCommit(
      transaction,
      watchers.map(({ userId }) => createDataChangedMessage(userId, ['watch'])),
    )
  }

  function startWatch({ userId, chapterId }) {
    return database.runTransaction(async (transaction) => {
      await requireAdmission(transaction, { userId, chapterId })
      publishChanges(transaction, [{ userId }])
      return store.upsertWatch(transaction, {
        userId,
        chapterId,
        durationMs: timings.watchDurationMs,
      })
    })
  }

  async function stopWatches(transaction, userIds) {
    publishChanges(transaction, await store.deleteWatches(transaction, userIds))
  }

  /** Returns false when no entry is left to alert for. */
  async function sendNextAlerts(transaction) {
    const alerts = await store.insertNextAlerts(transaction, {
      delayMs: timings.alertDelayMs,
      canPush: Boolean(pushChannel),
    })
    realtime.publishOnCommit(
      transaction,
      alerts.map(({ id, userId, chapterId }) =>
        createUserMessage(userId, 'watch:alert', { id, chapterId }),
      ),
    )
    devices.pushOnCommit(
      transaction,
      alerts.map(({ id, userId }) => ({ userId, type: WATCH_ALERT_TYPE, refId: id })),
    )
    return alerts.length > 0
  }

  async function processWatches() {
    if (!(await store.hasWatches(database))) return
    await database.runTransaction(async (transaction) => {
      await lockKey(transaction, 'watches')
      publishChanges(transaction, await store.deleteExpiredWatches(transaction))
      publishChanges(transaction, await store.withdrawStaleAlerts(transaction))
      let hasSentAlerts = true
      while (hasSentAlerts) hasSentAlerts = await sendNextAlerts(transaction)
    })
  }

  return { startWatch, stopWatches, processWatches }
}
