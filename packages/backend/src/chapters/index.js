// Private groups, their invites and their join requests.
import { ascendingCursor, buildPage, decodeCursor, descendingCursor } from '../database/index.js'
import { requireChapterMember, requireChapterOwner } from './access.js'
import { createChapterService } from './chapter-service.js'
import { selectChapterPage, selectMemberPage } from './chapter-store.js'
import { createJoinRequestService } from './join-request-service.js'
import { selectJoinRequestPage } from './join-request-store.js'

export { requireChapterMember, requireChapterOwner }
export { selectMemberIds } from './chapter-store.js'

export function registerChapters(context, features) {
  const { database, router } = context
  const chapters = createChapterService(context)
  const joinRequests = createJoinRequestService(context, { ...features, chapters })

  function createAnswerHandler(state) {
    return ({ userId, params }) =>
      joinRequests.answerJoinRequest({
        ownerId: userId,
        chapterId: params.id,
        userId: params.userId,
        state,
      })
  }

  router.addRoutes({
    createChapter: ({ userId, body }) => chapters.createChapter(userId, body),
    getChapter: ({ userId, params }) =>
      chapters.getChapter(database, { chapterId: params.id, userId }),
    rotateInviteCode: ({ userId, params }) =>
      chapters.rotateInviteCode({ chapterId: params.id, userId }),
    leaveChapter: ({ userId, params }) => chapters.leaveChapter({ chapterId: params.id, userId }),
    createJoinRequest: ({ userId, body }) =>
      joinRequests.createJoinRequest(userId, body.inviteCode),
    approveJoinRequest: createAnswerHandler('approved'),
    declineJoinRequest: createAnswerHandler('declined'),
    async listChapters({ userId, query }) {
      const cursor = decodeCursor(descendingCursor, query.cursor)
      return buildPage(await selectChapterPage(database, userId, cursor))
    },
    async listChapterMembers({ userId, params, query }) {
      await requireChapterMember(database, { chapterId: params.id, userId })
      const cursor = decodeCursor(ascendingCursor, query.cursor)
      return buildPage(await selectMemberPage(database, params.id, cursor))
    },
    async listJoinRequests({ userId, params, query }) {
      await requireChapterOwner(database, { chapterId: params.id, userId })
      const cursor = decodeCursor(ascendingCursor, query.cursor)
      return buildPage(
        await selectJoinRequestPage(database, { chapterId: params.id, ownerId: userId, cursor }),
      )
    },
  })

  return chapters
}
