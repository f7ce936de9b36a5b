import { expectHeading, fillTextbox, getTextbox, openTab, pressButton } from './support/actions.js'
import { createAppPage } from './support/app-page.js'
import { expect, test } from './support/fixtures.js'

const WIDE_SETTINGS = { path: '/settings', viewport: { width: 1280, height: 800 } }

test('the sidebar keeps its selection beside a screen over the tabs', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, WIDE_SETTINGS)

  await pressButton(page, 'Blocked members')

  await expectHeading(page, 'Nobody is blocked')
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Settings')
})

test('the sidebar opens another tab from a screen over the tabs', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, WIDE_SETTINGS)
  await pressButton(page, 'Blocked members')

  await openTab(page, 'Directory')

  await expectHeading(page, 'No connections yet')
})

test('the sidebar asks before it discards a changed form', async ({ openNewMember }) => {
  const { page } = await openNewMember({}, WIDE_SETTINGS)
  await pressButton(page, 'Contact support')
  await fillTextbox(page, 'Subject', 'Credits')

  await openTab(page, 'Home')
  await pressButton(page, 'Keep editing')

  await expect(getTextbox(page, 'Subject')).toHaveValue('Credits')
})

// `openApp` would fail the test on the error that React logs.
test('a screen that throws on a response recovers with Try again', async ({ browser, server }) => {
  const page = await createAppPage(browser, {
    serverUrl: server.url,
    member: await server.signUp(),
  })
  const malformedPage = { items: [{ id: 'thread' }], nextCursor: null }
  await page.route('/threads', (route) => route.fulfill({ json: malformedPage }))
  await page.goto('/app/inbox/messages')
  await expectHeading(page, 'Something went wrong')

  await page.unroute('/threads')
  await pressButton(page, 'Try again')

  for (const name of ['Inbox', 'Messages']) await openTab(page, name)
  await expectHeading(page, 'No messages')
  await page.context().close()
})
