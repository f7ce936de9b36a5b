// Steps and assertions shared by the browser tests.
import { expect } from '@playwright/test'

import { readReceivedMedia } from './page-probes.js'

export const getButton = (page, name) => page.getByRole('button', { name, exact: true })
export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true })
export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true })

export const pressButton = (page, name) => getButton(page, name).click()
export const fillTextbox = (page, name, text) => getTextbox(page, name).fill(text)
export const openTab = (page, name) => page.getByRole('tab', { name }).click()

export const expectHeading = (page, name) =>
  expect(page.getByRole('heading', { name })).toBeVisible()
export const expectText = (page, text) => expect(getVisibleText(page, text).first()).toBeVisible()

export async function submitSignIn(page, server, email) {
  await fillTextbox(page, 'E-mail', email)
  await pressButton(page, 'Send me a code')
  await expectHeading(page, 'Check your e-mail')
  await fillTextbox(page, 'Code', await server.readCode(email))
  await pressButton(page, 'Continue')
}

export async function submitBirthDate(page, { day = 17, month = 5, year = 1990 } = {}) {
  await fillTextbox(page, 'Day', String(day))
  await fillTextbox(page, 'Month', String(month))
  await fillTextbox(page, 'Year', String(year))
  await pressButton(page, 'Continue')
}

export async function completeSignUp(page, server, { email, displayName }) {
  await submitSignIn(page, server, email)
  await submitBirthDate(page)
  await fillTextbox(page, 'Name', displayName)
  await pressButton(page, 'Save')
}

export const startSearch = (page) => pressButton(page, 'Start Speed Coffee')

/** Asserts that the page goes on decoding video frames and receiving sound. */
export async function expectMediaFlowing(page) {
  const before = await readReceivedMedia(page)
  await expect(async () => {
    const { framesDecoded, audioEnergy } = await readReceivedMedia(page)
    expect(framesDecoded).toBeGreaterThan(0)
    expect(framesDecoded).not.toBe(before.framesDecoded)
    expect(audioEnergy).toBeGreaterThan(0)
  }).toPass({ timeout: 30_000, intervals: [200] })
}

export async function startVideoCall(pages) {
  for (const page of pages) await startSearch(page)
  await Promise.all(pages.map(expectMediaFlowing))
}

/** Opens two new members, Ann and Ben, in a live call with each other. */
export async function openVideoCall(openNewMember, annOptions) {
  const [ann, ben] = await Promise.all([
    openNewMember({ displayName: 'Ann Lee' }, annOptions),
    openNewMember({ displayName: 'Ben Ito' }),
  ])
  await startVideoCall([ann.page, ben.page])
  return { ann, ben }
}
