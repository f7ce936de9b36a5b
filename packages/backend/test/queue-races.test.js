import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'

import { signIn } from '../../../dev/lib/api-client.js'
import { matchClients, meetAndBlock } from '../../../dev/lib/member-flows.js'
import { connectSocket } from '../../../dev/lib/socket-client.js'
import { reservePort } from '../../../test/helpers/ports.js'
import {
  countRows,
  disconnectClient,
  getCredits,
  getEntryState,
  setCredits,
  waitForSocketRemoval,
} from '../../../test/helpers/queries.js'
import { startTcpProxy } from '../../../test/helpers/tcp-proxy.js'
import { setUpServer } from '../../../test/helpers/set-up-server.js'
import { waitUntil } from '../../../test/helpers/wait-until.js'

const RACE_REPETITIONS = 12
const OPEN_CALLS = "calls WHERE state IN ('pending', 'live')"

test('a double tap creates one entry', async (context) => {
  const server = await setUpServer(context)
  const member = await server.createMember()

  const [first, second] = await Promise.all([
    member.sendEvent('queue:join'),
    member.sendEvent('queue:join'),
  ])

  assert.deepEqual(second, first)
  assert.equal(await countRows(server, 'queue_entries'), 1)
})

test('the tab that joined last receives the match', async (context) => {
  const server = await setUpServer(context)
  const [firstTab, partner] = await server.createMembers(2)
  const secondTab = await server.connectMember(firstTab)
  await firstTab.sendEvent('queue:join')

  await matchClients([secondTab, partner])

  assert.equal((await firstTab.sendEvent('activity:sync')).isOnOtherDevice, true)
  assert.deepEqual(firstTab.listEvents('queue:matched'), [])
})

test('opening a second tab does not take over the search', async (context) => {
  const server = await setUpServer(context)
  const firstTab = await server.createMember()
  await firstTab.sendEvent('queue:join')

  const secondTab = await server.connectMember(firstTab)

  assert.equal((await secondTab.sendEvent('activity:sync')).isOnOtherDevice, true)
  assert.equal(await getEntryState(firstTab), 'waiting')
})

test('another device can claim a search whose device went away', async (context) => {
  const server = await setUpServer(context)
  const [phone, partner] = await server.createMembers(2)
  await phone.sendEvent('queue:join')
  await disconnectClient(server, phone)
  await partner.sendEvent('queue:join')
  const laptop = await server.connectMember(await signIn(server, phone.email))

  const { call } = await laptop.sendEvent('activity:claim')

  assert.equal(call.partner.userId, partner.id)
})

test('a member in a call cannot join the queue', async (context) => {
  const server = await setUpServer(context)
  const pair = await server.createMembers(2)
  await matchClients(pair)
  await assert.rejects(pair[0].sendEvent('queue:join'), { code: 'already_in_call' })
})

test('a cancel that loses to a match fails the call for free', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  const [{ callId }] = await matchClients([ann, ben])

  await ann.sendEvent('queue:cancel')

  assert.deepEqual(await ben.takeEvent('call:ended'), {
    callId,
    state: 'failed',
    isPartnerAbsent: true,
  })
  assert.equal(await getCredits(ben), 10)
})

test('a cancel racing a match leaves no open call', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  for (let delayMs = 0; delayMs < RACE_REPETITIONS; delayMs++) {
    await ann.sendEvent('queue:join')
    await Promise.all([
      ben.sendEvent('queue:join'),
      sleep(delayMs / 3).then(() => ann.sendEvent('queue:cancel')),
    ])
    assert.equal(await countRows(server, OPEN_CALLS), 0)
    await ben.sendEvent('queue:cancel')
  }
})

test('a report racing a match leaves no open call', async (context) => {
  const server = await setUpServer(context)
  for (let delayMs = 0; delayMs < RACE_REPETITIONS; delayMs++) {
    const [ann, ben] = await server.createMembers(2)
    await ann.sendEvent('queue:join')
    await Promise.all([
      ann.api.createReport({ body: { reportedId: ben.id, reason: 'spam' } }),
      sleep(delayMs / 2).then(() => ben.sendEvent('queue:join')),
    ])
    assert.equal(await countRows(server, OPEN_CALLS), 0)
    for (const client of [ann, ben]) await client.sendEvent('queue:cancel')
  }
})

test('an expiry racing a match gives exactly one outcome', async (context) => {
  const searchTimeoutMs = 100
  const server = await setUpServer(context, { timings: { searchTimeoutMs } })
  for (let offsetMs = 0; offsetMs < RACE_REPETITIONS; offsetMs++) {
    const [ann, ben] = await server.createMembers(2)
    const countOutcomes = () =>
      ann.listEvents('queue:matched').length + ann.listEvents('queue:expired').length
    await ann.sendEvent('queue:join')
    await sleep(searchTimeoutMs - offsetMs)
    await ben.sendEvent('queue:join')
    await waitUntil(countOutcomes)
    await ben.sendEvent('queue:cancel')
    assert.equal(countOutcomes(), 1)
  }
})

test('a waiting member whose last credit is removed is passed over', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben, cleo] = await server.createMembers(3)
  await ann.sendEvent('queue:join')
  await setCredits(server, ann, 0)

  const [benMatch] = await matchClients([ben, cleo])

  assert.equal(benMatch.partner.userId, cleo.id)
})

test('a disconnected member is matched only after returning', async (context) => {
  const server = await setUpServer(context)
  const [ann, ben] = await server.createMembers(2)
  await ann.sendEvent('queue:join')
  await disconnectClient(server, ann)
  assert.equal((await ben.sendEvent('queue:join')).state, 'waiting')

  const returnedAnn = await server.connectMember(ann)

  assert.equal((await returnedAnn.takeEvent('queue:matched')).partner.userId, ben.id)
})

test('a returning member keeps their position', async (context) => {
  const server = await setUpServer(context)
  const [oldest, younger, newcomer] = await server.createMembers(3)
  await meetAndBlock(oldest, younger)
  const entry = await oldest.sendEvent('queue:join')
  await disconnectClient(server, oldest)
  await younger.sendEvent('queue:join')

  const returned = await server.connectMember(oldest)
  assert.deepEqual((await returned.sendEvent('activity:sync')).entry, entry)
  await newcomer.sendEvent('queue:join')

  assert.equal((await newcomer.takeEvent('queue:matched')).partner.userId, oldest.id)
})

test('a silently dead network is noticed by the heartbeat', async (context) => {
  const server = await setUpServer(context, {
    timings: { pingIntervalMs: 300, pingTimeoutMs: 1500 },
  })
  const port = await reservePort()
  const proxy = await startTcpProxy({ port, targetPort: server.port })
  context.after(proxy.close)
  const ann = await connectSocket(`http://127.0.0.1:${port}`, {
    auth: { token: (await server.signUp()).token },
  })
  const socketId = ann.socket.id
  await ann.sendEvent('queue:join')

  proxy.dropTraffic()
  await waitForSocketRemoval(server, socketId)

  const ben = await server.createMember()
  assert.equal((await ben.sendEvent('queue:join')).state, 'waiting')
  proxy.close()
})

test('an app instance resumes its search before its old socket times out', async (context) => {
  const server = await setUpServer(context)
  const member = await server.signUp()
  const staleClient = await server.connectMember(member, { instanceId: 'phone' })
  await staleClient.sendEvent('queue:join')

  const newClient = await server.connectMember(member, { instanceId: 'phone' })

  assert.equal(await getEntryState(newClient), 'waiting')
})
