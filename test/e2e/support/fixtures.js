// Playwright fixtures: a real server per test, and pages that fail the test on a console error.
import { expect, test as baseTest } from '@playwright/test'

import { createTestDatabase } from '../../helpers/test-database.js'
import { startTestServer } from '../../helpers/test-server.js'
import { createAppPage } from './app-page.js'

// Chromium logs these itself for refused requests and while offline.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket (connection to|is already in))/

export { expect }

export const test = baseTest.extend({
  timings: [{}, { option: true }],

  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const database = await createTestDatabase()
      await provide(database)
      await database.drop()
    },
    { scope: 'worker' },
  ],

  async server({ database, timings }, provide) {
    const server = await startTestServer(database, { timings })
    await provide(server)
    await server.close()
    expect(server.listErrorLogs()).toEqual([])
  },

  /** `openApp(member, {path, preparePage, ...contextOptions})` returns a page on the web client. */
  async openApp({ browser, server }, provide) {
    const pages = []
    const errors = []
    await provide(async (member, { path = '', preparePage, ...options } = {}) => {
      const page = await createAppPage(browser, {
        serverUrl: server.url,
        member,
        reducedMotion: 'reduce',
        ...options,
      })
      pages.push(page)
      page.on('pageerror', (error) => errors.push(error.stack || String(error)))
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
          errors.push(message.text())
        }
      })
      await preparePage?.(page)
      await page.goto(`/app${path}`)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
    expect(errors).toEqual([])
  },

  /** `openNewMember(profile, options)` signs up a member and returns them with their `page`. */
  async openNewMember({ server, openApp }, provide) {
    await provide(async (profile, options) => {
      const member = await server.signUp(profile)
      return { ...member, page: await openApp(member, options) }
    })
  },
})
