// A call's transitions after it is opened: pending -> live -> ended, or pending -> failed.
import { dismissOutcome, finishWithOutcomes, selectActivity } from '../activities/index.js'
import { requireFound } from '../errors.js'
import { createSeatCloseMessage, createUserMessage } from '../realtime/index.js'
import { repeatUntilDrained } from '../sweep.js'
import { getSeats } from './seats.js'
import * as store from './store.js'

function buildMatchNotification({ callId, userId, partnerId }, { read }) {
  return { userId, type: 'match', refId: callId, actorId: partnerId, read }
}

function buildRoomCloseMessages(call) {
  return getSeats(call).map((seat) => createSeatCloseMessage(seat))
}

export function createCallLifecycle({ database, realtime, timings }, { notifications }) {
  const liveListeners = []

  async function releaseParticipants(transaction, calls) {
    const outcomesByUserId = new Map()
    for (const call of calls) {
      for (const { callId, userId, partnerId } of getSeats(call)) {
        const isPartnerAbsent = !call.joinedUserIds.includes(partnerId)
        outcomesByUserId.set(userId, { callId, state: call.state, isPartnerAbsent })
      }
    }
    await finishWithOutcomes(transaction, { realtime, event: 'call:ended', outcomesByUserId })
  }

  async function closeCall(transaction, callId, leavingUserId) {
    const call = await store.closeCall(transaction, callId, leavingUserId)
    if (!call) return
    await releaseParticipants(transaction, [call])
    realtime.publishOnCommit(transaction, buildRoomCloseMessages(call))
    // A member who leaves before the call is live has no outcome to see.
    if (call.state === 'failed' && leavingUserId) await dismissOutcome(transaction, leavingUserId)
  }

  /** Returns the live call, or null if a participant can no longer take part. */
  async function startCall(transaction, { id, userA, userB, eventId }) {
    const userIds = [userA, userB]
    const isFree = eventId !== null
    const participants = await store.lockParticipants(transaction, userIds)
    if (!participants.every((user) => user.status === 'active' && (isFree || user.credits > 0))) {
      await closeCall(transaction, id, null)
      return null
    }

    if (!isFree) await store.chargeCredits(transaction, id, userIds)
    const call = await store.markCallLive(transaction, id, timings.callDurationMs)
    const payload = { callId: id, startedAt: call.startedAt, endsAt: call.endsAt }
    realtime.publishOnCommit(
      transaction,
      userIds.map((userId) => createUserMessage(userId, 'call:live', payload)),
    )
    await Promise.all([
      notifications.createNotifications(
        transaction,
        getSeats(call).map((seat) => buildMatchNotification(seat, { read: true })),
      ),
      ...liveListeners.map((listener) => listener(transaction, userIds)),
    ])
    return call
  }

  /** Returns the call if this report made it live. */
  async function reportMediaConnected(transaction, seat) {
    const call = await store.markSeatConnected(transaction, seat)
    return call?.connectedUserIds.length === 2 ? startCall(transaction, call) : null
  }

  function endOwnCall(userId, callId) {
    return database.runTransaction(async (transaction) => {
      requireFound(await store.selectOwnCall(transaction, { callId, userId }))
      await closeCall(transaction, callId, userId)
    })
  }

  /** Closes the member's pending or live call, if they have one and `shouldClose(call)` is true. */
  async function closeCurrentCall(transaction, userId, shouldClose = () => true) {
    const activity = await selectActivity(transaction, userId)
    if (!activity?.isBusy || !activity.callId) return
    const call = await store.selectOwnCall(transaction, { callId: activity.callId, userId })
    if (shouldClose(call)) await closeCall(transaction, call.id, userId)
  }

  /** Ends or fails one batch of calls and returns its size. */
  function closeDueCalls() {
    return database.runTransaction(async (transaction) => {
      const calls = await store.closeDueCalls(transaction, timings.roomCloseDelayMs)
      await releaseParticipants(transaction, calls)
      const missedSeats = calls.flatMap((call) =>
        getSeats(call).filter((seat) => !call.joinedUserIds.includes(seat.userId)),
      )
      // Without `partnerId`, the notification does not name a member whom they never met.
      await notifications.createNotifications(
        transaction,
        missedSeats.map(({ callId, userId }) =>
          buildMatchNotification({ callId, userId }, { read: false }),
        ),
      )
      return calls.length
    })
  }

  async function processDueCalls() {
    await repeatUntilDrained(closeDueCalls)
    const closedRooms = await store.closeDueRooms(database)
    realtime.publishMessages(closedRooms.flatMap(buildRoomCloseMessages))
  }

  return {
    reportMediaConnected,
    endOwnCall,
    closeCurrentCall,
    processDueCalls,
    /** `listener(transaction, userIds)` runs inside the transaction that makes a call live. */
    onCallLive: (listener) => liveListeners.push(listener),
  }
}
