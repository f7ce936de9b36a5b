// Direct reads and writes of test state. `database` is anything with `queryRows`.
import { waitUntil } from './wait-until.js'

export async function getCredits(member) {
  return (await member.api.getAccount()).user.credits
}

export function setCredits(database, member, credits) {
  return database.queryRows('UPDATE users SET credits = $2 WHERE id = $1', [member.id, credits])
}

export function suspendMember(database, member) {
  return database.queryRows("UPDATE users SET status = 'suspended' WHERE id = $1", [member.id])
}

/** `source` is a table name with an optional WHERE clause. */
export async function countRows(database, source) {
  const [{ count }] = await database.queryRows(`SELECT count(*)::integer FROM ${source}`)
  return count
}

/** Moves every past call out of the 24-hour window, or back by `hours`. */
export function backdateCalls(database, hours = 25) {
  return database.queryRows("UPDATE calls SET started_at = started_at - $1 * interval '1 hour'", [
    hours,
  ])
}

export function waitForSocketRemoval(database, socketId) {
  return waitUntil(
    async () => (await countRows(database, `connected_sockets WHERE id = '${socketId}'`)) === 0,
  )
}

/** Closes the client's socket and waits until the server has recorded that. */
export async function disconnectClient(database, client) {
  const socketId = client.socket.id
  client.socket.close()
  await waitForSocketRemoval(database, socketId)
}

export async function getEntryState(client) {
  const { entry } = await client.sendEvent('activity:sync')
  return entry?.state ?? null
}

export function waitForWaitingEntry(database) {
  return waitUntil(() => countRows(database, "queue_entries WHERE state = 'waiting'"))
}

/** Waits for a search to begin and moves its expiry to now. */
export async function expireSearches(database) {
  await waitForWaitingEntry(database)
  await database.queryRows(
    "UPDATE queue_entries SET expires_at = now(), due_at = now() WHERE state = 'waiting'",
  )
}
