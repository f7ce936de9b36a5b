// SQL for devices. A device belongs to one session and is deleted with it.
import { DEFAULT_NOTIFICATION_PREFS } from '@demitasse/protocol'

const DEVICE_COLUMNS = `user_id AS "userId", platform, push_token AS "pushToken",
  notification_prefs AS "notificationPrefs"`

export function selectDevice(client, sessionId) {
  return client.queryRow(`SELECT ${DEVICE_COLUMNS} FROM devices WHERE session_id = $1`, [sessionId])
}

export function selectPushDevices(client, userIds) {
  return client.queryRows(
    `SELECT ${DEVICE_COLUMNS} FROM devices WHERE user_id = ANY($1) AND push_token IS NOT NULL`,
    [userIds],
  )
}

export function releasePushToken(client, pushToken) {
  return client.queryRows('UPDATE devices SET push_token = NULL WHERE push_token = $1', [pushToken])
}

export function upsertDevice(client, session, { platform, pushToken, notificationPrefs = {} }) {
  const isTokenGiven = pushToken !== undefined
  return client.queryRow(
    `INSERT INTO devices (session_id, user_id, platform, push_token, notification_prefs)
     VALUES ($1, $2, $3, $4, $6::jsonb || $7::jsonb)
     ON CONFLICT (session_id) DO UPDATE
     SET platform = $3,
       push_token = CASE WHEN $5 THEN $4 ELSE devices.push_token END,
       notification_prefs = devices.notification_prefs || $7::jsonb
     RETURNING ${DEVICE_COLUMNS}`,
    [
      session.id,
      session.userId,
      platform,
      pushToken,
      isTokenGiven,
      DEFAULT_NOTIFICATION_PREFS,
      notificationPrefs,
    ],
  )
}
