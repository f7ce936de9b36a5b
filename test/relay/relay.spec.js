// The production entry with a real coturn on loopback.
import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'

import { expect, test as baseTest } from '@playwright/test'

import { matchClients } from '../../dev/lib/member-flows.js'
import { connectRoom } from '../../dev/lib/socket-client.js'
import { startVideoCall } from '../e2e/support/actions.js'
import { createAppPage } from '../e2e/support/app-page.js'
import { readRtcStats } from '../e2e/support/page-probes.js'
import { stopProcess } from '../helpers/child-process.js'
import { reservePort } from '../helpers/ports.js'
import { startProductionStack } from '../helpers/production-stack.js'

// Differs from 127.0.0.1, the address that the browsers connect from.
const RELAY_ADDRESS = '127.0.0.2'

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  async stack({}, provide) {
    const port = await reservePort()
    const secret = randomUUID()
    const flags = [
      '--use-auth-secret',
      '--allow-loopback-peers',
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--log-file=stdout',
      '--pidfile=',
      '--realm=demitasse',
    ]
    const coturn = spawn(
      'turnserver',
      [
        '-n',
        '--listening-ip=127.0.0.1',
        `--listening-port=${port}`,
        `--relay-ip=${RELAY_ADDRESS}`,
        `--static-auth-secret=${secret}`,
        ...flags,
      ],
      { stdio: 'ignore' },
    )
    await once(coturn, 'spawn')
    const stack = await startProductionStack({
      TURN_URLS: `turn:127.0.0.1:${port}`,
      TURN_SECRET: secret,
    })
    await provide(stack)
    await Promise.all([stack.close(), stopProcess(coturn, 'SIGKILL')])
  },

  /** Two pages with video flowing, and every WebSocket message that they received. */
  async call({ browser, stack }, provide) {
    const pages = []
    const receivedMessages = []
    for (const member of [await stack.signUp(), await stack.signUp()]) {
      const page = await createAppPage(browser, {
        serverUrl: stack.publicUrl,
        member,
        ignoreHTTPSErrors: true,
      })
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => receivedMessages.push(payload)),
      )
      await page.goto('/app')
      pages.push(page)
    }
    await startVideoCall(pages)
    await provide({ pages, receivedMessages })
    await Promise.all(pages.map((page) => page.context().close()))
  },
})

test('video flows through the relay only', async ({ call }) => {
  for (const page of call.pages) {
    const candidates = (await readRtcStats(page)).filter((stat) => stat.type.endsWith('-candidate'))
    expect(new Set(candidates.map((candidate) => candidate.candidateType))).toEqual(
      new Set(['relay']),
    )
  }
})

test("neither member receives the other's address", async ({ call }) => {
  const signalText = call.receivedMessages
    .filter((message) => message.includes('room:signal'))
    .join(' ')
  // SDP's origin line always reads 127.0.0.1, whatever the host's address.
  const textWithoutOrigin = signalText.replace(/o=- \d+ \d+ IN IP4 127\.0\.0\.1/g, '')

  expect(new Set(textWithoutOrigin.match(/\b\d+\.\d+\.\d+\.\d+\b/g))).toEqual(
    new Set(['0.0.0.0', RELAY_ADDRESS]),
  )
  expect(new Set(signalText.match(/ typ \w+/g))).toEqual(new Set([' typ relay']))
})

test('a ticket opens only its own seat', async ({ stack }) => {
  const [ann, ben] = await stack.createMembers(2)
  const [{ roomUrl }] = await matchClients([ann, ben])

  const room = await connectRoom(stack.url, roomUrl)

  expect((await room.takeEvent('room:state')).isOfferer).toBe(true)
  await expect(connectRoom(stack.url, roomUrl.replace(ann.id, ben.id))).rejects.toMatchObject({
    code: 'invalid_ticket',
  })
})

test('a ticket opens nothing after the room closes', async ({ stack }) => {
  const members = await stack.createMembers(2)
  const [{ roomUrl, callId }] = await matchClients(members)

  await members[0].sendEvent('call:end', { callId })

  await expect(connectRoom(stack.url, roomUrl)).rejects.toMatchObject({ code: 'invalid_ticket' })
})
