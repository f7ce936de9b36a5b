// Brings the server and the reducer into agreement: sends pending exits, then reads a snapshot.
import { clockMeasured, selectIsOnline } from '@/lib/realtime/slice'

import { meetingActions } from './slice'

const RETRY_DELAY_MS = 1000

export function createSynchronizer({ dispatch, getState }, socketLink) {
  let isSyncRequired = false
  let runningSync = null

  /** A delayed exit is dropped if another device has taken over in the meantime. */
  async function sendExit({ name, payload, isDelayed }) {
    try {
      const isObsolete = isDelayed && (await socketLink.sendEvent('activity:sync')).isOnOtherDevice
      if (!isObsolete) await socketLink.sendEvent(name, payload)
    } catch (error) {
      if (error.isRetryable) throw error
    }
    dispatch(meetingActions.exitAcknowledged())
  }

  /** Returns false if the state changed during the request, which may make the snapshot stale. */
  async function applySnapshot() {
    const meetingBefore = getState().meeting
    const sentAt = performance.now()
    const snapshot = await socketLink.sendEvent('activity:sync')
    dispatch(clockMeasured(Date.parse(snapshot.serverTime) - (sentAt + performance.now()) / 2))
    if (getState().meeting !== meetingBefore) return false
    dispatch(meetingActions.snapshotReceived(snapshot))
    return true
  }

  async function runSync() {
    while (isSyncRequired && selectIsOnline(getState())) {
      try {
        const [exit] = getState().meeting.pendingExits
        if (exit) {
          await sendExit(exit)
          continue
        }
        isSyncRequired = false
        if (!(await applySnapshot())) isSyncRequired = true
      } catch {
        isSyncRequired = true
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
      }
    }
  }

  /** Resolves when the state is in sync or the socket is offline. */
  return function synchronizeMeeting() {
    isSyncRequired = true
    runningSync ??= runSync().finally(() => (runningSync = null))
    return runningSync
  }
}
