import { completeCall, createConnection, sendMessage } from '../../dev/lib/member-flows.js'
import {
  expectHeading,
  expectText,
  fillTextbox,
  getButton,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'
import { openWithNetworkSwitch } from './support/network.js'

async function createThread(server) {
  const ann = await server.createMember({ displayName: 'Ann Lee' })
  const ben = await server.createMember({ displayName: 'Bén Ito', role: 'Designer' })
  const threadId = await createConnection(server.url, [ben, ann])

  return { ann, ben, threadId, path: `/chat/${threadId}` }
}

async function submitMessage(page, body) {
  await fillTextbox(page, 'Message', body)
  await pressButton(page, 'Send')
}

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage))

async function openChatOffline(server, openApp) {
  const thread = await createThread(server)
  await sendMessage(thread.ben, thread.threadId, 'Earlier message')
  const app = await openWithNetworkSwitch(openApp, thread.ann, { path: thread.path })
  for (const routeName of ['listMessages', 'listThreads', 'listConnections']) {
    await expect.poll(() => readStorage(app.page)).toContain(routeName)
  }
  await app.goOffline()
  await expectText(app.page, 'You are offline')
  return { ...thread, ...app }
}

test('messages sent offline survive a restart and arrive once, in order', async ({
  server,
  openApp,
}) => {
  const { page, goOnline, ben } = await openChatOffline(server, openApp)
  const bodies = ['First note', 'Second note', 'Third note']
  for (const body of bodies) await submitMessage(page, body)

  await page.reload()
  await expect(page.getByText('Pending')).toHaveCount(3)
  goOnline()

  await expect(page.getByText('Pending')).toHaveCount(0)
  await expect(page.getByText(/ note$/)).toHaveCount(3)
  await expect
    .poll(() => ben.listEvents('chat:message').map(({ body }) => body))
    .toEqual(['Earlier message', ...bodies])
})

test('a refused message shows why and keeps its text', async ({ server, openApp }) => {
  const { page, goOnline, ann, ben } = await openChatOffline(server, openApp)
  await submitMessage(page, 'Are you there?')
  await ben.api.blockMember({ params: ann })

  goOnline()

  await expectText(page, 'Not sent. This member is not available.')
  await expectText(page, 'Are you there?')
})

test('Inbox, Directory and Profile read from the cache after an offline restart', async ({
  server,
  openApp,
}) => {
  const { page } = await openChatOffline(server, openApp)

  await page.goto('/app/inbox/messages')
  await expectText(page, 'Earlier message')
  await openTab(page, 'Directory')
  await page.getByLabel('Search connections').fill('BEN')
  await pressButton(page, /Bén Ito/)

  await expectHeading(page, 'Bén Ito')
})

test('signing out warns before it deletes unsent messages', async ({ server, openApp }) => {
  const { page } = await openChatOffline(server, openApp)
  await submitMessage(page, 'Unsent note')
  await page.goto('/app/settings')
  await pressButton(page, 'Sign out')
  await expectText(page, 'You have 1 unsent message')

  await pressButton(page, 'Yes, sign out')

  await expect.poll(() => readStorage(page)).not.toContain('Unsent note')
})

test('signing out clears what the device stored', async ({ server, openApp }) => {
  const { ann } = await createThread(server)
  const page = await openApp(ann, { path: '/settings' })
  await expect.poll(() => readStorage(page)).toContain('Bén Ito')

  await pressButton(page, 'Sign out')
  await pressButton(page, 'Yes, sign out')

  await expect(getTextbox(page, 'E-mail')).toBeVisible()
  await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`Bén|Ann Lee|${ann.token}`))
})

test('a new message raises a banner and a badge, and reading clears the badge', async ({
  server,
  openApp,
}) => {
  const { ann, ben, threadId } = await createThread(server)
  const page = await openApp(ann)
  await expect(getButton(page, 'Start Speed Coffee')).toBeEnabled()

  await sendMessage(ben, threadId, 'Hello Ann')
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible()
  await pressButton(page, 'Open')
  await ben.takeEvent('chat:read')
  await pressButton(page, 'Back')

  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible()
})

