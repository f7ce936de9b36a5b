import { installMediaProbes } from './page-probes.js'

/** Returns a blank page in a new browser context, signed in as `member` if one is given. */
export async function createAppPage(browser, { serverUrl, member, ...contextOptions }) {
  const session = member && { token: member.token, userId: member.id, pendingInviteCode: null }
  const localStorage = session
    ? [{ name: 'demitasse.session.v1', value: JSON.stringify(session) }]
    : []
  const context = await browser.newContext({
    baseURL: serverUrl,
    permissions: ['camera', 'microphone'],
    storageState: { origins: [{ origin: serverUrl, localStorage }] },
    ...contextOptions,
  })
  await context.addInitScript(installMediaProbes)
  return context.newPage()
}
