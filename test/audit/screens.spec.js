// Visits every screen and state with `auditScreen`.
import { signIn } from '../../dev/lib/api-client.js'
import {
  createChapter,
  createConnection,
  scheduleEvent,
  sendMessage,
} from '../../dev/lib/member-flows.js'
import { seedDemoData } from '../../dev/seed.js'
import { attendEveryRound, startEventsNow } from '../helpers/event-attendance.js'
import { backdateCalls, expireSearches, setCredits, suspendMember } from '../helpers/queries.js'
import {
  expectText,
  fillTextbox,
  openTab,
  pressButton,
  startSearch,
  submitBirthDate,
  submitSignIn,
} from '../e2e/support/actions.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { setCaptureError } from '../e2e/support/page-probes.js'
import { auditScreen, auditWhenShown } from './screen-audit.js'

const LONG_PROFILE = {
  displayName: 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh 李小龙',
  role: 'نائب الرئيس التنفيذي للشراكات الاستراتيجية',
  company: '株式会社とても長い名前のホールディングス・インターナショナル',
  focus: 'partnerships',
  intro: `Здравствуйте! 👩‍💻 ${'Unbroken'.repeat(20)}`,
  interests: ['Donaudampfschifffahrtskapitän', 'जलवायु तकनीक', '🌱'],
  languages: ['ar', 'ja', 'de'],
  links: [`example.com/${'path'.repeat(20)}`],
}

test.describe.configure({ timeout: 240_000 })

/** Opens, audits and closes each `[buttonName, screenName, text]` screen. */
async function auditChildScreens(page, screens) {
  for (const [buttonName, screenName, text] of screens) {
    await pressButton(page, buttonName)
    await auditWhenShown(page, screenName, text)
    await pressButton(page, 'Back')
  }
}

async function signInDemoMembers(server, names) {
  await seedDemoData(server, { query: server.queryRows })
  const sessions = await Promise.all(names.map((name) => signIn(server, `${name}@demo.test`)))
  return sessions.map(({ token, user }) => ({ token, id: user.id }))
}

test('sign-up and empty screens', async ({ server, openApp }) => {
  const page = await openApp()
  await auditWhenShown(page, 'welcome', 'Send me a code')
  await fillTextbox(page, 'E-mail', 'ann@example.com')
  await pressButton(page, 'Send me a code')
  await auditWhenShown(page, 'code', 'Check your e-mail')
  await fillTextbox(page, 'Code', server.readCode('ann@example.com'))
  await pressButton(page, 'Continue')
  await auditWhenShown(page, 'age-gate', 'When were you born?')
  await submitBirthDate(page)
  await pressButton(page, 'Save')
  await auditWhenShown(page, 'profile-setup', 'Enter your name')
  await fillTextbox(page, 'Name', 'Ann Lee')
  await pressButton(page, 'Save')
  await auditWhenShown(page, 'home-empty', 'No events yet')

  for (const [tab, text] of Object.entries({
    Inbox: 'No requests',
    Directory: 'No connections',
    Chapters: 'No chapters',
  })) {
    await openTab(page, tab)
    await auditWhenShown(page, `${tab.toLowerCase()}-empty`, text)
  }
})

test('search and call screens', async ({ server, openApp }) => {
  const [amara, jonas] = await signInDemoMembers(server, ['amara', 'jonas'])
  const page = await openApp(amara)
  await auditWhenShown(page, 'home', 'Founders hour')
  await pressButton(page, /Your focus/)
  await auditWhenShown(page, 'focus-picker', 'What brings you here?')
  await pressButton(page, 'Close')

  await setCaptureError(page, 'NotAllowedError')
  await startSearch(page)
  await auditWhenShown(page, 'permission-denied', 'are needed')
  await setCaptureError(page, null)
  await pressButton(page, 'Try again')
  await auditWhenShown(page, 'queue', 'Mic works')
  await expireSearches(server)
  await auditWhenShown(page, 'no-match', 'Busiest around 18:00')

  await pressButton(page, 'Retry')
  const absentPartner = await server.createMember(LONG_PROFILE)
  await absentPartner.sendEvent('queue:join')
  await auditWhenShown(page, 'call-connecting', 'No shared language')
  await absentPartner.sendEvent('queue:cancel')
  await auditWhenShown(page, 'no-show', 'Nothing was charged')

  await pressButton(page, 'Requeue')
  await startSearch(await openApp(jonas))
  await expect(page.getByRole('timer')).toHaveText(/^1:/)
  await auditScreen(page, 'call')
  await pressButton(page, 'End')
  await page.getByRole('radio', { name: '4 of 5' }).click()
  await page.getByRole('checkbox', { name: 'Helpful' }).click()
  await auditScreen(page, 'feedback')
  await pressButton(page, 'Report')
  await auditWhenShown(page, 'report', 'What happened?')
})

