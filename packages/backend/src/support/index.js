// Support tickets. Staff read them through the `open_tickets` view.
import { insertTicket } from './store.js'

export function registerSupport({ database, router }) {
  router.addRoutes({
    createSupportTicket: ({ userId, body }) => insertTicket(database, userId, body),
  })
}
