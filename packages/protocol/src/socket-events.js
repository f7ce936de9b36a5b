// The app's Socket.IO events. Every client event is acknowledged with `response` or `{error}`.
import * as z from 'zod'

import { idSchema, pairIdSchema, timestampSchema } from './fields.js'
import { messageInput } from './inputs.js'
import {
  activityRecord,
  attendanceRecord,
  emptyRecord,
  matchRecord,
  messageRecord,
  notificationRecord,
  queueEntryRecord,
} from './records.js'

const availabilityRecord = z.object({ isSomeoneSearching: z.boolean() })

/** `instanceId` identifies the app or browser tab, so that its reconnect resumes its own activity. */
export const handshakeInput = z.object({
  token: z.string().max(200).optional(),
  instanceId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullable()
    .default(null),
})

export const CLIENT_EVENTS = {
  'queue:join': {
    summary: 'Start a search, or take over the current one',
    payload: z.object({
      chapterId: idSchema.nullable().default(null),
      preferFit: z.boolean().default(false),
    }),
    response: queueEntryRecord,
  },
  'queue:cancel': {
    summary: 'Cancel the search, or fail the call that it just produced',
    payload: emptyRecord,
    response: emptyRecord,
  },
  'call:end': {
    summary: 'End a live call, or fail a pending one',
    payload: z.object({ callId: idSchema }),
    response: emptyRecord,
  },
  'activity:sync': {
    summary: 'Read the current search, call and event',
    payload: emptyRecord,
    response: activityRecord,
  },
  'activity:claim': {
    summary: 'Move the current search, call or event to this socket',
    payload: emptyRecord,
    response: activityRecord,
  },
  'activity:dismiss': {
    summary: 'Dismiss a no-match, a no-show or unanswered feedback',
    payload: emptyRecord,
    response: emptyRecord,
  },
  'availability:subscribe': {
    summary: 'Follow whether an eligible member is searching the general pool',
    payload: emptyRecord,
    response: availabilityRecord,
  },
  'availability:unsubscribe': {
    summary: 'Stop following availability',
    payload: emptyRecord,
    response: emptyRecord,
  },
  'event:join': {
    summary: 'Attend an event from its next round',
    payload: z.object({ eventId: idSchema }),
    response: attendanceRecord,
  },
  'event:leave': {
    summary: 'Stop attending the event',
    payload: emptyRecord,
    response: emptyRecord,
  },
  'chat:send': {
    summary: 'Send a message; a repeated `clientId` returns the stored message',
    payload: messageInput,
    response: messageRecord,
  },
}

export const SERVER_EVENTS = {
  'queue:matched': {
    summary: 'A partner was found; `endsAt` is provisional',
    payload: matchRecord,
  },
  'queue:expired': { summary: 'The search found nobody', payload: z.object({ entryId: idSchema }) },
  'call:live': {
    summary: 'Both room pages connected',
    payload: z.object({ callId: idSchema, startedAt: timestampSchema, endsAt: timestampSchema }),
  },
  'call:ended': {
    summary: 'The call ended or failed',
    payload: z.object({
      callId: idSchema,
      state: z.enum(['ended', 'failed']),
      isPartnerAbsent: z.boolean(),
    }),
  },
  'event:updated': { summary: 'The attended event advanced', payload: attendanceRecord },
  'activity:changed': {
    summary: 'Another device or the server changed the activity',
    payload: emptyRecord,
  },
  'availability:changed': { summary: 'Availability changed', payload: availabilityRecord },
  'watch:alert': {
    summary: 'An eligible member is waiting in the watched pool',
    payload: z.object({ id: idSchema, chapterId: idSchema.nullable() }),
  },
  'chat:message': { summary: 'A message was stored', payload: messageRecord },
  'chat:read': {
    summary: '`readerId` read the thread up to `sequence`',
    payload: z.object({
      threadId: pairIdSchema,
      readerId: idSchema,
      sequence: z.int(),
      readAt: timestampSchema,
    }),
  },
  'notification:new': { summary: 'A notification was stored', payload: notificationRecord },
  'data:changed': {
    summary: 'Cached responses of the routes tagged with `topics` are stale',
    payload: z.object({ topics: z.array(z.string()) }),
  },
  'sync:required': {
    summary: 'Events may have been lost; reload all state',
    payload: emptyRecord,
  },
}
