// Protocol records for the stand-ins to serve.
import { createPairId } from '@demitasse/core'
import { DEFAULT_NOTIFICATION_PREFS } from '@demitasse/protocol'

const buildId = (digit) => `00000000-0000-0000-0000-00000000000${digit}`

export const NOW = '2027-01-08T12:00:00.000Z'
export const getTimeAfter = (seconds) => new Date(Date.parse(NOW) + seconds * 1000).toISOString()

export const user = {
  id: buildId(1),
  email: 'ann@example.com',
  birthDate: '1990-01-01',
  status: 'active',
  credits: 10,
  preferFit: false,
  photoPath: null,
  createdAt: NOW,
}
export const profile = {
  userId: user.id,
  displayName: 'Ann Lee',
  role: 'Founder',
  company: 'Heliotrope',
  focus: 'fundraising',
  interests: ['Climate'],
  languages: ['en'],
  photoPath: null,
  isDeleted: false,
  intro: 'Hello there',
  links: ['https://example.com/'],
}
export const partner = {
  ...profile,
  userId: buildId(2),
  displayName: 'Ben Ito',
  focus: 'mentoring',
}
export const threadId = createPairId(user.id, partner.userId)

export const entry = {
  id: buildId(3),
  userId: user.id,
  chapterId: null,
  state: 'waiting',
  enqueuedAt: NOW,
  expiresAt: getTimeAfter(120),
  preferFitUntil: null,
}
export const match = {
  callId: buildId(4),
  roomUrl: 'https://api.example.com/room#ticket',
  endsAt: getTimeAfter(120),
  connectDeadline: getTimeAfter(20),
  partner,
  chapterId: null,
  eventId: null,
  round: null,
}
export const liveCall = { ...match, state: 'live', startedAt: NOW, isPartnerAbsent: false }

export const chapter = {
  id: buildId(5),
  name: 'Lisbon Founders',
  description: '',
  membership: 'owner',
  createdAt: NOW,
  ownerId: user.id,
  memberIds: [user.id],
  inviteUrl: 'https://api.example.com/app/join/h83zwvmkz8qh',
}
export const event = {
  id: buildId(6),
  chapterId: chapter.id,
  chapterName: chapter.name,
  ownerId: user.id,
  title: 'Founders hour',
  startsAt: getTimeAfter(600),
  rounds: 6,
  state: 'scheduled',
}
export const attendance = {
  ...event,
  round: 0,
  roundEndsAt: null,
  nextRoundAt: event.startsAt,
  seat: null,
}

const message = {
  id: buildId(7),
  clientId: 'client',
  threadId,
  senderId: partner.userId,
  sequence: 1,
  body: 'Good to meet you',
  sentAt: NOW,
  readAt: NOW,
}
export const notification = {
  id: buildId(8),
  userId: user.id,
  type: 'message',
  refId: threadId,
  read: false,
  createdAt: NOW,
  actor: partner,
  chapterName: null,
  eventTitle: null,
  eventState: null,
}
const metMember = { callId: match.callId, partner, connectionState: 'none' }

export const DEFAULT_RESPONSES = {
  getAccount: { user, profile },
  getCredits: { credits: 10, usedCredits: 0 },
  getUnreadCounts: { requests: 0, messages: 0, notifications: 0, total: 0 },
  getNotificationPrefs: { notificationPrefs: DEFAULT_NOTIFICATION_PREFS },
  getWatch: { watch: null },
  getBusyHours: {
    busyHours: { searchCounts: Array.from({ length: 24 }, (value, hour) => hour), peakHour: 23 },
  },
  getCall: metMember,
  getProfile: { ...partner, threadId },
  getThread: { id: threadId, member: partner, canSend: true },
  getChapter: chapter,
  getEvent: event,
  listConnectionRequests: [
    {
      id: buildId(9),
      fromUser: partner.userId,
      toUser: user.id,
      callId: match.callId,
      state: 'pending',
      createdAt: NOW,
      member: partner,
    },
  ],
  listConnections: [
    { pairId: threadId, users: threadId.split('_'), createdAt: NOW, member: partner },
  ],
  listThreads: [{ id: threadId, member: partner, lastMessage: message, unreadCount: 0 }],
  listMessages: [message],
  listNotifications: [notification],
  listChapters: [chapter],
  listChapterMembers: [{ userId: user.id, member: profile }],
  listEvents: [event],
  listEventPartners: [metMember],
}
