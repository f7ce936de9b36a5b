import * as z from 'zod'

import { idSchema, timestampSchema } from '../fields.js'
import { feedbackInput } from '../inputs.js'
import { metMemberRecord } from '../records.js'
import { defineRoute, idParams } from './define-route.js'

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}

// `alertId` is set while an eligible member is waiting and this watcher has been told.
const watchStatusRecord = z.object({
  watch: z
    .object({
      chapterId: idSchema.nullable(),
      expiresAt: timestampSchema,
      alertId: idSchema.nullable(),
    })
    .nullable(),
})

export const MEETING_ROUTES = {
  getBusyHours: defineRoute('GET /queue/busy-hours', "Count other members' searches by hour", {
    topic: 'busyHours',
    query: z.object({
      chapterId: idSchema.optional(),
      timeZone: z.string().max(64).refine(isTimeZone).default('UTC'),
    }),
    response: z.object({
      busyHours: z.object({ searchCounts: z.array(z.int()), peakHour: z.int() }).nullable(),
    }),
  }),
  getWatch: defineRoute('GET /queue/watch', 'Read the current watch and its alert', {
    topic: 'watch',
    response: watchStatusRecord,
  }),
  startWatch: defineRoute('PUT /queue/watch', 'Ask to be told when someone is searching', {
    body: z.object({ chapterId: idSchema.nullable().default(null) }),
    response: watchStatusRecord,
  }),
  stopWatch: defineRoute('DELETE /queue/watch', 'Cancel the watch'),

  getCall: defineRoute('GET /calls/:id', 'Read the connection state with a call partner', {
    topic: 'connections',
    params: idParams,
    response: metMemberRecord.omit({ partner: true }),
  }),
  submitFeedback: defineRoute('POST /calls/:id/feedback', 'Rate an ended call', {
    params: idParams,
    body: feedbackInput,
  }),
}
