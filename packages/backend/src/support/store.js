export function insertTicket(client, userId, { subject, body }) {
  return client.queryRow(
    `INSERT INTO support_tickets (user_id, subject, body) VALUES ($1, $2, $3)
     RETURNING id, created_at AS "createdAt"`,
    [userId, subject, body],
  )
}
