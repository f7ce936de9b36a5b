import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  completeCall,
  matchClients,
  reportMediaConnected,
  startLiveCall,
} from '../../../dev/lib/member-flows.js'
import { connectRoom } from '../../../dev/lib/socket-client.js'
import { countRows, getCredits, setCredits } from '../../../test/helpers/queries.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'

async function setUpMatch(context, timings) {
  const server = await setUpServer(context, { timings })
  const pair = await server.createMembers(2)
  const matches = await matchClients(pair)
  const openRooms = () =>
    Promise.all(matches.map((match) => connectRoom(server.url, match.roomUrl)))
  return { server, pair, matches, openRooms }
}

test('going live takes one credit from each member, however often it is reported', async (context) => {
  const { server, pair, openRooms } = await setUpMatch(context)
  const rooms = await openRooms()

  await Promise.all([...rooms, ...rooms].map((room) => room.sendEvent('room:connected')))

  assert.deepEqual(await Promise.all(pair.map(getCredits)), [9, 9])
  assert.equal(await countRows(server, 'credit_ledger'), 2)
})

test('a live call ends 120 seconds after it starts', async (context) => {
  const server = await setUpServer(context)
  const { startedAt, endsAt } = await startLiveCall(server.url, await server.createMembers(2))
  assert.equal(Date.parse(endsAt) - Date.parse(startedAt), 120_000)
})

test('a no-show fails the call and charges nobody', async (context) => {
  const { server, pair, matches } = await setUpMatch(context, { connectTimeoutMs: 2500 })
  await reportMediaConnected(server.url, matches[0].roomUrl)

  const { state, isPartnerAbsent } = await pair[0].takeEvent('call:ended')

  assert.deepEqual({ state, isPartnerAbsent }, { state: 'failed', isPartnerAbsent: true })
  assert.deepEqual(await Promise.all(pair.map(getCredits)), [10, 10])
})

test('losing the last credit after the match fails the call for both', async (context) => {
  const { server, pair, openRooms } = await setUpMatch(context)
  await setCredits(server, pair[0], 0)

  for (const room of await openRooms()) await room.sendEvent('room:connected')

  assert.equal((await pair[1].takeEvent('call:ended')).state, 'failed')
  assert.deepEqual(await Promise.all(pair.map(getCredits)), [0, 10])
})

test('the call ends at its deadline and the room closes after the delay', async (context) => {
  const { server, pair, matches, openRooms } = await setUpMatch(context, {
    callDurationMs: 300,
    roomCloseDelayMs: 300,
  })
  const rooms = await openRooms()
  for (const room of rooms) await room.sendEvent('room:connected')

  assert.equal((await pair[0].takeEvent('call:ended')).state, 'ended')
  await rooms[0].takeEvent('room:closed')
  await assert.rejects(connectRoom(server.url, matches[0].roomUrl), { code: 'invalid_ticket' })
})

test('a ticket cannot be altered to open the other seat', async (context) => {
  const { server, pair, matches } = await setUpMatch(context)
  const alteredUrl = matches[0].roomUrl.replace(pair[0].id, pair[1].id)
  await assert.rejects(connectRoom(server.url, alteredUrl), { code: 'invalid_ticket' })
})

test('a signal reaches only the other seat', async (context) => {
  const [sender, receiver] = await (await setUpMatch(context)).openRooms()
  const signal = { epoch: 1, description: { type: 'offer', sdp: 'v=0' } }

  await sender.sendEvent('room:signal', signal)

  assert.deepEqual(await receiver.takeEvent('room:signal'), signal)
  assert.deepEqual(sender.listEvents('room:signal'), [])
})

test('a second page in a seat replaces the first', async (context) => {
  const { server, matches } = await setUpMatch(context)
  const firstPage = await connectRoom(server.url, matches[0].roomUrl)

  await connectRoom(server.url, matches[0].roomUrl)

  assert.equal(await firstPage.takeEvent('disconnect'), 'io server disconnect')
})

test('feedback is stored once per member and call', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  const params = { id: await completeCall(server.url, pair) }

  await pair[0].api.submitFeedback({ params, body: { rating: 3 } })
  await pair[0].api.submitFeedback({ params, body: { rating: 5, tags: ['helpful'] } })

  assert.deepEqual(await server.queryRows('SELECT rating, tags FROM feedback'), [
    { rating: 5, tags: ['helpful'] },
  ])
})

test('a locked call does not delay the deadline of another', async (context) => {
  const { server } = await setUpMatch(context, { connectTimeoutMs: 1000 })
  await server.queryRows('BEGIN; SELECT FROM calls FOR UPDATE')
  const otherPair = await server.createMembers(2)
  await matchClients(otherPair)

  const outcome = await otherPair[0]
    .takeEvent('call:ended')
    .finally(() => server.queryRows('COMMIT'))

  assert.equal(outcome.state, 'failed')
})
