import { ApiError } from '@demitasse/protocol'

import { selectMembers } from './pass-store.js'

/** The error code that keeps `member` (a `selectMembers` row) out of the pool, or null. */
export function getRefusalCode(member) {
  if (member.status === 'deleted') return 'unauthenticated'
  if (member.status === 'suspended') return 'account_suspended'
  if (!member.hasProfile) return 'profile_required'
  if (!member.isPoolMember) return 'not_chapter_member'
  if (member.credits === 0) return 'no_credits'
  return null
}

export async function requireAdmission(client, { userId, chapterId }) {
  const [member] = await selectMembers(client, chapterId, [userId])
  const refusalCode = getRefusalCode(member)
  if (refusalCode) throw new ApiError(refusalCode)
}
