// Every route and socket event, with a valid input and its expected outcome for each outsider.
import {
  completeCall,
  createChapter,
  createConnection,
  scheduleEvent,
  sendMessage,
} from '../../dev/lib/member-flows.js'
import { createPhotoForm } from './photo-form.js'

/** Outcomes by caller: 'ok' or an HTTP status. `unrelated` is an active member with no part in it. */
const buildMemberOutcomes = (unrelated) => ({
  signedOut: 401,
  signUpOnly: 401,
  deleted: 401,
  suspended: 403,
  unrelated,
})
const buildPublicOutcomes = (outcome) => ({
  signedOut: outcome,
  signUpOnly: outcome,
  deleted: outcome,
  suspended: outcome,
  unrelated: outcome,
})

const PUBLIC = buildPublicOutcomes('ok')
const ANY_MEMBER = buildMemberOutcomes('ok')
const ANY_ACCOUNT = { ...ANY_MEMBER, suspended: 'ok' }
const HIDDEN = buildMemberOutcomes(404)
const FORBIDDEN = buildMemberOutcomes(403)
const TICKET_ONLY = buildPublicOutcomes(401)

/** Creates a member who owns one of every kind of record. */
export async function createPrivateRecords(server) {
  const [owner, contact, requester] = await server.createMembers(3)
  const threadId = await createConnection(server.url, [contact, owner])
  await sendMessage(contact, threadId, 'Private message text')
  const callId = await completeCall(server.url, [requester, owner])
  const request = await requester.api.createConnectionRequest({ body: { callId } })
  const chapter = await createChapter([owner, contact])
  await requester.api.createJoinRequest({ body: chapter })
  const event = await scheduleEvent(owner, chapter, { startsInMs: 3_600_000 })
  const { photoPath } = await contact.api.uploadPhoto({ body: await createPhotoForm() })
  const [notification] = (await owner.api.listNotifications()).items
  return {
    owner,
    contact,
    requester,
    threadId,
    callId,
    request,
    chapter,
    event,
    notification,
    photoId: photoPath.split('/').at(-1),
  }
}

