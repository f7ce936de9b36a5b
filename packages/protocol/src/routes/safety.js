import * as z from 'zod'

import { idSchema, timestampSchema } from '../fields.js'
import { reportInput, supportTicketInput } from '../inputs.js'
import { memberCardRecord } from '../records.js'
import { defineListRoute, defineRoute, idParams } from './define-route.js'

const receiptRecord = z.object({ id: idSchema, createdAt: timestampSchema })

export const SAFETY_ROUTES = {
  createReport: defineRoute('POST /reports', 'Report a member', {
    body: reportInput,
    response: receiptRecord,
  }),
  listBlocks: defineListRoute('/blocks', 'List blocked members', {
    topic: 'connections',
    item: z.object({ userId: idSchema, member: memberCardRecord }),
  }),
  blockMember: defineRoute('PUT /blocks/:id', 'Block a member', { params: idParams }),
  unblockMember: defineRoute('DELETE /blocks/:id', 'Undo a block', { params: idParams }),
  createSupportTicket: defineRoute('POST /support-tickets', 'Contact support', {
    access: 'account',
    body: supportTicketInput,
    response: receiptRecord,
  }),
}
