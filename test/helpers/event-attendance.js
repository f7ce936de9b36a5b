import { reportMediaConnected } from '../../dev/lib/member-flows.js'
import { countRows } from './queries.js'
import { waitUntil } from './wait-until.js'

/** Joins the event and connects to every call that it produces. */
export function attendEveryRound(server, client, event) {
  client.socket.on('queue:matched', ({ roomUrl }) => reportMediaConnected(server.url, roomUrl))
  return client.sendEvent('event:join', { eventId: event.id })
}

/** Moves the start of every scheduled event to now. */
export function startEventsNow(database) {
  return database.queryRows(
    "UPDATE events SET starts_at = now(), due_at = now() WHERE state = 'scheduled'",
  )
}

export function waitForEventEnd(database) {
  return waitUntil(() => countRows(database, "events WHERE state = 'finished'"), 90_000)
}
