// An open screen follows what other members and staff change.
import {
  completeCall,
  createChapter,
  createConnection,
  deleteAccount,
  scheduleEvent,
} from '../../dev/lib/member-flows.js'
import { setCredits } from '../helpers/queries.js'
import { expectHeading, expectText, getButton, pressButton } from './support/actions.js'
import { expect, test as baseTest } from './support/fixtures.js'

const test = baseTest.extend({
  /** As `openApp`, and waits until the reload that follows a connect has finished. */
  async openSyncedApp({ openApp }, provide) {
    await provide(async (member, path) => {
      const page = await openApp(member, { path })
      await page.waitForLoadState('networkidle')
      return page
    })
  },
})

test('a chat shows that its other member was deleted', async ({ server, openSyncedApp }) => {
  const members = await server.createMembers(2)
  const threadId = await createConnection(server.url, members)
  const page = await openSyncedApp(members[0], `/chat/${threadId}`)

  await deleteAccount(members[1])

  await expectHeading(page, 'Deleted member')
})

test('a request that can no longer be answered leaves the list and the badge', async ({
  server,
  openSyncedApp,
}) => {
  const [sender, recipient] = await server.createMembers(2)
  const callId = await completeCall(server.url, [sender, recipient])
  await recipient.sendEvent('activity:dismiss')
  await sender.api.createConnectionRequest({ body: { callId } })
  const page = await openSyncedApp(recipient, '/inbox')
  await page.route('**/accept', async (route) => {
    await sender.api.blockMember({ params: recipient })
    await route.continue()
  })

  await pressButton(page, 'Accept')

  await expectHeading(page, 'No requests')
  await expect(page.getByRole('tab', { name: 'unread' })).toHaveCount(0)
})

test('a chapter shows a newly approved member', async ({ server, openSyncedApp }) => {
  const [owner, member, newcomer] = await server.createMembers(3)
  const chapter = await createChapter([owner, member])
  await newcomer.api.createJoinRequest({ body: chapter })
  const page = await openSyncedApp(member, `/chapter/${chapter.id}`)

  await owner.api.approveJoinRequest({ params: { id: chapter.id, userId: newcomer.id } })

  await expectText(page, '3 members')
})

test('a reminder says that its event was cancelled', async ({ server, openSyncedApp }) => {
  const [owner, member] = await server.createMembers(2)
  const event = await scheduleEvent(owner, await createChapter([owner, member]), {
    startsInMs: 600_000,
  })
  const page = await openSyncedApp(member, '/inbox/notifications')
  await expectText(page, 'Founders hour starts soon')

  await owner.api.cancelEvent({ params: event })

  await expectText(page, 'Founders hour was cancelled')
})

test('granted credits enable Start', async ({ server, openSyncedApp }) => {
  const member = await server.signUp()
  await setCredits(server, member, 0)
  const page = await openSyncedApp(member, '')

  await setCredits(server, member, 5)

  await expect(getButton(page, 'Start Speed Coffee')).toBeEnabled()
})
