// Calls: opening, going live, ending and feedback.
import { createCallOpener } from './call-opener.js'
import { requireEndedCall } from './ended-call.js'
import { createCallLifecycle } from './lifecycle.js'
import { NEXT_DEADLINE_SQL, upsertFeedback } from './store.js'
import { createTicketSigner } from './tickets.js'

export { buildCall } from './call-opener.js'
export { getSeats } from './seats.js'
export { markSeatJoined, selectOpenCall, selectOwnCall } from './store.js'
export { requireEndedCall }

export function registerCalls(context, { devices, notifications }) {
  const { database, realtime, router, settings, sweep } = context
  const tickets = createTicketSigner(settings)
  const lifecycle = createCallLifecycle(context, { notifications })

  sweep.addDeadlineJob({
    name: 'calls',
    deadlineSql: NEXT_DEADLINE_SQL,
    run: lifecycle.processDueCalls,
  })
  realtime.addEvents({
    'call:end': ({ userId }, { callId }) => lifecycle.endOwnCall(userId, callId),
  })
  router.addRoutes({
    async submitFeedback({ userId, params, body }) {
      const call = await requireEndedCall(database, { callId: params.id, userId })
      await upsertFeedback(database, { ...body, callId: call.id, userId })
    },
  })

  return { ...lifecycle, ...tickets, openCalls: createCallOpener(context, { devices, tickets }) }
}
