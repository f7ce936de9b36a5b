// SQL for profile photos.

/** The status condition excludes an account that was deleted during the upload. */
export function upsertPhoto(client, { userId, photoId, photoPath, jpeg }) {
  return client.queryRow(
    `WITH owner AS (
       UPDATE users SET photo_path = $3 WHERE id = $1 AND status = 'active' RETURNING id
     )
     INSERT INTO photos (user_id, id, jpeg) SELECT id, $2, $4 FROM owner
     ON CONFLICT (user_id) DO UPDATE SET id = $2, jpeg = $4
     RETURNING id`,
    [userId, photoId, photoPath, jpeg],
  )
}

export function selectPhoto(client, photoId) {
  return client.queryRow('SELECT jpeg FROM photos WHERE id = $1', [photoId])
}

export async function deletePhoto(client, userId) {
  await client.queryRows(
    `WITH photo AS (DELETE FROM photos WHERE user_id = $1)
     UPDATE users SET photo_path = NULL WHERE id = $1`,
    [userId],
  )
}
