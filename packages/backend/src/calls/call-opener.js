// Creates pending calls for the pairs that the queue or an event round chose.
import { isGoodFit } from '@demitasse/core'
import { v7 as generateOrderedId } from 'uuid'

import { assignCalls } from '../activities/index.js'
import { createSocketMessage } from '../realtime/index.js'
import { getSeats } from './seats.js'
import { insertCalls } from './store.js'

/** `first` and `second` are `{userId, focus, languages}`. */
export function buildCall([first, second]) {
  return {
    id: generateOrderedId(),
    userA: first.userId,
    userB: second.userId,
    isGoodFit: isGoodFit(first, second),
  }
}

export function createCallOpener({ realtime, timings }, { devices, tickets }) {
  /**
   * Stores `calls` and tells their members on commit.
   * `cardsByUserId` covers every participant. `joinedSocketIds` maps the members whose activity
   * the caller starts itself to their sockets; the others' activities are moved into the call.
   */
  return async function openCalls(transaction, calls, options) {
    if (calls.length === 0) return
    const {
      now,
      cardsByUserId,
      joinedSocketIds = new Map(),
      chapterId,
      eventId = null,
      round = null,
    } = options
    const connectDeadline = new Date(now + timings.connectTimeoutMs).toISOString()
    const endsAt = new Date(now + timings.callDurationMs).toISOString()
    const seats = calls.flatMap(getSeats)

    const [assignedMembers] = await Promise.all([
      assignCalls(
        transaction,
        seats.filter((seat) => !joinedSocketIds.has(seat.userId)),
      ),
      insertCalls(transaction, calls, {
        chapterId,
        eventId,
        round,
        createdAt: new Date(now),
        connectDeadline,
      }),
    ])
    const socketIds = new Map(joinedSocketIds)
    for (const { userId, socketId } of assignedMembers) socketIds.set(userId, socketId)

    const messages = seats.map(({ callId, userId, partnerId }) =>
      createSocketMessage(socketIds.get(userId), 'queue:matched', {
        callId,
        roomUrl: tickets.buildRoomUrl(callId, userId),
        endsAt,
        connectDeadline,
        partner: cardsByUserId.get(partnerId),
        chapterId,
        eventId,
        round,
      }),
    )
    realtime.publishOnCommit(transaction, messages)
    devices.pushOnCommit(
      transaction,
      seats.map(({ userId, callId }) => ({ userId, type: 'match', refId: callId })),
    )
  }
}
