// Asking to join a chapter, and the owner's answer.
import { ApiError } from '@demitasse/protocol'

import { requireFound } from '../errors.js'
import { requireProfile, selectRelationship } from '../profiles/index.js'
import { createDataChangedMessage } from '../realtime/index.js'
import { requireChapterOwner } from './access.js'
import { insertMember, selectChapter, selectChapterByInviteCode } from './chapter-store.js'
import * as store from './join-request-store.js'

export function createJoinRequestService({ database, realtime }, { chapters, notifications }) {
  /** Opening an invite again returns the current state and notifies nobody. */
  function createJoinRequest(userId, inviteCode) {
    return database.runTransaction(async (transaction) => {
      await requireProfile(transaction, userId)
      const invitingChapter = await selectChapterByInviteCode(transaction, inviteCode)
      if (!invitingChapter) throw new ApiError('invalid_invite')

      const chapterId = invitingChapter.id
      const { membership, ownerId } = await selectChapter(transaction, { chapterId, userId })
      if (membership) {
        return { chapterId, userId, state: membership === 'pending' ? 'pending' : 'approved' }
      }

      const { isSeparated } = await selectRelationship(transaction, ownerId, userId)
      if (!isSeparated) {
        await notifications.createNotifications(transaction, [
          { userId: ownerId, type: 'join_request', refId: chapterId, actorId: userId, chapterId },
        ])
      }
      return store.upsertJoinRequest(transaction, { chapterId, userId })
    })
  }

  function answerJoinRequest({ ownerId, chapterId, userId, state }) {
    return database.runTransaction(async (transaction) => {
      await requireChapterOwner(transaction, { chapterId, userId: ownerId })
      const joinRequest = requireFound(
        await store.updateJoinRequestState(transaction, { chapterId, userId, state }),
      )
      await notifications.resolveNotification(transaction, {
        userId: ownerId,
        type: 'join_request',
        refId: chapterId,
        actorId: userId,
      })
      if (state === 'approved') {
        await insertMember(transaction, { chapterId, userId })
        await notifications.createNotifications(transaction, [
          { userId, type: 'accepted', refId: chapterId, chapterId },
        ])
        await chapters.publishToMembers(transaction, chapterId, ['chapters', 'events'])
      } else {
        realtime.publishOnCommit(
          transaction,
          [ownerId, userId].map((id) => createDataChangedMessage(id, ['chapters'])),
        )
      }
      return joinRequest
    })
  }

  return { createJoinRequest, answerJoinRequest }
}
