import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  completeCall,
  createConnection,
  matchClients,
  sendMessage,
} from '../../../dev/lib/member-flows.js'
import { countRows } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'
import { waitUntil } from '../../../test/helpers/wait-until.js'

async function listNotifications(member) {
  const { items } = await member.api.listNotifications()
  return items.map(({ type, read }) => ({ type, read }))
}

test('an attended match is not left unread', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  await completeCall(server.url, pair)
  assert.deepEqual(await listNotifications(pair[0]), [{ type: 'match', read: true }])
})

test('a missed match is unread', async (context) => {
  const server = await setUpServer(context, { timings: { connectTimeoutMs: 100 } })
  const pair = await server.createMembers(2)
  await matchClients(pair)
  await pair[0].takeEvent('call:ended')
  assert.deepEqual(await listNotifications(pair[0]), [{ type: 'match', read: false }])
})

test('the badge counts a message once and clears when it is read', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  const threadId = await createConnection(server.url, [ann, ben])
  const { sequence } = await sendMessage(ann, threadId, 'Hello')
  assert.deepEqual(await ben.api.getUnreadCounts(), {
    requests: 0,
    messages: 1,
    notifications: 1,
    total: 1,
  })

  await ben.api.markThreadRead({ params: { id: threadId }, body: { sequence } })

  assert.deepEqual(await ben.api.getUnreadCounts(), {
    requests: 0,
    messages: 0,
    notifications: 0,
    total: 0,
  })
})

test('pushes follow the toggles of the device', async (context) => {
  const pushedTypes = []
  const pushChannel = { send: async (userId, type) => pushedTypes.push(type) }
  const server = await setUpServer(context, { pushChannel })
  const [ann, ben] = await server.createMembers(2)
  await ben.api.updateDevice({ body: { platform: 'ios', notificationPrefs: { match: false } } })
  await ben.api.updateDevice({ body: { platform: 'ios', pushToken: 'token' } })

  await sendMessage(ann, await createConnection(server.url, [ann, ben]), 'Hello')

  await waitUntil(() => pushedTypes.includes('message'))
  assert.deepEqual(pushedTypes, ['request', 'message'])
})

test('a push token belongs to the member who registered it last', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)

  for (const member of [ann, ben]) {
    await member.api.updateDevice({ body: { platform: 'android', pushToken: 'token' } })
  }

  assert.equal(
    await countRows(server, `devices WHERE push_token = 'token' AND user_id = '${ben.id}'`),
    1,
  )
})
