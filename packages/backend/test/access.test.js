import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  ApiError,
  CLIENT_EVENTS,
  ROOM_CLIENT_EVENTS,
  ROOM_NAMESPACE,
  ROUTES,
} from '@demitasse/protocol'

import { createApiClient, signIn } from '../../../dev/lib/api-client.js'
import { connectSocket } from '../../../dev/lib/socket-client.js'
import {
  buildEventTable,
  buildRouteTable,
  createPrivateRecords,
  ROOM_EVENT_TABLE,
} from '../../../test/helpers/access-table.js'
import { suspendMember } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

const TOKEN_FACTORIES = {
  signedOut: async () => undefined,
  signUpOnly: async (server) => (await signIn(server, `${crypto.randomUUID()}@example.com`)).token,
  unrelated: async (server) => (await server.signUp()).token,
  async suspended(server) {
    const member = await server.signUp()
    await suspendMember(server, member)
    return member.token
  },
  async deleted(server) {
    const member = await server.signUp()
    await member.api.deleteAccount({ body: { confirm: 'DELETE' } })
    return member.token
  },
}

/** Returns 'ok', 'leaked' if the response names another member's record, or the refusal's status. */
async function getOutcome(records, responsePromise) {
  const privateIds = [
    records.owner.id,
    records.contact.id,
    records.requester.id,
    records.chapter.id,
  ]
  try {
    const responseText = JSON.stringify(await responsePromise)
    return privateIds.some((id) => responseText.includes(id)) ? 'leaked' : 'ok'
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return error.status
  }
}

async function sendOnNewSocket(url, auth, [name, payload]) {
  const client = await connectSocket(url, { auth })
  return client.sendEvent(name, payload)
}

test('the tables list every route and socket event of the protocol', async (context) => {
  const server = await setUpServer(context)
  const records = await createPrivateRecords(server)
  const listNames = (table) => Object.keys(table).sort()
  assert.deepEqual(listNames(await buildRouteTable(records)), listNames(ROUTES))
  assert.deepEqual(listNames(buildEventTable(records)), listNames(CLIENT_EVENTS))
  assert.deepEqual(listNames(ROOM_EVENT_TABLE), listNames(ROOM_CLIENT_EVENTS))
})

for (const [caller, createToken] of Object.entries(TOKEN_FACTORIES)) {
  test(`every route as ${caller}`, async (context) => {
    const server = await setUpServer(context)
    const records = await createPrivateRecords(server)
    let token = await createToken(server)
    for (const [name, [outcomes, input]] of Object.entries(await buildRouteTable(records))) {
      const outcome = await getOutcome(records, createApiClient(server.url, token)[name](input))
      assert.deepEqual({ name, outcome }, { name, outcome: outcomes[caller] })
      if (name === 'signUp' || name === 'signOut') token = await createToken(server)
    }
  })

  test(`every socket event as ${caller}`, async (context) => {
    const server = await setUpServer(context)
    const records = await createPrivateRecords(server)
    const token = await createToken(server)
    const namespaces = [
      [server.url, { token }, buildEventTable(records)],
      [`${server.url}${ROOM_NAMESPACE}`, { ticket: token ?? '' }, ROOM_EVENT_TABLE],
    ]
    for (const [url, auth, table] of namespaces) {
      for (const [name, [outcomes, payload]] of Object.entries(table)) {
        const outcome = await getOutcome(records, sendOnNewSocket(url, auth, [name, payload]))
        assert.deepEqual({ name, outcome }, { name, outcome: outcomes[caller] })
      }
    }
  })
}
