import { completeCall, meetAndBlock } from '../../dev/lib/member-flows.js'
import { countRows, expireSearches, getEntryState } from '../helpers/queries.js'
import {
  expectHeading,
  expectMediaFlowing,
  expectText,
  getButton,
  openTab,
  pressButton,
  startSearch,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'
import { countOpenTracks } from './support/page-probes.js'

const getFitSwitch = (page) => page.getByRole('switch', { name: 'Look for a good fit first' })

/** Queues a non-fit and then a fit for `fundraising`. A block keeps the two from pairing. */
async function queueNonFitThenFit(server) {
  const olderNonFit = await server.createMember({ displayName: 'Older Recruiter', focus: 'hiring' })
  const youngerFit = await server.createMember({
    displayName: 'Younger Mentor',
    focus: 'mentoring',
    interests: ['climate'],
    languages: ['en', 'de'],
  })
  await meetAndBlock(olderNonFit, youngerFit)
  for (const client of [olderNonFit, youngerFit]) await client.sendEvent('queue:join')
  return { olderNonFit, youngerFit }
}

test('a good fit is chosen over an older non-fit, and the card says why', async ({
  server,
  openNewMember,
}) => {
  const { page } = await openNewMember({
    focus: 'fundraising',
    interests: ['Climate'],
    languages: ['en'],
  })
  const { olderNonFit } = await queueNonFitThenFit(server)

  await getFitSwitch(page).click()
  await startSearch(page)

  await expectHeading(page, 'Younger Mentor')
  await expectText(page, 'Mentoring · good fit')
  await expectText(page, 'Ask what they would fix first in your pitch.')
  await expectText(page, 'In common: English · Climate')
  expect(await getEntryState(olderNonFit)).toBe('waiting')
})

test('by default the oldest entry is chosen, whatever its focus', async ({
  server,
  openNewMember,
}) => {
  const { page } = await openNewMember({ focus: 'fundraising' })
  await queueNonFitThenFit(server)
  await startSearch(page)
  await expectHeading(page, 'Older Recruiter')
})

test('the fit preference needs a focus and is remembered', async ({ server, openNewMember }) => {
  const { page } = await openNewMember()
  await expect(getFitSwitch(page)).toBeDisabled()

  await pressButton(page, /Choose a focus/)
  await page.getByRole('radio', { name: /^Learning/ }).click()
  await getFitSwitch(page).click()
  await expect.poll(() => countRows(server, 'users WHERE prefer_fit')).toBe(1)
  await page.reload()

  await expect(getFitSwitch(page)).toBeChecked()
})

test('Home says when someone is searching and keeps that current', async ({
  server,
  openNewMember,
}) => {
  const { page } = await openNewMember()
  const searcher = await server.createMember()

  await searcher.sendEvent('queue:join')
  await expectText(page, 'Someone is searching right now')

  await searcher.sendEvent('queue:cancel')
  await expect(page.getByText('Someone is searching right now')).toBeHidden()
})

test('a match changes the title of a hidden tab', async ({ server, openNewMember }) => {
  const { page } = await openNewMember()
  await startSearch(page)
  await expectText(page, 'Mic works')
  await page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }) && null)

  await (await server.createMember()).sendEvent('queue:join')

  await expect(page).toHaveTitle(/You have a match/)
})

test.describe('with a short fit preference', () => {
  test.use({ timings: { fitPreferenceMs: 4000 } })

  test('the preference widens into a call', async ({ server, openNewMember }) => {
    const [ann, ben] = await Promise.all([
      openNewMember({ focus: 'hiring' }),
      openNewMember({ focus: 'learning' }),
    ])
    await startSearch(ben.page)
    await getFitSwitch(ann.page).click()

    await startSearch(ann.page)

    await expectText(ann.page, 'Someone here for job seeking')
    await expectMediaFlowing(ann.page)
    expect(await countRows(server, 'queue_entries WHERE closed_at >= prefer_fit_until')).toBe(1)
  })

  test('Queue says when the search widens', async ({ openNewMember }) => {
    const { page } = await openNewMember({ focus: 'hiring' })
    await getFitSwitch(page).click()
    await startSearch(page)
    await expectHeading(page, 'Now looking for anyone')
  })
})

test.describe('alerts', () => {
  test.use({ timings: { alertDelayMs: 300 } })

  test('no match leads through an alert and one tap to a live call', async ({
    server,
    openNewMember,
  }) => {
    const [watcher, searcher] = await Promise.all([openNewMember(), openNewMember()])
    await startSearch(watcher.page)
    await expireSearches(server)
    await watcher.page.getByRole('switch', { name: 'Tell me when someone is here' }).click()
    await pressButton(watcher.page, 'Back to Home')
    await openTab(watcher.page, 'Settings')

    await startSearch(searcher.page)
    await expectText(watcher.page, 'Someone is here and ready to talk')
    expect(await countOpenTracks(watcher.page)).toBe(0)
    await pressButton(watcher.page, 'Meet now')

    await expectMediaFlowing(watcher.page)
  })

  test('a reported or just-met member raises no alert', async ({ server, openApp }) => {
    const [watcher, reported, justMet, eligible] = await server.createMembers(4)
    await completeCall(server.url, [watcher, justMet])
    await watcher.sendEvent('activity:dismiss')
    await watcher.api.createReport({ body: { reportedId: reported.id, reason: 'spam' } })
    // The searchers block each other so that all three keep waiting.
    await meetAndBlock(reported, justMet)
    for (const member of [reported, justMet]) await meetAndBlock(eligible, member)
    await watcher.api.startWatch({ body: {} })
    const page = await openApp(watcher)

    for (const client of [reported, justMet]) await client.sendEvent('queue:join')
    const { id } = await eligible.sendEvent('queue:join')
    await expect(getButton(page, 'Meet now')).toBeVisible()
    await eligible.sendEvent('queue:cancel')

    await expect(getButton(page, 'Meet now')).toBeHidden()
    expect(await server.queryRows('SELECT entry_id FROM alerts')).toEqual([{ entry_id: id }])
  })

  test('a watch is cancelled from Home', async ({ server, openApp }) => {
    const member = await server.signUp()
    await member.api.startWatch({ body: {} })
    await pressButton(await openApp(member), 'Cancel alert')
    await expect.poll(() => countRows(server, 'watches')).toBe(0)
  })
})