/** Maps each route name to `[outcomes, input]`. Routes that end the session come last. */
export async function buildRouteTable(records) {
  const { requester, threadId, callId, request, chapter, event } = records
  const thread = { id: threadId }
  const call = { id: callId }
  const member = { id: requester.id }
  const joinRequest = { id: chapter.id, userId: requester.id }
  return {
    getHealth: [PUBLIC],
    requestCode: [PUBLIC, { body: { email: 'someone@example.com' } }],
    verifyCode: [
      buildPublicOutcomes(401),
      { body: { email: 'nobody@example.com', code: '123456' } },
    ],
    getAccount: [ANY_ACCOUNT],
    getCredits: [ANY_MEMBER],
    updatePreferences: [ANY_MEMBER, { body: { preferFit: true } }],
    updateProfile: [
      ANY_MEMBER,
      {
        body: {
          displayName: 'Ann',
          intro: 'Hi',
          interests: ['AI'],
          languages: ['en'],
          links: ['a.co'],
        },
      },
    ],
    updateFocus: [ANY_MEMBER, { body: { focus: 'hiring' } }],
    getProfile: [HIDDEN, { params: member }],
    uploadPhoto: [ANY_MEMBER, { body: await createPhotoForm() }],
    deletePhoto: [ANY_MEMBER],
    getPhoto: [PUBLIC, { params: { id: records.photoId } }],
    getNotificationPrefs: [ANY_MEMBER],
    updateDevice: [
      ANY_MEMBER,
      { body: { platform: 'ios', pushToken: 'token', notificationPrefs: {} } },
    ],
    getBusyHours: [HIDDEN, { query: { chapterId: chapter.id, timeZone: 'UTC' } }],
    getWatch: [ANY_MEMBER],
    startWatch: [FORBIDDEN, { body: { chapterId: chapter.id } }],
    stopWatch: [ANY_MEMBER],
    getCall: [HIDDEN, { params: call }],
    submitFeedback: [HIDDEN, { params: call, body: { rating: 1, tags: [] } }],
    createConnectionRequest: [HIDDEN, { body: { callId } }],
    listConnectionRequests: [ANY_MEMBER],
    acceptConnectionRequest: [HIDDEN, { params: request }],
    declineConnectionRequest: [HIDDEN, { params: request }],
    listConnections: [ANY_MEMBER, { query: { q: '' } }],
    listThreads: [ANY_MEMBER],
    getThread: [HIDDEN, { params: thread }],
    listMessages: [HIDDEN, { params: thread }],
    markThreadRead: [HIDDEN, { params: thread, body: { sequence: 1 } }],
    listNotifications: [ANY_MEMBER],
    markNotificationRead: [HIDDEN, { params: records.notification }],
    markAllNotificationsRead: [ANY_MEMBER],
    getUnreadCounts: [ANY_MEMBER],
    listChapters: [ANY_MEMBER],
    createChapter: [ANY_MEMBER, { body: { name: 'Mine' } }],
    getChapter: [HIDDEN, { params: chapter }],
    listChapterMembers: [HIDDEN, { params: chapter }],
    rotateInviteCode: [HIDDEN, { params: chapter }],
    createJoinRequest: [HIDDEN, { body: { inviteCode: 'bbbbbbbbbbbb' } }],
    listJoinRequests: [HIDDEN, { params: chapter }],
    approveJoinRequest: [HIDDEN, { params: joinRequest }],
    declineJoinRequest: [HIDDEN, { params: joinRequest }],
    createEvent: [
      HIDDEN,
      { params: chapter, body: { title: 'Hour', startsAt: event.startsAt, rounds: 1 } },
    ],
    listEvents: [ANY_MEMBER],
    getEvent: [HIDDEN, { params: event }],
    listEventPartners: [HIDDEN, { params: event }],
    cancelEvent: [HIDDEN, { params: event }],
    leaveChapter: [HIDDEN, { params: chapter }],
    createReport: [
      HIDDEN,
      { body: { reportedId: requester.id, callId, reason: 'spam', text: '' } },
    ],
    listBlocks: [ANY_MEMBER],
    blockMember: [HIDDEN, { params: member }],
    unblockMember: [ANY_MEMBER, { params: member }],
    createSupportTicket: [ANY_ACCOUNT, { body: { subject: 'Help', body: 'Please' } }],
    signUp: [
      { ...buildPublicOutcomes(401), signUpOnly: 'ok' },
      { body: { birthDate: '1990-01-01' } },
    ],
    signOut: [ANY_ACCOUNT],
    deleteAccount: [ANY_ACCOUNT, { body: { confirm: 'DELETE' } }],
  }
}

export function buildEventTable({ threadId, callId, chapter, event }) {
  return {
    'queue:join': [FORBIDDEN, { chapterId: chapter.id, preferFit: true }],
    'queue:cancel': [ANY_MEMBER],
    'call:end': [HIDDEN, { callId }],
    'activity:sync': [ANY_MEMBER],
    'activity:claim': [ANY_MEMBER],
    'activity:dismiss': [ANY_MEMBER],
    'availability:subscribe': [ANY_MEMBER],
    'availability:unsubscribe': [ANY_MEMBER],
    'event:join': [HIDDEN, { eventId: event.id }],
    'event:leave': [ANY_MEMBER],
    'chat:send': [FORBIDDEN, { clientId: 'client-1', threadId, body: 'Hello' }],
  }
}

export const ROOM_EVENT_TABLE = {
  'room:connected': [TICKET_ONLY],
  'room:signal': [TICKET_ONLY, { epoch: 1, candidate: { candidate: '' } }],
  'room:restart': [TICKET_ONLY],
}
