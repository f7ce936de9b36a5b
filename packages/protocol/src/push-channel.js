/**
 * The interface to a notification transport. Entry points pass an implementation to the server
 * and to the app's root component; both work without one.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<string | null>} register Returns the device's push token, or null if
 *   permission is denied.
 * @property {(handler: (notification: {type: string, refId: string}) => void) => () => void}
 *   onReceive Calls `handler` when the member opens a notification. Returns an unsubscribe function.
 * @property {(userId: string, type: string, refId: string) => Promise<void>} send
 */

/** The `notificationPrefs` key that controls each notification type. */
export const PREFERENCE_BY_NOTIFICATION_TYPE = {
  match: 'match',
  request: 'message',
  accepted: 'message',
  message: 'message',
  event_reminder: 'event',
  join_request: 'event',
}

/** The push type for "someone is here". It has no notification record. */
export const WATCH_ALERT_TYPE = 'watch_alert'

export const DEFAULT_NOTIFICATION_PREFS = { match: true, message: true, event: true }

export function isPushEnabled(notificationPrefs, type) {
  const preference = type === WATCH_ALERT_TYPE ? 'match' : PREFERENCE_BY_NOTIFICATION_TYPE[type]
  return notificationPrefs[preference]
}