test('Inbox, Directory and chapter screens', async ({ server, openApp }) => {
  const [amara] = await signInDemoMembers(server, ['amara'])
  const page = await openApp(amara, { path: '/inbox' })
  await auditWhenShown(page, 'requests', 'Mei Tanaka')
  await openTab(page, 'Notifications')
  await auditChildScreens(page, [[/You met Mei/, 'profile-met', 'Send connection request']])
  for (const [tab, text] of Object.entries({
    Messages: 'a pilot',
    Notifications: 'You met',
    Directory: 'Head of Design',
    Chapters: 'You own',
  })) {
    await openTab(page, tab)
    await auditWhenShown(page, tab.toLowerCase(), text)
  }
  await auditChildScreens(page, [
    ['Create', 'new-chapter', 'A chapter is private'],
    ['Join by link', 'join-chapter', 'Ask to join'],
  ])
  await pressButton(page, /Lisbon Founders/)
  await auditWhenShown(page, 'chapter', 'Pending requests')
  await auditChildScreens(page, [
    ['New event', 'new-event', 'Your local time'],
    [/Founders hour/, 'event', 'Hosting chapter'],
  ])
  await page.getByRole('heading', { name: 'Members' }).scrollIntoViewIfNeeded()
  await auditScreen(page, 'chapter-invite')
})

test('Settings screens', async ({ server, openNewMember }) => {
  const member = await openNewMember({}, { path: '/settings' })
  const { page } = member
  await auditWhenShown(page, 'settings', '10 credits left')
  await auditChildScreens(page, [
    ['Blocked members', 'blocked', 'Nobody is blocked'],
    ['Contact support', 'support', 'Subject'],
    ['Guidelines and your data', 'guidelines', 'Be yourself'],
    ['Delete account', 'delete-account', 'cannot be undone'],
  ])
  await suspendMember(server, member)
  await auditWhenShown(page, 'suspended', 'is suspended')
  await pressButton(page, 'Contact support')
  await fillTextbox(page, 'Subject', 'Appeal')
  await fillTextbox(page, 'Message', 'Please look again.')
  await pressButton(page, 'Send message')
  await auditWhenShown(page, 'support-sent', 'Message sent')
})

test('long and non-Latin text, through an event', async ({ server, openApp }) => {
  const members = [await server.createMember(LONG_PROFILE), await server.createMember(LONG_PROFILE)]
  const threadId = await createConnection(server.url, members)
  await sendMessage(members[0], threadId, LONG_PROFILE.intro)
  await sendMessage(members[1], threadId, LONG_PROFILE.role)
  await backdateCalls(server)
  const chapter = await createChapter(members, { name: LONG_PROFILE.company })
  const event = await scheduleEvent(members[0], chapter, {
    startsInMs: 600_000,
    rounds: 6,
    title: LONG_PROFILE.displayName,
  })

  const page = await openApp(members[0], { path: `/profile/${members[1].id}` })
  await auditWhenShown(page, 'profile', 'Links')
  await auditChildScreens(page, [['Message', 'chat', 'Today']])
  await pressButton(page, 'Back')
  await auditWhenShown(page, 'home-long-text', '6 rounds')
  await pressButton(page, /6 rounds/)
  await auditChildScreens(page, [[/Hosting chapter/, 'chapter-long-text', '2 members']])
  await pressButton(page, 'Join event')
  await auditWhenShown(page, 'event-lobby', 'Mic works')

  await attendEveryRound(server, members[1], event)
  await startEventsNow(server)
  await expectText(page, 'Round 1 of 6')
  for (const name of ['Mute', 'Camera off']) await pressButton(page, name)
  await server.queryRows(
    "UPDATE calls SET state = 'live', started_at = now(), ends_at = now(), due_at = now() WHERE state = 'pending'",
  )
  await auditWhenShown(page, 'event-break', 'Round 2 starts in')
  await pressButton(page, 'Report')
  await backdateCalls(server)
  await server.queryRows('UPDATE events SET due_at = now()')
  await auditWhenShown(page, 'report-next-round', 'Round 2 has started')
  await members[1].sendEvent('event:leave')
  await pressButton(page, 'Close')
  await members[0].api.cancelEvent({ params: event })
  await auditWhenShown(page, 'event-summary', 'Connected')
})

test('not-found and no-credit states', async ({ server, openApp }) => {
  const member = await server.signUp()
  await setCredits(server, member, 0)
  const page = await openApp(member, { path: '/nowhere' })
  await auditWhenShown(page, 'not-found', 'Nothing here')
  await pressButton(page, 'Open Demitasse')
  await auditWhenShown(page, 'home-no-credits', 'no credits left')
  for (const name of ['chapter', 'profile']) {
    await page.goto(`/app/${name}/unknown`)
    await auditWhenShown(page, `${name}-refused`, 'Not available')
  }
})

test('invite, refusal and alert states', async ({ server, openApp, openNewMember }) => {
  const owner = await server.createMember()
  const { inviteCode } = await createChapter([owner])
  const guestPage = await openApp(undefined, { path: `/join/${inviteCode}` })
  await auditWhenShown(guestPage, 'welcome-invite', 'You have a chapter invite')
  await submitSignIn(guestPage, server, 'teen@example.com')
  await submitBirthDate(guestPage, { year: new Date().getFullYear() - 15 })
  await auditWhenShown(guestPage, 'underage', 'You cannot join yet')

  const { page, api } = await openNewMember({}, { path: `/join/${inviteCode}` })
  await auditWhenShown(page, 'chapter-pending', 'Your request is pending')
  await pressButton(page, 'Back')
  await api.startWatch({ body: {} })
  await owner.sendEvent('queue:join')
  await auditWhenShown(page, 'home-alert', 'Meet now')
  await pressButton(page, 'Dismiss')
  await openTab(page, 'Settings')
  await pressButton(page, 'Sign out')
  await auditWhenShown(page, 'sign-out', 'Yes, sign out')
})
