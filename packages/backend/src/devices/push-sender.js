import { isPushEnabled } from '@demitasse/protocol'

import { selectPushDevices } from './store.js'

/** Sends `{userId, type, refId}` pushes to members who have a device with that type enabled. */
export function createPushSender({ database, logger, pushChannel }) {
  async function sendPushes(pushes) {
    const devices = await selectPushDevices(
      database,
      pushes.map((push) => push.userId),
    )
    const prefsByUserId = new Map(pushes.map((push) => [push.userId, []]))
    for (const device of devices) prefsByUserId.get(device.userId).push(device.notificationPrefs)

    const enabledPushes = pushes.filter(({ userId, type }) =>
      prefsByUserId.get(userId).some((prefs) => isPushEnabled(prefs, type)),
    )
    await Promise.all(
      enabledPushes.map(({ userId, type, refId }) => pushChannel.send(userId, type, refId)),
    )
  }

  function pushOnCommit(transaction, pushes) {
    if (!pushChannel || pushes.length === 0) return
    transaction.onCommit(() => {
      sendPushes(pushes).catch((error) => logger.warn({ err: error }, 'Sending a push failed'))
    })
  }

  return { pushOnCommit }
}
