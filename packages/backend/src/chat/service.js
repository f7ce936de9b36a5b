// Rules for sending and reading messages.
import { createPairId } from '@demitasse/core'
import { ApiError } from '@demitasse/protocol'

import { selectPairStatus } from '../connections/index.js'
import { lockPair } from '../database/index.js'
import { requireFound } from '../errors.js'
import { requireActiveUser } from '../profiles/index.js'
import { createUserMessage } from '../realtime/index.js'
import * as store from './store.js'

function getRecipientId(senderId, threadId) {
  const recipientId = threadId.split('_').find((userId) => userId !== senderId)
  if (createPairId(senderId, recipientId) !== threadId) throw new ApiError('not_connected')
  return recipientId
}

export function createChatService({ database, realtime }, { notifications }) {
  function publishToMembers(transaction, userIds, event, payload) {
    realtime.publishOnCommit(
      transaction,
      userIds.map((userId) => createUserMessage(userId, event, payload)),
    )
  }

  function sendMessage(senderId, { clientId, threadId, body }) {
    const recipientId = getRecipientId(senderId, threadId)
    return database.runTransaction(async (transaction) => {
      await lockPair(transaction, senderId, recipientId)
      const [storedMessage, { isConnected, isAvailable }] = await Promise.all([
        store.selectMessageByClientId(transaction, { clientId, senderId, threadId }),
        selectPairStatus(transaction, senderId, recipientId),
        requireActiveUser(transaction, senderId),
      ])
      if (storedMessage) return storedMessage
      if (!isConnected) throw new ApiError('not_connected')
      if (!isAvailable) throw new ApiError('member_unavailable')

      const message = await store.insertMessage(transaction, {
        threadId,
        senderId,
        recipientId,
        clientId,
        body,
      })
      publishToMembers(transaction, [recipientId, senderId], 'chat:message', message)
      await notifications.createNotifications(transaction, [
        { userId: recipientId, type: 'message', refId: threadId, actorId: senderId },
      ])
      return message
    })
  }

  function markThreadRead({ userId, threadId, sequence }) {
    return database.runTransaction(async (transaction) => {
      const { member } = requireFound(await store.selectThread(transaction, { userId, threadId }))
      const senderId = member.userId
      await lockPair(transaction, userId, senderId)
      const { readAt, hasNewerMessages } = await store.markMessagesRead(transaction, {
        recipientId: userId,
        senderId,
        sequence,
      })
      if (!readAt) return

      publishToMembers(transaction, [userId, senderId], 'chat:read', {
        threadId,
        readerId: userId,
        sequence,
        readAt,
      })
      if (hasNewerMessages) return
      await notifications.resolveNotification(transaction, {
        userId,
        type: 'message',
        refId: threadId,
        actorId: senderId,
      })
    })
  }

  return { sendMessage, markThreadRead }
}
