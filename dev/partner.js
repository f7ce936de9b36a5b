// A fresh demo member who joins the queue of `npm run dev` and takes the call in headless Chromium.
import { setTimeout as sleep } from 'node:timers/promises'

import { chromium } from '@playwright/test'

import { signUpMember } from './lib/api-client.js'
import { getChromiumOptions } from './lib/chromium.js'
import { extractCode } from './lib/memory-mailer.js'
import { API_URL, INBOX_URL } from './lib/ports.js'
import { exitOnSetupError, SetupError } from './lib/setup-error.js'
import { connectSocket } from './lib/socket-client.js'

const JOIN_DELAY_MS = 3000

async function fetchMessages() {
  const response = await fetch(`${INBOX_URL}/messages`).catch(() => {
    throw new SetupError('The development server is not running. Start it with "npm run dev".')
  })
  return response.json()
}

async function readCode(email) {
  return extractCode((await fetchMessages()).find((message) => message.to === email).text)
}

async function runPartner() {
  await fetchMessages()
  const browser = await chromium.launch(getChromiumOptions())
  const page = await browser.newPage({ permissions: ['camera', 'microphone'] })
  const { token, displayName } = await signUpMember(
    { url: API_URL, readCode },
    {
      email: `partner-${Date.now()}@demo.test`,
      displayName: 'Robin Demo',
      role: 'Practice partner',
      company: 'Test camera (demo)',
      focus: 'mentoring',
      interests: ['Climate', 'Product'],
      languages: ['en'],
    },
  )
  const { socket, sendEvent } = await connectSocket(API_URL, { auth: { token } })
  const waitForEvent = (...names) =>
    new Promise((resolve) => names.forEach((name) => socket.once(name, resolve)))

  await sleep(JOIN_DELAY_MS)
  const outcome = waitForEvent('queue:matched', 'queue:expired', 'disconnect')
  await sendEvent('queue:join')
  console.log(`${displayName} is searching. Tap Start in the app.`)

  const { roomUrl, partner } = await outcome
  if (roomUrl) {
    console.log(`Matched with ${partner.displayName}.`)
    await Promise.all([waitForEvent('call:ended', 'disconnect'), page.goto(roomUrl)])
  }
  console.log(roomUrl ? 'The call is over.' : 'The search ended without a match.')
  socket.close()
  await browser.close()
}

await runPartner().catch(exitOnSetupError)
