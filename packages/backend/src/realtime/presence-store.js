// SQL for process leases and connected sockets.
const LEASE = "interval '5 seconds'"

/** Returns false if the lease does not exist, in which case its socket rows are gone too. */
export async function renewLease(client, processId) {
  const lease = await client.queryRow(
    `UPDATE server_processes SET lease_expires_at = now() + ${LEASE} WHERE id = $1 RETURNING id`,
    [processId],
  )
  return lease !== null
}

export function insertLease(client, processId) {
  return client.queryRows(
    `INSERT INTO server_processes (id, lease_expires_at) VALUES ($1, now() + ${LEASE})`,
    [processId],
  )
}

export function deleteLease(client, processId) {
  return client.queryRows('DELETE FROM server_processes WHERE id = $1', [processId])
}

export function deleteExpiredLeases(client) {
  return client.queryRows(
    'DELETE FROM server_processes WHERE lease_expires_at < now() RETURNING id',
  )
}

export function insertSockets(client, processId, socketClients) {
  return client.queryRows(
    `INSERT INTO connected_sockets (id, user_id, session_id, process_id)
     SELECT "socketId", "userId", "sessionId", $1
     FROM json_to_recordset($2) AS socket("socketId" text, "userId" uuid, "sessionId" uuid)
     ON CONFLICT DO NOTHING`,
    [processId, JSON.stringify(socketClients)],
  )
}

export function deleteSocket(client, socketId) {
  return client.queryRows('DELETE FROM connected_sockets WHERE id = $1', [socketId])
}

export function selectProcessSockets(client, processId) {
  return client.queryRows('SELECT id FROM connected_sockets WHERE process_id = $1', [processId])
}

export function selectSessionSockets(client, session) {
  return client.queryRows(
    'SELECT id FROM connected_sockets WHERE user_id = $1 AND session_id = $2',
    [session.userId, session.id],
  )
}
