// The product's acceptance checks. Checks 7 and 11 use the API only and are among the backend tests.
import { createConnection, sendMessage } from '../../dev/lib/member-flows.js'
import { countRows, getCredits, setCredits } from '../helpers/queries.js'
import {
  completeSignUp,
  expectHeading,
  expectMediaFlowing,
  expectText,
  fillTextbox,
  getButton,
  getVisibleText,
  openTab,
  openVideoCall,
  pressButton,
  startSearch,
  submitBirthDate,
  submitSignIn,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'

const FULL_DURATION = { timeout: 140_000 }

/** Records each text that the page's timer shows in `window.timerTexts`. */
function recordTimerTexts(page) {
  return page.evaluate(() => {
    window.timerTexts = []
    new MutationObserver(() => {
      const timer = document.querySelector('[role=timer]')
      if (timer) window.timerTexts.push(timer.textContent)
    }).observe(document.body, { subtree: true, childList: true, characterData: true })
  })
}

const readTimerTexts = (page) => page.evaluate(() => window.timerTexts)

// The two checks share one test so that their real two minutes overlap on any number of workers.
test('acceptance checks 4 and 5: no match and call end, after the real 120 seconds', async ({
  server,
  openNewMember,
}) => {
  test.setTimeout(240_000)
  const { ann, ben } = await openVideoCall(openNewMember)
  const loneSearcher = await openNewMember()
  await startSearch(loneSearcher.page)
  for (const { page } of [ann, ben]) await recordTimerTexts(page)

  await test.step('acceptance check 5: the call ends at 0:00 on both sides and Feedback opens', async () => {
    for (const { page } of [ann, ben]) {
      await expect(page.getByRole('heading', { name: 'How was your call' })).toBeVisible(
        FULL_DURATION,
      )
      expect((await readTimerTexts(page)).at(-1)).toMatch(/^0:0[01]$/)
    }
    await expect
      .poll(() => countRows(server, "calls WHERE ended_at - started_at >= '120 s'"))
      .toBe(1)
  })

  await test.step('acceptance check 4: a lone search ends in no match with the balance unchanged', async () => {
    await expect(loneSearcher.page.getByText('No one available right now')).toBeVisible(
      FULL_DURATION,
    )
    await expect(getButton(loneSearcher.page, 'Retry')).toBeEnabled()
    expect(await getCredits(loneSearcher)).toBe(10)
    expect(await countRows(server, "queue_entries WHERE closed_at - enqueued_at >= '120 s'")).toBe(
      1,
    )
  })
})

test('acceptance check 1: an under-18 sign-up is blocked and creates no account', async ({
  server,
  openApp,
}) => {
  const page = await openApp()
  await submitSignIn(page, server, 'teen@example.com')

  await submitBirthDate(page, { day: 1, month: 1, year: new Date().getUTCFullYear() - 17 })

  await expectText(page, 'Demitasse is for people aged 18 and over')
  expect(await countRows(server, 'users')).toBe(0)
})

test('acceptance check 2: a new account has 10 credits, an empty Directory and an empty Inbox', async ({
  server,
  openApp,
}) => {
  const page = await openApp()

  await completeSignUp(page, server, { email: 'ann@example.com', displayName: 'Ann Lee' })

  await expectText(page, '10 credits')
  const emptyTitlesByTab = {
    Directory: 'No connections yet',
    Inbox: 'No requests',
    Messages: 'No messages',
    Notifications: 'No notifications',
  }
  for (const [tab, emptyTitle] of Object.entries(emptyTitlesByTab)) {
    await openTab(page, tab)
    await expectHeading(page, emptyTitle)
  }
})

test('acceptance check 3: two members see and hear each other, count from 2:00 and pay one credit', async ({
  openNewMember,
}) => {
  const members = await Promise.all([openNewMember(), openNewMember()])

  for (const { page } of members) {
    await recordTimerTexts(page)
    await startSearch(page)
  }

  for (const member of members) {
    await expectMediaFlowing(member.page)
    await expect(member.page.getByRole('timer')).toHaveText(/^1:/)
    expect(await readTimerTexts(member.page)).toContain('2:00')
    expect(await getCredits(member)).toBe(9)
  }
})

test('acceptance check 6: a request from Feedback leads to a connection and a message', async ({
  openNewMember,
}) => {
  const { ann, ben } = await openVideoCall(openNewMember)
  await pressButton(ann.page, 'End')
  await pressButton(ben.page, 'Done')
  await ann.page.getByRole('switch', { name: 'Send connection request' }).click()
  await pressButton(ann.page, 'Done')

  await openTab(ben.page, 'Inbox')
  await pressButton(ben.page, 'Accept')
  await openTab(ben.page, 'Directory')
  await pressButton(ben.page, 'Ann Lee')
  await pressButton(ben.page, 'Message')

  await openTab(ann.page, 'Directory')
  await pressButton(ann.page, 'Ben Ito')
  await pressButton(ann.page, 'Message')
  await fillTextbox(ann.page, 'Message', 'Good to meet you <b>Ben</b>')
  await pressButton(ann.page, 'Send')

  await expectText(ben.page, 'Good to meet you <b>Ben</b>')
})

test('acceptance check 8: a denied camera shows the explanation and creates no queue entry', async ({
  server,
  openNewMember,
}) => {
  const { page } = await openNewMember({}, { permissions: [] })

  await startSearch(page)

  await expectHeading(page, 'Camera and microphone are needed')
  expect(await countRows(server, 'queue_entries')).toBe(0)
})

test('acceptance check 9: with no credits Start is disabled and says why', async ({
  server,
  openApp,
}) => {
  const member = await server.signUp()
  await setCredits(server, member, 0)

  const page = await openApp(member)

  await expectText(page, 'You have no credits left')
  await expect.poll(() => countRows(server, 'connected_sockets')).toBe(1)
  await expect(getButton(page, 'Start Speed Coffee')).toBeDisabled()
})

test('acceptance check 10: an invite link creates a request that the owner approves', async ({
  server,
  openApp,
  openNewMember,
}) => {
  const owner = await openNewMember({}, { path: '/chapters' })
  await pressButton(owner.page, 'Create')
  await fillTextbox(owner.page, 'Name', 'Lisbon Founders')
  await pressButton(owner.page, 'Create chapter')
  const inviteUrl = await getVisibleText(owner.page, '/app/join/').textContent()

  const guestPage = await openApp(undefined, { path: inviteUrl.split('/app')[1] })
  await completeSignUp(guestPage, server, { email: 'guest@example.com', displayName: 'Gus Guest' })
  await expectHeading(guestPage, 'Your request is pending')
  await pressButton(owner.page, 'Approve')

  await expectText(guestPage, '2 members')
  await expect(getButton(owner.page, 'Gus Guest')).toBeVisible()
})

test('acceptance check 12: after deletion the address gets a fresh account and old messages show "Deleted member"', async ({
  server,
  openApp,
}) => {
  const deletedMember = await server.createMember({ displayName: 'Old Name' })
  const contact = await server.createMember()
  await sendMessage(
    deletedMember,
    await createConnection(server.url, [deletedMember, contact]),
    'See you around',
  )
  const page = await openApp(deletedMember, { path: '/settings' })

  await pressButton(page, 'Delete account')
  await fillTextbox(page, 'Type DELETE to confirm', 'DELETE')
  await pressButton(page, 'Delete my account')

  await completeSignUp(page, server, { email: deletedMember.email, displayName: 'New Name' })
  await expectText(page, '10 credits')
  await expect(contact.api.getProfile({ params: deletedMember })).rejects.toMatchObject({
    status: 404,
  })
  const contactPage = await openApp(contact, { path: '/inbox/messages' })
  await pressButton(contactPage, /Deleted member/)
  await expectHeading(contactPage, 'Deleted member')
  await expectText(contactPage, 'See you around')
})
