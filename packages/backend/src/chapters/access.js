// Chapter access checks. `membership` is `{chapterId, userId}`; each check returns the chapter.
import { ApiError } from '@demitasse/protocol'

import { lockChapter, selectChapter } from './chapter-store.js'

/** To an outsider, a chapter is indistinguishable from one that does not exist. */
export async function requireVisibleChapter(client, membership) {
  const chapter = await selectChapter(client, membership)
  if (!chapter?.membership) throw new ApiError('not_found')
  return chapter
}

export async function requireChapterMember(client, membership) {
  const chapter = await requireVisibleChapter(client, membership)
  if (chapter.membership === 'pending') throw new ApiError('not_chapter_member')
  return chapter
}

/** In a transaction, ownership cannot change until it commits. */
export async function requireChapterOwner(client, membership) {
  await lockChapter(client, membership.chapterId)
  const chapter = await requireVisibleChapter(client, membership)
  if (chapter.membership !== 'owner') throw new ApiError('not_chapter_owner')
  return chapter
}
