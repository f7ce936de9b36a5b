// The loading, error and offline states of each screen that reads from the server.
import {
  createChapter,
  createConnection,
  scheduleEvent,
  sendMessage,
} from '../../dev/lib/member-flows.js'
import { expectText, pressButton } from '../e2e/support/actions.js'
import { expect, test as baseTest } from '../e2e/support/fixtures.js'
import { openWithNetworkSwitch } from '../e2e/support/network.js'
import { auditScreen, auditWhenShown } from './screen-audit.js'

// `text` appears once the screen's data has loaded.
const SCREENS = [
  { name: 'home', text: 'Founders hour', getPath: () => '' },
  { name: 'requests', text: 'No requests', getPath: () => '/inbox' },
  { name: 'messages', text: 'Good to meet you', getPath: () => '/inbox/messages' },
  { name: 'notifications', text: 'You met Ben Ito', getPath: () => '/inbox/notifications' },
  { name: 'directory', text: 'Ben Ito', getPath: () => '/directory' },
  { name: 'profile', text: 'Ben Ito', getPath: (ids) => `/profile/${ids.contactId}` },
  { name: 'chat', text: 'Good to meet you', getPath: (ids) => `/chat/${ids.threadId}` },
  { name: 'chapters', text: 'Lisbon Founders', getPath: () => '/chapters' },
  { name: 'chapter', text: 'Founders hour', getPath: (ids) => `/chapter/${ids.chapterId}` },
  { name: 'event', text: 'Hosting chapter', getPath: (ids) => `/event/${ids.eventId}` },
  { name: 'settings', text: 'Messages and requests', getPath: () => '/settings' },
  { name: 'blocked', text: 'Nobody is blocked', getPath: () => '/blocked' },
]

const test = baseTest.extend({
  async account({ server }, provide) {
    const member = await server.createMember({ displayName: 'Ann Lee' })
    const contact = await server.createMember({ displayName: 'Ben Ito' })
    const threadId = await createConnection(server.url, [member, contact])
    await sendMessage(contact, threadId, 'Good to meet you')
    const chapter = await createChapter([member, contact])
    const event = await scheduleEvent(member, chapter, { startsInMs: 3_600_000 })
    const ids = { contactId: contact.id, threadId, chapterId: chapter.id, eventId: event.id }
    await provide({ member, ids })
  },
})

/** Matches every API request except the account's, which precedes any screen. */
const isScreenDataUrl = ({ pathname }) => !pathname.startsWith('/app') && pathname !== '/me'

for (const { name, text, getPath } of SCREENS) {
  test(`${name} shows a spinner while it loads`, async ({ account, openApp }) => {
    const page = await openApp(account.member, {
      path: getPath(account.ids),
      preparePage: (blankPage) => blankPage.route(isScreenDataUrl, () => {}),
    })
    await expect(page.getByRole('progressbar')).toBeVisible()
    await auditScreen(page, `${name}-loading`)
  })

  test(`${name} recovers from a failed load with Try again`, async ({ account, openApp }) => {
    const page = await openApp(account.member, {
      path: getPath(account.ids),
      preparePage: (blankPage) => blankPage.route(isScreenDataUrl, (route) => route.abort()),
    })
    await auditWhenShown(page, `${name}-error`, 'This did not load')

    await page.unroute(isScreenDataUrl)
    await pressButton(page, 'Try again')

    await expectText(page, text)
  })

  test(`${name} keeps its data offline`, async ({ account, openApp }) => {
    const { page, goOffline } = await openWithNetworkSwitch(openApp, account.member, {
      path: getPath(account.ids),
    })
    await expectText(page, text)

    await goOffline()

    await auditWhenShown(page, `${name}-offline`, 'You are offline')
    await expectText(page, text)
  })
}