test('with message alerts off there is no banner, and the notification still opens the chat', async ({
  server,
  openApp,
}) => {
  const { ann, ben, threadId } = await createThread(server)
  const page = await openApp(ann, { path: '/settings' })
  await Promise.all([
    page.waitForResponse(
      async (response) =>
        response.url().endsWith('/devices/current') &&
        response.request().method() === 'GET' &&
        (await response.text()).includes('false'),
    ),
    page.getByRole('switch', { name: 'Messages' }).click(),
  ])

  await sendMessage(ben, threadId, 'Hello Ann')
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible()
  expect(await getButton(page, 'Open').count()).toBe(0)

  await openTab(page, 'Inbox')
  await openTab(page, 'Notifications')
  await pressButton(page, /sent you a message/)
  await expectText(page, 'Hello Ann')
})

test('scrolling up loads older messages', async ({ server, openApp }) => {
  const { ann, ben, threadId, path } = await createThread(server)
  for (let index = 0; index < 70; index++) await sendMessage(ben, threadId, `Line ${index}.`)
  const page = await openApp(ann, { path })
  await getVisibleText(page, 'Line 69.').hover()

  await expect(async () => {
    await page.mouse.wheel(0, -1500)
    await expect(page.getByText('Line 0.')).toBeInViewport({ timeout: 200 })
  }).toPass({ timeout: 30_000, intervals: [50] })
})

test('an oversized message is refused and stays in the input', async ({ server, openApp }) => {
  const { ann, path } = await createThread(server)
  const page = await openApp(ann, { path })

  await fillTextbox(page, 'Message', 'a'.repeat(2001))

  await expectText(page, 'Use 2,000 characters or fewer')
  await expect(getButton(page, 'Send')).toBeDisabled()
})

test('a member blocked from Chat is unblocked from Settings', async ({ server, openApp }) => {
  const { ann, path } = await createThread(server)
  const page = await openApp(ann, { path })
  for (const name of ['More options', 'Block', 'Block member']) await pressButton(page, name)
  await openTab(page, 'Directory')
  await expectHeading(page, 'No connections yet')

  await openTab(page, 'Settings')
  for (const name of ['Blocked members', 'Unblock', 'Back']) await pressButton(page, name)

  await openTab(page, 'Directory')
  await expectText(page, 'Bén Ito')
})

test('blocking from a chat opened through Directory returns to Directory', async ({
  server,
  openApp,
}) => {
  const { ann } = await createThread(server)
  const page = await openApp(ann, { path: '/directory' })

  for (const name of [/Bén Ito/, 'Message', 'More options', 'Block', 'Block member']) {
    await pressButton(page, name)
  }

  await expectHeading(page, 'No connections yet')
})

test('a thread that is first opened offline shows its last message', async ({
  server,
  openApp,
}) => {
  const { ann, ben, threadId } = await createThread(server)
  await sendMessage(ben, threadId, 'See you at noon')
  const { page, goOffline } = await openWithNetworkSwitch(openApp, ann, { path: '/inbox/messages' })
  await expectText(page, 'See you at noon')
  await goOffline()

  await pressButton(page, /Bén Ito/)

  await expectHeading(page, 'Bén Ito')
  await expectText(page, 'See you at noon')
})

test('a request left out of Feedback is sent from the match notification', async ({
  server,
  openApp,
}) => {
  const [ann, ben] = await server.createMembers(2)
  await completeCall(server.url, [ann, ben])
  await ann.sendEvent('activity:dismiss')
  const page = await openApp(ann, { path: '/inbox/notifications' })

  for (const name of [/You met/, 'Send connection request']) await pressButton(page, name)

  await expectText(page, 'Connection request sent')
  expect((await ben.api.listConnectionRequests()).items).toHaveLength(1)
})
