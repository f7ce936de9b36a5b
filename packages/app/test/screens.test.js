import { screen } from 'expo-router/testing-library'

import {
  attendance,
  chapter,
  entry,
  event,
  liveCall,
  partner,
  profile,
  threadId,
  user,
} from './support/records'
import { renderApp } from './support/render-app'

// [screen, text that it shows, `renderApp` options]
const SCREENS = [
  ['Welcome', 'Send me a code', { session: null }],
  ['Age gate', 'When were you born?', { session: { token: 'token', userId: null } }],
  ['Profile setup', 'Your profile', { responses: { getAccount: { user, profile: null } } }],
  [
    'Suspended',
    'Your account is suspended',
    { responses: { getAccount: { user: { ...user, status: 'suspended' }, profile } } },
  ],
  ['Home', '10 credits', {}],
  ['Queue', 'Looking for someone to meet', { activity: { entry } }],
  ['No match', 'Busiest around 23:00', { activity: { entry: { ...entry, state: 'expired' } } }],
  ['Call', 'Mentoring · good fit', { activity: { call: liveCall } }],
  ['No-show', 'Requeue', { activity: { call: { ...liveCall, state: 'failed' } } }],
  [
    'Feedback',
    'How was your call with Ben?',
    { activity: { call: { ...liveCall, state: 'ended' } } },
  ],
  ['Event lobby', 'Round 1 starts in', { activity: { event: attendance } }],
  [
    'Event break',
    'Round 2 of 6',
    {
      activity: {
        event: { ...attendance, state: 'live', round: 2, seat: 'paired' },
        call: { ...liveCall, state: 'ended' },
      },
    },
  ],
  ['Event summary', 'Connect', { activity: { event: { ...attendance, state: 'finished' } } }],
  ['Requests', 'Accept', { url: '/inbox' }],
  ['Messages', 'Good to meet you', { url: '/inbox/messages' }],
  ['Notifications', 'Ben Ito sent you a message', { url: '/inbox/notifications' }],
  ['Directory', 'Ben Ito', { url: '/directory' }],
  ['Profile', 'Hello there', { url: `/profile/${partner.userId}` }],
  ['Chat', 'Good to meet you', { url: `/chat/${threadId}` }],
  ['Chapters', 'You own this chapter', { url: '/chapters' }],
  ['Chapter', 'Share', { url: `/chapter/${chapter.id}` }],
  ['New chapter', 'Create chapter', { url: '/new-chapter' }],
  ['Join by link', 'Ask to join', { url: '/join-chapter' }],
  [
    'Invite before sign-in',
    'You have a chapter invite',
    { url: '/join/h83zwvmkz8qh', session: null },
  ],
  ['New event', 'Create event', { url: `/chapter/${chapter.id}/new-event` }],
  ['Event', 'Hosting chapter', { url: `/event/${event.id}` }],
  ['Settings', '10 credits left', { url: '/settings' }],
  ['Edit profile', 'Link 2', { url: '/edit-profile' }],
  ['Blocked members', 'Nobody is blocked', { url: '/blocked' }],
  ['Support', 'Send message', { url: '/support' }],
  ['Guidelines', 'Be yourself', { url: '/guidelines' }],
  ['Delete account', 'Type DELETE to confirm', { url: '/delete-account' }],
  ['Not found', 'Nothing here', { url: '/nowhere' }],
]

test.each(SCREENS)('%s renders', async (name, expectedText, options) => {
  renderApp(options)
  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
