import assert from 'node:assert/strict'
import { test } from 'node:test'

import { completeCall, matchClients, startLiveCall } from '../../../dev/lib/member-flows.js'
import { countRows, disconnectClient, getEntryState } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'
import { waitUntil } from '../../../test/helpers/wait-until.js'

async function syncAfterReconnect(server, client) {
  await disconnectClient(server, client)
  return (await server.connectMember(client)).sendEvent('activity:sync')
}

test('a pending call is restored with the values of its match', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  const [match] = await matchClients(pair)

  const { call } = await syncAfterReconnect(server, pair[0])

  assert.deepEqual(call, { ...match, state: 'pending', startedAt: null, isPartnerAbsent: true })
})

test('a live call is restored with its end time', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  const { endsAt } = await startLiveCall(server.url, pair)

  const { call } = await syncAfterReconnect(server, pair[0])

  assert.deepEqual([call.state, call.endsAt], ['live', endsAt])
})

test('an expiry during an absence is shown until it is dismissed', async (context) => {
  const server = await setUpServer(context, { timings: { searchTimeoutMs: 400 } })
  const member = await server.createMember()
  await member.sendEvent('queue:join')
  await disconnectClient(server, member)
  await waitUntil(() => countRows(server, "queue_entries WHERE state = 'expired'"))

  const returned = await server.connectMember(member)

  assert.equal(await getEntryState(returned), 'expired')
  await returned.sendEvent('activity:dismiss')
  assert.equal(await getEntryState(returned), null)
})

test('feedback comes back only for the member who has not answered', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  const callId = await completeCall(server.url, [ann, ben])

  await ann.api.submitFeedback({ params: { id: callId }, body: { rating: 4 } })

  assert.equal((await syncAfterReconnect(server, ann)).call, null)
  assert.equal((await syncAfterReconnect(server, ben)).call.callId, callId)
})

test('dismissing does not end a search in progress', async (context) => {
  const server = await setUpServer(context)
  const member = await server.createMember()
  await member.sendEvent('queue:join')
  await member.sendEvent('activity:dismiss')
  assert.equal(await getEntryState(member), 'waiting')
})
