// Builds the `activityRecord` that a client shows after a connect or a return to the foreground.
import { lockActivity } from '../activities/index.js'
import { selectAttendance } from '../events/index.js'
import * as store from './store.js'

const IDLE_ACTIVITY = { entry: null, call: null, event: null }

export function createSnapshotReader({ timings }, { calls }) {
  async function readCall(transaction, { callId, userId }) {
    const row = await store.selectVisibleCall(transaction, { callId, userId })
    if (!row) return null
    const { createdAt, ...call } = row
    return {
      ...call,
      roomUrl: calls.buildRoomUrl(callId, userId),
      endsAt: call.endsAt ?? new Date(createdAt.getTime() + timings.callDurationMs),
      connectDeadline: new Date(createdAt.getTime() + timings.connectTimeoutMs),
    }
  }

  async function readActivity(transaction, { userId, socketId }) {
    // The row lock delays transitions, so that the reads below agree with `activity`.
    const activity = await lockActivity(transaction, userId)
    if (!activity) return { ...IDLE_ACTIVITY, isOnOtherDevice: false }

    const [entry, call, event] = await Promise.all([
      activity.entryId && store.selectVisibleEntry(transaction, activity.entryId),
      activity.callId && readCall(transaction, { callId: activity.callId, userId }),
      activity.eventId && selectAttendance(transaction, userId),
    ])
    if (activity.socketId === socketId) return { entry, call, event, isOnOtherDevice: false }

    const isAttending = event?.state === 'scheduled' || event?.state === 'live'
    const isOnOtherDevice = activity.isBusy || isAttending
    // Unanswered feedback follows the member to any device.
    const unansweredCall = !isOnOtherDevice && call?.state === 'ended' ? call : null
    return { ...IDLE_ACTIVITY, call: unansweredCall, isOnOtherDevice }
  }

  return async function readSnapshot(transaction, socketClient) {
    const activity = await readActivity(transaction, socketClient)
    return { ...activity, serverTime: await store.selectServerTime(transaction) }
  }
}
