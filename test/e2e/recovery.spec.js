import { matchClients } from '../../dev/lib/member-flows.js'
import { connectRoom } from '../../dev/lib/socket-client.js'
import { countRows, expireSearches, getCredits, waitForWaitingEntry } from '../helpers/queries.js'
import {
  expectHeading,
  expectMediaFlowing,
  expectText,
  getButton,
  openVideoCall,
  pressButton,
  startSearch,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'
import { openWithNetworkSwitch } from './support/network.js'
import { countOpenTracks } from './support/page-probes.js'

async function expectServerCountdown(page, server) {
  const [{ ends_at: endsAt }] = await server.queryRows('SELECT ends_at FROM calls')
  await expect(async () => {
    const [minutes, seconds] = (await page.getByRole('timer').textContent()).split(':').map(Number)
    expect(Math.abs(minutes * 60 + seconds - (endsAt - Date.now()) / 1000)).toBeLessThan(2)
  }).toPass({ timeout: 10_000 })
}

async function startSearchAndGoOffline(server, openApp) {
  const member = await server.signUp()
  const app = await openWithNetworkSwitch(openApp, member)
  await startSearch(app.page)
  await waitForWaitingEntry(server)
  await expectText(app.page, 'Camera works')
  await app.goOffline()
  await expectHeading(app.page, 'Reconnecting')
  return { ...app, member }
}

test('a reload during a search returns to the same search', async ({ server, openNewMember }) => {
  const { page } = await openNewMember()
  await startSearch(page)
  await waitForWaitingEntry(server)
  await server.queryRows("UPDATE queue_entries SET enqueued_at = enqueued_at - interval '1 minute'")

  await page.reload()

  await expect(page.getByRole('timer')).toHaveText(/^1:/)
  expect(await countRows(server, 'queue_entries')).toBe(1)
})

test('a reload during a call rejoins it at no extra cost', async ({ server, openNewMember }) => {
  const { ann, ben } = await openVideoCall(openNewMember)

  await ann.page.reload()

  await expectMediaFlowing(ann.page)
  await expectMediaFlowing(ben.page)
  await expectServerCountdown(ann.page, server)
  expect(await getCredits(ann)).toBe(9)
})

test('a call that ended while the app was closed comes back as Feedback', async ({
  openNewMember,
}) => {
  const { ann, ben } = await openVideoCall(openNewMember)
  await ann.page.goto('about:blank')
  await pressButton(ben.page, 'End')

  await ann.page.goto('/app')

  await expectHeading(ann.page, 'How was your call with Ben?')
})

test('a device clock that is seven minutes fast does not change the countdown', async ({
  server,
  openNewMember,
}) => {
  const preparePage = (page) => page.clock.setSystemTime(Date.now() + 7 * 60_000)
  const { ann } = await openVideoCall(openNewMember, { preparePage })
  await expectServerCountdown(ann.page, server)
})

test('a call survives a server restart', async ({ server, openNewMember }) => {
  const { ann, ben } = await openVideoCall(openNewMember)

  await server.restart()

  await expectMediaFlowing(ben.page)
  await pressButton(ann.page, 'End')
  await expectHeading(ben.page, 'How was your call')
})

test('an expiry while offline is shown after the reconnect', async ({ server, openApp }) => {
  const { page, goOnline } = await startSearchAndGoOffline(server, openApp)
  await expireSearches(server)
  await expect.poll(() => countRows(server, "queue_entries WHERE state = 'expired'")).toBe(1)

  goOnline()

  await expectHeading(page, 'No one available right now')
})

test('a cancel while offline reaches the server after the reconnect', async ({
  server,
  openApp,
}) => {
  const { page, goOnline } = await startSearchAndGoOffline(server, openApp)
  await pressButton(page, 'Cancel')

  goOnline()

  await expect.poll(() => countRows(server, "queue_entries WHERE state = 'cancelled'")).toBe(1)
  await expect(getButton(page, 'Start Speed Coffee')).toBeEnabled()
})

test('a cancel while offline spares a search that another device has taken over', async ({
  server,
  openApp,
}) => {
  const { page, goOnline, member } = await startSearchAndGoOffline(server, openApp)
  await pressButton(page, 'Cancel')
  await (await server.connectMember(member)).sendEvent('queue:join')

  goOnline()

  await expectText(page, 'You are active on another device')
})

test('a page that is evicted from its seat during its own call rejoins', async ({
  server,
  openNewMember,
}) => {
  let roomUrl
  const recordRoomUrl = ({ payload }) => (roomUrl ??= payload.match(/"roomUrl":"([^"]+)"/)?.[1])
  const preparePage = (page) =>
    page.on('websocket', (socket) => socket.on('framereceived', recordRoomUrl))
  const { ann } = await openVideoCall(openNewMember, { preparePage })

  const stalePage = await connectRoom(server.url, roomUrl)

  await stalePage.takeEvent('room:closed')
  await expectMediaFlowing(ann.page)
})

test('Start is disabled with its reason while the browser is offline', async ({
  openNewMember,
}) => {
  const { page } = await openNewMember()
  await expect(getButton(page, 'Start Speed Coffee')).toBeEnabled()

  await page.context().setOffline(true)
  await expectText(page, 'You need a connection to start a search')
  await expect(getButton(page, 'Start Speed Coffee')).toBeDisabled()

  await page.context().setOffline(false)
  await expect(getButton(page, 'Start Speed Coffee')).toBeEnabled()
})

test('a second tab takes over the search and the first lets go', async ({
  server,
  openNewMember,
}) => {
  const { page: firstTab } = await openNewMember()
  await startSearch(firstTab)
  await waitForWaitingEntry(server)
  const secondTab = await firstTab.context().newPage()
  await secondTab.goto('/app')

  await pressButton(secondTab, 'Continue here')

  await expectHeading(secondTab, 'Looking for someone to meet')
  await expectText(firstTab, 'You are active on another device')
  await expect.poll(() => countOpenTracks(firstTab)).toBe(0)
})

test.describe('with a short call', () => {
  test.use({ timings: { callDurationMs: 6000 } })

  test('a room page with no server connection stops itself at the deadline', async ({
    server,
    openApp,
  }) => {
    const matches = await matchClients(await server.createMembers(2))
    const rooms = await Promise.all(matches.map(() => openWithNetworkSwitch(openApp)))
    await Promise.all(rooms.map(({ page }, index) => page.goto(matches[index].roomUrl)))
    await expectMediaFlowing(rooms[0].page)

    await rooms[0].goOffline()

    await expect.poll(() => countOpenTracks(rooms[0].page)).toBe(0)
  })
})
