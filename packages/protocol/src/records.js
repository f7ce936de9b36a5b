// Schemas for records that the server sends. HTTP responses contain only the fields listed here.
import * as z from 'zod'

import { focusSchema, idSchema, pairIdSchema, timestampSchema } from './fields.js'
import { PREFERENCE_BY_NOTIFICATION_TYPE } from './push-channel.js'

const eventStateSchema = z.enum(['scheduled', 'live', 'finished', 'cancelled'])

export const emptyRecord = z.object({})

export const userRecord = z.object({
  id: idSchema,
  email: z.string(),
  birthDate: z.iso.date(),
  status: z.enum(['active', 'suspended']),
  credits: z.int(),
  preferFit: z.boolean(),
  photoPath: z.string().nullable(),
  createdAt: timestampSchema,
})

/** The part of a profile that appears in lists and calls. */
export const memberCardRecord = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: z.string(),
  company: z.string(),
  focus: focusSchema,
  interests: z.array(z.string()),
  languages: z.array(z.string()),
  photoPath: z.string().nullable(),
  isDeleted: z.boolean(),
})

export const profileRecord = memberCardRecord.extend({
  intro: z.string(),
  links: z.array(z.string()),
})

export const queueEntryRecord = z.object({
  id: idSchema,
  userId: idSchema,
  chapterId: idSchema.nullable(),
  state: z.enum(['waiting', 'matched', 'cancelled', 'expired']),
  enqueuedAt: timestampSchema,
  expiresAt: timestampSchema,
  preferFitUntil: timestampSchema.nullable(),
})

export const matchRecord = z.object({
  callId: idSchema,
  roomUrl: z.string(),
  endsAt: timestampSchema,
  connectDeadline: timestampSchema,
  partner: memberCardRecord,
  chapterId: idSchema.nullable(),
  eventId: idSchema.nullable(),
  round: z.int().nullable(),
})

export const metMemberRecord = z.object({
  callId: idSchema,
  partner: memberCardRecord,
  connectionState: z.enum(['none', 'requested', 'connected', 'unavailable']),
})

export const connectionRequestRecord = z.object({
  id: idSchema,
  fromUser: idSchema,
  toUser: idSchema,
  callId: idSchema,
  state: z.enum(['pending', 'accepted', 'declined']),
  createdAt: timestampSchema,
})

export const connectionRecord = z.object({
  pairId: pairIdSchema,
  users: z.array(idSchema),
  createdAt: timestampSchema,
  member: memberCardRecord,
})

export const messageRecord = z.object({
  id: idSchema,
  clientId: z.string(),
  threadId: pairIdSchema,
  senderId: idSchema,
  sequence: z.int(),
  body: z.string(),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
})

export const notificationRecord = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(Object.keys(PREFERENCE_BY_NOTIFICATION_TYPE)),
  refId: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
  actor: memberCardRecord.nullable(),
  chapterName: z.string().nullable(),
  eventTitle: z.string().nullable(),
  eventState: eventStateSchema.nullable(),
})

export const notificationPrefsRecord = z.object({
  match: z.boolean(),
  message: z.boolean(),
  event: z.boolean(),
})

export const chapterSummaryRecord = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  membership: z.enum(['owner', 'member', 'pending']),
  createdAt: timestampSchema,
})

export const chapterRecord = chapterSummaryRecord.extend({
  ownerId: idSchema.optional().describe('Sent to members.'),
  memberIds: z.array(idSchema).optional().describe('Sent to members.'),
  inviteCode: z.string().optional().describe('Sent to the owner.'),
  inviteUrl: z.string().optional().describe('Sent to the owner.'),
})

export const eventRecord = z.object({
  id: idSchema,
  chapterId: idSchema,
  chapterName: z.string(),
  ownerId: idSchema,
  title: z.string(),
  startsAt: timestampSchema,
  rounds: z.int(),
  state: eventStateSchema,
})

/** An event as one attendee sees it. `seat` is null for an attendee who missed `round`. */
export const attendanceRecord = eventRecord.extend({
  round: z.int(),
  roundEndsAt: timestampSchema.nullable(),
  nextRoundAt: timestampSchema.nullable(),
  seat: z.enum(['paired', 'sitting_out', 'without_partner']).nullable(),
})

/** A member's current search, call and event, or the outcome that they have not dismissed. */
export const activityRecord = z.object({
  serverTime: timestampSchema,
  isOnOtherDevice: z.boolean(),
  entry: queueEntryRecord.nullable(),
  call: matchRecord
    .extend({
      state: z.enum(['pending', 'live', 'ended', 'failed']),
      startedAt: timestampSchema.nullable(),
      isPartnerAbsent: z.boolean(),
    })
    .nullable(),
  event: attendanceRecord.nullable(),
})
