import { defineConfig } from '@playwright/test'

import { getChromiumOptions } from './dev/lib/chromium.js'

// These run apart from `npm test`, to keep it under ten minutes on two cores.
const EXTENDED_SPECS = '{live-updates,profile,recovery,shell}.spec.js'

export default defineConfig({
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // A low frame rate lets several calls share two cores.
    launchOptions: getChromiumOptions({ frameRate: 5 }),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'test/e2e', testIgnore: EXTENDED_SPECS },
    { name: 'extended', testDir: 'test/e2e', testMatch: EXTENDED_SPECS },
    { name: 'audit', testDir: 'test/audit' },
    { name: 'relay', testDir: 'test/relay' },
  ],
})
