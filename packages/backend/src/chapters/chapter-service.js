// Creating, reading and leaving chapters.
import { randomInt } from 'node:crypto'

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@demitasse/core'

import { lockAllPairing } from '../database/index.js'
import { requireProfile } from '../profiles/index.js'
import { createDataChangedMessage } from '../realtime/index.js'
import { requireChapterMember, requireChapterOwner, requireVisibleChapter } from './access.js'
import * as store from './chapter-store.js'

function generateInviteCode() {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('')
}

export function createChapterService({ database, realtime, webClient }) {
  const leaveListeners = []

  async function publishToMembers(transaction, chapterId, topics) {
    const memberIds = await store.selectMemberIds(transaction, chapterId)
    realtime.publishOnCommit(
      transaction,
      memberIds.map((userId) => createDataChangedMessage(userId, topics)),
    )
  }

  /** Returns the fields that the member's role may see. */
  async function getChapter(client, membership) {
    const { ownerId, inviteCode, ...summary } = await requireVisibleChapter(client, membership)
    if (summary.membership === 'pending') return summary

    const chapter = {
      ...summary,
      ownerId,
      memberIds: await store.selectMemberIds(client, summary.id),
    }
    if (summary.membership === 'member') return chapter
    return { ...chapter, inviteCode, inviteUrl: `${webClient.url}/join/${inviteCode}` }
  }

  function createChapter(userId, input) {
    return database.runTransaction(async (transaction) => {
      await requireProfile(transaction, userId)
      const { id: chapterId } = await store.insertChapter(transaction, {
        ...input,
        ownerId: userId,
        inviteCode: generateInviteCode(),
      })
      await store.insertMember(transaction, { chapterId, userId })
      return getChapter(transaction, { chapterId, userId })
    })
  }

  function rotateInviteCode(membership) {
    return database.runTransaction(async (transaction) => {
      await requireChapterOwner(transaction, membership)
      await store.updateInviteCode(transaction, membership.chapterId, generateInviteCode())
      return getChapter(transaction, membership)
    })
  }

  async function removeMember(transaction, membership) {
    await store.lockChapter(transaction, membership.chapterId)
    const chapter = await requireChapterMember(transaction, membership)
    for (const listener of leaveListeners) await listener(transaction, membership)
    await publishToMembers(transaction, chapter.id, ['chapters', 'events', 'watch'])
    await store.deleteMember(transaction, membership)
    if (chapter.membership !== 'owner') return

    const successor = await store.transferOwnership(transaction, chapter.id)
    if (!successor) await store.deleteChapter(transaction, chapter.id)
  }

  function leaveChapter(membership) {
    return database.runTransaction(async (transaction) => {
      await lockAllPairing(transaction)
      await removeMember(transaction, membership)
    })
  }

  /** The caller holds `lockAllPairing`. */
  async function leaveAllChapters(transaction, userId) {
    for (const membership of await store.selectMemberships(transaction, userId)) {
      await removeMember(transaction, membership)
    }
  }

  return {
    getChapter,
    createChapter,
    rotateInviteCode,
    leaveChapter,
    leaveAllChapters,
    publishToMembers,
    /** `listener(transaction, {chapterId, userId})` runs before the membership is deleted. */
    onMemberLeaving: (listener) => leaveListeners.push(listener),
  }
}
