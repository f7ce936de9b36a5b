// WebRTC signaling between the two room pages of a call.
import { ApiError } from '@demitasse/protocol'

import { getSeats, markSeatJoined, selectOpenCall, selectOwnCall } from '../calls/index.js'
import { createSeatCloseMessage, createSeatMessage } from '../realtime/index.js'

export function createRoomService({ database, realtime, getRtcConfiguration }, { calls }) {
  function buildStateMessages(call) {
    return getSeats(call).map((seat) =>
      createSeatMessage(seat, 'room:state', {
        epoch: call.epoch,
        isOfferer: seat.userId === call.userA,
        isLive: call.state === 'live',
        remainingMs: call.remainingMs,
        rtcConfiguration: getRtcConfiguration(call.id),
      }),
    )
  }

  async function authenticateSeat(ticket) {
    const seat = calls.verifyTicket(ticket)
    const call = await selectOwnCall(database, seat)
    if (!call?.isRoomOpen) throw new ApiError('invalid_ticket')
    return { ...seat, partnerId: call.partnerId }
  }

  async function restartPeerConnection(seat) {
    const call = await markSeatJoined(database, seat)
    if (call) realtime.publishMessages(buildStateMessages(call))
  }

  async function takeSeat(seat) {
    realtime.publishMessages([createSeatCloseMessage(seat, seat.socketId)])
    if (!seat.hasMedia) return restartPeerConnection(seat)
    const call = await selectOpenCall(database, seat.callId)
    if (call) realtime.publishMessages(buildStateMessages(call))
  }

  function reportMediaConnected(seat) {
    return database.runTransaction(async (transaction) => {
      const liveCall = await calls.reportMediaConnected(transaction, seat)
      if (liveCall) realtime.publishOnCommit(transaction, buildStateMessages(liveCall))
    })
  }

  function forwardSignal({ callId, partnerId }, signal) {
    realtime.publishMessages([
      createSeatMessage({ callId, userId: partnerId }, 'room:signal', signal),
    ])
  }

  return { authenticateSeat, takeSeat, restartPeerConnection, reportMediaConnected, forwardSignal }
}
