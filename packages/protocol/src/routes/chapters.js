import * as z from 'zod'

import { idSchema } from '../fields.js'
import { chapterInput, eventInput, joinRequestInput } from '../inputs.js'
import {
  chapterRecord,
  chapterSummaryRecord,
  eventRecord,
  memberCardRecord,
  metMemberRecord,
} from '../records.js'
import { defineListRoute, defineRoute, idParams } from './define-route.js'

const joinRequestRecord = z.object({
  chapterId: idSchema,
  userId: idSchema,
  state: z.enum(['pending', 'approved', 'declined']),
})
const joinRequestAnswer = {
  params: idParams.extend({ userId: idSchema }),
  response: joinRequestRecord,
}

export const CHAPTER_ROUTES = {
  listChapters: defineListRoute('/chapters', 'List joined and requested chapters', {
    topic: 'chapters',
    item: chapterSummaryRecord,
  }),
  createChapter: defineRoute('POST /chapters', 'Create a chapter', {
    body: chapterInput,
    response: chapterRecord,
  }),
  getChapter: defineRoute('GET /chapters/:id', 'Read a chapter', {
    topic: 'chapters',
    params: idParams,
    response: chapterRecord,
  }),
  listChapterMembers: defineListRoute('/chapters/:id/members', 'List members, oldest first', {
    topic: 'chapters',
    params: idParams,
    item: z.object({ userId: idSchema, member: memberCardRecord }),
  }),
  rotateInviteCode: defineRoute('POST /chapters/:id/invite-code', 'Replace the invite code', {
    params: idParams,
    response: chapterRecord,
  }),
  leaveChapter: defineRoute('POST /chapters/:id/leave', 'Leave a chapter', { params: idParams }),

  createJoinRequest: defineRoute('POST /join-requests', 'Ask to join with an invite', {
    body: joinRequestInput,
    response: joinRequestRecord,
  }),
  listJoinRequests: defineListRoute('/chapters/:id/join-requests', 'List pending join requests', {
    topic: 'chapters',
    params: idParams,
    item: joinRequestRecord.extend({ member: memberCardRecord }),
  }),
  approveJoinRequest: defineRoute(
    'POST /chapters/:id/join-requests/:userId/approve',
    'Approve a join request',
    joinRequestAnswer,
  ),
  declineJoinRequest: defineRoute(
    'POST /chapters/:id/join-requests/:userId/decline',
    'Decline a join request',
    joinRequestAnswer,
  ),

  createEvent: defineRoute('POST /chapters/:id/events', 'Schedule an event', {
    params: idParams,
    body: eventInput,
    response: eventRecord,
  }),
  listEvents: defineListRoute('/events', 'List scheduled and live events, soonest first', {
    topic: 'events',
    filters: { chapterId: idSchema.optional() },
    item: eventRecord,
  }),
  getEvent: defineRoute('GET /events/:id', 'Read an event', {
    topic: 'events',
    params: idParams,
    response: eventRecord,
  }),
  cancelEvent: defineRoute('POST /events/:id/cancel', 'Cancel an event', {
    params: idParams,
    response: eventRecord,
  }),
  listEventPartners: defineListRoute('/events/:id/partners', 'List the members met at an event', {
    topic: 'connections',
    params: idParams,
    item: metMemberRecord,
  }),
}
