import { createChapter, scheduleEvent } from '../../dev/lib/member-flows.js'
import { startEventsNow } from '../helpers/event-attendance.js'
import { countRows } from '../helpers/queries.js'
import { waitUntil } from '../helpers/wait-until.js'
import {
  expectHeading,
  expectMediaFlowing,
  expectText,
  fillTextbox,
  getButton,
  pressButton,
  startSearch,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'

test('an invite inside pasted text creates a pending request', async ({
  server,
  openNewMember,
}) => {
  const { inviteUrl } = await createChapter([await server.signUp()])
  const { page } = await openNewMember({}, { path: '/join-chapter' })

  await fillTextbox(page, 'Invite link or code', `Hi! Come join us: ${inviteUrl}. See you there`)
  await pressButton(page, 'Ask to join')

  await expectHeading(page, 'Your request is pending')
})

test('a rotated link says that it no longer works', async ({ server, openApp, openNewMember }) => {
  const owner = await server.signUp()
  const { id, inviteCode } = await createChapter([owner])
  const ownerPage = await openApp(owner, { path: `/chapter/${id}` })
  await pressButton(ownerPage, 'New link')
  await pressButton(ownerPage, 'Replace link')
  await expect(ownerPage.getByText(inviteCode)).toBeHidden()

  const { page } = await openNewMember({}, { path: `/join/${inviteCode}` })

  await expectText(page, 'This invite link no longer works')
})

test("Start on a chapter searches that chapter's pool", async ({ server, openApp }) => {
  const owner = await server.signUp()
  const { id } = await createChapter([owner])
  await startSearch(await openApp(owner, { path: `/chapter/${id}` }))
  await expect.poll(() => countRows(server, `queue_entries WHERE chapter_id = '${id}'`)).toBe(1)
})

test('a double click on Approve does not also approve the next request', async ({
  server,
  openApp,
}) => {
  const [owner, ...requesters] = await server.createMembers(3)
  const chapter = await createChapter([owner])
  for (const { api } of requesters) await api.createJoinRequest({ body: chapter })
  const page = await openApp(owner, { path: `/chapter/${chapter.id}` })
  await getButton(page, 'Approve').first().click()
  await expect(getButton(page, 'Approve')).toHaveCount(1)

  await page.mouse.down({ clickCount: 2 })
  await page.mouse.up({ clickCount: 2 })

  await pressButton(page, 'Decline')
  await expect.poll(() => countRows(server, "join_requests WHERE state = 'declined'")).toBe(1)
})

test('a truncated invite link says that it does not work', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, { path: '/join/h83zwvmk' })
  await expectText(page, 'This invite link no longer works')
})

test('a member leaves a chapter', async ({ server, openApp }) => {
  const members = await server.createMembers(2)
  await createChapter(members)
  const page = await openApp(members[1], { path: '/chapters' })

  for (const name of [/Lisbon Founders/, 'Leave', 'Leave chapter']) await pressButton(page, name)

  await expectHeading(page, 'No chapters yet')
})

test("an event's start is picked in local time and cannot be in the past", async ({
  server,
  openApp,
}) => {
  const owner = await server.signUp()
  const { id } = await createChapter([owner])
  const page = await openApp(owner, { path: `/chapter/${id}/new-event`, timezoneId: 'Asia/Tokyo' })
  const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10)
  await fillTextbox(page, 'Title', 'Founders hour')

  await page.getByLabel('Starts').fill('2020-01-01T18:00')
  await pressButton(page, 'Create event')
  await expectText(page, 'Pick a time in the future')
  await page.getByLabel('Starts').fill(`${date}T18:00`)
  await pressButton(page, 'Create event')

  await expectHeading(page, 'Founders hour')
  expect((await owner.api.listEvents()).items[0].startsAt).toBe(`${date}T09:00:00.000Z`)
})

test.describe('with short rounds', () => {
  test.use({ timings: { callDurationMs: 7000, eventBreakMs: 6000 } })

  test('three people meet each other on video over three rounds', async ({ server, openApp }) => {
    const members = await Promise.all(
      ['Ann', 'Ben', 'Cleo'].map((displayName) => server.signUp({ displayName })),
    )
    const event = await scheduleEvent(members[0], await createChapter(members), {
      startsInMs: 600_000,
      rounds: 3,
    })
    for (const member of members) {
      member.page = await openApp(member, { path: `/event/${event.id}` })
      await pressButton(member.page, 'Join event')
      await expectText(member.page, 'Camera works')
    }
    await startEventsNow(server)

    for (const round of [1, 2, 3]) {
      const call = await waitUntil(
        async () => (await server.queryRows('SELECT * FROM calls WHERE round = $1', [round]))[0],
      )
      const pair = members.filter(({ id }) => id === call.user_a || id === call.user_b)
      const sittingOut = members.find((member) => !pair.includes(member))
      await Promise.all(pair.map(({ page }) => expectMediaFlowing(page)))
      await expectText(sittingOut.page, round < 3 ? 'You sit out this round' : 'nobody new for you')
      await expectHeading(sittingOut.page, `Round ${round} of 3`)
      await pair[0].page.getByRole('radio', { name: '5 of 5' }).click()
      if (round < 3) await expectText(pair[0].page, `Round ${round + 1} starts in`)
      else for (const { page } of pair) await pressButton(page, 'Done')
    }

    for (const { page } of members) await expect(getButton(page, /^Connect with/)).toHaveCount(2)
    await pressButton(members[0].page, 'Connect with Ben')
    await expectText(members[0].page, 'Request sent')
    expect(await countRows(server, 'feedback')).toBe(3)
    expect(await countRows(server, 'users WHERE credits = 10')).toBe(3)
  })
})
