import assert from 'node:assert/strict'
import { test } from 'node:test'

import { LIMITS } from '@demitasse/core'
import { ROUTES } from '@demitasse/protocol'
import fc from 'fast-check'

import {
  buildEventTable,
  buildRouteTable,
  createPrivateRecords,
} from '../../../test/helpers/access-table.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

const UNLIMITED = { points: 1e9, duration: 1 }
const NO_RATE_LIMITS = { rateLimits: { writesPerMember: UNLIMITED, eventsPerSocket: UNLIMITED } }
const NIL_ID = '00000000-0000-0000-0000-000000000000'

const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url')

const MALFORMED_VALUES = [
  ...[
    null,
    '',
    'a\0b',
    -1,
    2 ** 40,
    1.5,
    NIL_ID,
    ['a\0'],
    [null],
    { length: 1 },
    '0000-01-01T00:00:00Z',
    'x'.repeat(3000),
  ],
  ...[1e300, ['\0', NIL_ID], ['\ud800', NIL_ID], [8e15, NIL_ID]].map(encodeCursor),
  ...fc
    .sample(fc.jsonValue({ maxDepth: 2 }), { seed: 20_270_108, numRuns: 4 })
    .map((value) => structuredClone(value)),
]

/** Copies of `fields` in which one of `names` at a time holds a malformed value. */
function listMutations(fields = {}, names = Object.keys(fields)) {
  return names.flatMap((name) => MALFORMED_VALUES.map((value) => ({ ...fields, [name]: value })))
}

async function assertNoServerFault(responsePromise, label) {
  const status = await responsePromise.then(
    () => 200,
    (error) => error.status,
  )
  assert.ok(status < 500, `${label} gave status ${status}`)
}

function postBody(server, path, { body, headers }) {
  return fetch(`${server.url}${path}`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  })
}

test('no malformed field of any route causes a server error', async (context) => {
  const server = await setUpServer(context, NO_RATE_LIMITS)
  const records = await createPrivateRecords(server)
  for (const [name, [, input]] of Object.entries(await buildRouteTable(records))) {
    for (const part of ['params', 'query', 'body'].filter((key) => ROUTES[name][key])) {
      for (const fields of listMutations(input?.[part], Object.keys(ROUTES[name][part].shape))) {
        await assertNoServerFault(
          records.owner.api[name]({ ...input, [part]: fields }),
          `${name} ${JSON.stringify(fields)}`,
        )
      }
    }
  }
})

test('no malformed payload of any socket event causes a server error', async (context) => {
  const server = await setUpServer(context, NO_RATE_LIMITS)
  const records = await createPrivateRecords(server)
  const table = { ...buildEventTable(records), constructor: [], 42: [] }
  for (const [name, [, validPayload]] of Object.entries(table)) {
    for (const payload of [
      ...MALFORMED_VALUES,
      Buffer.from('bytes'),
      ...listMutations(validPayload),
    ]) {
      await assertNoServerFault(
        records.owner.sendEvent(name, payload),
        `${name} ${JSON.stringify(payload)}`,
      )
    }
  }
})

test('an unreadable body is refused in the error format', async (context) => {
  const server = await setUpServer(context)
  const authorization = `Bearer ${(await server.signUp()).token}`
  const requests = [
    ['/auth/code', { body: '{"email":' }],
    ['/auth/code', { body: '<a/>', headers: { 'content-type': 'text/xml' } }],
    ['/chapters/%zz/leave', { body: '{}' }],
    [
      '/media/photo',
      {
        body: '--x\r\nbroken',
        headers: { authorization, 'content-type': 'multipart/form-data; boundary=x' },
      },
    ],
  ]
  for (const [path, request] of requests) {
    const response = await postBody(server, path, request)
    assert.equal(response.status, 400, path)
    assert.deepEqual(Object.keys((await response.json()).error), ['code', 'message'])
  }
})

test('a POST with the JSON content type needs no body', async (context) => {
  const server = await setUpServer(context)
  const authorization = `Bearer ${(await server.signUp()).token}`
  const response = await postBody(server, ROUTES.signOut.path, { headers: { authorization } })
  assert.equal(response.status, 200)
})

test('a body over the limit is refused with 413', async (context) => {
  const server = await setUpServer(context)
  const response = await postBody(server, '/auth/code', {
    body: JSON.stringify({ email: 'a'.repeat(LIMITS.requestBodyBytes) }),
  })
  assert.equal((await response.json()).error.code, 'payload_too_large')
})

test('a socket message over the limit closes that socket with code 1009', async (context) => {
  const server = await setUpServer(context)
  const { socket } = await server.createMember()

  socket.emit('chat:send', { body: 'a'.repeat(LIMITS.socketMessageBytes) })

  const details = await new Promise((resolve) =>
    socket.on('disconnect', (reason, value) => resolve(value)),
  )
  assert.equal(details.context.code, 1009)
})

test('events over the rate limit are refused', async (context) => {
  const server = await setUpServer(context)
  const member = await server.createMember()
  await Promise.all(Array.from({ length: 200 }, () => member.sendEvent('availability:unsubscribe')))
  await assert.rejects(member.sendEvent('queue:join'), { code: 'rate_limited' })
})
