// Rules for reports and blocks. The other member receives no event about either.
import { selectOwnCall } from '../calls/index.js'
import { declineRequestsBetween } from '../connections/index.js'
import { lockAllPairing, lockPair } from '../database/index.js'
import { requireFound } from '../errors.js'
import { deleteNotificationsBetween } from '../notifications/index.js'
import { selectRelationship } from '../profiles/index.js'
import { createMemberChangedMessage } from '../realtime/index.js'
import * as store from './store.js'

export function createSafetyService({ database, realtime }, { calls, queue }) {
  async function separateMembers(transaction, { ownerId, targetId, kind }) {
    requireFound(targetId !== ownerId && (await store.hasUser(transaction, targetId)))
    await lockAllPairing(transaction)
    await lockPair(transaction, ownerId, targetId)
    await Promise.all([
      store.insertSeparation(transaction, { ownerId, targetId, kind }),
      declineRequestsBetween(transaction, ownerId, targetId),
    ])
    await calls.closeCurrentCall(transaction, ownerId, (call) => call.partnerId === targetId)
    await deleteNotificationsBetween(transaction, ownerId, targetId)
    realtime.publishOnCommit(transaction, [createMemberChangedMessage(ownerId)])
  }

  function reportMember(userId, report) {
    return database.runTransaction(async (transaction) => {
      if (report.callId) {
        const call = await selectOwnCall(transaction, { callId: report.callId, userId })
        requireFound(call?.partnerId === report.reportedId)
      }
      await separateMembers(transaction, {
        ownerId: userId,
        targetId: report.reportedId,
        kind: 'report',
      })
      return store.insertReport(transaction, userId, report)
    })
  }

  /** The block list shows the member's name, so only an acquaintance can be blocked. */
  async function blockMember(ownerId, targetId) {
    const { isAcquainted } = await selectRelationship(database, ownerId, targetId)
    requireFound(isAcquainted)
    await database.runTransaction((transaction) =>
      separateMembers(transaction, { ownerId, targetId, kind: 'block' }),
    )
  }

  async function unblockMember(ownerId, targetId) {
    await store.deleteBlock(database, { ownerId, targetId })
    realtime.publishMessages([createMemberChangedMessage(ownerId)])
    await queue.recheckSearch(ownerId)
  }

  return { reportMember, blockMember, unblockMember }
}
