import { countRows, getCredits, suspendMember } from '../helpers/queries.js'
import {
  expectHeading,
  expectMediaFlowing,
  expectText,
  fillTextbox,
  getTextbox,
  openVideoCall,
  pressButton,
  startSearch,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'
import { dropSocketMessages } from './support/network.js'
import {
  countOpenTracks,
  getRoomFrame,
  listSentKinds,
  readRtcStats,
  revokeCamera,
  setCaptureError,
} from './support/page-probes.js'

const expectCameraReleased = (page) => expect.poll(() => countOpenTracks(page)).toBe(0)

async function submitReport(page) {
  await page.getByRole('radio', { name: 'Harassment' }).click()
  await pressButton(page, 'Submit report')
  await expectHeading(page, 'Report sent')
}

test('mute and camera off stop the tracks and are shown to the partner', async ({
  openNewMember,
}) => {
  const { ann, ben } = await openVideoCall(openNewMember)

  await pressButton(ann.page, 'Mute')
  await pressButton(ann.page, 'Camera off')

  await expectText(ben.page, 'Their microphone is muted')
  await expectText(ben.page, 'Ann’s camera is off')
  expect(await listSentKinds(ann.page)).toEqual([])
})

test('device state is sent to the partner only when it changes', async ({ openNewMember }) => {
  const { ann } = await openVideoCall(openNewMember)
  const channel = (await readRtcStats(ann.page)).find((stat) => stat.type === 'data-channel')
  expect(channel.messagesSent).toBeLessThanOrEqual(2)
})

test('End opens Feedback and releases the camera on both sides', async ({ openNewMember }) => {
  const { ann, ben } = await openVideoCall(openNewMember)
  await pressButton(ann.page, 'End')
  for (const { page } of [ann, ben]) {
    await expectHeading(page, 'How was your call')
    await expectCameraReleased(page)
  }
})

test('Cancel ends the search and releases the camera', async ({ server, openNewMember }) => {
  const { page } = await openNewMember()
  await startSearch(page)
  await expectText(page, 'Camera works')

  await pressButton(page, 'Cancel')

  await expectCameraReleased(page)
  await expect.poll(() => countRows(server, "queue_entries WHERE state = 'cancelled'")).toBe(1)
})

test('no media is sent before the call is live', async ({ server, openNewMember }) => {
  const preparePage = (page) => dropSocketMessages(page, 'room:connected')
  const members = await Promise.all([openNewMember({}, { preparePage }), openNewMember()])

  for (const { page } of members) await startSearch(page)
  await expect
    .poll(() => countRows(server, 'calls WHERE cardinality(connected_user_ids) = 1'))
    .toBe(1)

  for (const { page } of members) {
    expect(await listSentKinds(page)).toEqual([])
    expect((await readRtcStats(page)).filter((stat) => stat.type === 'media-source')).toEqual([])
  }
})

test('Report cuts media both ways at the tap, and submitting ends the call', async ({
  openNewMember,
}) => {
  const { ann, ben } = await openVideoCall(openNewMember)

  await pressButton(ann.page, 'Report')
  await expect.poll(() => listSentKinds(ann.page)).toEqual([])
  await expect(getRoomFrame(ann.page).locator('#remote-video')).toHaveCSS('opacity', '0')
  await expect(getRoomFrame(ann.page).locator('#remote-audio')).toHaveJSProperty('muted', true)

  await submitReport(ann.page)
  await expectHeading(ben.page, 'How was your call')
})

test('the report form outlives the call', async ({ server, openNewMember }) => {
  const { ann, ben } = await openVideoCall(openNewMember)
  await pressButton(ann.page, 'Report')
  await fillTextbox(ann.page, 'Details (optional)', 'Rude from the start')

  await pressButton(ben.page, 'End')
  await expectCameraReleased(ann.page)

  await expect(getTextbox(ann.page, 'Details (optional)')).toHaveValue('Rude from the start')
  await submitReport(ann.page)
  expect(await countRows(server, "reports WHERE text = 'Rude from the start'")).toBe(1)
})

test('a camera taken away mid-call is reported and then recovered', async ({ openNewMember }) => {
  const { ann, ben } = await openVideoCall(openNewMember)

  await setCaptureError(ann.page, 'NotReadableError')
  await revokeCamera(ann.page)
  await expectText(ann.page, 'Your camera or microphone is unavailable')
  await expectText(ben.page, 'Ann’s camera is off')

  await setCaptureError(ann.page, null)
  await expect(ben.page.getByText('Ann’s camera is off')).toBeHidden()
  await expectMediaFlowing(ben.page)
})

test('a suspension ends the call and explains itself', async ({ server, openNewMember }) => {
  const { ann, ben } = await openVideoCall(openNewMember)

  await suspendMember(server, ann)

  await expectHeading(ann.page, 'Your account is suspended')
  await expectHeading(ben.page, 'How was your call')
  await expect(ann.page.locator('iframe')).toHaveCount(0)
})

const TITLES_BY_CAPTURE_ERROR = {
  NotFoundError: 'No camera or microphone found',
  NotReadableError: 'Your camera or microphone is busy',
}
for (const [errorName, title] of Object.entries(TITLES_BY_CAPTURE_ERROR)) {
  test(`${errorName} shows "${title}" and creates no entry`, async ({ server, openNewMember }) => {
    const { page } = await openNewMember()
    await setCaptureError(page, errorName)
    await startSearch(page)
    await expectHeading(page, title)
    expect(await countRows(server, 'queue_entries')).toBe(0)
  })
}

test.describe('with a short connect timeout', () => {
  test.use({ timings: { connectTimeoutMs: 2500 } })

  test('a no-show charges nothing and offers Requeue', async ({ server, openNewMember }) => {
    const member = await openNewMember()
    await (await server.createMember({ displayName: 'Ben Ito' })).sendEvent('queue:join')
    await startSearch(member.page)

    await expectHeading(member.page, 'Ben could not make it')
    await expectText(member.page, 'Nothing was charged. You have 10 credits.')
    await pressButton(member.page, 'Requeue')
    await expectHeading(member.page, 'Looking for someone to meet')
  })

  test('a room page that never connects fails the call for free', async ({
    server,
    openNewMember,
  }) => {
    const member = await openNewMember(
      {},
      { preparePage: (page) => dropSocketMessages(page, '/room') },
    )
    await (await server.createMember()).sendEvent('queue:join')

    await startSearch(member.page)

    await expectText(member.page, 'Nothing was charged')
    expect(await getCredits(member)).toBe(10)
  })
})
