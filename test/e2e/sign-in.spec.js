import {
  expectHeading,
  expectText,
  fillTextbox,
  getButton,
  getTextbox,
  pressButton,
} from './support/actions.js'
import { expect, test } from './support/fixtures.js'

const email = 'ann@example.com'

async function requestCode(page, typedEmail = email) {
  await fillTextbox(page, 'E-mail', typedEmail)
  await pressButton(page, 'Send me a code')
}

/** Presses Tab until `locator` has the focus. */
async function focusByKeyboard(page, locator) {
  await expect(locator).toBeEnabled()
  for (let pressCount = 0; pressCount < 40; pressCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return
    await page.keyboard.press('Tab')
  }
  throw new Error(`Tab never reached ${locator}`)
}

test('a returning member signs in with a resent, pasted code', async ({ server, openApp }) => {
  await server.signUp({ email, displayName: 'Ann Lee' })
  const page = await openApp()
  await requestCode(page, 'Ann@Example.com ')
  await pressButton(page, 'Send a new code')
  await expectText(page, 'A new code is on its way')

  await fillTextbox(page, 'Code', server.readCode(email).replace(/^.../, '$& '))
  await pressButton(page, 'Continue')

  await expectHeading(page, 'Hi, Ann')
})

test('a wrong code shows its error', async ({ server, openApp }) => {
  const page = await openApp()
  await requestCode(page)
  await expectHeading(page, 'Check your e-mail')

  await fillTextbox(page, 'Code', server.readCode(email) === '000000' ? '000001' : '000000')
  await pressButton(page, 'Continue')

  await expectText(page, 'That code is wrong or has expired')
})

test('an unreachable server shows a retry message and keeps the address', async ({ openApp }) => {
  const page = await openApp()
  await page.route('**/auth/code', (route) => route.abort())

  await requestCode(page)

  await expectText(page, 'Check your connection and try again')
  await expect(getTextbox(page, 'E-mail')).toHaveValue(email)
})

test('the flow from sign-up to feedback works by keyboard', async ({
  server,
  openApp,
  openNewMember,
}) => {
  const page = await openApp()
  const partner = await openNewMember()
  async function typeInto(locator, text) {
    await focusByKeyboard(page, locator)
    await page.keyboard.type(text)
  }

  await typeInto(getTextbox(page, 'E-mail'), `${email}\n`)
  await expectHeading(page, 'Check your e-mail')
  await typeInto(getTextbox(page, 'Code'), `${server.readCode(email)}\n`)
  await typeInto(getTextbox(page, 'Day'), '7')
  await typeInto(getTextbox(page, 'Month'), '3')
  await typeInto(getTextbox(page, 'Year'), '1988\n')
  await typeInto(getTextbox(page, 'Name'), 'Ann Lee')
  await typeInto(getButton(page, 'Save'), '\n')
  await typeInto(getButton(page, 'Start Speed Coffee'), '\n')
  await pressButton(partner.page, 'Start Speed Coffee')
  await expect(page.getByRole('timer')).toHaveText(/^1:/)
  await typeInto(getButton(page, 'End'), '\n')
  await typeInto(page.getByRole('radio', { name: '4 of 5' }), '\n')
  await typeInto(page.getByRole('checkbox', { name: 'Helpful' }), '\n')
  await typeInto(getButton(page, 'Done'), '\n')

  await expectHeading(page, 'Hi, Ann')
  expect(await server.queryRows('SELECT rating, tags FROM feedback')).toEqual([
    { rating: 4, tags: ['helpful'] },
  ])
})
