// Rules for connection requests.
import { createPairId } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'

import { requireEndedCall } from '../calls/index.js'
import { lockPair } from '../database/index.js'
import { requireFound } from '../errors.js'
import { requireActiveUser } from '../profiles/index.js'
import { createDataChangedMessage } from '../realtime/index.js'
import { insertConnection, selectPairStatus } from './connection-store.js'
import * as store from './request-store.js'

export function createConnectionService({ database, realtime }, { notifications }) {
  async function saveAnswer(transaction, { id, fromUser, toUser }, state) {
    await notifications.resolveNotification(transaction, {
      userId: toUser,
      type: 'request',
      refId: id,
      actorId: fromUser,
    })
    if (state === 'accepted') {
      const pairId = createPairId(fromUser, toUser)
      await insertConnection(transaction, pairId, [fromUser, toUser])
      await notifications.createNotifications(transaction, [
        { userId: fromUser, type: 'accepted', refId: pairId, actorId: toUser },
      ])
    }
    realtime.publishOnCommit(transaction, [createDataChangedMessage(toUser, ['connections'])])
    return requireFound(await store.updateRequestState(transaction, id, state))
  }

  function createRequest(userId, callId) {
    return database.runTransaction(async (transaction) => {
      const { partnerId } = await requireEndedCall(transaction, { callId, userId })
      await lockPair(transaction, userId, partnerId)
      await requireActiveUser(transaction, userId)
      const { isConnected, isAvailable } = await selectPairStatus(transaction, userId, partnerId)
      if (!isAvailable) throw new ApiError('member_unavailable')
      if (isConnected) throw new ApiError('already_connected')

      const existingRequest = await store.selectConflictingRequest(transaction, {
        callId,
        userId,
        partnerId,
      })
      if (existingRequest?.toUser === userId) {
        return saveAnswer(transaction, existingRequest, 'accepted')
      }
      if (existingRequest?.callId === callId) throw new ApiError('already_requested')

      // The new request supersedes an unanswered one from an earlier call.
      if (existingRequest) await saveAnswer(transaction, existingRequest, 'declined')
      const request = await store.insertRequest(transaction, { callId, userId, partnerId })
      await notifications.createNotifications(transaction, [
        { userId: partnerId, type: 'request', refId: request.id, actorId: userId },
      ])
      return request
    })
  }

  function answerRequest({ userId, requestId, state }) {
    return database.runTransaction(async (transaction) => {
      const { fromUser } = requireFound(
        await store.selectReceivedRequest(transaction, { requestId, userId }),
      )
      await lockPair(transaction, userId, fromUser)
      const request = requireFound(
        await store.selectReceivedRequest(transaction, { requestId, userId }),
      )
      if (request.state === state) return request
      if (request.state !== 'pending') throw new ApiError('already_answered')

      const { isAvailable } = await selectPairStatus(transaction, userId, fromUser)
      if (state === 'accepted' && !isAvailable) throw new ApiError('member_unavailable')
      return saveAnswer(transaction, request, state)
    })
  }

  return { createRequest, answerRequest }
}
