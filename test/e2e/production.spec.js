import { test } from '@playwright/test'

import { startProductionStack } from '../helpers/production-stack.js'
import { completeSignUp, expectHeading, startSearch } from './support/actions.js'
import { createAppPage } from './support/app-page.js'

test('the production entry leads from sign-up to a match through TLS and SMTP', async ({
  browser,
}) => {
  const stack = await startProductionStack()
  const page = await createAppPage(browser, { serverUrl: stack.publicUrl, ignoreHTTPSErrors: true })
  try {
    await page.goto('/')
    await completeSignUp(page, stack, { email: 'ann@example.com', displayName: 'Ann Lee' })
    await startSearch(page)
    await (await stack.createMember({ displayName: 'Ben Ito' })).sendEvent('queue:join')

    await expectHeading(page, 'Ben Ito')
  } finally {
    await page.context().close()
    await stack.close()
  }
})
