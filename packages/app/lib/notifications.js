import { WATCH_ALERT_TYPE } from '@demitasse/protocol'

const EVENT_STATE_PHRASES = {
  scheduled: 'starts soon',
  live: 'has started',
  finished: 'has ended',
  cancelled: 'was cancelled',
}

const isPairId = (refId) => refId.includes('_')

/** The screen for a notification record, or for a push that has only `type` and `refId`. */
export function getNotificationPath({ type, refId, actor }) {
  const paths = {
    [WATCH_ALERT_TYPE]: '/',
    match: actor ? `/profile/${actor.userId}?callId=${refId}` : '/',
    request: '/inbox',
    accepted: isPairId(refId) ? `/chat/${refId}` : `/chapter/${refId}`,
    message: `/chat/${refId}`,
    event_reminder: `/event/${refId}`,
    join_request: `/chapter/${refId}`,
  }
  return paths[type] ?? '/inbox/notifications'
}

/** Returns `{icon, text}` for a notification record. */
export function describeNotification({ type, actor, chapterName, eventTitle, eventState }) {
  const name = actor?.displayName
  const descriptions = {
    match: { icon: 'coffee', text: actor ? `You met ${name}` : 'You missed a match' },
    request: { icon: 'user-plus', text: `${name} wants to connect` },
    accepted: {
      icon: 'user-check',
      text: actor ? `${name} accepted your request` : `You are now a member of ${chapterName}`,
    },
    message: { icon: 'message-circle', text: `${name} sent you a message` },
    event_reminder: { icon: 'calendar', text: `${eventTitle} ${EVENT_STATE_PHRASES[eventState]}` },
    join_request: { icon: 'users', text: `${name} asked to join ${chapterName}` },
  }
  return descriptions[type] ?? { icon: 'bell', text: 'You have a new notification' }
}
