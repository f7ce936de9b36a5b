// A ticket is `callId.userId.signature`. It names one seat and is useless once the room closes.
import { timingSafeEqual } from 'node:crypto'

import { ApiError } from '@demitasse/protocol'

import { createKeyedHasher } from '../signing.js'

const TICKET_PATTERN = /^([\da-f-]{36})\.([\da-f-]{36})\.([\w-]{43})$/

export function createTicketSigner({ serverSecret, publicUrl }) {
  const signSeat = createKeyedHasher(serverSecret, 'ticket')

  function buildRoomUrl(callId, userId) {
    const seatId = `${callId}.${userId}`
    return `${publicUrl}/room#${seatId}.${signSeat(seatId)}`
  }

  /** Returns the ticket's `{callId, userId}`, or throws if the signature is wrong. */
  function verifyTicket(ticket) {
    const match = ticket.match(TICKET_PATTERN)
    if (!match) throw new ApiError('invalid_ticket')
    const [, callId, userId, signature] = match
    const expectedSignature = signSeat(`${callId}.${userId}`)
    if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) {
      throw new ApiError('invalid_ticket')
    }
    return { callId, userId }
  }

  return { buildRoomUrl, verifyTicket }
}
